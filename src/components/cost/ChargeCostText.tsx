import { useChargeCost } from '../../hooks/useCost';
import type { Recording } from '../../types/recording';
import CostText from './CostText';

/** Loads a charge's cost, for its row in the recordings list. */
const ChargeCostText = ({ recording }: { recording: Recording }) => {
  const cost = useChargeCost(recording).data;
  return cost ? <CostText amount={cost.amount} /> : null;
};

export default ChargeCostText;

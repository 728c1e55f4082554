import { useTranslation } from 'react-i18next';
import { useChargeCost } from '../../hooks/useCost';
import type { Recording } from '../../types/recording';
import { LoadedView, SectionCard } from '../common';
import PositionRow from '../places/PositionRow';
import ChargeTotalRow from './ChargeTotalRow';
import CostBreakdown from './CostBreakdown';

const ChargeCostCard = ({ recording }: { recording: Recording }) => {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('cost.title')}>
      <LoadedView loaded={useChargeCost(recording)}>
        {cost => (
          <>
            <CostBreakdown cost={cost} />
            <PositionRow
              kind="charge"
              position={recording.stats?.startPosition}
            />
            <ChargeTotalRow
              recordingId={recording.id}
              enteredAmount={cost.source === 'entered' ? cost.amount : null}
            />
          </>
        )}
      </LoadedView>
    </SectionCard>
  );
};

export default ChargeCostCard;

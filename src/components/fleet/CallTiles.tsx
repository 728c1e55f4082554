import { useTranslation } from 'react-i18next';
import { useCramped } from '../../hooks/useCramped';
import { useFormat } from '../../hooks/useFormat';
import type { BilledCall } from '../../types/fleet';
import { BILLED_CALLS } from '../../utils/fleetBill';
import { MetricTile, TileGrid } from '../common';

/** A number for each kind of billed call. */
const CallTiles = ({ counts }: { counts: Record<BilledCall, number> }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const columnCount = useCramped() ? 2 : 3;
  return (
    <TileGrid columns={columnCount}>
      {BILLED_CALLS.map(call => (
        <MetricTile
          key={call}
          label={t(`fleet.calls.${call}`)}
          measure={format.number(counts[call])}
        />
      ))}
    </TileGrid>
  );
};

export default CallTiles;

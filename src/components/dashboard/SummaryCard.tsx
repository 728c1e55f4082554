import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/useConnection';
import { useFormat } from '../../hooks/useFormat';
import { useWake } from '../../hooks/useWake';
import type { Snapshot, Vehicle } from '../../types/vehicle';
import { AgeLine, Button, IconButton, ListCard } from '../common';
import Glance from './Glance';

interface Props {
  vehicle: Vehicle;
  snapshot?: Snapshot;
  refreshing: boolean;
  onRefresh(): void;
}

const SummaryCard = ({ vehicle, snapshot, refreshing, onRefresh }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const wake = useWake(vehicle);
  const live = !useConnection().offline && vehicle.state === 'online';
  return (
    <ListCard
      icon="car"
      dot={live ? 'green' : 'grey'}
      title={format.carName(vehicle)}
      subtitle={format.modelAndYear(vehicle)}
      trailing={
        <IconButton
          icon="rotate"
          label={t('common.refresh')}
          busy={refreshing}
          onPress={onRefresh}
        />
      }
    >
      {snapshot && (
        <>
          <Glance reading={snapshot.reading} />
          <AgeLine at={snapshot.takenAt} live={live} />
        </>
      )}
      {wake && <Button {...wake} />}
    </ListCard>
  );
};

export default SummaryCard;

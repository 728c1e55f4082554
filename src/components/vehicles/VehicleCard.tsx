import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../hooks/useCars';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { Vehicle } from '../../types/vehicle';
import { MINUTE } from '../../utils/clock';
import { vinEnding } from '../../utils/format';
import { Icon, ListCard, MetricTile, ProgressBar, TileGrid } from '../common';

interface Props {
  vehicle: Vehicle;
  onPress(): void;
}

const VehicleCard = ({ vehicle, onPress }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(vehicle.vin);
  const snapshot = useSnapshot(vehicle.vin);
  const now = useNow(MINUTE);
  const level = snapshot?.reading.battery.level;
  return (
    <ListCard
      icon="car"
      dot={vehicle.state === 'online' ? 'green' : 'grey'}
      title={format.carName(vehicle)}
      subtitle={t(`common.states.${vehicle.state}`)}
      trailing={<Icon name="chevron-right" size={14} color="muted" />}
      onPress={onPress}
    >
      <TileGrid columns={3}>
        <MetricTile
          icon="car-side"
          label={t('account.vehicles.model')}
          measure={format.model(vehicle)}
        />
        <MetricTile
          icon="calendar"
          hue="sky"
          label={t('account.vehicles.year')}
          measure={String(vehicle.modelYear ?? t('common.notAvailable'))}
        />
        <MetricTile
          icon="hashtag"
          hue="orange"
          label={t('account.vehicles.vin')}
          measure={vinEnding(vehicle.vin)}
        />
      </TileGrid>
      <ProgressBar
        label={
          snapshot
            ? t('account.vehicles.batteryAge', {
                age: format.age(now - snapshot.takenAt),
              })
            : t('account.vehicles.battery')
        }
        share={level && level / 100}
      />
    </ListCard>
  );
};

export default VehicleCard;

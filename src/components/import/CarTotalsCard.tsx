import { useTranslation } from 'react-i18next';
import type { CarTotals } from '../../files/import/types';
import { useVehicle } from '../../hooks/useCars';
import { useFormat } from '../../hooks/useFormat';
import { vinEnding } from '../../utils/format';
import { Caption, Card, MetricTile, Row, TileGrid } from '../common';
import { KIND_LOOKS } from '../recordings/kinds';

const CarTotalsCard = ({ car, zone }: { car: CarTotals; zone: string }) => {
  const { t } = useTranslation('translation', { keyPrefix: 'imports.preview' });
  const vehicle = useVehicle(car.vehicle.vin) ?? car.vehicle;
  const format = useFormat(vehicle.vin);
  const from = format.date(car.fromT, zone);
  const to = format.date(car.toT, zone);

  return (
    <Card filled>
      <Row>
        <Caption
          title={format.carName(vehicle)}
          notes={[
            t('car', {
              model: format.modelAndYear(vehicle),
              vin: vinEnding(vehicle.vin),
            }),
            from === to ? from : t('period', { from, to }),
          ]}
        />
      </Row>
      {car.driveCount > 0 && (
        <TileGrid columns={3}>
          <MetricTile
            {...KIND_LOOKS.drive}
            label={t('drives')}
            measure={format.number(car.driveCount)}
          />
          <MetricTile
            label={t('distance')}
            measure={format.measure('distance', car.distanceKm)}
          />
        </TileGrid>
      )}
      {car.chargeCount > 0 && (
        <TileGrid columns={3}>
          <MetricTile
            {...KIND_LOOKS.charge}
            label={t('charges')}
            measure={format.number(car.chargeCount)}
          />
          <MetricTile
            label={t('energyAdded')}
            measure={format.measure('energy', car.energyAddedKwh, 1)}
          />
        </TileGrid>
      )}
    </Card>
  );
};

export default CarTotalsCard;

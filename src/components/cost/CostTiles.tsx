import { useTranslation } from 'react-i18next';
import type { CostReport } from '../../analysis/cost/costReport';
import { useFormat } from '../../hooks/useFormat';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { round } from '../../utils/numbers';
import { toMetric } from '../../utils/units';
import { StatTile, TileGrid } from '../common';

const AVERAGE_PRICE_DIGITS = 3;

interface Props {
  vin: string;
  report: CostReport;
}

const CostTiles = ({ vin, report }: Props) => {
  const { amount, amountPerKm, pricePerKwh, netKwhPerKm, unpricedCount } =
    report;
  const { t } = useTranslation();
  const format = useFormat(vin);
  const money = useMoneyFormat();
  const missing = t('common.notAvailable');
  const hundredUnitsKm = toMetric(100, format.units.distanceUnit);

  return (
    <TileGrid>
      <StatTile
        icon="coins"
        hue="yellow"
        label={t('cost.total')}
        measure={amount === null ? missing : money.formatAmount(amount)}
        note={t('cost.pricedCharges', { count: report.pricedCount })}
      />
      <StatTile
        icon="road"
        label={t('cost.perDistance', { unit: format.unit('distance') })}
        measure={
          amountPerKm === null
            ? missing
            : money.formatAmount(amountPerKm * hundredUnitsKm)
        }
        note={
          netKwhPerKm === null
            ? t('cost.needsDrive')
            : t('cost.atConsumption', {
                consumption: format.text('consumption', netKwhPerKm * 1000),
              })
        }
      />
      <StatTile
        icon="bolt"
        hue="sky"
        label={t('cost.averagePrice')}
        measure={
          pricePerKwh === null
            ? missing
            : money.formatPrice(round(pricePerKwh, AVERAGE_PRICE_DIGITS))
        }
        note={t('cost.perKwhAdded')}
      />
      <StatTile
        icon={unpricedCount > 0 ? 'circle-question' : 'circle-check'}
        hue={unpricedCount > 0 ? 'orange' : 'grey'}
        label={t('cost.unpriced')}
        measure={t('cost.charges', { count: unpricedCount })}
        note={t(unpricedCount > 0 ? 'cost.notCounted' : 'cost.allPriced')}
      />
    </TileGrid>
  );
};

export default CostTiles;

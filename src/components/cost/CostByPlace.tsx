import { useTranslation } from 'react-i18next';
import type { CostReport } from '../../analysis/cost/costReport';
import { useFormat } from '../../hooks/useFormat';
import { SectionCard, StatusRow } from '../common';
import CostText from './CostText';

const CostByPlace = ({ byPlace }: Pick<CostReport, 'byPlace'>) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SectionCard title={t('cost.byPlace.title')}>
      {byPlace.map(
        ({ place, amount, addedKwh, pricedCount, unpricedCount }) => (
          <StatusRow
            key={place?.id ?? 'unnamed'}
            label={place?.name ?? t('cost.byPlace.elsewhere')}
            value={`${t('cost.charges', { count: pricedCount + unpricedCount })} · ${format.text('energy', addedKwh, 1)}`}
            note={
              pricedCount > 0 && unpricedCount > 0
                ? t('cost.byPlace.unpriced', { count: unpricedCount })
                : undefined
            }
            trailing={<CostText amount={amount} />}
          />
        ),
      )}
    </SectionCard>
  );
};

export default CostByPlace;

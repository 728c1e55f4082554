import { useTranslation } from 'react-i18next';
import { useDollars, useFleetBill } from '../../hooks/useFleet';
import { useSave } from '../../hooks/useSave';
import { FREE_CREDIT_USD } from '../../utils/fleetBill';
import { Badge, ProgressBar, SectionCard, Slider, Text, Tile } from '../common';
import CallTiles from './CallTiles';

const CAP_USD = { min: 1, max: 50 };
const HUES = { ok: 'green', near: 'orange', reached: 'red' } as const;

const UsageSection = () => {
  const { t } = useTranslation();
  const dollars = useDollars();
  const { calls, costUsd, capUsd, cap, setCap } = useFleetBill();
  const saveCap = useSave(setCap);
  return (
    <SectionCard
      title={t('fleet.usage.title')}
      action={
        cap !== 'ok' && (
          <Badge
            tone={cap === 'near' ? 'warning' : 'danger'}
            label={t(`fleet.usage.${cap}`)}
          />
        )
      }
    >
      <Tile>
        <ProgressBar
          label={t('fleet.usage.cost')}
          share={costUsd / capUsd}
          valueText={t('fleet.usage.costOfCap', {
            cost: dollars(costUsd),
            cap: dollars(capUsd, 0),
          })}
          hue={HUES[cap]}
        />
      </Tile>
      <CallTiles counts={calls} />
      <Tile>
        <Slider
          label={t('fleet.usage.cap')}
          value={capUsd}
          {...CAP_USD}
          format={usd => dollars(usd, 0)}
          onChange={saveCap}
        />
        <Text variant="label" color="muted">
          {t('fleet.usage.capNote', { credit: dollars(FREE_CREDIT_USD, 0) })}
        </Text>
      </Tile>
    </SectionCard>
  );
};

export default UsageSection;

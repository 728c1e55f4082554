import { useTranslation } from 'react-i18next';
import { useDollars, useFleetBill } from '../../hooks/useFleet';
import { CALLS_PER_USD, FREE_CREDIT_USD } from '../../utils/fleetBill';
import { POLL_SECONDS } from '../../utils/polling';
import { SectionCard, Text } from '../common';
import CallTiles from './CallTiles';

const USD_PER_HOUR = 3600 / POLL_SECONDS.usual / CALLS_PER_USD.read;

/** What the Fleet API is for and what it costs, before anything is set up. */
const FleetIntro = () => {
  const { t } = useTranslation();
  const dollars = useDollars();
  const { capUsd } = useFleetBill();
  return (
    <>
      <SectionCard padded title={t('fleet.intro.title')}>
        <Text>{t('fleet.intro.purpose')}</Text>
        <Text color="muted">{t('fleet.intro.needs')}</Text>
      </SectionCard>
      <SectionCard padded title={t('fleet.intro.billed')}>
        <Text variant="strong">{t('fleet.intro.perDollar')}</Text>
        <CallTiles counts={CALLS_PER_USD} />
        <Text>
          {t('fleet.intro.terms', {
            credit: dollars(FREE_CREDIT_USD, 0),
            seconds: POLL_SECONDS.usual,
            hour: dollars(USD_PER_HOUR),
          })}
        </Text>
        <Text color="muted">
          {t('fleet.intro.guard', { cap: dollars(capUsd, 0) })}
        </Text>
      </SectionCard>
    </>
  );
};

export default FleetIntro;

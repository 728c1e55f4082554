import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useFleet';
import type { FleetCredentials } from '../../types/fleet';
import { CollapsibleCard, SectionCard, Stack } from '../common';
import KeyStep from './KeyStep';
import PairStep from './PairStep';
import SignInStep from './SignInStep';
import UsageSection from './UsageSection';

/** The page once signed in: the last step, the usage, and the steps that can be repeated. */
const FleetConnection = ({
  credentials,
}: {
  credentials: FleetCredentials;
}) => {
  const { t } = useTranslation();
  const { registered } = useFleet();
  const { domain, region, redirectUri } = credentials;
  return (
    <>
      <SectionCard padded title={t('fleet.pair.title')}>
        <PairStep domain={domain} />
      </SectionCard>
      <UsageSection />
      <Stack>
        <CollapsibleCard
          initiallyOpen={!registered}
          icon="globe"
          hue="sky"
          title={t('fleet.key.section')}
          subtitle={`${domain} · ${t(`fleet.regions.${region}`)}`}
        >
          <Stack padded gap="md">
            <KeyStep domain={domain} />
          </Stack>
        </CollapsibleCard>
        <CollapsibleCard
          icon="user"
          hue="green"
          title={t('fleet.signIn.again')}
          subtitle={t('fleet.signIn.againNote')}
        >
          <Stack padded gap="md">
            <SignInStep redirectUri={redirectUri} />
          </Stack>
        </CollapsibleCard>
      </Stack>
    </>
  );
};

export default FleetConnection;

import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useFleet';
import { StepCard } from '../common';
import ApplicationStep from './ApplicationStep';
import KeyStep from './KeyStep';
import SignInStep from './SignInStep';

/** The set-up until the sign-in. `FleetConnection` then shows the last step. */
const SetupSteps = ({ onSaved }: { onSaved(): void }) => {
  const { t } = useTranslation();
  const { credentials, registered } = useFleet();
  const unregisteredState = credentials ? 'current' : 'waiting';
  return (
    <>
      <StepCard
        number={1}
        state={credentials ? 'done' : 'current'}
        title={t('fleet.application.title')}
      >
        <ApplicationStep onSaved={onSaved} />
      </StepCard>
      <StepCard
        number={2}
        state={registered ? 'done' : unregisteredState}
        title={t('fleet.key.title')}
      >
        {credentials && <KeyStep domain={credentials.domain} />}
      </StepCard>
      <StepCard
        number={3}
        state={registered ? 'current' : 'waiting'}
        title={t('fleet.signIn.title')}
      >
        {credentials && registered && (
          <SignInStep redirectUri={credentials.redirectUri} />
        )}
      </StepCard>
      <StepCard number={4} state="waiting" title={t('fleet.pair.title')} />
    </>
  );
};

export default SetupSteps;

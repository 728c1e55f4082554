import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, StepCard } from '../../../components/common';
import ApplicationStep from '../../../components/fleet/ApplicationStep';
import FleetIntro from '../../../components/fleet/FleetIntro';
import KeyStep from '../../../components/fleet/KeyStep';
import PairStep from '../../../components/fleet/PairStep';
import SignInStep from '../../../components/fleet/SignInStep';
import UsageSection from '../../../components/fleet/UsageSection';
import { useConnections } from '../../../hooks/useAccount';
import { useFleet } from '../../../hooks/useFleet';
import { useDisconnectFleet } from '../../../hooks/useRemoval';

const FleetSetupScreen = () => {
  const { t } = useTranslation();
  const { credentials, registered } = useFleet();
  const connected = useConnections().includes('fleet');
  const disconnect = useDisconnectFleet();
  const [started, setStarted] = useState(false);

  if (!credentials && !started) {
    return (
      <Screen
        key="intro"
        footer={
          <Button
            label={t('fleet.intro.start')}
            onPress={() => setStarted(true)}
          />
        }
      >
        <FleetIntro />
      </Screen>
    );
  }

  const done = [credentials !== undefined, !!registered, connected, false];
  const current = done.indexOf(false) + 1;
  const step = (number: number) => {
    const undone = number === current ? 'current' : 'waiting';
    return { number, state: done[number - 1] ? 'done' : undone } as const;
  };

  return (
    <Screen>
      {connected && <UsageSection />}
      <StepCard {...step(1)} title={t('fleet.application.title')}>
        <ApplicationStep locked={connected} onSaved={() => setStarted(false)} />
      </StepCard>
      <StepCard {...step(2)} title={t('fleet.key.title')}>
        {credentials && <KeyStep domain={credentials.domain} />}
      </StepCard>
      <StepCard {...step(3)} title={t('fleet.signIn.title')}>
        {credentials && current === 3 && (
          <SignInStep redirectUri={credentials.redirectUri} />
        )}
      </StepCard>
      <StepCard {...step(4)} title={t('fleet.pair.title')}>
        {credentials && current === 4 && (
          <PairStep domain={credentials.domain} />
        )}
      </StepCard>
      {credentials && (
        <Button
          variant="outline"
          icon="link-slash"
          label={t(`fleet.disconnect.${connected ? 'label' : 'unfinished'}`)}
          onPress={disconnect.run}
          busy={disconnect.busy}
        />
      )}
    </Screen>
  );
};

export default FleetSetupScreen;

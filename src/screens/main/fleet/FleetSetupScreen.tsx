import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../components/common';
import FleetConnection from '../../../components/fleet/FleetConnection';
import FleetIntro from '../../../components/fleet/FleetIntro';
import SetupSteps from '../../../components/fleet/SetupSteps';
import { useConnections } from '../../../hooks/useAccount';
import { useFleet } from '../../../hooks/useFleet';
import { useDisconnectFleet } from '../../../hooks/useRemoval';

const FleetSetupScreen = () => {
  const { t } = useTranslation();
  const { credentials } = useFleet();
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

  // A new `key` starts each stage scrolled to the top.
  return (
    <Screen key={connected ? 'connected' : 'steps'}>
      {credentials && connected ? (
        <FleetConnection credentials={credentials} />
      ) : (
        <SetupSteps onSaved={() => setStarted(false)} />
      )}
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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useErrorText } from '../../hooks/useErrorText';
import { useServices } from '../../hooks/useServices';
import { Banner, Button, Stack, Text } from '../common';

/** The sign-in button, with what became of the last try. */
const SignInPanel = () => {
  const { t } = useTranslation();
  const { platform } = useServices().device;
  const errorText = useErrorText();
  const ended = useAccount(state => state.ended);
  const signIn = useAccount(state => state.signIn);
  // With no error, the owner cancelled.
  const [miss, setMiss] = useState<{ error?: unknown }>();

  const attempt = useAction(async () => {
    setMiss(undefined);
    await signIn().then(
      signedIn => signedIn || setMiss({}),
      error => setMiss({ error }),
    );
  });

  return (
    <Stack gap="md">
      {miss && (
        <Banner
          tone={miss.error ? 'danger' : 'info'}
          title={t(`account.welcome.${miss.error ? 'failed' : 'cancelled'}`)}
          message={miss.error ? errorText(miss.error) : undefined}
          action={{ label: t('common.retry'), onPress: attempt.run }}
        />
      )}
      {ended && !miss && (
        <Banner
          title={t(
            ended === 'fleet'
              ? 'account.banner.fleetEnded'
              : 'account.welcome.ended',
          )}
          message={t('account.welcome.endedMessage')}
        />
      )}
      <Button
        label={t('account.welcome.signIn')}
        onPress={attempt.run}
        busy={attempt.busy}
      />
      <Text variant="label" color="muted" center>
        {t('account.welcome.password')}
        {platform === 'android' && `\n${t('account.welcome.androidHint')}`}
      </Text>
    </Stack>
  );
};

export default SignInPanel;

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFleet } from '../../hooks/useFleet';
import { useToast } from '../../hooks/useToast';
import { isWebAddress } from '../../utils/fleetSetup';
import { Button, FormField, Text } from '../common';
import { VERBATIM } from './verbatim';

const SignInStep = ({ redirectUri }: { redirectUri: string }) => {
  const { t } = useTranslation();
  const { signIn, openSignInPage, signInWith } = useFleet();
  const toast = useToast();
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { address: '' },
  });
  const byPasting = isWebAddress(redirectUri);

  const open = useAction(async () => {
    if (byPasting) {
      await openSignInPage();
    } else if (await signIn()) {
      toast.success(t('fleet.signIn.done'));
    } else {
      toast.info(t('account.welcome.cancelled'));
    }
  });

  const finish = useAction(
    handleSubmit(async ({ address }) => {
      const fault = await signInWith(address);
      if (fault) {
        setError('address', { message: t(`fleet.invalid.${fault}`) });
      } else {
        reset();
        toast.success(t('fleet.signIn.done'));
      }
    }),
  );

  return (
    <>
      <Text color="muted">{t('fleet.signIn.help')}</Text>
      <Button
        variant={byPasting ? 'outline' : 'primary'}
        icon="arrow-up-right-from-square"
        label={t('fleet.signIn.open')}
        onPress={open.run}
        busy={open.busy}
      />
      {byPasting && (
        <>
          <Text color="muted">{t('fleet.signIn.pasteHelp')}</Text>
          <FormField
            {...VERBATIM}
            control={control}
            name="address"
            label={t('fleet.signIn.address')}
            inputMode="url"
          />
          <Button
            label={t('fleet.signIn.finish')}
            onPress={() => finish.run()}
            busy={finish.busy}
          />
        </>
      )}
    </>
  );
};

export default SignInStep;

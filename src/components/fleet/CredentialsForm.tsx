import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFleet } from '../../hooks/useFleet';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import type { FleetCredentials } from '../../types/fleet';
import { credentialsSchema, FLEET_REGIONS } from '../../utils/fleetSetup';
import { Button, Dropdown, FormField, Stack } from '../common';
import { VERBATIM } from './verbatim';

const BLANK: FleetCredentials = {
  clientId: '',
  clientSecret: '',
  domain: '',
  redirectUri: '',
  region: 'na',
};

const CredentialsForm = ({ onSaved }: { onSaved(): void }) => {
  const { t } = useTranslation();
  const { platform } = useServices().device;
  const { credentials, saveCredentials } = useFleet();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(credentialsSchema(t, platform)),
    defaultValues: credentials ?? BLANK,
  });
  const region = useController({ control, name: 'region' }).field;
  useLeaveGuard(formState.isDirty);

  const save = useAction(
    handleSubmit(values => saveCredentials(values).then(onSaved)),
  );
  const field = (name: keyof FleetCredentials) => ({
    ...VERBATIM,
    control,
    name,
    label: t(`fleet.application.${name}`),
  });

  return (
    <Stack gap="md">
      <FormField {...field('clientId')} />
      <FormField
        {...field('clientSecret')}
        secureTextEntry
        hint={t('fleet.application.secretHint')}
      />
      <FormField
        {...field('domain')}
        inputMode="url"
        placeholder={t('fleet.application.domainExample')}
      />
      <FormField
        {...field('redirectUri')}
        inputMode="url"
        placeholder={t('fleet.application.redirectExample')}
        hint={t('fleet.application.redirectHint')}
      />
      <Dropdown
        label={t('fleet.application.region')}
        options={FLEET_REGIONS.map(value => ({
          value,
          label: t(`fleet.regions.${value}`),
        }))}
        value={region.value}
        onChange={region.onChange}
      />
      <Button
        label={t('common.save')}
        onPress={() => save.run()}
        busy={save.busy}
      />
    </Stack>
  );
};

export default CredentialsForm;

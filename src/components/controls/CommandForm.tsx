import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../commands/command';
import {
  missingParams,
  schemaOf,
  withInitials,
  type Values,
  type Worded,
} from '../../commands/params';
import { useWording } from '../../hooks/useWording';
import { Button, Dialog } from '../common';
import type { Action } from '../common/Button';
import ParamField from './ParamField';

interface Props {
  command: Command;
  /** Values that the control has settled. The form asks for the others. */
  given: Values;
  suggested: Values;
  /** Offered under the fields, for a schedule that the car already has. */
  removal?: Action;
  onSubmit(values: Values): void;
  onDismiss(): void;
}

const CommandForm = ({
  command,
  given,
  suggested,
  removal,
  onSubmit,
  onDismiss,
}: Props) => {
  const { t } = useTranslation();
  const wording = useWording();
  const { params } = command;
  const { control, handleSubmit, formState } = useForm<Values>({
    defaultValues: withInitials(params, { ...suggested, ...given }),
    resolver: (values, ...rest) =>
      zodResolver(schemaOf(params, values))(values, ...rest),
  });
  const fields = missingParams(params, given, useWatch({ control }));
  const submit = handleSubmit(values => onSubmit(values));
  const { dirtyFields } = formState;
  const action = given.on ? 'turnOn' : 'turnOff';

  return (
    <Dialog
      title={wording.label(command)}
      confirm={{
        label: t(`controls.form.${params?.on && params.pin ? action : 'send'}`),
        onPress: submit,
      }}
      onDismiss={onDismiss}
      dirty={fields.some(
        ([name, { kind }]) => kind !== 'pin' && dirtyFields[name],
      )}
    >
      {fields.map(([name, param]) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState: { error } }) => (
            <ParamField
              param={param}
              label={t(`controls.params.${name}.label`)}
              value={field.value}
              error={
                error &&
                t(`controls.problems.${error.message as Worded<'problems'>}`)
              }
              onChange={field.onChange}
              onSubmit={submit}
            />
          )}
        />
      ))}
      {removal && (
        <Button
          size="small"
          variant="outline"
          icon="trash"
          label={removal.label}
          onPress={() => {
            onDismiss();
            removal.onPress();
          }}
        />
      )}
    </Dialog>
  );
};

export default CommandForm;

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Dialog from './Dialog';
import FormField from './FormField';
import type { TextFieldProps } from './TextField';

interface Props<Value> extends TextFieldProps {
  title: string;
  initialText: string;
  schema: z.ZodType<Value, string>;
  /** A rejection is shown beside the field, and keeps the dialog open. */
  onSave(value: Value): Promise<void>;
  onClose(): void;
}

const SingleFieldDialog = <Value,>({
  title,
  initialText,
  schema,
  onSave,
  onClose,
  ...field
}: Props<Value>) => {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: schema })),
  });
  const submitForm = handleSubmit(({ text }) =>
    onSave(text).then(onClose, () =>
      setError('text', { message: t('common.notSaved') }),
    ),
  );

  return (
    <Dialog
      title={title}
      confirm={{
        label: t('common.save'),
        onPress: submitForm,
        busy: formState.isSubmitting,
      }}
      dirty={formState.isDirty}
      onDismiss={onClose}
    >
      <FormField
        control={control}
        name="text"
        autoFocus
        onSubmitEditing={submitForm}
        {...field}
      />
    </Dialog>
  );
};

export default SingleFieldDialog;

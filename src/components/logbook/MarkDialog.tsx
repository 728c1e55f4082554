import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createMarkSchema,
  type MarkValues,
} from '../../analysis/logbook/markForm';
import type { DayRange } from '../../analysis/reports/period';
import { useFormat } from '../../hooks/useFormat';
import type { Mark } from '../../types/logbook';
import { Button, DayField, Dialog, FormField, SwitchRow } from '../common';
import FieldError from '../common/FieldError';
import CategoryControl from './CategoryControl';
import RecentPurposes from './RecentPurposes';

interface Props {
  title: string;
  message: string;
  mark: Mark | null;
  /** Shows a date field, limited to `possibleDays`. */
  dayField?: { day: string; possibleDays: DayRange };
  /** Shows a switch that makes the mark the default for this pair of places. */
  pairLabel?: string;
  removal?: { label: string; onRemove(): Promise<void> };
  onOpenRecording?(): void;
  /** `values.day` is null unless the owner picked a day. */
  onSave(values: MarkValues): Promise<void>;
  onClose(): void;
}

const MarkDialog = ({
  title,
  message,
  mark,
  dayField,
  pairLabel,
  removal,
  onOpenRecording,
  onSave,
  onClose,
}: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: {
      category: mark?.category,
      purpose: mark?.purpose ?? '',
      day: null,
      isDefault: false,
    },
    resolver: zodResolver(createMarkSchema(t, format, dayField?.possibleDays)),
  });
  const { errors, isDirty, isSubmitting } = formState;
  const { field: category } = useController({ control, name: 'category' });
  const { field: purpose } = useController({ control, name: 'purpose' });
  const { field: day } = useController({ control, name: 'day' });
  const { field: isDefault } = useController({ control, name: 'isDefault' });

  const closeAfterWrite = (write: Promise<void>) =>
    write.then(onClose, () =>
      setError('root', { message: t('common.notSaved') }),
    );

  return (
    <Dialog
      title={title}
      message={message}
      confirm={{
        label: t('common.save'),
        onPress: handleSubmit(values => closeAfterWrite(onSave(values))),
        busy: isSubmitting,
      }}
      dirty={isDirty}
      onDismiss={onClose}
    >
      <View>
        <CategoryControl value={category.value} onChange={category.onChange} />
        <FieldError message={(errors.category ?? errors.root)?.message} />
      </View>
      <FormField
        control={control}
        name="purpose"
        label={t('logbook.form.purpose')}
        hint={t('logbook.form.purposeHint')}
      />
      {category.value && !purpose.value && (
        <RecentPurposes category={category.value} onSelect={purpose.onChange} />
      )}
      {dayField && (
        <DayField
          label={t('logbook.form.day')}
          value={day.value ?? dayField.day}
          onChange={day.onChange}
          error={errors.day}
        />
      )}
      {!!pairLabel && (
        <SwitchRow
          label={t('logbook.form.makeDefault', { pair: pairLabel })}
          note={t('logbook.form.makeDefaultHint')}
          value={isDefault.value}
          onChange={isDefault.onChange}
        />
      )}
      <View>
        {onOpenRecording && !isDirty && (
          <Button
            size="small"
            variant="link"
            label={t('logbook.form.openRecording')}
            onPress={onOpenRecording}
          />
        )}
        {removal && (
          <Button
            size="small"
            variant="link"
            label={removal.label}
            onPress={() => closeAfterWrite(removal.onRemove())}
          />
        )}
      </View>
    </Dialog>
  );
};

export default MarkDialog;

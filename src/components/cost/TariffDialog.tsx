import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createTariffSchema } from '../../analysis/cost/tariffForm';
import { useServices } from '../../hooks/useServices';
import type { Tariff } from '../../types/places';
import { formatDecimalInput } from '../../utils/decimal';
import { Button, DayField, Dialog, Pill, Text } from '../common';
import RateFields from './RateFields';

/** The start hours offered for new rates: day, night, then evening peak. */
const DEFAULT_START_HOURS = [6, 22, 17];

const createEmptyRate = (index: number) => ({
  fromMinute: (DEFAULT_START_HOURS[index] ?? 0) * 60,
  pricePerKwh: '',
});

interface Props {
  /** Undefined adds a tariff, which starts on `defaultDay`. */
  tariff?: Tariff;
  defaultDay: string;
  usedDays: string[];
  onSave(tariff: Tariff): void;
  onRemove(): void;
  onClose(): void;
}

const TariffDialog = ({
  tariff,
  defaultDay,
  usedDays,
  onSave,
  onRemove,
  onClose,
}: Props) => {
  const { t } = useTranslation();
  const { decimalSeparator } = useServices().device.region;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      fromDay: tariff?.fromDay ?? defaultDay,
      rates: tariff?.rates.map(({ fromMinute, pricePerKwh }) => ({
        fromMinute,
        pricePerKwh: formatDecimalInput(pricePerKwh, decimalSeparator),
      })) ?? [createEmptyRate(0)],
    },
    resolver: zodResolver(createTariffSchema(t, decimalSeparator, usedDays)),
  });
  const { field: fromDay } = useController({ control, name: 'fromDay' });
  const { fields, append, remove } = useFieldArray({ control, name: 'rates' });
  const isFlat = fields.length === 1;

  return (
    <Dialog
      title={t(tariff ? 'cost.tariff.edit' : 'cost.tariff.add')}
      confirm={{ label: t('common.done'), onPress: handleSubmit(onSave) }}
      dirty={formState.isDirty}
      onDismiss={onClose}
    >
      <DayField
        label={t('cost.tariff.fromDay')}
        value={fromDay.value}
        onChange={fromDay.onChange}
        error={formState.errors.fromDay}
      />
      {fields.map(({ id }, index) => (
        <RateFields
          key={id}
          control={control}
          index={index}
          isFlat={isFlat}
          onRemove={() => remove(index)}
        />
      ))}
      {!isFlat && (
        <Text variant="label" color="muted">
          {t('cost.tariff.ratesHint')}
        </Text>
      )}
      <Pill
        icon={isFlat ? 'clock' : 'plus'}
        label={t(isFlat ? 'cost.tariff.varyByTime' : 'cost.tariff.addRate')}
        onPress={() => append(createEmptyRate(fields.length))}
      />
      {tariff && (
        <Button
          size="small"
          variant="link"
          label={t('cost.tariff.remove')}
          onPress={onRemove}
        />
      )}
    </Dialog>
  );
};

export default TariffDialog;

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useErrorText } from '../../hooks/useErrorText';
import { useServices } from '../../hooks/useServices';
import { useCarSettings, useSettings } from '../../hooks/useSettings';
import { createDecimalSchema, formatDecimalInput } from '../../utils/decimal';
import { Dialog, FormField } from '../common';

/** Rejects a range in km, or a value in Wh, typed by mistake. */
const CAPACITY_LIMITS_KWH = { min: 30, max: 150 };

interface Props {
  vin: string;
  onClose(): void;
}

const AsNewDialog = ({ vin, onClose }: Props) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { decimalSeparator } = useServices().device.region;
  const { asNewCapacityKwh } = useCarSettings(vin);
  const changeCar = useSettings(state => state.changeCar);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: {
      capacity: formatDecimalInput(asNewCapacityKwh, decimalSeparator),
    },
    resolver: zodResolver(
      z.object({
        capacity: createDecimalSchema(t, decimalSeparator, CAPACITY_LIMITS_KWH),
      }),
    ),
  });

  const saveCapacity = handleSubmit(({ capacity }) =>
    changeCar(vin, { asNewCapacityKwh: capacity ?? undefined }).then(
      onClose,
      error => setError('capacity', { message: errorText(error) }),
    ),
  );

  return (
    <Dialog
      title={t('battery.asNew.title')}
      message={t('battery.asNew.message')}
      confirm={{
        label: t('common.save'),
        onPress: saveCapacity,
        busy: formState.isSubmitting,
      }}
      dirty={formState.isDirty}
      onDismiss={onClose}
    >
      <FormField
        control={control}
        name="capacity"
        label={t('battery.asNew.label')}
        hint={asNewCapacityKwh ? t('battery.asNew.hint') : undefined}
        unit={t('units.kwh')}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={() => saveCapacity()}
      />
    </Dialog>
  );
};

export default AsNewDialog;

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { useDestructiveAction } from '../../hooks/useDestructiveAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePersistCurrency } from '../../hooks/useMoneyFormat';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { Place, Tariff } from '../../types/places';
import { createDecimalSchema, formatDecimalInput } from '../../utils/decimal';
import { createTextSchema } from '../../utils/textSchema';

const MAX_NAME_LENGTH = 60;
const MAX_ADDRESS_LENGTH = 150;
const MAX_LOSS_PERCENT = 50;

/** The state of the place editor. Saving or deleting closes the screen. */
export function usePlaceForm(place: Place) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, device } = useServices();
  const toast = useToast();
  const persistCurrency = usePersistCurrency();
  const [isFinished, setIsFinished] = useState(false);
  const { decimalSeparator } = device.region;

  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name: place.name,
      address: place.address ?? '',
      radiusM: place.radiusM,
      lossPercent: formatDecimalInput(
        place.lossPercent || null,
        decimalSeparator,
      ),
      tariffs: place.tariffs,
    },
    resolver: zodResolver(
      z.object({
        name: createTextSchema(t, MAX_NAME_LENGTH).pipe(
          z.string(t('places.editor.nameRequired')),
        ),
        address: createTextSchema(t, MAX_ADDRESS_LENGTH),
        radiusM: z.number(),
        lossPercent: createDecimalSchema(t, decimalSeparator, {
          max: MAX_LOSS_PERCENT,
        }).transform(percent => percent ?? 0),
        tariffs: z.array(z.custom<Tariff>()),
      }),
    ),
  });

  // The guard must be off before `goBack`, so leaving waits for the next render.
  useLeaveGuard(formState.isDirty && !isFinished);
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const savePlace = useAction(
    handleSubmit(async values => {
      if (values.tariffs.length > 0) {
        await persistCurrency();
      }
      await database.places.save({ ...place, ...values });
      toast.success(t('places.editor.saved', { name: values.name }));
      setIsFinished(true);
    }),
  );

  const deletePlace = useDestructiveAction(
    async () => {
      await database.places.remove(place.id);
      setIsFinished(true);
    },
    () => ({
      title: t('places.editor.deleteTitle', { name: place.name }),
      message: t('places.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      successMessage: t('places.editor.deleted', { name: place.name }),
    }),
  );

  return { control, savePlace, deletePlace };
}

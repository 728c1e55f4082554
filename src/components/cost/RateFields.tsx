import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TariffFormValues } from '../../analysis/cost/tariffForm';
import { useFormat } from '../../hooks/useFormat';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import type { Tariff } from '../../types/places';
import { FormField, IconButton, Row, TimePill } from '../common';
import FieldError from '../common/FieldError';

interface Props {
  control: Control<TariffFormValues, unknown, Tariff>;
  index: number;
  /** A tariff's only rate has no start time and cannot be removed. */
  isFlat: boolean;
  onRemove(): void;
}

const RateFields = ({ control, index, isFlat, onRemove }: Props) => {
  const { t } = useTranslation();
  const { currency } = useMoneyFormat();
  const { field, fieldState } = useController({
    control,
    name: `rates.${index}.fromMinute`,
  });
  const time = useFormat().timeOfDay(field.value);

  return (
    <View>
      {!isFlat && (
        <Row spread>
          <TimePill
            label={t('cost.tariff.rateStart', { number: index + 1 })}
            value={field.value}
            onChange={field.onChange}
          />
          <IconButton
            variant="plain"
            icon="trash"
            label={t('cost.tariff.removeRate', { time })}
            onPress={onRemove}
          />
        </Row>
      )}
      <FieldError message={fieldState.error?.message} />
      <FormField
        control={control}
        name={`rates.${index}.pricePerKwh`}
        label={
          isFlat ? t('cost.tariff.price') : t('cost.tariff.priceFrom', { time })
        }
        unit={t('cost.pricePerKwh', { price: currency })}
        inputMode="decimal"
      />
    </View>
  );
};

export default RateFields;

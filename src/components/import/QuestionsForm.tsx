import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Inspection } from '../../files/import/inspect';
import type { ImportAnswers } from '../../files/import/types';
import { useKnownVehicles } from '../../hooks/useCars';
import { useServices } from '../../hooks/useServices';
import { Button, FilterPills, FormField, Stack } from '../common';
import {
  createAnswersSchema,
  DATE_ORDERS,
  matchesOffsetHint,
  OTHER_CAR,
} from './answersForm';
import CarPicker from './CarPicker';
import FormatHeading from './FormatHeading';
import Question from './Question';
import ZonePicker from './ZonePicker';

interface Props {
  inspection: Inspection;
  filesLabel: string;
  onSubmit(answers: Partial<ImportAnswers>): void;
  onCancel(): void;
}

const QuestionsForm = ({
  inspection,
  filesLabel,
  onSubmit,
  onCancel,
}: Props) => {
  const { format, questions } = inspection;
  const { hint, abbreviation } = questions.zone ?? {};
  const { t } = useTranslation();
  const phoneZone = useServices().device.region.timeZone();
  const hasVehicles = useKnownVehicles().length > 0;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createAnswersSchema(t, questions)),
    defaultValues: {
      // A wrong zone shifts every recording, so only a confirmed one is preselected.
      zone: hint && matchesOffsetHint(phoneZone, hint) ? phoneZone : undefined,
      car: hasVehicles ? undefined : OTHER_CAR,
      typedVin: '',
    },
  });
  const zone = useController({ control, name: 'zone' }).field;
  const dateOrder = useController({ control, name: 'dateOrder' }).field;
  const car = useController({ control, name: 'car' }).field;
  const { errors } = formState;
  const submitForm = handleSubmit(answers => onSubmit(answers));

  return (
    <Stack gap="lg">
      <FormatHeading format={format} notes={[filesLabel]} />
      {questions.zone && (
        <Question
          title={t('imports.questions.zone')}
          notes={[
            t('imports.questions.zoneNote', {
              logger: t(`imports.formats.${format}`),
            }),
            abbreviation && t('imports.questions.zoneMarked', { abbreviation }),
          ]}
          error={errors.zone?.message}
        >
          <ZonePicker zone={zone.value} hint={hint} onChange={zone.onChange} />
        </Question>
      )}
      {questions.dateOrder && (
        <Question
          title={t('imports.questions.dateOrder')}
          notes={[t('imports.questions.dateOrderNote', questions.dateOrder)]}
          error={errors.dateOrder?.message}
        >
          <FilterPills
            fill
            label={t('imports.questions.dateOrder')}
            options={DATE_ORDERS.map(value => ({
              value,
              label: t(`imports.questions.${value}`),
            }))}
            value={dateOrder.value}
            onChange={dateOrder.onChange}
          />
        </Question>
      )}
      {questions.vin && (
        <Question
          title={t('imports.questions.car')}
          notes={[t('imports.questions.carNote')]}
          error={errors.car?.message}
        >
          {hasVehicles && (
            <CarPicker value={car.value} onChange={car.onChange} />
          )}
          {car.value === OTHER_CAR && (
            <FormField
              control={control}
              name="typedVin"
              label={t('imports.questions.vin')}
              hint={t('imports.questions.vinHint')}
              autoCapitalize="characters"
              autoCorrect={false}
              onSubmitEditing={submitForm}
            />
          )}
        </Question>
      )}
      <Stack>
        <Button label={t('common.continue')} onPress={submitForm} />
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </Stack>
    </Stack>
  );
};

export default QuestionsForm;

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findPlace } from '../../analysis/places/findPlace';
import { usePlaces } from '../../hooks/usePlaces';
import type { Place } from '../../types/places';
import {
  Banner,
  Button,
  FormField,
  Screen,
  SectionCard,
  SettingsRow,
  Stack,
  Tile,
} from '../common';
import TariffList from '../cost/TariffList';
import PlaceMap from './PlaceMap';
import RadiusSlider from './RadiusSlider';
import { usePlaceForm } from './usePlaceForm';

interface Props {
  place: Place;
  isStored: boolean;
}

const PlaceForm = ({ place, isStored }: Props) => {
  const { t } = useTranslation();
  const { control, savePlace, deletePlace } = usePlaceForm(place);
  const { field: radius } = useController({ control, name: 'radiusM' });
  const { field: tariffs } = useController({ control, name: 'tariffs' });
  const otherPlaces = usePlaces().filter(({ id }) => id !== place.id);
  const enclosingPlace = findPlace(otherPlaces, place);

  return (
    <Screen
      footer={
        <Button
          label={t('common.save')}
          busy={savePlace.busy}
          onPress={savePlace.run}
        />
      }
    >
      <Stack gap="md">
        <FormField
          control={control}
          name="name"
          label={t('places.editor.name')}
          placeholder={t('places.editor.namePlaceholder')}
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="address"
          label={t('places.editor.address')}
          hint={t('places.editor.addressHint')}
          autoComplete="street-address"
        />
      </Stack>
      <Stack>
        <PlaceMap centre={place} radiusM={radius.value} />
        <Tile>
          <RadiusSlider radiusM={radius.value} onChange={radius.onChange} />
        </Tile>
        {enclosingPlace && (
          <Banner
            title={t('places.editor.overlap', { place: enclosingPlace.name })}
            message={t('places.editor.overlapHelp')}
          />
        )}
      </Stack>
      <SectionCard title={t('cost.tariff.title')}>
        <TariffList tariffs={tariffs.value} onChange={tariffs.onChange} />
        <Stack padded>
          <FormField
            control={control}
            name="lossPercent"
            label={t('cost.tariff.loss')}
            hint={t('cost.tariff.lossHint')}
            unit={t('units.percent')}
            placeholder="0"
            inputMode="decimal"
          />
        </Stack>
      </SectionCard>
      {isStored && (
        <SettingsRow
          danger
          icon="trash"
          label={t('places.editor.delete')}
          onPress={deletePlace.run}
        />
      )}
    </Screen>
  );
};

export default PlaceForm;

import { useTranslation } from 'react-i18next';
import type { CarFacts } from '../../commands/command';
import { useSaveGarage } from '../../hooks/useSaveGarage';
import { useWording } from '../../hooks/useWording';
import { SectionCard, SettingsRow, StatTile } from '../common';

const GaragePlace = ({ vin, car }: { vin: string; car: CarFacts }) => {
  const { t } = useTranslation();
  const wording = useWording();
  const { save, forget } = useSaveGarage(vin);

  return (
    <SectionCard
      title={t('controls.garage.place')}
      icon="warehouse"
      hue="green"
    >
      <StatTile
        icon="location-dot"
        hue="green"
        label={t('controls.garage.distance')}
        measure={wording.garageDistance(car)}
      />
      <SettingsRow
        icon="location-crosshairs"
        label={t(`controls.garage.${car.garage ? 'move' : 'save'}`)}
        note={t('controls.garage.saveHint')}
        busy={save.busy}
        onPress={save.run}
      />
      {car.garage && (
        <SettingsRow
          icon="trash"
          label={t('controls.garage.forget')}
          onPress={forget.run}
        />
      )}
    </SectionCard>
  );
};

export default GaragePlace;

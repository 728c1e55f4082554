import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveVehicle } from '../../hooks/useCars';
import { useCramped } from '../../hooks/useCramped';
import { useFormat } from '../../hooks/useFormat';
import { useSave } from '../../hooks/useSave';
import { useCarSettings, useSettings } from '../../hooks/useSettings';
import type { CarSettings } from '../../types/settings';
import { POLL_SECONDS } from '../../utils/polling';
import {
  FilterPills,
  SectionCard,
  Slider,
  StatusRow,
  Text,
  Tile,
} from '../common';

const UNITS = [
  { name: 'distanceUnit', icon: 'road', hue: 'green', units: ['km', 'mi'] },
  {
    name: 'tempUnit',
    icon: 'temperature-half',
    hue: 'orange',
    units: ['C', 'F'],
  },
  { name: 'pressureUnit', icon: 'gauge', hue: 'sky', units: ['bar', 'psi'] },
] as const;

/** The settings that are kept for each car. */
const CarSections = () => {
  const { t } = useTranslation();
  const { carName } = useFormat();
  const cramped = useCramped();
  const vehicle = useActiveVehicle();
  const settings = useCarSettings();
  const vin = useSettings(state => state.activeVin);
  const changeCar = useSettings(state => state.changeCar);
  const change = useSave((changes: Partial<CarSettings>) =>
    changeCar(vin, changes),
  );

  const titled = (title: string) =>
    vehicle ? t('settings.forCar', { title, car: carName(vehicle) }) : title;

  return (
    <>
      <SectionCard title={titled(t('settings.units.title'))}>
        {UNITS.map(({ name, units, icon, hue }) => (
          <StatusRow
            key={name}
            label={t(`settings.units.${name}`)}
            icon={cramped ? undefined : icon}
            hue={hue}
            trailing={
              <View style={styles.pills}>
                <FilterPills
                  fill
                  label={t(`settings.units.${name}`)}
                  options={units.map(value => ({
                    value,
                    label: t(`units.${value}`),
                  }))}
                  value={settings[name]}
                  onChange={value => change({ [name]: value })}
                />
              </View>
            }
          />
        ))}
      </SectionCard>
      <SectionCard title={titled(t('settings.polling.title'))}>
        <Tile>
          <Slider
            label={t('settings.polling.label')}
            value={settings.pollSeconds}
            min={POLL_SECONDS.min}
            max={POLL_SECONDS.max}
            format={seconds => t('units.seconds', { seconds })}
            onChange={pollSeconds => change({ pollSeconds })}
          />
          <Text variant="label" color="muted">
            {t('settings.polling.note')}
          </Text>
        </Tile>
      </SectionCard>
    </>
  );
};

export default CarSections;

const styles = StyleSheet.create({
  pills: { width: 132 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { UnnamedStop } from '../../analysis/places/unnamedStops';
import { useActiveVehicle, useSnapshot } from '../../hooks/useCars';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { Position } from '../../types/common';
import { MINUTE } from '../../utils/clock';
import { Footnote, SectionCard, SettingsRow } from '../common';

const AddPlaceSection = ({ unnamedStops }: { unnamedStops: UnnamedStop[] }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow(MINUTE);
  const vehicle = useActiveVehicle();
  const snapshot = useSnapshot(vehicle?.vin);
  const carPosition = snapshot?.reading.drive.position;
  const addPlace = (position: Position) =>
    navigation.navigate('PlaceEditor', { position });

  return (
    <SectionCard title={t('places.list.addTitle')}>
      {vehicle && carPosition && (
        <SettingsRow
          icon="car"
          label={t('places.list.carPosition', { car: format.carName(vehicle) })}
          note={t('places.list.carPositionAge', {
            age: format.age(now - snapshot.takenAt),
          })}
          onPress={() => addPlace(carPosition)}
        />
      )}
      {unnamedStops.map(({ position, recordingCount, latestRecording }) => {
        const { id, startedAt, stats, zone } = latestRecording;
        return (
          <SettingsRow
            key={id}
            icon="map-pin"
            hue="grey"
            label={t('places.list.stops', { count: recordingCount })}
            note={t('places.list.lastStop', {
              when: format.dateTime(stats?.toT ?? startedAt, zone),
            })}
            onPress={() => addPlace(position)}
          />
        );
      })}
      <Footnote>{t('places.list.addHelp')}</Footnote>
    </SectionCard>
  );
};

export default AddPlaceSection;

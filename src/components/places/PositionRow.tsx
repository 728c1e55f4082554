import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findPlace } from '../../analysis/places/findPlace';
import { usePlaces } from '../../hooks/usePlaces';
import type { Maybe, Position } from '../../types/common';
import { SettingsRow } from '../common';

const ICONS = {
  start: 'circle-dot',
  end: 'flag-checkered',
  charge: 'location-dot',
} as const;

interface Props {
  kind: keyof typeof ICONS;
  position: Maybe<Position>;
}

/** The place at a recording's position. Pressing edits it, or names a new one. */
const PositionRow = ({ kind, position }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = findPlace(usePlaces(), position);
  if (!position) {
    return null;
  }
  return (
    <SettingsRow
      icon={ICONS[kind]}
      hue={place ? 'green' : 'grey'}
      label={place?.name ?? t('places.nameIt')}
      note={t(`places.positions.${kind}`)}
      onPress={() =>
        navigation.navigate(
          'PlaceEditor',
          place ? { id: place.id } : { position },
        )
      }
    />
  );
};

export default PositionRow;

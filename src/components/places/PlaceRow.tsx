import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findTariff } from '../../analysis/cost/chargeCost';
import { formatPriceRange } from '../../analysis/cost/labels';
import { useFormat } from '../../hooks/useFormat';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import type { Place } from '../../types/places';
import { SettingsRow } from '../common';

interface Props {
  place: Place;
  today: string;
}

const PlaceRow = ({ place, today }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const money = useMoneyFormat();
  const currentTariff = findTariff(place.tariffs, today);
  const details = [
    t('places.list.radius', { radius: format.text('length', place.radiusM) }),
    currentTariff && formatPriceRange(t, money, currentTariff.rates),
  ];
  return (
    <SettingsRow
      icon={currentTariff ? 'charging-station' : 'location-dot'}
      hue={currentTariff ? 'sky' : 'green'}
      label={place.name}
      note={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('PlaceEditor', { id: place.id })}
    />
  );
};

export default PlaceRow;

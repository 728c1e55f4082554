import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RecordingFilter } from '../../database/recordings';
import { useKnownVehicles } from '../../hooks/useCars';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme';
import { FilterPills, OptionMenu, Row, Text } from '../common';
import { KIND_LOOKS, KINDS } from './kinds';

interface Props {
  filter: RecordingFilter;
  onChange(filter: RecordingFilter): void;
}

const RecordingFilters = ({ filter, onChange }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const vehicles = useKnownVehicles();
  const cars = [
    { value: undefined, label: t('recordings.list.allCars') },
    ...vehicles.map(car => ({ value: car.vin, label: format.carName(car) })),
  ];

  function title({ days }: RecordingFilter) {
    if (!days) {
      return t('recordings.list.title');
    }
    const [from, to] = [days.from, days.to].map(format.day);
    return from === to ? from : t('recordings.list.days', { from, to });
  }

  return (
    <View>
      <Row spread wrap style={styles.heading}>
        <Text variant="heading" role="heading">
          {title(filter)}
        </Text>
        {vehicles.length > 1 && (
          <OptionMenu
            label={t('recordings.list.car')}
            options={cars}
            value={filter.vin}
            onChange={vin => onChange({ ...filter, vin })}
          >
            <Text variant="pill" numberOfLines={1} style={styles.car}>
              {cars.find(car => car.value === filter.vin)?.label}
            </Text>
          </OptionMenu>
        )}
      </Row>
      <FilterPills
        label={t('recordings.list.show')}
        options={[
          { value: undefined, label: t('recordings.list.all') },
          ...KINDS.map(value => ({
            value,
            label: t(`recordings.list.${value}`),
            icon: KIND_LOOKS[value].icon,
          })),
        ]}
        value={filter.kind}
        onChange={kind => onChange({ ...filter, kind })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs },
  car: { maxWidth: 200 },
});

export default RecordingFilters;

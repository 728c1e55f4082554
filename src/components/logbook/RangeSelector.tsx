import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayRange, Period } from '../../analysis/reports/period';
import { space } from '../../theme';
import { Button, Card, DayField, Row } from '../common';
import PeriodSelector from '../reports/PeriodSelector';

interface Props {
  period: Period;
  onPeriodChange(period: Period): void;
  /** Overrides `period` unless it is null. */
  customDays: DayRange | null;
  onCustomDaysChange(days: DayRange | null): void;
}

const RangeSelector = ({
  period,
  onPeriodChange,
  customDays,
  onCustomDaysChange,
}: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      {customDays ? (
        <Card style={styles.card}>
          <DayField
            label={t('logbook.range.from')}
            value={customDays.from}
            onChange={from =>
              onCustomDaysChange({
                from,
                to: from > customDays.to ? from : customDays.to,
              })
            }
          />
          <DayField
            label={t('logbook.range.to')}
            value={customDays.to}
            onChange={to =>
              onCustomDaysChange({
                from: to < customDays.from ? to : customDays.from,
                to,
              })
            }
          />
        </Card>
      ) : (
        <PeriodSelector period={period} onChange={onPeriodChange} />
      )}
      <Row spread wrap style={styles.links}>
        <Button
          size="small"
          variant="link"
          icon="calendar-days"
          label={t(customDays ? 'logbook.range.reset' : 'logbook.range.choose')}
          onPress={() => onCustomDaysChange(customDays ? null : period)}
        />
        <Button
          size="small"
          variant="link"
          icon="location-dot"
          label={t('places.title')}
          onPress={() => navigation.navigate('Places')}
        />
      </Row>
    </View>
  );
};

export default RangeSelector;

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs, paddingLeft: space.lg },
  // The links' touch targets already provide the gap to the next card.
  links: { marginBottom: -space.md },
});

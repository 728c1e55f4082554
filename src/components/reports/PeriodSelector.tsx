import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  changePeriodUnit,
  formatPeriod,
  PERIOD_UNITS,
  shiftPeriod,
  type Period,
} from '../../analysis/reports/period';
import { useToday } from '../../hooks/useToday';
import { space } from '../../theme';
import { Card, FilterPills, IconButton, Row, Text } from '../common';

interface Props {
  period: Period;
  onChange(period: Period): void;
}

const PeriodSelector = ({ period, onChange }: Props) => {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card style={styles.card}>
      <Row spread>
        <IconButton
          icon="chevron-left"
          label={t(`reports.period.previous.${period.unit}`)}
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
        <Text variant="title" role="heading" aria-live="polite" center>
          {formatPeriod(t, period)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t(`reports.period.next.${period.unit}`)}
          disabled={period.to >= today}
          onPress={() => onChange(shiftPeriod(period, 1))}
        />
      </Row>
      <FilterPills
        fill
        label={t('reports.period.label')}
        options={PERIOD_UNITS.map(value => ({
          value,
          label: t(`reports.period.units.${value}`),
        }))}
        value={period.unit}
        onChange={unit => onChange(changePeriodUnit(period, unit, today))}
      />
    </Card>
  );
};

export default PeriodSelector;

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs, paddingHorizontal: space.sm },
});

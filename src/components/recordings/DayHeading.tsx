import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { calendarDay } from '../../utils/zone';
import { Text } from '../common';

const RECENT_DAYS = ['today', 'yesterday'] as const;

interface Props {
  day: string;
  today: string;
}

const DayHeading = ({ day, today }: Props) => {
  const { t } = useTranslation();
  const recent = RECENT_DAYS[calendarDay(today).diff(calendarDay(day), 'day')];
  return (
    <Text variant="pill" color="muted" role="heading" style={styles.heading}>
      {recent
        ? t(`recordings.list.${recent}`)
        : calendarDay(day).format(t('recordings.list.day'))}
    </Text>
  );
};

const styles = StyleSheet.create({
  heading: { padding: space.xs, paddingBottom: space.sm },
});

export default DayHeading;

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LogbookEntry } from '../../analysis/logbook/entries';
import {
  describeMark,
  formatEntrySubtitle,
  formatEntryTitle,
} from '../../analysis/logbook/labels';
import { lacksPurpose } from '../../analysis/logbook/totals';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import { Card, Icon, MeasureText, Row, Text, Touchable } from '../common';
import EntryCategory, { type EntryProps } from './EntryCategory';

interface Props extends EntryProps {
  onEdit(entry: LogbookEntry): void;
}

const EntryRow = ({ vin, entry, onEdit }: Props) => {
  const { kind, mark } = entry;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat(vin);
  const title = formatEntryTitle(t, entry);
  const subtitle = formatEntrySubtitle(t, format, entry);
  const promptColor = lacksPurpose(entry) ? 'warning' : 'muted';

  const heading = (
    <>
      <Row spread style={styles.titleRow}>
        <Text variant="title">{title}</Text>
        <View>
          <MeasureText measure={format.measure('distance', entry.distanceKm)} />
        </View>
      </Row>
      <Text variant="label" color="muted">
        {subtitle}
      </Text>
    </>
  );

  if (kind === 'mismatch') {
    return (
      <Card style={styles.mismatch}>
        {heading}
        <Text variant="label" color="danger">
          {t('logbook.entry.mismatch')}
        </Text>
      </Card>
    );
  }
  return (
    <Card
      role="group"
      aria-label={`${title}, ${subtitle}`}
      filled={kind === 'drive'}
      style={[
        styles.card,
        kind === 'unrecorded' && [
          styles.unrecorded,
          { borderColor: colors.outline },
        ],
      ]}
    >
      <Touchable onPress={() => onEdit(entry)} style={styles.summary}>
        {heading}
        <Row>
          <Icon name="pen" size={11} color={promptColor} />
          <Text
            variant="label"
            color={mark?.purpose ? 'text' : promptColor}
            numberOfLines={2}
          >
            {describeMark(t, entry).filter(Boolean).join(' · ')}
          </Text>
        </Row>
      </Touchable>
      <EntryCategory vin={vin} entry={entry} />
    </Card>
  );
};

export default memo(EntryRow);

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.sm },
  unrecorded: { borderStyle: 'dashed' },
  mismatch: { gap: space.xs },
  summary: { gap: space.xs },
  titleRow: { alignItems: 'flex-start' },
});

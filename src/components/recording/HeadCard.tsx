import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getStartTime, type OpenRecording } from '../../analysis/openRecording';
import { formatKind } from '../../analysis/recordingLabels';
import { useFormat } from '../../hooks/useFormat';
import { usePlaceTitle } from '../../hooks/usePlaces';
import { IconButton, ListCard, MeasureText, Row, Text } from '../common';
import { spokenAsOne } from '../common/figure';
import { KIND_LOOKS } from '../recordings/kinds';
import NoteDialog from '../recordings/NoteDialog';
import StatusBadge from '../recordings/StatusBadge';
import { useCarName } from '../recordings/useCarName';
import { useFigures } from './useFigures';

const HEADLINES = {
  drive: ['distance', 'duration'],
  charge: ['energyAdded', 'duration'],
} as const;

/** What was recorded and when, its two main figures, and the owner's note. */
const HeadCard = ({ recording, stats }: OpenRecording) => {
  const { vin, kind, zone, note } = recording;
  const { t } = useTranslation();
  const format = useFormat(vin);
  const figure = useFigures(stats, vin);
  const [editing, setEditing] = useState(false);
  const from = getStartTime({ recording, stats });
  const times = [from, stats.toT ?? from].map(at => format.time(at, zone));
  const carName = useCarName(vin);
  const placeTitle = usePlaceTitle(recording);
  const kindLabel = formatKind(t, { recording, stats });

  return (
    <ListCard
      {...KIND_LOOKS[kind]}
      title={placeTitle ?? kindLabel}
      subtitle={placeTitle ? `${kindLabel} · ${carName}` : carName}
      trailing={<StatusBadge status={recording.status} />}
    >
      <Row wrap gap="lg" style={styles.headlines}>
        {HEADLINES[kind].map(figure).map(({ label, measure, note: remark }) => (
          <View
            key={label}
            {...spokenAsOne(label, measure, remark)}
            style={styles.grow}
          >
            <Text variant="label" color="muted">
              {remark ? `${label} · ${remark}` : label}
            </Text>
            <MeasureText measure={measure} variant="reading" />
          </View>
        ))}
      </Row>
      <Row>
        <View style={styles.words}>
          <Text variant="strong">
            {`${format.date(from, zone)}, ${[...new Set(times)].join(' – ')}`}
          </Text>
          {!!note && <Text color="muted">{note}</Text>}
        </View>
        <IconButton
          icon="pen"
          label={t(note ? 'recordings.note.edit' : 'recordings.note.add')}
          onPress={() => setEditing(true)}
        />
      </Row>
      {editing && (
        <NoteDialog recording={recording} onClose={() => setEditing(false)} />
      )}
    </ListCard>
  );
};

export default HeadCard;

const styles = StyleSheet.create({
  headlines: { alignItems: 'flex-start' },
  grow: { flexGrow: 1, flexShrink: 1 },
  words: { flex: 1 },
});

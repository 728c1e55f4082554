import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteRecording } from '../../hooks/useDeleteRecording';
import { useFormat } from '../../hooks/useFormat';
import { usePlaceTitle } from '../../hooks/usePlaces';
import { space, TOUCH } from '../../theme';
import type { Recording } from '../../types/recording';
import { Avatar, ListCard, OptionMenu, Text } from '../common';
import RouteThumbnail from '../route/RouteThumbnail';
import { KIND_LOOKS } from './kinds';
import NoteDialog from './NoteDialog';
import RowFigures from './RowFigures';
import SwipeToDelete from './SwipeToDelete';
import { useCarName } from './useCarName';

const PICTURE_SIZE = 48;

interface Props {
  recording: Recording;
  onOpen(id: string): void;
}

const RecordingRow = ({ recording, onOpen }: Props) => {
  const { id, vin, kind, startedAt, zone, note, stats, thumbnail } = recording;
  const { t } = useTranslation();
  const time = useFormat(vin).time(startedAt, zone);
  const carName = useCarName(vin);
  const placeTitle = usePlaceTitle(recording);
  const remove = useDeleteRecording(recording);
  const [noting, setNoting] = useState(false);
  const [swiped, setSwiped] = useState(false);

  const kindLabel = t(`common.kinds.${kind}`);
  const title = placeTitle ?? kindLabel;
  const subtitle = [
    kind === 'drive' && placeTitle && kindLabel,
    stats?.current,
    time,
    carName,
  ]
    .filter(Boolean)
    .join(' · ');
  const actions = [
    {
      value: 'note',
      label: t(note ? 'recordings.note.edit' : 'recordings.note.add'),
      icon: 'pen' as const,
    },
    { value: 'delete', label: t('common.delete'), icon: 'trash' as const },
  ];
  const act = (action: string) =>
    action === 'delete' ? remove() : setNoting(true);

  function openUnlessSwiped() {
    if (!swiped) {
      onOpen(id);
    }
  }

  return (
    <SwipeToDelete
      revealed={swiped}
      onRevealedChange={setSwiped}
      onDelete={remove}
    >
      <ListCard
        title={title}
        subtitle={subtitle}
        leading={
          thumbnail ? (
            <RouteThumbnail thumbnail={thumbnail} size={PICTURE_SIZE} />
          ) : (
            <Avatar {...KIND_LOOKS[kind]} size={PICTURE_SIZE} />
          )
        }
        trailing={<View style={styles.underMenu} />}
        onPress={openUnlessSwiped}
        accessibilityActions={actions.map(({ value, label }) => ({
          name: value,
          label,
        }))}
        onAccessibilityAction={event => act(event.nativeEvent.actionName)}
      >
        <RowFigures recording={recording} />
        {!!note && (
          <Text variant="label" numberOfLines={2}>
            {note}
          </Text>
        )}
      </ListCard>
      <View style={styles.menu}>
        <OptionMenu
          icon="ellipsis-vertical"
          label={t('recordings.list.more', { recording: `${title}, ${time}` })}
          options={actions}
          value=""
          onChange={act}
        />
      </View>
      {noting && (
        <NoteDialog recording={recording} onClose={() => setNoting(false)} />
      )}
    </SwipeToDelete>
  );
};

const styles = StyleSheet.create({
  menu: { position: 'absolute', top: space.md, right: 0 },
  underMenu: { width: TOUCH / 2 },
});

export default memo(RecordingRow);

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useRecorder } from '../../hooks/useRecorder';
import { space } from '../../theme';
import { mainFigure } from '../../utils/mainFigure';
import { Button, MeasureText, Row, SectionCard, Text, Tile } from '../common';
import { KIND_LOOKS } from './kinds';
import LiveFigures from './LiveFigures';
import LiveRemark from './LiveRemark';
import StatusBadge from './StatusBadge';
import { useCarName } from './useCarName';

interface Props {
  vin: string;
  onOpen(id: string): void;
}

const LiveCard = ({ vin, onOpen }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(vin);
  const carName = useCarName(vin);
  const recorder = useRecorder(state => state);
  const stop = useAction(() => recorder.stop(vin));

  const live = recorder.live[vin];
  if (!live) {
    return null;
  }
  const { id, kind, status, sampleCount: count } = live.recording;
  const toggle = status === 'paused' ? 'resume' : 'pause';
  const facts = [
    t(`common.kinds.${kind}`),
    status !== 'paused' &&
      !live.trouble &&
      t(`recordings.live.feed.${live.feed}`),
    t('recordings.live.samples', { count, shown: format.number(count) }),
  ];

  return (
    <SectionCard
      title={carName}
      {...KIND_LOOKS[kind]}
      action={<StatusBadge status={status} />}
    >
      <Tile>
        <Row spread wrap>
          <MeasureText
            variant="reading"
            measure={mainFigure(live.recording, format)}
          />
          <Button
            size="small"
            variant="link"
            label={t('recordings.live.open')}
            onPress={() => onOpen(id)}
          />
        </Row>
        <Text variant="label" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Tile>
      <LiveFigures live={live} />
      <Row wrap style={styles.buttons}>
        <Button
          variant="outline"
          icon={toggle === 'pause' ? 'pause' : 'play'}
          label={t(`recordings.${toggle}`)}
          onPress={() => recorder[toggle](vin)}
          style={styles.button}
        />
        <Button
          variant="danger"
          icon="stop"
          label={t('recordings.stop')}
          onPress={stop.run}
          busy={stop.busy}
          style={styles.button}
        />
      </Row>
      <LiveRemark live={live} />
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  buttons: { rowGap: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});

export default LiveCard;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useRecorder } from '../../hooks/useRecorder';
import { space } from '../../theme';
import { Button, Row, SectionCard } from '../common';
import { KIND_LOOKS } from './kinds';
import LiveFigures from './LiveFigures';
import LiveHeadline from './LiveHeadline';
import LiveRemark from './LiveRemark';
import StatusBadge from './StatusBadge';
import { useCarName } from './useCarName';

interface Props {
  vin: string;
  onOpen(id: string): void;
}

const LiveCard = ({ vin, onOpen }: Props) => {
  const { t } = useTranslation();
  const carName = useCarName(vin);
  const recorder = useRecorder(state => state);
  const stop = useAction(() => recorder.stop(vin));

  const live = recorder.live[vin];
  if (!live) {
    return null;
  }
  const { kind, status } = live.recording;
  const toggle = status === 'paused' ? 'resume' : 'pause';

  return (
    <SectionCard
      title={carName}
      {...KIND_LOOKS[kind]}
      action={<StatusBadge status={status} />}
    >
      <LiveHeadline live={live} onOpen={onOpen} />
      {live.latest && <LiveFigures live={live} />}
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

import { useTranslation } from 'react-i18next';
import { formatSampleCount } from '../../analysis/recordingLabels';
import { useFormat } from '../../hooks/useFormat';
import type { LiveRecording } from '../../recorder/runner';
import { mainFigure } from '../../utils/mainFigure';
import {
  Button,
  Caption,
  MeasureText,
  Row,
  Spinner,
  Text,
  Tile,
} from '../common';

interface Props {
  live: LiveRecording;
  onOpen(id: string): void;
}

/** The distance or energy so far, and where the samples come from. */
const LiveHeadline = ({ live, onOpen }: Props) => {
  const { t } = useTranslation();
  const { id, vin, kind, status, sampleCount } = live.recording;
  const format = useFormat(vin);
  const kindLabel = t(`common.kinds.${kind}`);

  if (!live.latest || live.phase === 'awaitingCharge') {
    const titleKey = live.latest ? 'notCharging' : 'waiting';
    return (
      <Tile>
        <Row gap="md">
          <Caption
            variant="title"
            title={t(`recordings.live.${titleKey}`)}
            notes={[kindLabel]}
          />
          {status === 'recording' && <Spinner />}
        </Row>
      </Tile>
    );
  }

  const details = [
    kindLabel,
    status !== 'paused' &&
      !live.trouble &&
      t(`recordings.live.feed.${live.feed}`),
    formatSampleCount(t, format, sampleCount),
  ];
  return (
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
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Tile>
  );
};

export default LiveHeadline;

import { useTranslation } from 'react-i18next';
import type { OpenRecording } from '../../analysis/openRecording';
import { StateCard } from '../common';

/** For a recording that spans no time. */
const NothingToShow = ({ recording, stats }: OpenRecording) => {
  const { t } = useTranslation();
  const when = recording.endedAt === null ? 'running' : 'ended';
  return stats.fromT === null ? (
    <StateCard
      icon="satellite-dish"
      title={t('detail.empty.title')}
      message={t(`detail.empty.${when}`)}
    />
  ) : (
    <StateCard
      icon="square-parking"
      title={t(`detail.idle.${recording.kind}`)}
      message={t(`detail.idle.${when}`)}
    />
  );
};

export default NothingToShow;

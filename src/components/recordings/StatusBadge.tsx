import { useTranslation } from 'react-i18next';
import type { RecordingStatus } from '../../types/recording';
import { Badge } from '../common';

const TONES = {
  recording: 'success',
  paused: 'warning',
  completed: 'neutral',
  failed: 'danger',
} as const;

interface Props {
  status: RecordingStatus;
}

const StatusBadge = ({ status }: Props) => {
  const { t } = useTranslation();
  return (
    <Badge label={t(`recordings.status.${status}`)} tone={TONES[status]} />
  );
};

export default StatusBadge;

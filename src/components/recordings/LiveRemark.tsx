import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import type { LiveRecording } from '../../recorder/runner';
import { Banner } from '../common';

interface Props {
  live: LiveRecording;
}

/** Why a recording's figures stand still, when they do. */
const LiveRemark = ({ live: { recording, phase, trouble } }: Props) => {
  const { t } = useTranslation();
  const errorText = useErrorText();

  if (recording.status === 'paused') {
    return <Banner icon="pause" title={t('recordings.live.paused')} />;
  }
  if (trouble) {
    return (
      <Banner
        tone="warning"
        title={errorText(trouble)}
        message={t('recordings.live.keepsTrying')}
      />
    );
  }
  switch (phase) {
    case 'parked':
    case 'awaitingCharge':
    case 'chargeInterrupted':
      return (
        <Banner
          icon="hourglass-half"
          title={t(`recordings.live.phases.${phase}`)}
        />
      );
    default:
      return null;
  }
};

export default LiveRemark;

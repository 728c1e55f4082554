import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useLocationSettingsPrompt } from '../../hooks/useLocationSettingsPrompt';
import { useRecorder } from '../../hooks/useRecorder';
import { Banner } from '../common';

/** What the owner must know of the recorder. Nothing while all is well. */
const RecorderBanners = () => {
  const { t } = useTranslation();
  const cutShort = useRecorder(state => state.cutShort);
  const dismiss = useRecorder(state => state.dismissCutShort);
  const allowBackground = useRecorder(state => state.allowBackground);
  const unsaved = useRecorder(state => state.unsaved.length > 0);
  const foregroundOnly = useRecorder(
    state =>
      state.foregroundOnly &&
      (Object.keys(state.live).length > 0 || state.armed.length > 0),
  );
  const promptForSettings = useLocationSettingsPrompt();
  const retryBackground = useAction(async () => {
    if (!(await allowBackground())) {
      await promptForSettings();
    }
  });

  return (
    <>
      {unsaved && (
        <Banner
          tone="danger"
          title={t('recordings.unsaved.title')}
          message={t('recordings.unsaved.message')}
        />
      )}
      {foregroundOnly && (
        <Banner
          tone="warning"
          icon="location-dot"
          title={t('recordings.foregroundOnly.title')}
          message={t('recordings.foregroundOnly.message')}
          action={{ label: t('common.retry'), onPress: retryBackground.run }}
        />
      )}
      {cutShort && (
        <Banner
          tone="warning"
          title={t('recordings.cutShort.title')}
          message={[
            cutShort.recordings > 0 &&
              t('recordings.cutShort.recordings', {
                count: cutShort.recordings,
              }),
            cutShort.disarmed && t('recordings.cutShort.disarmed'),
          ]
            .filter(Boolean)
            .join(' ')}
          action={{ label: t('recordings.cutShort.dismiss'), onPress: dismiss }}
        />
      )}
    </>
  );
};

export default RecorderBanners;

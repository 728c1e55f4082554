import { useTranslation } from 'react-i18next';
import { feedbackAddress, version } from '../../../app.json';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { SettingsRow } from '../common';

const FeedbackRow = () => {
  const { t } = useTranslation();
  const { browser, copyText, platform } = useServices().device;
  const toast = useToast();

  const write = () => {
    const subject = t('settings.feedback.subject', { version, platform });
    browser
      .open(`mailto:${feedbackAddress}?subject=${encodeURIComponent(subject)}`)
      .catch(() => {
        copyText(feedbackAddress);
        toast.info(
          t('settings.feedback.noMail'),
          t('settings.feedback.copied', { address: feedbackAddress }),
        );
      });
  };

  return (
    <SettingsRow
      icon="envelope"
      hue="green"
      label={t('settings.feedback.label')}
      note={t('settings.feedback.note')}
      onPress={write}
    />
  );
};

export default FeedbackRow;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import type { RestoreState } from '../../hooks/useRestore';
import { Banner } from '../common';

const RestoreOutcome = ({ state }: { state: RestoreState }) => {
  const { t } = useTranslation('translation', { keyPrefix: 'backup.restore' });
  const viewLabel = useTranslation().t('imports.outcome.view');
  const navigation = useNavigation();
  const errorText = useErrorText();

  switch (state.step) {
    case 'done':
      return (
        <Banner
          tone="success"
          title={t('added', { count: state.added })}
          message={state.known > 0 ? t('known', { count: state.known }) : ''}
          action={{
            label: viewLabel,
            onPress: () => navigation.navigate('RecordingList'),
          }}
        />
      );
    case 'stopped':
      return (
        <Banner tone="info" title={t('stopped')} message={t('stoppedHint')} />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          title={t('failed')}
          message={errorText(state.error)}
        />
      );
    default:
      return null;
  }
};

export default RestoreOutcome;

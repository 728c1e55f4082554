import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Screen, StateCard } from '../common';

const ScreenFailure = ({ onRetry }: { onRetry(): void }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen centered>
      <StateCard
        icon="triangle-exclamation"
        hue="orange"
        title={t('frame.broken.title')}
        message={t('frame.broken.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      >
        {navigation.canGoBack() && (
          <Button
            variant="link"
            size="small"
            label={t('frame.broken.back')}
            onPress={navigation.goBack}
          />
        )}
      </StateCard>
    </Screen>
  );
};

export default ScreenFailure;

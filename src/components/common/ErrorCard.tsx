import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import StateCard from './StateCard';

interface Props {
  error: unknown;
  onRetry(): void;
}

const ErrorCard = ({ error, onRetry }: Props) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <StateCard
      icon="triangle-exclamation"
      hue="orange"
      title={t('common.notLoaded')}
      message={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
};

export default ErrorCard;

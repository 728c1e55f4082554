import { useTranslation } from 'react-i18next';
import { useCars } from '../../hooks/useCars';
import { useErrorText } from '../../hooks/useErrorText';
import { isConnectionFault } from '../../utils/carError';
import { Banner } from '../common';

const StaleListNotice = () => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const error = useCars(state => state.listing?.error);
  if (!error || isConnectionFault(error)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('account.vehicles.stale')}
      message={errorText(error)}
    />
  );
};

export default StaleListNotice;

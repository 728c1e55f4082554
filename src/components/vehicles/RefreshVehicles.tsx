import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useCars } from '../../hooks/useCars';
import { IconButton } from '../common';

const RefreshVehicles = () => {
  const { t } = useTranslation();
  const { run, busy } = useAction(useCars(state => state.refreshAll));
  return (
    <IconButton
      icon="arrows-rotate"
      label={t('common.refresh')}
      onPress={run}
      busy={busy}
    />
  );
};

export default RefreshVehicles;

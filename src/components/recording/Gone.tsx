import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StateCard } from '../common';

const Gone = () => {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  return (
    <StateCard
      icon="trash-can"
      hue="grey"
      title={t('detail.gone.title')}
      message={t('detail.gone.message')}
      action={{ label: t('detail.gone.back'), onPress: goBack }}
    />
  );
};

export default Gone;

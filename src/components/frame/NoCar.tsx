import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen, StateCard } from '../common';

const NoCar = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <StateCard
        icon="car"
        title={t('frame.noCar.title')}
        message={t('frame.noCar.message')}
        action={{
          label: t('frame.chooseCar'),
          onPress: () => navigation.navigate('Vehicles'),
        }}
      />
    </Screen>
  );
};

export default NoCar;

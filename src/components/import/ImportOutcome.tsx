import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ImportState } from '../../hooks/useImport';
import { Refusal } from '../../utils/refusal';
import { Banner } from '../common';
import { useCountValues } from './useCountValues';

const ImportOutcome = ({ state }: { state: ImportState }) => {
  const { t } = useTranslation('translation', { keyPrefix: 'imports.outcome' });
  const navigation = useNavigation();
  const getCountValues = useCountValues();

  switch (state.step) {
    case 'done': {
      const { cars, newCount } = state.totals;
      const vin = cars.length === 1 ? cars[0]?.vehicle.vin : undefined;
      return (
        <Banner
          tone="success"
          title={t('done', getCountValues(newCount))}
          action={{
            label: t('view'),
            onPress: () => navigation.navigate('RecordingList', { vin }),
          }}
        />
      );
    }
    case 'stopped':
      return <Banner title={t('stopped')} message={t('incomplete')} />;
    case 'failed':
      return (
        <Banner
          tone="danger"
          title={t('failed')}
          message={
            state.error instanceof Refusal ? state.error.message : t('storage')
          }
        />
      );
    default:
      return null;
  }
};

export default ImportOutcome;

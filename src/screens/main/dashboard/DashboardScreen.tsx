import { useTranslation } from 'react-i18next';
import {
  Banner,
  ErrorCard,
  Screen,
  Skeleton,
  StateCard,
} from '../../../components/common';
import Links from '../../../components/dashboard/Links';
import QuickActions from '../../../components/dashboard/QuickActions';
import Sections from '../../../components/dashboard/Sections';
import SummaryCard from '../../../components/dashboard/SummaryCard';
import {
  withActiveCar,
  type CarProps,
} from '../../../components/frame/withActiveCar';
import RecorderBanners from '../../../components/recordings/RecorderBanners';
import { useConnection } from '../../../hooks/useConnection';
import { useErrorText } from '../../../hooks/useErrorText';
import { useLiveReading } from '../../../hooks/useLiveReading';
import { CarError, isConnectionFault } from '../../../utils/carError';

const DashboardScreen = ({ vehicle }: CarProps) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { offline } = useConnection();
  const { snapshot, error, refreshing, refresh } = useLiveReading(vehicle.vin);

  const whyNoReading = () => {
    if (error || offline) {
      return (
        <ErrorCard
          error={error ?? new CarError('unreachable')}
          onRetry={refresh}
        />
      );
    }
    return vehicle.state === 'online' ? (
      <Skeleton />
    ) : (
      <StateCard
        icon="moon"
        hue="blue"
        title={t('dashboard.unread.title')}
        message={t('dashboard.unread.message')}
      />
    );
  };

  return (
    <Screen onRefresh={refresh}>
      <RecorderBanners />
      {snapshot && !!error && !offline && !isConnectionFault(error) && (
        <Banner
          tone="warning"
          title={t('dashboard.stale')}
          message={errorText(error)}
        />
      )}
      <SummaryCard
        vehicle={vehicle}
        snapshot={snapshot}
        refreshing={refreshing}
        onRefresh={refresh}
      />
      <QuickActions vehicle={vehicle} />
      {snapshot ? <Sections reading={snapshot.reading} /> : whyNoReading()}
      <Links />
    </Screen>
  );
};

export default withActiveCar(DashboardScreen);

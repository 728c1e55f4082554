import { useTranslation } from 'react-i18next';
import { useCars } from '../../hooks/useCars';
import { Button, ErrorCard, Skeleton, Stack, StateCard } from '../common';

interface Props {
  onRefresh(): void;
  onSettings(): void;
}

/** Why the list is empty. Settings stays in reach, since sign-out is there. */
const NoVehicles = ({ onRefresh, onSettings }: Props) => {
  const { t } = useTranslation();
  const listing = useCars(state => state.listing);
  if (!listing || listing.pending) {
    return <Skeleton />;
  }
  return (
    <Stack>
      {listing.error ? (
        <ErrorCard error={listing.error} onRetry={onRefresh} />
      ) : (
        <StateCard
          icon="car"
          title={t('account.vehicles.empty')}
          message={t('account.vehicles.emptyMessage')}
        />
      )}
      <Button
        variant="outline"
        icon="gear"
        label={t('frame.titles.Settings')}
        onPress={onSettings}
      />
    </Stack>
  );
};

export default NoVehicles;

import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useCars, useVehicles } from '../../hooks/useCars';
import { useFormat } from '../../hooks/useFormat';
import { useKeys } from '../../hooks/useKeys';
import { useServices } from '../../hooks/useServices';
import { pairingLink } from '../../utils/fleetSetup';
import { ErrorCard, SettingsRow, Spinner, Text } from '../common';

const PairStep = ({ domain }: { domain: string }) => {
  const { t } = useTranslation();
  const { browser } = useServices().device;
  const { carName } = useFormat();
  const allVehicles = useVehicles();
  const vehicles = allVehicles.filter(vehicle => vehicle.needsSigning);
  const listing = useCars(state => state.listing);
  const refreshList = useAction(useCars(state => state.refreshList));
  const { expectFleetKey, lacksFleetKey } = useKeys(state => state);

  const pair = useAction(async (vin: string) => {
    expectFleetKey(vin);
    await browser.open(pairingLink(domain, vin));
  });

  if (allVehicles.length === 0 && listing?.error) {
    return <ErrorCard error={listing.error} onRetry={refreshList.run} />;
  }
  if (allVehicles.length === 0 && (!listing || listing.pending)) {
    return <Spinner />;
  }
  return (
    <>
      <Text color="muted">
        {t(vehicles.length > 0 ? 'fleet.pair.help' : 'fleet.pair.noneNeeded')}
      </Text>
      {vehicles.map(vehicle => (
        <SettingsRow
          key={vehicle.vin}
          icon="key"
          hue="orange"
          label={t('fleet.pair.car', { car: carName(vehicle) })}
          note={
            lacksFleetKey[vehicle.vin] ? t('fleet.pair.missing') : undefined
          }
          onPress={() => pair.run(vehicle.vin)}
        />
      ))}
    </>
  );
};

export default PairStep;

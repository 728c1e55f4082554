import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useVehicles } from '../../hooks/useCars';
import { useFormat } from '../../hooks/useFormat';
import { useKeys } from '../../hooks/useKeys';
import { useServices } from '../../hooks/useServices';
import { pairingLink } from '../../utils/fleetSetup';
import { SettingsRow, Text } from '../common';

const PairStep = ({ domain }: { domain: string }) => {
  const { t } = useTranslation();
  const { browser } = useServices().device;
  const { carName } = useFormat();
  const vehicles = useVehicles().filter(vehicle => vehicle.needsSigning);
  const expectFleetKey = useKeys(state => state.expectFleetKey);

  const pair = useAction(async (vin: string) => {
    await expectFleetKey(vin);
    await browser.open(pairingLink(domain, vin));
  });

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
          onPress={() => pair.run(vehicle.vin)}
        />
      ))}
    </>
  );
};

export default PairStep;

import { useTranslation } from 'react-i18next';
import { Screen, StateCard } from '../../../components/common';
import FleetKeyCard from '../../../components/keys/FleetKeyCard';
import KeyHero from '../../../components/keys/KeyHero';
import NearbyCard from '../../../components/keys/NearbyCard';
import PairingControls from '../../../components/keys/PairingControls';
import PairingSteps from '../../../components/keys/PairingSteps';
import RemoveKeyCard from '../../../components/keys/RemoveKeyCard';
import { useActiveVehicle } from '../../../hooks/useCars';
import { useFormat } from '../../../hooks/useFormat';
import { useKeys } from '../../../hooks/useKeys';

const CarKeyScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const vehicle = useActiveVehicle();
  const keys = useKeys(state => state);

  if (!vehicle?.needsSigning) {
    const why = vehicle ? 'notNeeded' : 'noCar';
    return (
      <Screen>
        <StateCard
          icon="key"
          title={t(`keys.${why}.title`)}
          message={t(`keys.${why}.message`)}
        />
      </Screen>
    );
  }

  const { vin } = vehicle;
  const paired = keys.paired.includes(vin);
  const textKey = paired ? 'paired' : 'pair';
  // During an attempt the steps need all the height of a small phone.
  const isPairing = keys.pairing !== null && keys.pairing.step !== 'failed';
  return (
    <Screen footer={!paired && <PairingControls vin={vin} />}>
      <KeyHero
        paired={paired}
        title={t(`keys.${textKey}.title`, { car: format.carName(vehicle) })}
        message={keys.pairing ? undefined : t(`keys.${textKey}.message`)}
      />
      {paired ? <NearbyCard /> : <PairingSteps pairing={keys.pairing} />}
      {!isPairing && <FleetKeyCard vin={vin} />}
      {paired && <RemoveKeyCard vin={vin} />}
    </Screen>
  );
};

export default CarKeyScreen;

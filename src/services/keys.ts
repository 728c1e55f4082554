import { createPairing } from '../networking/bluetooth/pairing';
import { createRadio } from '../networking/bluetooth/radio';
import { createRouter } from '../networking/routing/router';
import { createKeyring } from '../networking/signing/keyring';
import { isSignedIn } from '../store/accountStore';
import { createKeysStore } from '../store/keysStore';
import { wakeCar } from '../store/wakeCar';
import type { CarServices } from './cars';

/** Signing keys, and the choice of a route for each command. */
export async function withKeys(services: CarServices) {
  const { api, account, cars, connection, clock } = services;
  const device = { ...services.device, clock };
  const keyring = createKeyring(device);
  const radio = createRadio(device);
  const keys = createKeysStore(
    keyring,
    radio,
    createPairing(device, radio, keyring),
  );

  // The keychain may be locked at launch. It is open once the app is on screen.
  const loadKeys = () => keyring.load().catch(() => undefined);
  await loadKeys();
  device.foreground.watch(loadKeys);

  const router = createRouter({
    device,
    api,
    radio,
    keyring,
    wakeCar,
    overInternet: cars.getState(),
    waysTo({ vin, needsSigning }) {
      const { paired, range, lacksFleetKey } = keys.getState();
      return {
        needsSigning,
        signedIn: isSignedIn(account.getState()),
        offline: connection.getState().offline,
        hasFleet: api.connections().includes('fleet') && !lacksFleetKey[vin],
        paired: paired.includes(vin),
        range: range[vin],
      };
    },
    async learn(vin, route, reason) {
      if (reason === 'signingRequired' || reason === 'signingUnsupported') {
        await cars
          .getState()
          .setNeedsSigning(vin, reason === 'signingRequired');
      } else if (reason === 'keyUnknown' && route === 'fleet') {
        keys.getState().missFleetKey(vin);
      } else if (reason === 'keyUnknown') {
        await keyring.setPaired(vin, false);
      }
    },
  });
  return { ...services, keys, router };
}

export type KeyServices = Awaited<ReturnType<typeof withKeys>>;

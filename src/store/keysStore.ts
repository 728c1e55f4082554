import { createStore } from 'zustand/vanilla';
import type { Radio } from '../networking/bluetooth/radio';
import type { Keyring } from '../networking/signing/keyring';
import type { Cancel } from '../types/common';
import type { PairCar, Pairing, Range } from '../types/keys';

/** What screens may know of the keys. The keys themselves never come here. */
export interface KeysState {
  /** The VINs of the cars that know this phone over Bluetooth. */
  paired: string[];
  /** By VIN, as last looked for. */
  range: Record<string, Range>;
  /** By VIN, whether the car has said that it does not know the Fleet key. */
  lacksFleetKey: Record<string, boolean>;
  pairing: Pairing | null;
  pair(vin: string): Promise<void>;
  cancelPairing(): void;
  watchRange(vin: string): Cancel;
  /** The Fleet key's public half, as the PEM file to host. */
  fleetPublicKey(): Promise<string>;
  /** The owner is adding the Fleet key to this car, so it is worth trying again. */
  expectFleetKey(vin: string): void;
  missFleetKey(vin: string): void;
  forgetCar(vin: string): Promise<void>;
  forgetAll(): Promise<void>;
}

export function createKeysStore(
  keyring: Keyring,
  radio: Radio,
  pairCar: PairCar,
) {
  let attempt = 0;
  const store = createStore<KeysState>()((set, get) => {
    const markFleetKey = (lacking: boolean) => (vin: string) =>
      set({ lacksFleetKey: { ...get().lacksFleetKey, [vin]: lacking } });
    return {
      paired: [],
      range: {},
      lacksFleetKey: {},
      pairing: null,
      async pair(vin) {
        const mine = ++attempt;
        const isWanted = () => mine === attempt;
        const show = (pairing: Pairing | null) =>
          isWanted() && set({ pairing });
        show({ step: 'findCar' });
        const onCardWanted = () => show({ step: 'tapCard' });
        const failure = await pairCar(vin, { isWanted, onCardWanted });
        show(failure && { step: 'failed', failure });
      },
      cancelPairing() {
        attempt++;
        set({ pairing: null });
      },
      watchRange: radio.watchRange,
      fleetPublicKey: keyring.fleetPem,
      expectFleetKey: markFleetKey(false),
      missFleetKey: markFleetKey(true),
      forgetCar: keyring.forgetCar,
      forgetAll: keyring.forgetAll,
    };
  });

  keyring.onPairings(paired => store.setState({ paired }));
  radio.onRange(({ vin, range }) => {
    const known = store.getState().range;
    if (known[vin] !== range) {
      store.setState({ range: { ...known, [vin]: range } });
    }
  });
  return store;
}

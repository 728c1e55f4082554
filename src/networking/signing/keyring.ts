import type { Device } from '../../types/device';
import { CarError } from '../../utils/carError';
import { createEmitter } from '../../utils/emitter';
import { createQueue } from '../../utils/queue';
import {
  createKeyPair,
  publicPem,
  signingKeyOf,
  type KeyPair,
  type SigningKey,
} from './key';

const KEYCHAIN_NAME = 'signing.keys';

/** Cars refuse the Fleet key over Bluetooth, so each car has another, under its VIN. */
const FLEET = 'fleet';

type Entries = Record<string, KeyPair & { paired?: boolean }>;

/** The phone's keys. They are written to the keychain and nowhere else. */
export function createKeyring({ secrets, randomBytes }: Device) {
  const queue = createQueue();
  const inTurn: typeof queue = task =>
    queue(task).catch(() => Promise.reject(new CarError('keychainLocked')));
  const pairings = createEmitter<string[]>();
  const inUse = new Map<string, SigningKey>();
  let held: Entries | undefined;

  function hold(entries: Entries) {
    held = entries;
    pairings.emit(Object.keys(entries).filter(name => entries[name]?.paired));
    return entries;
  }

  const read = async () =>
    held ?? hold(JSON.parse((await secrets.get(KEYCHAIN_NAME)) ?? '{}'));

  async function save(entries: Entries) {
    await (Object.keys(entries).length > 0
      ? secrets.set(KEYCHAIN_NAME, JSON.stringify(entries))
      : secrets.remove(KEYCHAIN_NAME));
    hold(entries);
  }

  /** Makes the key on first use. */
  const keyNamed = (name: string) =>
    inTurn(async () => {
      const entries = await read();
      const pair = entries[name] ?? createKeyPair(randomBytes);
      if (!entries[name]) {
        await save({ ...entries, [name]: pair });
      }
      const key = inUse.get(name) ?? signingKeyOf(pair);
      inUse.set(name, key);
      return key;
    });

  return {
    /** Reports the VINs of the paired cars, once loaded and after each change. */
    onPairings: pairings.listen,
    async load() {
      await inTurn(read);
    },
    carKey: keyNamed,
    fleetKey: () => keyNamed(FLEET),
    fleetPem: () => keyNamed(FLEET).then(publicPem),
    setPaired: (vin: string, paired: boolean) =>
      inTurn(async () => {
        const entries = await read();
        const entry = entries[vin];
        if (entry) {
          await save({ ...entries, [vin]: { ...entry, paired } });
        }
      }),
    forgetCar: (vin: string) =>
      inTurn(async () => {
        const entries = { ...(await read()) };
        delete entries[vin];
        await save(entries);
        inUse.delete(vin);
      }),
    forgetAll: () =>
      inTurn(async () => {
        await save({});
        inUse.clear();
      }),
  };
}

export type Keyring = ReturnType<typeof createKeyring>;

import { fromByteArray, toByteArray } from 'base64-js';
import {
  Linking,
  PermissionsAndroid,
  Platform,
  type Permission,
} from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
} from 'react-native-ble-plx';
import type { Bluetooth, BluetoothState } from '../types/transports';
import { askAndroidFor, LOCATION_PERMISSIONS } from './androidPermissions';

/** With this, a write is at most 512 bytes: the limit of a characteristic. */
const LARGEST_MTU = 515;
const CONNECT_TIMEOUT_MS = 10_000;

/** The other states pass by themselves. */
const SETTLED: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'refused',
  [State.Unsupported]: 'unsupported',
};

/** Made on first use, since iOS asks for permission as soon as there is one. */
let instance: BleManager | undefined;
const manager = () => (instance ??= new BleManager());

/** Stopping what has stopped already is reported as a failure. */
const ignore = () => undefined;

/** The car advertises as an iBeacon, which Android hides without precise location. */
function getAndroidPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [];
  }
  return Platform.Version >= 31
    ? [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
        ...LOCATION_PERMISSIONS,
      ]
    : LOCATION_PERMISSIONS;
}

const settledState = () =>
  new Promise<BluetoothState>(resolve => {
    const changes = manager().onStateChange(state => {
      const settled = SETTLED[state];
      if (settled) {
        changes.remove();
        resolve(settled);
      }
    }, true);
  });

export const bluetooth: Bluetooth = {
  async requestPermission() {
    await (Platform.OS === 'android'
      ? askAndroidFor(getAndroidPermissions())
      : settledState());
  },
  async getState() {
    const grants = await Promise.all(
      getAndroidPermissions().map(name => PermissionsAndroid.check(name)),
    );
    return grants.every(Boolean) ? settledState() : 'refused';
  },
  openSettings: () => Linking.openSettings(),
  scan(listener) {
    manager()
      .startDeviceScan(
        null,
        { scanMode: ScanMode.LowLatency, allowDuplicates: true },
        (error, found) => {
          const name = found?.localName ?? found?.name;
          if (found && name) {
            listener.onFound({ id: found.id, name });
          } else if (
            error?.errorCode === BleErrorCode.LocationServicesDisabled
          ) {
            listener.onLocationOff();
          }
        },
      )
      .catch(ignore);
    return () => {
      manager().stopDeviceScan().catch(ignore);
    };
  },
  async connect(id, { service, write, indicate }, listener) {
    const car = await manager().connectToDevice(id, {
      requestMTU: LARGEST_MTU,
      timeout: CONNECT_TIMEOUT_MS,
    });
    const disconnects = car.onDisconnected(() => {
      disconnects.remove();
      listener.onClose();
    });
    // Ending the connection ends its subscription too.
    const close = () => {
      disconnects.remove();
      car.cancelConnection().catch(ignore);
    };
    try {
      const { mtu } = await car.discoverAllServicesAndCharacteristics();
      car.monitorCharacteristicForService(
        service,
        indicate,
        (_, received) => {
          if (received?.value) {
            listener.onData(toByteArray(received.value));
          }
        },
        undefined,
        'indication',
      );
      return {
        mtu: Math.min(mtu, LARGEST_MTU),
        async write(bytes) {
          await car.writeCharacteristicWithResponseForService(
            service,
            write,
            fromByteArray(bytes),
          );
        },
        close,
      };
    } catch (error) {
      close();
      throw error;
    }
  },
};

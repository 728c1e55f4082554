import 'react-native-get-random-values';
import Clipboard from '@react-native-clipboard/clipboard';
import { AppState, Platform } from 'react-native';
import type { Device, Signal } from '../types/device';
import type { NativeViews } from '../types/nativeViews';
import { sleep, systemClock } from '../utils/clock';
import { backgroundService } from './backgroundService';
import { bluetooth } from './bluetooth';
import { browser } from './browser';
import { openDatabase } from './database';
import { files } from './files';
import { location } from './location';
import { connected, http, openSocket } from './network';
import { region } from './region';
import { secrets } from './secrets';
import SystemDatePicker from './SystemDatePicker';
import SystemMap from './SystemMap';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const foreground: Signal = {
  watch(listener) {
    // iOS is `inactive` under a system dialog, with the app still on screen.
    const report = (state: unknown) => listener(state !== 'background');
    report(AppState.currentState);
    const changes = AppState.addEventListener('change', report);
    return () => changes.remove();
  },
};

export const phoneDevice: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  clock: systemClock,
  nextTurn: () => sleep(systemClock, 0),
  randomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
  copyText: text => Clipboard.setString(text),
  region,
  openDatabase,
  secrets,
  http,
  openSocket,
  bluetooth,
  browser,
  connected,
  foreground,
  location,
  backgroundService,
  files,
};

/** What `MainActivity` passes to the root component. */
export interface LaunchProps {
  hasMapsKey?: boolean;
}

/** Android's map crashes without a Google Maps key. Apple's needs none. */
export const phoneViews = ({ hasMapsKey }: LaunchProps): NativeViews => ({
  Map: Platform.OS === 'ios' || hasMapsKey ? SystemMap : null,
  DatePicker: SystemDatePicker,
});

import { Linking, Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type { PhoneLocation } from '../types/device';
import { KMH_PER_METRE_PER_SECOND } from '../utils/units';
import { askAndroidFor, LOCATION_PERMISSIONS } from './androidPermissions';

/**
 * Updates are the recorder's heartbeat, so a still phone must get them too. A
 * distance filter, a hidden indicator or coarser accuracy lets iOS suspend the app.
 */
const HEARTBEAT: GeoWatchOptions = {
  distanceFilter: 0,
  showsBackgroundLocationIndicator: true,
  accuracy: { ios: 'hundredMeters', android: 'balanced' },
  interval: 5000,
  fastestInterval: 1000,
  // Otherwise Android sends no updates if the owner declines its accuracy dialog.
  forceRequestLocation: true,
};

/** iOS reports a missing fix, as in a tunnel, as an error, and keeps the watch running. */
const isTransientError = ({ code }: GeoError) =>
  Platform.OS === 'ios' && code === PositionError.POSITION_UNAVAILABLE;

export const location: PhoneLocation = {
  requestPermission: async () =>
    Platform.OS === 'ios'
      ? (await Geolocation.requestAuthorization('whenInUse')) === 'granted'
      : (await askAndroidFor(LOCATION_PERMISSIONS)).includes(true),
  openSettings: () => Linking.openSettings(),
  watch(onFix, onError) {
    const id = Geolocation.watchPosition(
      ({ coords: { latitude, longitude, speed, accuracy } }) =>
        onFix({
          lat: latitude,
          lon: longitude,
          accuracyM: accuracy,
          // A fix with no speed says -1 on iOS and 0 on Android.
          speedKmh:
            speed && speed > 0 ? speed * KMH_PER_METRE_PER_SECOND : null,
        }),
      error => {
        if (!isTransientError(error)) {
          onError();
        }
      },
      HEARTBEAT,
    );
    return () => Geolocation.clearWatch(id);
  },
};

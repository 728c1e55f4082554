import { PermissionsAndroid, type Permission } from 'react-native';

/** Android grants the precise one only when both are asked for together. */
export const LOCATION_PERMISSIONS: Permission[] = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/** Whether each one is granted. */
export async function askAndroidFor(permissions: Permission[]) {
  const answers = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.map(permission => answers[permission] === 'granted');
}

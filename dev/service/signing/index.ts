export { openBluetooth } from './bluetoothSocket';
export { createCarKeys } from './carKeys';

export { openBluetooth } from './bluetoothSocket';
export { createCarKeys, type CarKeys } from './carKeys';

export const SERVICE_PORT = 8082;

/** The iOS simulator shares the computer's loopback, and `adb reverse` lends it to Android. */
export const SERVICE_ORIGIN = `http://127.0.0.1:${SERVICE_PORT}`;

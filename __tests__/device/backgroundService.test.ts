import notifee from '@notifee/react-native';
import { backgroundService } from '../../src/device/backgroundService';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

/** Android's `ServiceInfo.FOREGROUND_SERVICE_TYPE_LOCATION`. */
const LOCATION_SERVICE_TYPE = 8;

const NOTICE = {
  channel: 'Recording',
  title: 'Recording a drive',
  body: 'Sam & <Alex>',
  stopLabel: 'Stop',
};

const getLastNotification = () => notifee.displayNotification.mock.lastCall[0];

test('the foreground service starts with the location type', async () => {
  await backgroundService.show(NOTICE);
  expect(getLastNotification().android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [LOCATION_SERVICE_TYPE],
  });
});

test('markup in the notification body is escaped', async () => {
  await backgroundService.show(NOTICE);
  expect(getLastNotification().body).toBe('Sam &#38; &#60;Alex&#62;');
});

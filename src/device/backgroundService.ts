import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { BackgroundService, Notice } from '../types/device';
import { createEmitter } from '../utils/emitter';
import { escapeMarkup } from '../utils/markup';
import { createQueue } from '../utils/queue';

const STOP = 'stop';
const android = Platform.OS === 'android';
const stopPresses = createEmitter();
/** A late update must not restart a service that has been stopped. */
const inOrder = createQueue();
let running = false;
let endTask = () => {};

// Android runs JavaScript timers in the background only while this is pending.
// The task can start after `stop`, and must then end at once.
notifee.registerForegroundService(() =>
  running ? new Promise(resolve => (endTask = resolve)) : Promise.resolve(),
);

async function onEvent({ type, detail }: Event) {
  if (type === EventType.ACTION_PRESS && detail.pressAction?.id === STOP) {
    stopPresses.emit();
  }
}
notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

/** Android reads a notice as HTML, and it can hold a car's name. */
const asText = (text: string) => (android ? escapeMarkup(text) : text);

async function display(
  id: string,
  notice: Notice,
  extra?: NotificationAndroid,
) {
  const channelId = await notifee.createChannel({
    id: 'recording',
    name: notice.channel,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id,
    title: asText(notice.title),
    body: asText(notice.body),
    android: {
      channelId,
      smallIcon: 'logo',
      pressAction: { id: 'default' },
      ...extra,
    },
  });
}

export const backgroundService: BackgroundService = {
  async requestPermission() {
    await notifee.requestPermission();
  },
  show: notice =>
    inOrder(async () => {
      // iOS has no such service: location updates alone keep the app running.
      if (android) {
        running = true;
        await display('service', notice, {
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
          ],
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
          actions: [{ title: notice.stopLabel, pressAction: { id: STOP } }],
        });
      }
    }),
  stop: () =>
    inOrder(async () => {
      if (running) {
        running = false;
        await notifee.stopForegroundService();
        endTask();
      }
    }),
  onStopPressed: stopPresses.listen,
  announce: notice => display('announcement', notice),
};

import { AppState, Linking, Platform, Vibration } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  IOSNotificationSetting,
} from 'react-native-notify-kit';

import { lightColors } from '#src/theme/colors.js';

// Android fixes a channel's sound and importance when it is first made, so changing either takes a new id.
const ALERTS = 'alerts';
const FOLLOW_UPS = 'follow-ups';
const AWAKE = 'awake';
const SMALL_ICON = 'ic_notification';
const ON_LOCK_SCREEN = { lightUpScreen: true, smallIcon: SMALL_ICON, visibility: AndroidVisibility.PUBLIC };
const BUZZ = [400, 600];
const LONG_BUZZ = Array(20).fill(BUZZ).flat();

// By alert, the notification on its way to the screen.
const ringing = new Map();
let staysAwake = Promise.resolve();

/** Android runs these tasks with no screen, so the entry point registers them. */
export function registerNotificationTasks() {
  // React Native keeps timers running in the background for as long as this promise is pending.
  notifee.registerForegroundService(() => staysAwake);
  // A tap opens the app, which shows the alert by itself. The library still wants a handler.
  notifee.onBackgroundEvent(async () => {});
}

const allows = async ({ authorizationStatus, ios }) =>
  authorizationStatus === AuthorizationStatus.AUTHORIZED &&
  ios.sound !== IOSNotificationSetting.DISABLED &&
  !(await notifee.isChannelBlocked(ALERTS));

// Android's side of the library reads a title and a body as HTML.
const asText = (words) => (Platform.OS === 'android' ? words.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : words);

async function show({ body, channel, id, title }) {
  await notifee.createChannel({
    id: ALERTS,
    name: channel,
    importance: AndroidImportance.HIGH,
    bypassDnd: true,
    sound: 'alarm',
    vibrationPattern: BUZZ,
  });
  await notifee.displayNotification({
    id,
    title: asText(title),
    body: asText(body),
    android: {
      ...ON_LOCK_SCREEN,
      channelId: ALERTS,
      category: AndroidCategory.ALARM,
      color: lightColors.dangerFill,
      importance: AndroidImportance.HIGH,
      loopSound: true,
      sound: 'alarm',
    },
    ios: { interruptionLevel: 'timeSensitive', sound: 'alarm.wav' },
  });
}

function ring(notification) {
  // This needs no permission, so an open app is felt even when the notification is forbidden or fails.
  Vibration.vibrate(LONG_BUZZ);
  ringing.set(notification.id, Promise.allSettled([show(notification)]));
}

async function showFollowUp({ body, channel, id, title }) {
  const sounding = { importance: AndroidImportance.HIGH, sound: 'default' };

  await notifee.createChannel({ ...sounding, id: FOLLOW_UPS, name: channel, vibrationPattern: [...BUZZ, ...BUZZ] });
  await notifee.displayNotification({
    id,
    title: asText(title),
    body: asText(body),
    android: { ...sounding, ...ON_LOCK_SCREEN, channelId: FOLLOW_UPS },
    ios: { interruptionLevel: 'timeSensitive', sound: 'default' },
  });
}

async function silence(id) {
  const shown = ringing.get(id);

  if (ringing.delete(id) && ringing.size === 0) Vibration.cancel();
  // Cancelled before it is shown, it would ring with nothing left to stop it.
  await shown;
  await notifee.cancelDisplayedNotification(id);
}

async function keepAwake({ body, channel, title }) {
  // On iOS it is the position watch that keeps the app running.
  if (Platform.OS !== 'android') return async () => {};

  // Android can launch the app with no screen, and kills it if it then starts a location service.
  if (AppState.currentState === 'background') throw new Error('The service can start only from the foreground.');

  let endTask;

  staysAwake = new Promise((resolve) => (endTask = resolve));
  await notifee.createChannel({ id: AWAKE, name: channel, importance: AndroidImportance.LOW, badge: false });
  await notifee.displayNotification({
    title: asText(title),
    body: asText(body),
    id: AWAKE,
    android: {
      channelId: AWAKE,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      smallIcon: SMALL_ICON,
    },
  });

  return () => {
    endTask();

    return notifee.stopForegroundService();
  };
}

export const phoneNotifications = {
  ask: async () => allows(await notifee.requestPermission()),
  isAllowed: async () => allows(await notifee.getNotificationSettings()),
  openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
  ring,
  tell: (notification) => Promise.allSettled([showFollowUp(notification)]),
  silence,
  keepAwake,
};

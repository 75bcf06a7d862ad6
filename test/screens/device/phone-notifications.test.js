import { Linking, Platform, Vibration } from 'react-native';
import notifee from 'react-native-notify-kit';

import { phoneDialler } from '#src/device/phone-dialler.js';
import { phoneNotifications, registerNotificationTasks } from '#src/device/phone-notifications.js';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const WORDS = { title: 'Emergency', body: 'Luca Conti', channel: 'Alerts' };

const tick = () => new Promise((resume) => setTimeout(resume));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'cancel');
  jest.spyOn(Vibration, 'vibrate');
});

test('rings until the last alert is silenced, and never cancels one before it is shown', async () => {
  phoneNotifications.ring({ ...WORDS, id: 'first' });
  phoneNotifications.ring({ ...WORDS, id: 'second' });
  await phoneNotifications.silence('first');

  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    id: 'first',
    android: { loopSound: true, sound: 'alarm' },
    ios: { interruptionLevel: 'timeSensitive', sound: 'alarm.wav' },
  });
  expect(notifee.cancelDisplayedNotification.mock.invocationCallOrder[0]).toBeGreaterThan(
    notifee.displayNotification.mock.invocationCallOrder[0],
  );
  expect(Vibration.cancel).not.toHaveBeenCalled();

  await phoneNotifications.silence('second');
  expect(Vibration.cancel).toHaveBeenCalled();
});

test('vibrates even when the notification fails', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('Forbidden'));
  phoneNotifications.ring({ ...WORDS, id: 'third' });

  expect(Vibration.vibrate).toHaveBeenCalled();
  await phoneNotifications.silence('third');
});

test('a follow-up sounds once, and cannot be taken for another alarm', async () => {
  await phoneNotifications.tell({ ...WORDS, id: 'news' });

  const [{ android, ios }] = notifee.displayNotification.mock.lastCall;

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({ id: android.channelId, sound: 'default' });
  expect([android.loopSound, ios.sound]).toEqual([undefined, 'default']);
});

test('a name stays text on Android, where the library would read it as HTML', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  phoneNotifications.ring({ ...WORDS, body: 'Sci & corsa <21 km', id: 'fourth' });
  await phoneNotifications.silence('fourth');

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe('Sci &amp; corsa &lt;21 km');
});

test.each([
  ['allowed', 1, 1, false, true],
  ['denied', 0, 1, false, false],
  ['allowed without sound', 1, 0, false, false],
  ['allowed with the channel blocked', 1, 1, true, false],
])('tells whether it can ring when %s', async (_name, authorizationStatus, sound, isBlocked, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, ios: { sound } });
  notifee.isChannelBlocked.mockResolvedValue(isBlocked);

  expect(await phoneNotifications.isAllowed()).toBe(expected);
});

test("Android's service runs its task until it is let go", async () => {
  const ended = jest.fn();

  jest.replaceProperty(Platform, 'OS', 'android');
  registerNotificationTasks();

  const sleep = await phoneNotifications.keepAwake(WORDS);

  notifee.registerForegroundService.mock.lastCall[0]().then(ended);
  await tick();
  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [8],
  });
  expect(ended).not.toHaveBeenCalled();

  await sleep();
  expect(ended).toHaveBeenCalled();
  expect(notifee.stopForegroundService).toHaveBeenCalled();
});

test.each([
  ['ios', '+39 0436/000-000', 'sms:+390436000000&body=Sci%20%26%20corsa%3F%0AGPS'],
  ['android', '+41 (0)79 000 00 00', 'sms:+41790000000?body=Sci%20%26%20corsa%3F%0AGPS'],
])('on %s, prepares an SMS to %s with its text intact', async (system, number, url) => {
  jest.replaceProperty(Platform, 'OS', system);
  await phoneDialler.text(number, 'Sci & corsa?\nGPS');

  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

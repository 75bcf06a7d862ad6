import { Platform } from 'react-native';

const { Manufacturer, Model } = Platform.constants ?? {};

/** What an admin sees when choosing which of someone's phones to sign out. */
export const PHONE_NAME = Platform.select({
  android: `${Manufacturer} ${Model}`,
  ios: `${Platform.isPad ? 'iPad' : 'iPhone'} (iOS ${Platform.Version})`,
});

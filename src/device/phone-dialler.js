import { Linking, Platform } from 'react-native';

// In "+41 (0)79 ...", the bracketed zero is only for dialling from inside the country.
const dialable = (number) => number.replace(/^(\+[\d\s]+)\(0\)/, '$1').replace(/[^\d+]/g, '');

export const phoneDialler = {
  call: (number) => Linking.openURL(`tel:${dialable(number)}`),
  text: (number, body) =>
    Linking.openURL(`sms:${dialable(number)}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`),
};

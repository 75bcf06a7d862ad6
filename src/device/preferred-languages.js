import { getLocales } from 'react-native-localize';

export const preferredLanguages = () => getLocales().map((locale) => locale.languageTag);

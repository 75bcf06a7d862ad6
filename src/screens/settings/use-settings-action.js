import { useNavigation } from '@react-navigation/native';

import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

/** The cog, for a `Screen`'s `actions`. */
export function useSettingsAction() {
  const { t } = useWords();
  const navigation = useNavigation();

  return { icon: 'cog-outline', label: t('settings.title'), onPress: () => navigation.navigate(ROUTES.settings) };
}

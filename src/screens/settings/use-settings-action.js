import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '#src/navigation/routes.js';

/** The cog, for a `Screen`'s `actions`. */
export function useSettingsAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return { icon: 'cog-outline', label: t('settings.title'), onPress: () => navigation.navigate(ROUTES.settings) };
}

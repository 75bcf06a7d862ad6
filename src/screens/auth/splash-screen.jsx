import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';

import { Mark } from '#src/components/mark.jsx';

/** Continues the system's launch screen while the disk is read. */
export function SplashScreen() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible aria-label={t('common.loading')} role="progressbar" style={styles.splash}>
      <StatusBar barStyle="light-content" />
      <Mark size={120} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  splash: { alignItems: 'center', backgroundColor: colors.header, flex: 1, justifyContent: 'center' },
}));

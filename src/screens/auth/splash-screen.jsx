import { StatusBar, View } from 'react-native';

import { Mark } from '#src/components/mark.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';

/** Continues the system's launch screen while the disk is read. */
export function SplashScreen() {
  const { t } = useWords();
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

import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { space } from '#src/theme/metrics.js';
import { useColors } from '#src/theme/use-colors.js';

import { Mark } from './mark.jsx';
import { Text } from './text.jsx';

/** The mark and the name over a mountain skyline, for a `Screen`'s `hero`. */
export function BrandHero() {
  const { t } = useWords();
  const colors = useColors();
  const styles = useStyles();

  return (
    <View style={styles.hero}>
      <View style={styles.words}>
        <Mark size={76} />
        <Text role="heading" tone="onFill" variant="display">
          {t('common.appName')}
        </Text>
        <Text tone="onFillMuted" variant="input" weight="regular">
          {t('common.tagline')}
        </Text>
      </View>
      <View style={styles.skyline}>
        <Svg aria-hidden height={64} preserveAspectRatio="none" viewBox="0 0 390 64" width="100%">
          <Path d="M0 44 60 26l48 14 72-36 56 30 50-20 92 30 12-3v21H0z" fill={colors.ridge} />
          <Path d="M0 56 84 42l66 10 82-20 70 18 88-8v22H0z" fill={colors.page} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hero: { backgroundColor: colors.header },
  words: { paddingBottom: space(2), paddingHorizontal: space(6), paddingTop: space(9) },
  // Overlaps the page by a pixel, or rounding leaves a line of the header colour under the snow.
  skyline: { marginBottom: -1 },
}));

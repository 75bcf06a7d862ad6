import { memo } from 'react';
import { View } from 'react-native';

import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { space } from '#src/theme/metrics.js';
import { maxFontScale } from '#src/theme/typography.js';

import { Icon } from './icon.jsx';
import { Text } from './text.jsx';

const LONG_BIB = 6;

export const BibPlate = memo(function BibPlate({ bib }) {
  const { t } = useWords();
  const styles = useStyles();

  return (
    <View
      accessible
      aria-label={bib ? t('common.bib', { bib }) : t('common.noBib')}
      role="img"
      style={[styles.plate, !bib && styles.unknown]}
    >
      {bib ? (
        <Text
          align="center"
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.number}
          variant={bib.length > LONG_BIB ? 'small' : 'title'}
        >
          {bib}
        </Text>
      ) : (
        <Icon name="account-question-outline" size={22} tone="secondary" />
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  plate: {
    alignItems: 'center',
    borderColor: colors.text,
    borderRadius: 7,
    borderWidth: 2,
    justifyContent: 'center',
    maxWidth: 120,
    minHeight: 36,
    minWidth: 52,
    paddingHorizontal: space(2),
  },
  unknown: { borderColor: colors.border, borderStyle: 'dashed' },
  number: { maxWidth: '100%' },
}));

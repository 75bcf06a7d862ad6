import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSeverity } from '#src/i18n/describe-severity.js';
import { useWords } from '#src/i18n/use-words.js';
import { severityColors } from '#src/theme/colors.js';
import { radius, size as sizes } from '#src/theme/metrics.js';
import { maxFontScale } from '#src/theme/typography.js';
import { useColors } from '#src/theme/use-colors.js';

import { Icon } from './icon.jsx';
import { Text } from './text.jsx';

/** The numeral of a class on its colour; a grey plate while the class is not chosen. */
export const SeverityBadge = memo(function SeverityBadge({ severity, size = 'regular' }) {
  const { t } = useWords();
  const colors = useColors();

  const palette = severityColors[severity];
  const label = palette ? describeSeverity(t, severity) : t('common.severityUnset');

  return (
    <View
      accessible
      aria-label={label}
      role="img"
      style={[styles.badge, styles[size], { backgroundColor: palette?.fill ?? colors.neutralTint }]}
    >
      {palette ? (
        <Text maxFontSizeMultiplier={maxFontScale.compact} style={{ color: palette.text }} variant="button">
          {severity}
        </Text>
      ) : (
        <Icon name="minus" size={20} tone="secondary" />
      )}
    </View>
  );
});

/** For beside a written class, never in its place. */
export function SeverityDot({ severity }) {
  return <View style={[styles.dot, { backgroundColor: severityColors[severity].fill }]} />;
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', minWidth: sizes.disc, paddingHorizontal: 2 },
  regular: { borderRadius: radius.control, minHeight: sizes.disc },
  small: { borderRadius: radius.badge, minHeight: 28 },
  dot: { borderRadius: 6, height: 12, width: 12 },
});

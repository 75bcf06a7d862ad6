import { View } from 'react-native';

import { useBottomInset } from '#src/hooks/use-bottom-inset.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { space } from '#src/theme/metrics.js';

import { memoPart } from '../memo-part.jsx';
import { contentStyle } from './content-style.js';

const PADDING = space(2.5);

/** Holds the main actions above the keyboard or the home bar. Empty, it still keeps the content clear of both. */
export const Footer = memoPart(function Footer({ children, onLayout }) {
  const styles = useStyles();
  const { bar, keyboard } = useBottomInset();

  if (!children) return <View style={{ height: keyboard + bar }} onLayout={onLayout} />;

  return (
    <View style={[styles.footer, { paddingBottom: keyboard + Math.max(bar, PADDING) }]} onLayout={onLayout}>
      <View style={styles.actions}>{children}</View>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  footer: { backgroundColor: colors.card, borderTopColor: colors.hairline, borderTopWidth: 1, paddingTop: PADDING },
  actions: { ...contentStyle, flexGrow: 0, gap: space(2), paddingVertical: 0 },
}));

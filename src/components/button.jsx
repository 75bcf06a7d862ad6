import { ActivityIndicator, StyleSheet } from 'react-native';

import { useSinglePress } from '#src/hooks/use-single-press.js';
import { radius, size as sizes, space } from '#src/theme/metrics.js';
import { useColors } from '#src/theme/use-colors.js';
import { useLargeText } from '#src/theme/use-large-text.js';

import { Icon } from './icon.jsx';
import { Row } from './layout/row.jsx';
import { memoControl } from './memo-part.jsx';
import { Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

const VARIANTS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  outline: { edge: 'primary', ink: 'primary' },
  tint: { edge: 'primary', fill: 'primaryTint', ink: 'primary' },
  text: { ink: 'primary' },
  danger: { fill: 'dangerFill', ink: 'onFill' },
  dangerOutline: { edge: 'danger', ink: 'danger' },
  dangerText: { ink: 'danger' },
  onAlert: { fill: 'onFill', ink: 'dangerFill' },
  onAlertOutline: { edge: 'onFill', ink: 'onFill' },
  onSuccess: { fill: 'onFill', ink: 'successFill' },
};

const TEXT_VARIANTS = { compact: 'label', regular: 'button', hero: 'title' };
const ICON_SIZES = { compact: 20, regular: 24, hero: 28 };

export const Button = memoControl(function Button({
  busy,
  grow,
  icon,
  onPress,
  size = 'regular',
  style,
  title,
  variant = 'primary',
  ...props
}) {
  const colors = useColors();
  const isLargeText = useLargeText();
  const [press, running] = useSinglePress(onPress);

  const { edge, fill, ink } = VARIANTS[variant];
  const isBare = !fill && !edge;
  const working = !!busy || running;
  // Large words need all of a box's width, and an icon would be left stranded beside two lines of them.
  const showsIcon = !!icon && (!isLargeText || size === 'hero' || (isBare && !grow));

  return (
    <Touchable
      aria-busy={working}
      aria-label={title}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        edge && { borderColor: colors[edge], borderWidth: 1 },
        isLargeText && styles.snug,
        isBare && styles.bare,
        grow && styles.grow,
        style,
      ]}
      onPress={busy ? undefined : press}
      {...props}
    >
      <Row gap={isBare ? 1 : 2} style={[styles.face, working && styles.hidden]}>
        {showsIcon ? <Icon name={icon} size={ICON_SIZES[size]} tone={ink} /> : null}
        <Text align="center" tone={ink} variant={TEXT_VARIANTS[size]}>
          {title}
        </Text>
      </Row>
      {working ? <ActivityIndicator aria-hidden color={colors[ink]} style={StyleSheet.absoluteFill} /> : null}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    justifyContent: 'center',
    minWidth: sizes.target,
    paddingHorizontal: space(4),
    paddingVertical: space(1),
  },
  compact: { minHeight: sizes.target },
  regular: { minHeight: sizes.control },
  hero: { borderRadius: radius.card, minHeight: sizes.hero },
  face: { flexShrink: 1 },
  // Hidden but still there, so that the button keeps its size while it works.
  hidden: { opacity: 0 },
  snug: { paddingHorizontal: space(2.5) },
  bare: { paddingHorizontal: space(1) },
  grow: { flex: 1 },
});

import { memo } from 'react';
import { Text as NativeText } from 'react-native';

import { bindUnits } from '#src/i18n/bind-units.js';
import { sharedStyle } from '#src/theme/shared-style.js';
import { fonts, maxFontScale, typography } from '#src/theme/typography.js';
import { useColors } from '#src/theme/use-colors.js';

const blockOf = sharedStyle((variant, color, textAlign, grow) => ({
  ...typography[variant],
  ...(grow && { flex: 1 }),
  color,
  flexShrink: 1,
  textAlign,
}));
const emphasisOf = sharedStyle((weight, struck) => ({
  ...(weight && { fontFamily: fonts[weight] }),
  ...(struck && { textDecorationLine: 'line-through' }),
}));

const bound = (children) => (typeof children === 'string' ? bindUnits(children) : children);

export const Text = memo(function Text({
  align,
  children,
  grow,
  struck,
  style,
  tone = 'text',
  variant = 'body',
  weight,
  ...props
}) {
  const colors = useColors();

  // What is copied keeps its own spaces. A large readout may have no room for the pair, and would split the unit.
  const isVerbatim = props.selectable || variant === 'readout';

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale.content}
      style={[blockOf(variant, colors[tone], align, grow), style, (weight || struck) && emphasisOf(weight, struck)]}
      {...props}
    >
      {isVerbatim ? children : bound(children)}
    </NativeText>
  );
});

/** A run inside a `Text`, which inherits whatever it does not set. */
export function Span({ children, struck, style, tone, weight, ...props }) {
  const colors = useColors();

  return (
    <NativeText style={[tone && { color: colors[tone] }, style, emphasisOf(weight, struck)]} {...props}>
      {bound(children)}
    </NativeText>
  );
}

/** The quiet line under a title. It takes no room when it has nothing to say. */
export function Caption(props) {
  return props.children ? <Text tone="secondary" variant="caption" {...props} /> : null;
}

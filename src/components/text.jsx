import { memo } from 'react';
import { Text as NativeText } from 'react-native';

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

export const Text = memo(function Text({
  align,
  grow,
  struck,
  style,
  tone = 'text',
  variant = 'body',
  weight,
  ...props
}) {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale.content}
      style={[blockOf(variant, colors[tone], align, grow), style, (weight || struck) && emphasisOf(weight, struck)]}
      {...props}
    />
  );
});

/** A run inside a `Text`, which inherits whatever it does not set. */
export function Span({ struck, style, tone, weight, ...props }) {
  const colors = useColors();

  return <NativeText style={[tone && { color: colors[tone] }, style, emphasisOf(weight, struck)]} {...props} />;
}

/** The quiet line under a title. It takes no room when it has nothing to say. */
export function Caption(props) {
  return props.children ? <Text tone="secondary" variant="caption" {...props} /> : null;
}

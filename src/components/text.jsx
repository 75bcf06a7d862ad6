import { Text as NativeText } from 'react-native';

import { sharedStyle } from '#src/theme/shared-style.js';
import { fonts, maxFontScale, typography } from '#src/theme/typography.js';
import { useColors } from '#src/theme/use-colors.js';

const blockOf = sharedStyle((variant, textAlign, grow) => ({
  ...typography[variant],
  ...(grow && { flex: 1 }),
  flexShrink: 1,
  textAlign,
}));
const inkOf = sharedStyle((color) => ({ color }));
const faceOf = sharedStyle((weight) => ({ fontFamily: fonts[weight] }));

export function Text({ align, grow, style, tone = 'text', variant = 'body', ...props }) {
  return (
    <Span
      maxFontSizeMultiplier={maxFontScale.content}
      style={[blockOf(variant, align, grow), style]}
      tone={tone}
      {...props}
    />
  );
}

/** A run inside a `Text`, which inherits whatever it does not set. */
export function Span({ struck, style, tone, weight, ...props }) {
  const colors = useColors();

  return (
    <NativeText
      style={[
        tone && inkOf(colors[tone]),
        style,
        weight && faceOf(weight),
        struck && { textDecorationLine: 'line-through' },
      ]}
      {...props}
    />
  );
}

/** The quiet line under a title. It takes no room when it has nothing to say. */
export function Caption(props) {
  return props.children ? <Text tone="secondary" variant="caption" {...props} /> : null;
}

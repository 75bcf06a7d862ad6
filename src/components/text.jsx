import { Text as NativeText } from 'react-native';

import { fonts, maxFontScale, typography } from '#src/theme/typography.js';
import { useColors } from '#src/theme/use-colors.js';

export function Text({ align, grow, style, tone = 'text', variant = 'body', ...props }) {
  return (
    <Span
      maxFontSizeMultiplier={maxFontScale.content}
      style={[typography[variant], { flexShrink: 1, textAlign: align }, grow && { flex: 1 }, style]}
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
        tone && { color: colors[tone] },
        style,
        weight && { fontFamily: fonts[weight] },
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

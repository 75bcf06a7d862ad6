import { View } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';
import { radius } from '#src/theme/metrics.js';

import { flexStyle } from './layout/flex-style.js';
import { memoPart } from './memo-part.jsx';
import { SectionHeading } from './section.jsx';
import { Touchable } from './touchable.jsx';

export const Card = memoPart(function Card({
  action,
  children,
  footer,
  gap = 2,
  label,
  onPress,
  padding = 3.5,
  style,
  subject,
  title,
  trailing,
  ...props
}) {
  const styles = useStyles();

  const Surface = onPress ? Touchable : View;
  const pressProps = onPress && { 'aria-label': label, onPress, pressedStyle: styles.pressed, subject };
  const heading = title ? <SectionHeading action={action} title={title} trailing={trailing} /> : null;
  const inner = flexStyle(gap, padding);

  return footer === undefined ? (
    <Surface style={[styles.card, inner, style]} {...pressProps} {...props}>
      {heading}
      {children}
    </Surface>
  ) : (
    <Surface style={[styles.card, style]} {...pressProps} {...props}>
      <View style={inner}>
        {heading}
        {children}
      </View>
      {footer}
    </Surface>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  pressed: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
}));

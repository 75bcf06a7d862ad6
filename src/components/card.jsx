import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { radius } from '#src/theme/metrics.js';

import { Column } from './layout/column.jsx';
import { SectionHeading } from './section.jsx';
import { Touchable } from './touchable.jsx';

export function Card({
  action,
  children,
  footer,
  gap = 2,
  label,
  onPress,
  padding = 3.5,
  style,
  title,
  trailing,
  ...props
}) {
  const styles = useStyles();

  const Surface = onPress ? Touchable : View;
  const pressProps = onPress && { 'aria-label': label, onPress, pressedStyle: styles.pressed };

  return (
    <Surface style={[styles.card, style]} {...pressProps} {...props}>
      <Column gap={gap} padding={padding}>
        {title ? <SectionHeading action={action} title={title} trailing={trailing} /> : null}
        {children}
      </Column>
      {footer}
    </Surface>
  );
}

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

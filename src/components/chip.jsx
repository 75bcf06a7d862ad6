import { View } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';
import { radius, size, space } from '#src/theme/metrics.js';
import { useLargeText } from '#src/theme/use-large-text.js';

import { Icon } from './icon.jsx';
import { Row } from './layout/row.jsx';
import { memoControl } from './memo-part.jsx';
import { Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

// Lets "Ferita/abrasione" wrap at its slash, not in the middle of a word.
const breakable = (label) => label.replace(/\/(?=\S{4})/g, '/\u200B');

/** The tick sits on the corner, so that choosing a chip never rewraps its words or moves its neighbours. */
export const Chip = memoControl(function Chip({
  above,
  icon,
  label,
  leading,
  role = 'radio',
  selected = false,
  spokenLabel,
  ...props
}) {
  const styles = useStyles();
  const isLargeText = useLargeText();

  const tone = selected ? 'primary' : 'text';

  return (
    <Touchable
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={spokenLabel ?? label}
      pressedStyle={styles.pressed}
      role={role}
      style={[styles.chip, selected && styles.selected]}
      {...props}
    >
      {above ? <View style={styles.above}>{above}</View> : null}
      <Row gap={1.5} justify="center" style={styles.words}>
        {icon && !isLargeText ? <Icon name={icon} size={20} tone={tone} /> : leading}
        <Text align="center" tone={tone} variant={above ? 'small' : 'label'} weight="semibold">
          {breakable(label)}
        </Text>
      </Row>
      {selected ? (
        <View style={styles.tick}>
          <Icon name="check-bold" size={12} tone="onPrimary" />
        </View>
      ) : null}
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1,
    flexGrow: 1,
    minHeight: size.target,
    minWidth: size.target,
    padding: 2,
  },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary, borderWidth: 2, padding: 1 },
  pressed: { backgroundColor: colors.hairline },
  above: { alignItems: 'center', paddingTop: space(1) },
  words: { flexGrow: 1, padding: 2 },
  tick: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: 9,
    height: 18,
    justifyContent: 'center',
    position: 'absolute',
    right: -6,
    top: -6,
    width: 18,
  },
}));

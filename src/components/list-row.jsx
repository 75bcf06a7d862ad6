import { makeStyles } from '@rneui/themed';
import { useWindowDimensions, View } from 'react-native';

import { size, space } from '#src/theme/metrics.js';

import { Icon, IconDisc } from './icon.jsx';
import { Column } from './layout/column.jsx';
import { Row } from './layout/row.jsx';
import { Caption, Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

// With less room than this for the title, what trails it moves underneath.
const MIN_TITLE_WIDTH = 104;

/** `trailing` is part of the row. A button of its own goes in `accessory`, since buttons cannot nest. */
export function ListRow({
  accessory,
  chevron,
  dense,
  icon,
  label,
  leading,
  onPress,
  selected,
  subtitle,
  title,
  tone,
  trailing,
  ...props
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  const Surface = onPress ? Touchable : View;
  const isChoice = selected !== undefined;
  const pressProps = onPress && { 'aria-label': label, onPress, pressedStyle: styles.highlighted };
  const choiceProps = isChoice && { 'aria-checked': selected, role: 'radio' };
  const showsChevron = chevron ?? (!!onPress && !trailing && !accessory && !isChoice);

  return (
    <Row>
      <Surface
        style={[styles.row, dense && styles.dense, selected && styles.highlighted]}
        {...pressProps}
        {...choiceProps}
        {...props}
      >
        {icon ? <IconDisc name={icon} tone={tone} /> : leading}
        <Row grow wrap style={styles.middle}>
          <Column style={{ flexBasis: MIN_TITLE_WIDTH * fontScale, flexGrow: 1, flexShrink: 1 }}>
            <Text variant="heading">{title}</Text>
            <Caption>{subtitle}</Caption>
          </Column>
          {typeof trailing === 'string' ? (
            <Text style={styles.value} tone="secondary" variant="caption">
              {trailing}
            </Text>
          ) : (
            trailing
          )}
        </Row>
        {selected ? <Icon name="check" tone="primary" /> : null}
        {showsChevron ? <Icon name="chevron-right" tone="secondary" /> : null}
      </Surface>
      {accessory}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: space(3),
    minHeight: size.control,
    paddingHorizontal: space(3.5),
    paddingVertical: space(2.5),
  },
  dense: { gap: space(2.5), paddingHorizontal: space(3), paddingVertical: space(2) },
  middle: { columnGap: space(2), rowGap: space(1) },
  highlighted: { backgroundColor: colors.primaryTint },
  value: { maxWidth: '40%', textAlign: 'right' },
}));

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';
import { size, space } from '#src/theme/metrics.js';
import { sharedStyle } from '#src/theme/shared-style.js';

import { Icon, IconDisc } from './icon.jsx';
import { Column } from './layout/column.jsx';
import { Row } from './layout/row.jsx';
import { memoControl } from './memo-part.jsx';
import { Caption, Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

// With less room than this for the title, what trails it moves underneath.
const MIN_TITLE_WIDTH = 120;

const roomOf = sharedStyle((fontScale) => ({ flexBasis: MIN_TITLE_WIDTH * fontScale, flexGrow: 1, flexShrink: 1 }));

function Trailed({ children, trailing }) {
  const { fontScale } = useWindowDimensions();

  return (
    <Row grow wrap style={trailed.line}>
      <View style={roomOf(fontScale)}>{children}</View>
      {typeof trailing === 'string' ? <Caption style={trailed.value}>{trailing}</Caption> : trailing}
    </Row>
  );
}

/** `trailing` is part of the row. A button of its own goes in `accessory`, since buttons cannot nest. */
export const ListRow = memoControl(function ListRow({
  accessory,
  chevron,
  dense,
  icon,
  label,
  leading,
  onPress,
  selected,
  subject,
  subtitle,
  title,
  tone,
  trailing,
  ...props
}) {
  const styles = useStyles();

  const Surface = onPress ? Touchable : View;
  const isChoice = selected !== undefined;
  const pressProps = onPress && { 'aria-label': label, onPress, pressedStyle: styles.highlighted, subject };
  const choiceProps = isChoice && { 'aria-checked': selected, role: 'radio' };
  const showsChevron = chevron ?? (!!onPress && !trailing && !accessory && !isChoice);

  const words = (
    <>
      <Text variant="heading">{title}</Text>
      <Caption>{subtitle}</Caption>
    </>
  );
  const row = (
    <Surface
      style={[styles.row, !!accessory && styles.shared, dense && styles.dense, selected && styles.highlighted]}
      {...pressProps}
      {...choiceProps}
      {...props}
    >
      {icon ? <IconDisc name={icon} tone={tone} /> : leading}
      {trailing ? <Trailed trailing={trailing}>{words}</Trailed> : <Column grow>{words}</Column>}
      {selected ? <Icon name="check" tone="primary" /> : null}
      {showsChevron ? <Icon name="chevron-right" tone="secondary" /> : null}
    </Surface>
  );

  return accessory ? (
    <Row>
      {row}
      {accessory}
    </Row>
  ) : (
    row
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space(3),
    minHeight: size.control,
    paddingHorizontal: space(3.5),
    paddingVertical: space(2.5),
  },
  dense: { gap: space(2.5), paddingHorizontal: space(3), paddingVertical: space(2) },
  shared: { flex: 1 },
  highlighted: { backgroundColor: colors.primaryTint },
}));

const trailed = StyleSheet.create({
  line: { columnGap: space(2), rowGap: space(1) },
  value: { maxWidth: '40%', textAlign: 'right' },
});

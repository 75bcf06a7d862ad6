import { StyleSheet } from 'react-native';

import { size, space } from '#src/theme/metrics.js';

import { Icon } from './icon.jsx';
import { Column } from './layout/column.jsx';
import { Caption, Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

export function CheckboxRow({ checked, hint, label, onChange, ...props }) {
  return (
    <Touchable
      aria-checked={!!checked}
      role="checkbox"
      style={styles.row}
      onPress={() => onChange(!checked)}
      {...props}
    >
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        tone={checked ? 'primary' : 'border'}
      />
      <Column grow>
        <Text weight="semibold">{label}</Text>
        <Caption>{hint}</Caption>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space(2.5),
    minHeight: size.target,
    paddingVertical: space(1),
  },
});

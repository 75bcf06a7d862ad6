import { StyleSheet } from 'react-native';

import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { size, space } from '#src/theme/metrics.js';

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

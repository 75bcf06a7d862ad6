import { StyleSheet, View } from 'react-native';

import { useWords } from '#src/i18n/use-words.js';
import { space } from '#src/theme/metrics.js';

import { Icon } from './icon.jsx';
import { Row } from './layout/row.jsx';
import { Text } from './text.jsx';
import { Touchable } from './touchable.jsx';
import { useFieldBox } from './use-field-box.js';

/** The face of a field whose value is picked. Without `onPress` it is only a picture, under the real control. */
export function PickerBox({ disabled, focused, icon = 'menu-down', invalid, label, onPress, placeholder, text }) {
  const { t } = useWords();
  const box = useFieldBox({ focused, invalid });

  const shown = text ?? placeholder ?? t('common.choose');
  const Surface = onPress ? Touchable : View;
  const surfaceProps = onPress
    ? { 'aria-label': t('common.labelled', { label, value: shown }), disabled, onPress }
    : { 'aria-hidden': true };

  return (
    <Surface style={box} {...surfaceProps}>
      <Row grow gap={1} style={styles.content}>
        <Text
          grow
          tone={text && !disabled ? 'text' : 'secondary'}
          variant="input"
          weight={text ? 'semibold' : 'regular'}
        >
          {shown}
        </Text>
        <Icon name={icon} tone="secondary" />
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space(2.5), paddingVertical: space(1.5) } });

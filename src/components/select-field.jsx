import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { fonts } from '#src/theme/typography.js';

import { Button } from './button.jsx';
import { Field } from './field.jsx';
import { PickerBox } from './picker-box.jsx';
import { Sheet } from './sheet.jsx';

/** The system's picker: lying unseen over our box, or on iOS, where it is a tall wheel, in a sheet. */
export function SelectField({ clearable, disabled, onChange, options, placeholder, value, ...field }) {
  const { t } = useWords();
  const styles = useStyles();
  const [active, setActive] = useState(false);

  const { error, label } = field;
  const chosen = options.find((option) => option.value === value);
  // A picker always rests on some row, so an unset value needs a row of its own.
  const rows = chosen && !clearable ? options : [{ label: placeholder ?? t('common.choose'), value: null }, ...options];
  const box = { disabled, focused: active, invalid: !!error, label, placeholder, text: chosen?.label };
  const open = () => setActive(true);
  const close = () => setActive(false);

  const picker = (props) => (
    <Picker
      accessibilityLabel={label}
      selectedValue={String(chosen?.value ?? '')}
      onValueChange={(picked) => onChange(options.find((option) => String(option.value) === picked)?.value ?? null)}
      {...props}
    >
      {rows.map((row) => (
        <Picker.Item key={String(row.value)} label={row.label} value={String(row.value ?? '')} />
      ))}
    </Picker>
  );

  return (
    <Field {...field}>
      {Platform.OS === 'ios' ? (
        <View>
          <PickerBox {...box} onPress={open} />
          <Sheet
            footer={<Button title={t('common.done')} onPress={close} />}
            title={label}
            visible={active}
            onClose={close}
          >
            {picker({ itemStyle: styles.wheel })}
          </Sheet>
        </View>
      ) : (
        <View>
          <PickerBox {...box} />
          <View style={styles.overlay}>
            {picker({ enabled: !disabled, onBlur: close, onFocus: open, prompt: label, style: styles.menu })}
          </View>
        </View>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  wheel: { color: colors.text, fontFamily: fonts.semibold },
  // TalkBack skips a view that is wholly transparent.
  overlay: { inset: 0, opacity: Platform.OS === 'android' ? 0.01 : 0, position: 'absolute' },
  menu: { backgroundColor: colors.card, color: colors.text, flex: 1, fontFamily: fonts.regular, fontSize: 16 },
}));

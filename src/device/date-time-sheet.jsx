import Wheels from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { useWords } from '#src/i18n/use-words.js';

// Plain "en" would bring AM and PM and put the month first, unlike every other time and date in the app.
const WHEEL_LOCALES = { en: 'en-GB', it: 'it-IT' };

/** iOS has wheels but no dialog, and they report every turn: nothing is picked until Done. */
export function DateTimeSheet({ mode, onCancel, onPick, title, value }) {
  const { i18n, t } = useWords();
  const [shown, setShown] = useState(value);

  return (
    <Sheet footer={<Button title={t('common.done')} onPress={() => onPick(shown)} />} title={title} onClose={onCancel}>
      <Wheels
        display="spinner"
        locale={WHEEL_LOCALES[i18n.language]}
        mode={mode}
        style={styles.wheels}
        value={shown}
        onValueChange={(_event, date) => setShown(date)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });

import { LIMITS } from '@staffetta/domain/limits';
import { findByBib } from '@staffetta/domain/participants/roster-search';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BibPlate } from '#src/components/bib-plate.jsx';
import { TextField } from '#src/components/text-field.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { size, space } from '#src/theme/metrics.js';

import { useEditor } from '../editor-context.js';
import { listedPatient, unlistedPatient } from './patient-fields.js';

const WIDTH = 104;

/** The record follows every digit, so the next tap has only to put the keypad away. The field then becomes a plate. */
export function BibField({ bib, roster }) {
  const { t } = useWords();
  const { attempt, change, record } = useEditor();
  const { fontScale } = useWindowDimensions();
  // Apart from the record's bib, which becomes 007 while a 7 may still be on its way to 71.
  const [typed, setTyped] = useState(record.isNew ? '' : null);

  function type(text) {
    let match;

    // This can be the first read of the roster from the disk, and the digit is kept even if that fails.
    attempt(() => (match = findByBib(roster.pages(), text)));
    setTyped(text);
    change(match ? listedPatient(match) : unlistedPatient(text.trim()));
  }

  if (bib && !typed) {
    return (
      <Touchable aria-label={t('editor.patient.changeBib', { bib })} style={styles.plate} onPress={() => setTyped(bib)}>
        <BibPlate bib={bib} />
      </Touchable>
    );
  }

  return (
    <TextField
      selectTextOnFocus
      autoComplete="off"
      autoCorrect={false}
      autoFocus={typed !== null}
      inputMode="numeric"
      maxLength={LIMITS.bib}
      placeholder={t('record.field.bib')}
      spokenLabel={t('record.field.bib')}
      style={{ width: WIDTH * fontScale }}
      value={typed}
      onBlur={() => setTyped(null)}
      onChangeText={type}
    />
  );
}

const styles = StyleSheet.create({
  plate: { justifyContent: 'center', minHeight: size.control, paddingLeft: space(2) },
});

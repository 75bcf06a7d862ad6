import { PATIENT_KINDS } from '@staffetta/domain/clinical/vocabulary';
import { LIMITS } from '@staffetta/domain/limits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { ChoiceGrid } from '#src/components/choice-grid.jsx';
import { ScrollArea } from '#src/components/frame/scroll-area.jsx';
import { RosterSearch } from '#src/components/participants/roster-search.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { FormText } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { optionsOf } from '#src/i18n/vocabulary-options.js';
import { space } from '#src/theme/metrics.js';

import { useEditor, usePatient } from '../editor-context.js';
import { listedPatient, patientWithoutBib, unlistedPatient } from './patient-fields.js';

export function PatientSheet({ onClose }) {
  const { t } = useWords();
  const { change, form } = useEditor();
  const { bib, participant, patientDescription, patientKind } = usePatient();
  const [hasBib, setHasBib] = useState(Boolean(bib) || !(patientKind || patientDescription));

  function take(patient) {
    change(patient);
    onClose();
  }

  return (
    <Sheet
      footer={hasBib ? null : <Button title={t('common.done')} onPress={() => take(patientWithoutBib(patientKind))} />}
      scroll={false}
      title={t('record.field.patient')}
      onClose={onClose}
    >
      <View style={styles.ways}>
        <Segmented
          label={t('record.field.patient')}
          options={[
            { label: t('editor.patient.roster'), value: true },
            { label: t('common.noBib'), value: false },
          ]}
          value={hasBib}
          onChange={setHasBib}
        />
      </View>
      {hasBib ? (
        <RosterSearch
          initialQuery={participant ? '' : (bib ?? '')}
          onPick={(picked) => take(listedPatient(picked))}
          onUnlisted={(typed) => take(unlistedPatient(typed))}
        />
      ) : (
        <ScrollArea>
          <ChoiceGrid
            clearable
            label={t('record.field.patientKind')}
            options={optionsOf(t, 'patientKind', PATIENT_KINDS)}
            value={patientKind}
            onChange={(kind) => change(patientWithoutBib(kind))}
          />
          <FormText
            control={form.control}
            hint={t('editor.patient.linkLater')}
            label={t('record.field.patientDescription')}
            maxLength={LIMITS.name}
            name="patientDescription"
            placeholder={t('editor.patient.descriptionPrompt')}
          />
        </ScrollArea>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ ways: { paddingHorizontal: space(3.5), paddingTop: space(1) } });

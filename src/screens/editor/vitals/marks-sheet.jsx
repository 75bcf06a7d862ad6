import { VITAL_MARKS, VITAL_SIGNS } from '@staffetta/domain/clinical/vitals';

import { Button } from '#src/components/button.jsx';
import { ChoiceGrid } from '#src/components/choice-grid.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { optionsOf } from '#src/i18n/vocabulary-options.js';

/** Puts a mark in place of a sign's number. By mark, since an arrest makes several signs absent at once. */
export function MarksSheet({ form, marks, onClose }) {
  const { t } = useWords();

  function setSigns(mark, signs) {
    const others = Object.entries(marks).filter(([, given]) => given !== mark);

    for (const sign of signs) form.setValue(sign, '');
    form.setValue('marks', Object.fromEntries([...others, ...signs.map((sign) => [sign, mark])]));
  }

  return (
    <Sheet
      footer={<Button title={t('common.done')} onPress={onClose} />}
      subtitle={t('editor.vitals.marksHint')}
      title={t('editor.vitals.marks')}
      onClose={onClose}
    >
      {VITAL_MARKS.map((mark) => (
        <ChoiceGrid
          key={mark}
          multiple
          columns={4}
          label={t(`vocabulary.mark.${mark}`)}
          options={optionsOf(t, 'vitalShort', VITAL_SIGNS)}
          value={VITAL_SIGNS.filter((sign) => marks[sign] === mark)}
          onChange={(signs) => setSigns(mark, signs)}
        />
      ))}
    </Sheet>
  );
}

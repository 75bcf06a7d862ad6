import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Chip } from '#src/components/chip.jsx';
import { OptionSheet } from '#src/components/option-sheet.jsx';
import { FormChoice } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { optionsOf } from '#src/i18n/vocabulary-options.js';

/** Chips for the `quick` keys of a vocabulary, and one that searches `all` of it and then shows what was found. */
export function QuickChoice({ all, form, label, name, quick, vocabulary, chipVocabulary = vocabulary, ...grid }) {
  const { t } = useWords();
  const value = useWatch({ control: form.control, name });
  const [searching, setSearching] = useState(false);

  const found = value && !quick.includes(value) ? t(`vocabulary.${chipVocabulary}.${value}`) : null;
  const unset = grid.clearable && value ? [{ label: t('common.notSet'), value: null }] : [];

  function search() {
    Keyboard.dismiss();
    setSearching(true);
  }

  return (
    <>
      <FormChoice
        control={form.control}
        label={label}
        name={name}
        options={optionsOf(t, chipVocabulary, quick)}
        onChange={Keyboard.dismiss}
        {...grid}
      >
        <Chip label={found ?? t('editor.more')} selected={!!found} onPress={search} />
      </FormChoice>
      {searching ? (
        <OptionSheet
          options={[...unset, ...optionsOf(t, vocabulary, [...all.filter((key) => !quick.includes(key)), ...quick])]}
          title={label}
          value={value}
          onChange={(picked) => form.setValue(name, picked, { shouldValidate: true })}
          onClose={() => setSearching(false)}
        />
      ) : null}
    </>
  );
}

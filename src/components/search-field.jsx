import { LIMITS } from '@staffetta/domain/limits';

import { useWords } from '#src/i18n/use-words.js';

import { IconButton } from './icon-button.jsx';
import { TextField } from './text-field.jsx';

export function SearchField({ label, onChangeText, placeholder, trailing, value, ...props }) {
  const { t } = useWords();

  const prompt = placeholder ?? t('common.search');

  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      icon="magnify"
      label={label}
      maxLength={LIMITS.name}
      placeholder={prompt}
      role="searchbox"
      spokenLabel={label ?? prompt}
      trailing={
        <>
          {value ? (
            <IconButton icon="close-circle" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
          ) : null}
          {trailing}
        </>
      }
      value={value}
      onChangeText={onChangeText}
      {...props}
    />
  );
}

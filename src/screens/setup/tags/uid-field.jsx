import { FormText } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';

export function UidField(props) {
  const { t } = useWords();

  return (
    <FormText
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      label={t('setup.tags.uid')}
      messages={{ default: t('setup.tags.uidInvalid'), tag_taken: t('setup.tags.taken') }}
      name="nfcUid"
      {...props}
    />
  );
}

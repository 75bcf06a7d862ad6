import { useTranslation } from 'react-i18next';

import { FormText } from '#src/forms/form-fields.jsx';

export function UidField(props) {
  const { t } = useTranslation();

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

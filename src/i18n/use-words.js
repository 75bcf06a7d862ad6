import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from './use-format.js';

/** The `{ t, format }` that the domain's describe functions take. */
export function useWords() {
  const { t } = useTranslation();
  const format = useFormat();

  return useMemo(() => ({ t, format }), [t, format]);
}

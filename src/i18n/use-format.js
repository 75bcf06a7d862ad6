import { createFormat } from '@staffetta/domain/words/format';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export function useFormat() {
  const { language } = useTranslation().i18n;

  return useMemo(() => createFormat(language), [language]);
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '#src/confirm/confirm.js';
import { useWords } from '#src/i18n/use-words.js';

/** Asks before a `dirty` screen is left. Call what it returns once the form is saved, to leave with no question. */
export function useDiscardGuard(dirty) {
  const { t } = useWords();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}

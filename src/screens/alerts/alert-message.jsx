import { Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { readMessage } from './ready-phrases.js';

export function AlertMessage({ alert, ...props }) {
  const words = useWords();

  return alert.message ? <Text {...props}>{readMessage(alert, words)}</Text> : null;
}

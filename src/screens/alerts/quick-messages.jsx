import { dotted } from '@staffetta/domain/records/describe';
import { useController } from 'react-hook-form';

import { ChoiceGrid } from '#src/components/choice-grid.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { needPhrases, phrasesOf } from './ready-phrases.js';

/** Puts phrases into the message and takes them out again, for whoever cannot type in gloves. */
export function QuickMessages({ control }) {
  const { t } = useWords();
  const { field } = useController({ control, name: 'message' });

  return (
    <ChoiceGrid
      multiple
      columns={2}
      options={needPhrases(t).map((phrase) => ({ label: phrase, value: phrase }))}
      spokenLabel={t('alerts.quickLabel')}
      value={phrasesOf(field.value)}
      onChange={(parts) => field.onChange(dotted(parts))}
    />
  );
}

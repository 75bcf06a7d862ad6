import { dotted } from '@staffetta/domain/records/describe';
import { useController } from 'react-hook-form';

import { ChoiceGrid } from '#src/components/choice-grid.jsx';
import { useWords } from '#src/i18n/use-words.js';

const PHRASES = ['aed', 'doctor', 'ambulance', 'unconscious'];

/** Puts phrases into the message and takes them out again, for whoever cannot type in gloves. */
export function QuickMessages({ control }) {
  const { t } = useWords();
  const { field } = useController({ control, name: 'message' });

  const phrases = PHRASES.map((key) => t(`alerts.quick.${key}`));

  return (
    <ChoiceGrid
      multiple
      columns={2}
      options={phrases.map((phrase) => ({ label: phrase, value: phrase }))}
      spokenLabel={t('alerts.quickLabel')}
      value={field.value.split(' · ')}
      onChange={(parts) => field.onChange(dotted(parts))}
    />
  );
}

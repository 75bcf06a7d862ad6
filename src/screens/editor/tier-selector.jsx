import { dotted } from '@staffetta/domain/records/describe';
import { TIERS } from '@staffetta/domain/records/tiers';
import { Keyboard } from 'react-native';

import { Segmented } from '#src/components/segmented.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { toast } from '#src/toast/toast.js';

import { useEditor, useFields } from './editor-context.js';

export function TierSelector() {
  const { t } = useWords();
  const editor = useEditor();
  const [tier] = useFields('tier');

  function choose(next) {
    const parts = editor.partsAbove(next).map((part) => t(`record.field.${part}`).toLowerCase());

    Keyboard.dismiss();
    if (parts.length === 0) return editor.change({ tier: next });

    const words = { parts: parts.join(', '), tier: t(`vocabulary.tier.${next}`).toLowerCase() };

    toast(t('editor.tierTooLow', words), { tone: 'warning' });
  }

  return (
    <Segmented
      label={t('record.field.tier')}
      options={TIERS.map((value) => ({ label: dotted([value, t(`vocabulary.tierShort.${value}`)]), value }))}
      value={tier}
      onChange={choose}
    />
  );
}

import { LIMITS } from '@staffetta/domain/limits';
import { historySchema } from '@staffetta/domain/operations/participant';
import { useController, useWatch } from 'react-hook-form';

import { Card } from '#src/components/card.jsx';
import { ChoiceGrid } from '#src/components/choice-grid.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Caption } from '#src/components/text.jsx';
import { confirmDiscard } from '#src/confirm/confirm.js';
import { FormText } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';

const LISTS = Object.keys(historySchema.shape);

const eachList = (valueOf) => Object.fromEntries(LISTS.map((list) => [list, valueOf(list)]));

export const BLANK_HISTORY = { historyChange: 'keep', history: eachList(() => '') };

/** A payload names the history only to replace it, or with null to delete it. */
export function historyPayload({ history, historyChange }) {
  if (historyChange === 'keep') return {};
  if (historyChange === 'erase') return { history: null };

  return { history: eachList((list) => history[list].split('\n').filter((line) => line.trim())) };
}

export function HistoryFields({ control, isNew }) {
  const { t } = useWords();
  const { field } = useController({ control, name: 'historyChange' });
  const typed = useWatch({ control, name: 'history' });

  const context = isNew ? 'new' : '';
  const changes = isNew ? ['keep', 'write'] : ['keep', 'write', 'erase'];
  const isWriting = field.value === 'write';

  async function choose(change) {
    const dropsText = isWriting && change !== 'write' && LISTS.some((list) => typed[list].trim());

    if (!dropsText || (await confirmDiscard(t))) field.onChange(change);
  }

  return (
    <Card gap={3} title={t('setup.history.title')} trailing={<Icon name="lock-outline" size={20} tone="secondary" />}>
      <Caption>{t('setup.history.hidden', { context })}</Caption>
      <ChoiceGrid
        columns={changes.length}
        options={changes.map((value) => ({ value, label: t(`setup.history.change.${value}`, { context }) }))}
        spokenLabel={t('setup.history.title')}
        value={field.value}
        onChange={choose}
      />
      {field.value === 'keep' ? null : (
        <Notice message={t(`setup.history.effect.${field.value}`, { context })} tone={isNew ? 'primary' : 'warning'} />
      )}
      {(isWriting ? LISTS : []).map((list) => (
        // With correction on, a keyboard learns the words and offers them in other apps.
        <FormText
          key={list}
          multiline
          autoComplete="off"
          autoCorrect={false}
          control={control}
          label={t(`setup.history.list.${list}`)}
          maxLength={LIMITS.shortText}
          name={`history.${list}`}
          placeholder={t('setup.history.onePerLine')}
        />
      ))}
    </Card>
  );
}

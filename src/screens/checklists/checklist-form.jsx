import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { selectIsCutOff } from '#src/components/records/pull-state.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { confirm } from '#src/confirm/confirm.js';
import { FailureNotice } from '#src/forms/server-submit.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useDutySubmit } from '#src/screens/shifts/use-duty-submit.js';
import { useWorkspace } from '#src/session/session-context.js';
import { draftDropped, itemAnswered } from '#src/store/checklists-slice.js';
import { toast } from '#src/toast/toast.js';

import { ChecklistItem } from './checklist-item.jsx';
import { countChecked } from './use-own-checklist.js';

export function ChecklistForm({ draft, station, template }) {
  const { t } = useWords();
  const { commit } = useWorkspace();
  const isCutOff = useSelector(selectIsCutOff);
  const [submit, submitFailure] = useDutySubmit('checklistRun');
  const [draftFailure, setDraftFailure] = useState(null);

  const keep = useCallback(
    (action) => {
      try {
        commit(action);
        setDraftFailure(null);
      } catch (error) {
        setDraftFailure(error);
      }
    },
    [commit],
  );
  const answer = useCallback(
    (itemId, given) => keep(itemAnswered({ itemId, stationId: station.id, ...given })),
    [keep, station.id],
  );

  const total = template.items.length;
  const checked = countChecked(template, draft);
  const isComplete = checked === total;
  const progress = t('checklists.progress', { checked, total });
  const failure = submitFailure ?? draftFailure;

  async function send() {
    const question = {
      cancelLabel: t('checklists.confirm.back'),
      confirmLabel: t('checklists.confirm.send'),
      message: t(isCutOff ? 'checklists.tellByRadio' : 'checklists.confirm.message'),
      title: t('checklists.missing', { count: total - checked }),
    };

    if (!isComplete && !(await confirm(question))) return;

    const results = template.items.map(({ id, label }) => ({ itemId: id, label, ok: false, ...draft?.[id] }));

    submit({ results, stationId: station.id, templateId: template.id }, () => {
      keep(draftDropped(station.id));
      toast(t('checklists.stored'));
    });
  }

  return (
    <Screen
      footer={
        <>
          {failure ? <FailureNotice failure={failure} /> : null}
          <Button title={t('checklists.submit')} onPress={send} />
        </>
      }
      subtitle={station.name}
      title={t('checklists.title')}
    >
      <Card
        title={t('checklists.heading')}
        trailing={
          <Text tone={isComplete ? 'success' : 'secondary'} variant="label">
            {progress}
          </Text>
        }
      >
        <ProgressBar label={progress} max={total} tone={isComplete ? 'success' : 'primary'} value={checked} />
        <Caption>{t('checklists.hint')}</Caption>
      </Card>
      <ListGroup>
        {template.items.map((item) => (
          <ChecklistItem key={item.id} answer={draft?.[item.id]} item={item} onAnswer={answer} />
        ))}
      </ListGroup>
    </Screen>
  );
}

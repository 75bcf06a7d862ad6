import { missingItems } from '@staffetta/domain/checklists/runs';
import { dotted } from '@staffetta/domain/records/describe';
import { madeAt } from '@staffetta/domain/shifts/duty';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Notice } from '#src/components/notice.jsx';
import { OnceDownloaded } from '#src/components/records/pull-state.jsx';
import { Screen } from '#src/components/screen.jsx';
import { StatusStrip } from '#src/components/status-strip.jsx';
import { Summary } from '#src/components/summary.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { selectSyncState } from '#src/store/outbox-selectors.js';

import { ChecklistForm } from './checklist-form.jsx';
import { RunResults } from './run-results.jsx';
import { useOwnChecklist } from './use-own-checklist.js';

const DELIVERY = {
  sent: { icon: 'cloud-check-outline', tone: 'success' },
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  refused: { icon: 'cloud-alert-outline', tone: 'danger' },
};

function SubmittedRun({ run }) {
  const { t, format } = useWords();
  const now = usePhoneNow();
  const delivery = useSelector((state) => selectSyncState(state, run.id));

  const count = missingItems(run).length;

  return (
    <>
      <Card footer={<StatusStrip label={t(`checklists.delivery.${delivery}`)} {...DELIVERY[delivery]} />}>
        <Summary
          icon={count > 0 ? 'alert-outline' : 'check'}
          message={dotted([format.when(madeAt(run), now), count > 0 && t('checklists.missing', { count })])}
          title={t(`checklists.${run.status}`)}
          tone={count > 0 ? 'warning' : 'success'}
        />
      </Card>
      {count > 0 && delivery === 'waiting' ? (
        <Notice icon="radio-handheld" message={t('checklists.tellByRadio')} tone="warning" />
      ) : null}
      <RunResults run={run} />
    </>
  );
}

export function ChecklistScreen() {
  const { t } = useWords();
  const { draft, run, station, template } = useOwnChecklist();
  const [isRepeating, setIsRepeating] = useState(false);

  if (template && (!run || draft || isRepeating)) {
    return <ChecklistForm draft={draft} station={station} template={template} />;
  }

  const lack = station ? 'noTemplate' : 'noStation';

  return (
    <Screen
      footer={
        template ? (
          <Button title={t('checklists.repeat')} variant="outline" onPress={() => setIsRepeating(true)} />
        ) : null
      }
      subtitle={station?.name}
      title={t('checklists.title')}
    >
      {run ? (
        <SubmittedRun run={run} />
      ) : (
        <OnceDownloaded>
          <EmptyState
            icon="bag-personal-off-outline"
            message={t(`checklists.${lack}.hint`)}
            title={t(`checklists.${lack}.title`)}
          />
        </OnceDownloaded>
      )}
    </Screen>
  );
}

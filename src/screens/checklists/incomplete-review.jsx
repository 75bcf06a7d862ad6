import { missingItems } from '@staffetta/domain/checklists/runs';
import { dotted } from '@staffetta/domain/records/describe';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { ValueRow } from '#src/components/value-row.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { commitIfPossible } from '#src/pager/follow-store.js';
import { markAsSeen } from '#src/screens/review/mark-as-seen.js';
import { selectLatestRuns } from '#src/screens/shifts/coverage-selectors.js';
import { useWorkspace } from '#src/session/session-context.js';
import { reviewsNoticed } from '#src/store/checklists-slice.js';

import { labelOf, RunResults } from './run-results.jsx';

function Body({ review }) {
  const { t, format } = useWords();
  const { nameOf, rowOf } = useRowLookup();
  const latestRuns = useSelector(selectLatestRuns);
  const workspace = useWorkspace();

  useEffect(() => commitIfPossible(workspace, reviewsNoticed([review.id])), [review.id, workspace]);

  const run = rowOf('checklistRun', review.entityId);
  const latest = latestRuns.get(run?.stationId);

  if (!run) return null;

  return (
    <>
      {latest.status === 'complete' ? (
        <Notice
          message={dotted([nameOf(latest.userId), format.dateTime(latest.at)])}
          title={t('checklists.review.mended')}
          tone="success"
        />
      ) : null}
      <Card gap={0.5}>
        <ValueRow label={t('checklists.review.by')} value={nameOf(run.userId)} />
        <ValueRow label={t('record.entryField.at')} value={format.dateTime(run.at)} />
      </Card>
      <RunResults run={run} />
    </>
  );
}

export const checklistIncomplete = {
  icon: 'bag-personal-outline',
  tone: 'warning',
  describe({ entityId }, rowOf, { t }) {
    const run = rowOf('checklistRun', entityId);
    const missing = run ? missingItems(run) : [];
    const what =
      missing.length === 1
        ? t('checklists.unticked', { label: labelOf(missing[0], t) })
        : t('checklists.missing', { count: missing.length });

    return { title: t('checklists.incomplete'), subject: run && dotted([rowOf('station', run.stationId)?.name, what]) };
  },
  Body,
  decisions: markAsSeen('checklists.review.noteHint'),
};

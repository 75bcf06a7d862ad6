import { LIMITS } from '@staffetta/domain/limits';
import { madeAt } from '@staffetta/domain/shifts/duty';
import { placeInZone } from '@staffetta/domain/shifts/zone';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { LoadingState } from '#src/components/loading-state.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Screen } from '#src/components/screen.jsx';
import { FormText } from '#src/forms/form-fields.jsx';
import { FailureNotice } from '#src/forms/server-submit.jsx';
import { useDiscardGuard } from '#src/forms/use-discard-guard.js';
import { useWords } from '#src/i18n/use-words.js';
import { commitIfPossible } from '#src/pager/follow-store.js';
import { useServerNow } from '#src/realtime/use-server-now.js';
import { OnCallButton } from '#src/screens/alerts/on-call-button.jsx';
import { useWorkspace } from '#src/session/session-context.js';
import { draftDropped } from '#src/store/checklists-slice.js';
import { selectOpenShift, selectOwnStation } from '#src/store/shift-selectors.js';
import { selectEvent } from '#src/store/view.js';
import { toast } from '#src/toast/toast.js';

import { describeShift } from './describe-shift.js';
import { FixReport } from './fix-report.jsx';
import { NoFix } from './no-fix.jsx';
import { useDutySubmit } from './use-duty-submit.js';
import { useFix } from './use-fix.js';

function ClockForm({ kind, shift, station }) {
  const { t, format } = useWords();
  const workspace = useWorkspace();
  const now = useServerNow();
  const [{ fix, missing, searching }, retake] = useFix();
  const [submit, failure] = useDutySubmit('shift');
  const form = useForm({ defaultValues: { note: '' } });
  const hasNote = form.formState.isDirty;
  const allowLeaving = useDiscardGuard(hasNote);

  const zone = placeInZone(fix, station);

  function save() {
    const note = form.getValues('note').trim();

    if (zone.outOfZone && !note) return form.setError('note', { message: 'required' }, { shouldFocus: true });

    submit({ ...fix, kind, knownZone: station, note, stationId: station?.id }, (at) => {
      // Ticks left unsubmitted say nothing of the equipment at the next shift.
      if (kind === 'out') commitIfPossible(workspace, draftDropped(station?.id));
      allowLeaving();
      toast(t(`shifts.${kind}.done`, { time: format.time(at) }));
    });
  }

  return (
    <Screen
      footer={
        <>
          {failure ? <FailureNotice failure={failure} /> : null}
          <Row align="stretch" gap={2.5}>
            <Button
              disabled={searching}
              title={t(missing ? 'common.retry' : 'shifts.refresh')}
              variant="outline"
              onPress={retake}
            />
            <Button
              grow
              disabled={kind === 'in' ? !fix : searching}
              title={t(`shifts.${kind}.action`)}
              onPress={save}
            />
          </Row>
        </>
      }
      subtitle={station?.name}
      title={t(`shifts.${kind}.title`)}
    >
      {shift ? (
        <Notice
          icon="clock-outline"
          message={t('shifts.lasted', { duration: format.duration(now - Date.parse(madeAt(shift))) })}
          title={describeShift(shift, now, { format, t })}
        />
      ) : null}
      {searching ? <LoadingState message={t('shifts.searching')} /> : null}
      {missing ? <NoFix cause={missing} kind={kind} /> : null}
      {fix ? <FixReport fix={fix} station={station} zone={zone} /> : null}
      {hasNote || zone.outOfZone || (missing && kind === 'out') ? (
        <FormText
          multiline
          control={form.control}
          label={t(zone.outOfZone ? 'review.note' : 'review.optionalNote')}
          maxLength={LIMITS.shortText}
          messages={{ required: t('shifts.noteRequired') }}
          name="note"
          placeholder={t('shifts.notePrompt')}
          onChangeText={() => form.clearErrors()}
          {...(!zone.outOfZone && { error: null })}
        />
      ) : null}
    </Screen>
  );
}

export function ClockScreen() {
  const { t } = useWords();
  const store = useStore();
  // Read once: a clock-in must not turn into a clock-out under the finger.
  const [shift] = useState(() => selectOpenShift(store.getState()));
  const station = useSelector(selectOwnStation);
  const isSuspended = useSelector((state) => selectEvent(state)?.status === 'suspended');

  if (shift || !isSuspended) return <ClockForm kind={shift ? 'out' : 'in'} shift={shift} station={station} />;

  return (
    <Screen subtitle={station?.name} title={t('shifts.in.title')}>
      <EmptyState icon="lock-outline" message={t('shifts.blockedHint')} title={t('shifts.blocked')} tone="danger">
        <OnCallButton />
      </EmptyState>
    </Screen>
  );
}

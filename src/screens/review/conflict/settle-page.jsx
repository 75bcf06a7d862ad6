import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@staffetta/domain/limits';
import { useState } from 'react';

import { Banner } from '#src/components/banner.jsx';
import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { Screen } from '#src/components/screen.jsx';
import { SectionHeading } from '#src/components/section.jsx';
import { describeRefusal } from '#src/errors/describe-refusal.js';
import { FormText } from '#src/forms/form-fields.jsx';
import { useDiscardGuard } from '#src/forms/use-discard-guard.js';
import { useWords } from '#src/i18n/use-words.js';
import { toast } from '#src/toast/toast.js';

import { patientOf } from '../patient-of.js';
import { ReviewStanding } from '../review-standing.jsx';
import { DifferenceChoice } from './difference-choice.jsx';
import { pairOf, sideNames } from './pair.js';
import { useSettlement } from './use-settlement.js';
import { VersionSides } from './version-sides.jsx';

function Round({ initialReason, onRestart, review }) {
  const words = useWords();
  const navigation = useNavigation();
  const { nameOf, rowOf } = useRowLookup();
  const { differences, failure, form, outdated, pair, submit } = useSettlement(pairOf(review, rowOf), {
    initialReason,
    onSettled,
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty || initialReason !== '');

  const { t } = words;
  const names = sideNames(pair, nameOf, t);
  const waiting = review.rivals.length - 1;

  function onSettled() {
    toast(t(waiting > 0 ? 'review.conflict.nextOne' : 'review.conflict.done'));
    if (waiting > 0) return onRestart('');

    allowLeaving();
    navigation.goBack();
  }

  const action = outdated
    ? { icon: 'refresh', onPress: () => onRestart(form.getValues('reason')), title: t('review.conflict.reload') }
    : {
        icon: 'call-merge',
        onPress: submit,
        title: t(waiting > 0 ? 'review.conflict.settleAndNext' : 'review.conflict.settle'),
      };

  return (
    <Screen
      banners={outdated ? <Banner icon="update" title={t('review.conflict.outdated')} /> : null}
      footer={
        <>
          {failure ? <Notice message={describeRefusal(t, failure)} tone="danger" /> : null}
          <Button {...action} />
        </>
      }
      subtitle={patientOf(pair.current, rowOf, words)}
      title={t('review.conflict.title')}
    >
      <ReviewStanding review={review} />
      {waiting > 0 ? <Notice icon="layers-outline" message={t('review.conflict.waiting', { count: waiting })} /> : null}
      <VersionSides pair={pair} />
      {[pair.current, pair.rival].some(({ status }) => status === 'discarded') ? (
        <Notice message={t('review.conflict.discarded')} tone="warning" />
      ) : null}
      {differences.length > 0 ? (
        <SectionHeading title={t('review.conflict.choose', { count: differences.length })} />
      ) : (
        <Notice message={t('review.conflict.same')} />
      )}
      {differences.map((difference, index) => (
        <DifferenceChoice
          key={difference.key}
          control={form.control}
          difference={difference}
          name={`choices.${index}`}
          names={names}
        />
      ))}
      <FormText
        multiline
        control={form.control}
        hint={t('review.conflict.reasonHint')}
        label={t('review.conflict.reason')}
        maxLength={LIMITS.shortText}
        messages={{ required: t('review.conflict.reasonRequired') }}
        name="reason"
      />
    </Screen>
  );
}

/** Settles a record's rivals one after another, each against the version that the last round left. */
export function SettlePage({ review }) {
  const [round, setRound] = useState({ number: 0, reason: '' });

  return (
    <Round
      key={round.number}
      initialReason={round.reason}
      review={review}
      onRestart={(reason) => setRound({ number: round.number + 1, reason })}
    />
  );
}

import { useNavigation, useRoute } from '@react-navigation/native';
import { dotted } from '@staffetta/domain/records/describe';
import { isEventClosed } from '@staffetta/domain/setup/event-phase';
import { useEffect, useRef } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { Banner } from '#src/components/banner.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { commitIfPossible } from '#src/pager/follow-store.js';
import { useWorkspace } from '#src/session/session-context.js';
import { selectEventId, selectIsCoordinator } from '#src/store/account-slice.js';
import { reviewsNoticed } from '#src/store/checklists-slice.js';
import { selectEvents, selectRow, selectRows } from '#src/store/view.js';
import { toast } from '#src/toast/toast.js';

import { checklistIncomplete } from './incomplete-review.jsx';

/** Of every event that is not over, latest first. */
const selectUnnoticed = (state) =>
  selectEvents(state)
    .filter((event) => !isEventClosed(event))
    .flatMap(({ id }) => selectRows(state, 'review', id))
    .filter(({ kind, status }) => kind === 'checklist_incomplete' && status === 'open')
    .filter(({ id }) => !state.checklists.noticed.includes(id))
    .sort((a, b) => b.openedAt.localeCompare(a.openedAt));

function selectSubject(state, review, words) {
  const rowOf = (entity, id) => selectRow(state, entity, id, review.eventId);
  const otherEvent = review.eventId !== selectEventId(state) && rowOf('event', review.eventId)?.name;

  return dotted([otherEvent, checklistIncomplete.describe(review, rowOf, words).subject]);
}

function useUnnoticed() {
  const words = useWords();
  const reviews = useSelector(selectUnnoticed, shallowEqual);
  const subject = useSelector((state) => reviews[0] && selectSubject(state, reviews[0], words));

  return { reviews, subject, title: words.t('checklists.banner', { count: reviews.length }) };
}

function UnnoticedBanner() {
  const { t } = useWords();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const openEventId = useSelector(selectEventId);
  const { reviews, subject, title } = useUnnoticed();

  useAnnouncement(reviews.length > 0 && title);

  if (reviews.length === 0) return null;

  function open() {
    const { eventId } = reviews[0];
    const ids = reviews.filter((review) => review.eventId === eventId).map(({ id }) => id);
    const target = ids.length > 1 ? { name: ROUTES.reviews } : { name: ROUTES.review, params: { reviewId: ids[0] } };
    const isInside = navigation.getState().routes.some(({ name }) => name === ROUTES.home);

    // The event must not change under an open form, so the way to another one is through the picker.
    if (isInside && eventId !== openEventId) return navigation.popToTop();

    try {
      if (!isInside) workspace.openEvent(eventId);
    } catch (error) {
      return toast(describeError(t, error), { tone: 'danger' });
    }

    commitIfPossible(workspace, reviewsNoticed(ids));
    if (!isInside) navigation.navigate(ROUTES.home);
    navigation.navigate(target.name, target.params);
  }

  return <Banner compact icon={checklistIncomplete.icon} message={subject} title={title} onPress={open} />;
}

function UnnoticedToast() {
  const { reviews, subject, title } = useUnnoticed();
  const told = useRef(reviews.length);

  useEffect(() => {
    if (reviews.length > told.current) toast(dotted([title, subject]), { tone: 'warning' });
    told.current = reviews.length;
  }, [reviews.length, subject, title]);

  return null;
}

// A banner would move these forms' choices under a finger. It is there as soon as they are left.
const FORMS = [ROUTES.editor, ROUTES.review, ROUTES.checklistRun, ROUTES.history];

/** Tells a coordinator, on any screen, of incomplete checklists that they have not opened yet. */
export function IncompleteBanner() {
  const isCoordinator = useSelector(selectIsCoordinator);
  const { name } = useRoute();

  if (!isCoordinator) return null;

  return FORMS.includes(name) ? <UnnoticedToast /> : <UnnoticedBanner />;
}

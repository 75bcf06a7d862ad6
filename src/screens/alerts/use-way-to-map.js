import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { useSelector } from 'react-redux';

import { currentQuestion } from '#src/confirm/confirm.js';
import { describeError } from '#src/errors/describe-error.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { useWorkspace } from '#src/session/session-context.js';
import { selectEventId } from '#src/store/account-slice.js';
import { toast } from '#src/toast/toast.js';

/**
 * The function that opens the map on an emergency, from anywhere. Null inside another event: opening this one would
 * change the event under the screens in use.
 */
export function useWayToMap({ eventId, id, type }) {
  const { t } = useWords();
  const navigation = use(NavigationContainerRefContext);
  const { openEvent } = useWorkspace();
  const isOpen = useSelector(selectEventId) === eventId;

  const isInside = () =>
    !navigation.isReady() || navigation.getRootState().routes.some(({ name }) => name === ROUTES.home);

  if (type !== 'emergency' || (!isOpen && isInside())) return null;

  return () => {
    try {
      if (!isOpen) openEvent(eventId);
    } catch (error) {
      return toast(describeError(t, error), { tone: 'danger' });
    }

    // It was about the screen that the map is about to cover.
    currentQuestion.get()?.answer(false);
    if (!isInside()) navigation.navigate(ROUTES.home);
    navigation.navigate(ROUTES.map, { alertId: id });
  };
}

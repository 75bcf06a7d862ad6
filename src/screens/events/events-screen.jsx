import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { Screen } from '#src/components/screen.jsx';
import { Caption } from '#src/components/text.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { useSettingsAction } from '#src/screens/settings/use-settings-action.js';
import { NewEventButton } from '#src/screens/setup/event/new-event-prompts.jsx';
import { SyncBanner } from '#src/screens/sync/sync-banner.jsx';
import { useWorkspace } from '#src/session/session-context.js';
import { selectIsCoordinator, selectUser } from '#src/store/account-slice.js';
import { selectLink } from '#src/store/link-slice.js';
import { selectEvents } from '#src/store/view.js';
import { toast } from '#src/toast/toast.js';

import { EventCard } from './event-card.jsx';
import { byRelevance } from './event-order.js';
import { NoEvents } from './no-events.jsx';

export function EventsScreen({ navigation }) {
  const { t, format } = useWords();
  const workspace = useWorkspace();
  const now = usePhoneNow();
  const settingsAction = useSettingsAction();
  const events = useSelector(selectEvents, shallowEqual);
  const fullName = useSelector((state) => selectUser(state).fullName);
  const isCoordinator = useSelector(selectIsCoordinator);
  const listedAt = useSelector((state) => state.account.eventsListedAt);
  const failure = useSelector((state) => selectLink(state).failure);

  useFocusEffect(
    useCallback(() => {
      const { services, sync } = workspace;

      sync.refresh();

      return services.lifecycle.subscribe((inFront) => inFront && sync.refresh());
    }, [workspace]),
  );

  const hasNone = !!listedAt && events.length === 0;

  function open({ id }) {
    try {
      workspace.openEvent(id);
      navigation.navigate(ROUTES.home);
    } catch (error) {
      toast(describeError(t, error), { tone: 'danger' });
    }
  }

  return (
    <Screen
      actions={[settingsAction]}
      banners={listedAt ? <SyncBanner /> : null}
      footer={isCoordinator && !hasNone ? <NewEventButton variant="outline" /> : null}
      subtitle={fullName}
      title={t('events.title')}
    >
      {[...events].sort(byRelevance).map((event) => (
        <EventCard key={event.id} event={event} now={now} onPress={() => open(event)} />
      ))}
      {events.length === 0 ? <NoEvents failure={failure} listed={!!listedAt} /> : null}
      {failure && listedAt ? (
        <Caption align="center">{t('events.listedAt', { when: format.when(listedAt, now) })}</Caption>
      ) : null}
    </Screen>
  );
}

import { shallowEqual, useSelector } from 'react-redux';

import { EmptyState } from '#src/components/empty-state.jsx';
import { OnceDownloaded } from '#src/components/records/pull-state.jsx';
import { Screen } from '#src/components/screen.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { selectPullState } from '#src/store/cursors-slice.js';
import { confirmedTable } from '#src/store/tables.js';
import { selectEvent } from '#src/store/view.js';

// An event made on this phone and not yet sent has nothing to download.
const selectIsWhole = (state) =>
  Boolean(selectPullState(state)?.syncedAt) ||
  confirmedTable(state.rows, state.account.eventId, 'event').list().length === 0;

/** Hands a screen the open `event` once the phone has all of it: before that, "missing" could mean "not downloaded". */
export const withEvent = (Page) =>
  function EventPage(props) {
    const { t } = useWords();
    const event = useSelector(selectEvent, shallowEqual);
    const isWhole = useSelector(selectIsWhole);

    if (event && isWhole) return <Page event={event} {...props} />;

    return (
      <Screen subtitle={event?.name} title={t('setup.title')}>
        {event ? (
          <OnceDownloaded />
        ) : (
          <EmptyState
            action={{ onPress: () => props.navigation.popToTop(), title: t('home.unassigned.action') }}
            icon="calendar-remove-outline"
            title={t('setup.gone')}
          />
        )}
      </Screen>
    );
  };

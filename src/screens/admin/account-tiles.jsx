import { useNavigation } from '@react-navigation/native';

import { Tile, TileGrid } from '#src/components/tile.jsx';
import { isNoSignal } from '#src/errors/no-signal.js';
import { useFresh } from '#src/hooks/use-fresh.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { useAccountsQuery, useErasureRequestsQuery, useUncoordinatedEventsQuery } from '#src/store/api/admin-api.js';

import { applicantsAmong } from './standings.js';

/** `area` names both a route and its words. A `backlog` is amber until its count is down to nothing. */
function AreaTile({ area, backlog, icon, pick = (all) => all, query: { data, error } }) {
  const { t, format } = useWords();
  const navigation = useNavigation();

  const count = data && !error ? pick(data).length : null;

  function subtitle() {
    if (error) return t(isNoSignal(error.code) ? 'common.offline' : 'common.loadFailed');
    if (count === null) return t('common.loading');

    return count > 0 ? t(`admin.${area}.count`, { count, number: format.number(count) }) : t('admin.nothingToDo');
  }

  return (
    <Tile
      icon={icon}
      subtitle={subtitle()}
      title={t(`admin.${area}.tile`)}
      tone={backlog && count > 0 ? 'warning' : 'primary'}
      onPress={() => navigation.navigate(ROUTES[area])}
    />
  );
}

const stillOpen = (requests) => requests.filter(({ status }) => status === 'open');

export function AccountTiles() {
  const accounts = useFresh(useAccountsQuery());
  const erasures = useFresh(useErasureRequestsQuery());
  const events = useFresh(useUncoordinatedEventsQuery());

  return (
    <TileGrid>
      <AreaTile backlog area="registrations" icon="account-clock-outline" pick={applicantsAmong} query={accounts} />
      <AreaTile area="users" icon="account-group-outline" query={accounts} />
      <AreaTile backlog area="erasureRequests" icon="account-remove-outline" pick={stillOpen} query={erasures} />
      <AreaTile backlog area="uncoordinatedEvents" icon="calendar-account-outline" query={events} />
    </TileGrid>
  );
}

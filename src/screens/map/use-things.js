import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useSharedState } from '#src/hooks/shared-state.js';
import { useWords } from '#src/i18n/use-words.js';
import { lastFixOf } from '#src/location/last-fix.js';
import { takeFix } from '#src/location/take-fix.js';
import { useWatchPositions } from '#src/realtime/use-watch-positions.js';
import { useServices } from '#src/services/services-context.js';
import { selectUser } from '#src/store/account-slice.js';
import { selectAlerts } from '#src/store/alert-selectors.js';
import { selectLink } from '#src/store/link-slice.js';
import { toast } from '#src/toast/toast.js';

import { placeAlerts, placeTeams, selectRecords, selectStaff, selectStations, selectVehicles } from './things.js';

const NONE = [];

/** The event's things by layer, and `locate()`, which puts the user among them without telling anyone else. */
export function useThings(alertId) {
  const { t } = useWords();
  const services = useServices();
  const positions = useWatchPositions();
  const userId = useSelector((state) => selectUser(state)?.id);
  const alerts = useSelector(selectAlerts);
  const clockSkewMs = useSelector((state) => selectLink(state).clockSkewMs);
  const stations = useSelector(selectStations);
  const vehicles = useSelector(selectVehicles);
  const staff = useSelector(selectStaff);
  // There can be thousands, and the posts and the people should not wait for them.
  const showsRecords = useDeferredValue(true, stations.length === 0);
  const records = useSelector((state) => (showsRecords ? selectRecords(state) : NONE));
  // With no signal the server's copy stands still, while its owner is walking to an alert.
  const ownFix = useSharedState(lastFixOf(services));

  const things = useMemo(() => {
    const own = ownFix ? [{ ...ownFix, userId, at: new Date(ownFix.at - clockSkewMs).toISOString() }] : [];
    const teams = placeTeams(vehicles, staff, [...positions, ...own]);

    return { alerts: placeAlerts(alerts, teams, alertId), stations, teams, records };
  }, [alertId, alerts, clockSkewMs, ownFix, positions, records, staff, stations, userId, vehicles]);

  async function locate() {
    const { fix, missing } = await takeFix(services);

    if (missing === 'denied' || missing === 'disabled') {
      const action = { onPress: () => services.location.openSettings(), title: t('map.settings') };

      toast(t('map.locationOff'), { action, tone: 'warning' });
    } else if (missing) {
      toast(t('map.noFix'), { tone: 'warning' });
    }

    return fix;
  }

  return { things, locate };
}

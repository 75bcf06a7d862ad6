import { boundsOf, distanceM, isLocated } from '@staffetta/domain/geo';
import { useState } from 'react';

import { helpNear } from './things.js';

const CLOSE_M = 150;
const AROUND_ALERT_M = { least: 400, most: 3000 };

function aroundAlert(alert, things, now) {
  const distances = helpNear(alert, things, now)
    .slice(0, 3)
    .map((thing) => distanceM(alert, thing))
    .filter((metres) => metres <= AROUND_ALERT_M.most);

  return boundsOf([alert], Math.max(AROUND_ALERT_M.least, ...distances));
}

/** Someone on call from home must not shrink the course to a dot, so people count only where nothing is set up. */
function wholeEvent({ alerts, records, stations, teams }, lines) {
  const fixed = [...lines.flat(), ...stations];

  return boundsOf([...(fixed.length > 0 ? fixed : [...teams, ...records]), ...alerts].filter(isLocated), CLOSE_M);
}

/**
 * The `region` that the map was last sent to and the `view` that it has now; both are null while nothing has a place.
 * It opens on the alert in the route's `params`, or on the whole event, and then moves only when the user says so.
 */
export function useRegion(things, lines, params, now) {
  const [{ region, openedOn }, setSent] = useState({ region: null });
  const [view, setView] = useState(null);

  const alert = things.alerts.find((thing) => thing.id === params?.alertId && isLocated(thing));
  const sendTo = (bounds) => bounds && setSent({ region: bounds, openedOn: alert && params });

  if (alert && openedOn !== params) sendTo(aroundAlert(alert, things, now));
  else if (!region) sendTo(wholeEvent(things, lines));

  return {
    region,
    view: view ?? region,
    setView,
    showAll: () => sendTo(wholeEvent(things, lines)),
    showGroup: (places) => sendTo(boundsOf(places, CLOSE_M)),
    show: (thing) => sendTo(thing.kind === 'alert' ? aroundAlert(thing, things, now) : boundsOf([thing], 2 * CLOSE_M)),
  };
}

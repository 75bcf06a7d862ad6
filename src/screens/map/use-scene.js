import { isLocated } from '@staffetta/domain/geo';
import { isStale } from '@staffetta/domain/whereabouts';
import { useMemo } from 'react';

import { helpNear } from './things.js';
import { useMarkers } from './use-markers.js';

const NONE = [];

/** All that the map, its panel and its list show, given what the user has hidden and selected. */
export function useScene(things, { alertId, hidden, selectedId, view }, words) {
  const shown = { ...things, ...Object.fromEntries(hidden.map((layer) => [layer, NONE])) };
  const { markers, neighbours } = useMarkers(shown, view, selectedId, words);

  const { now, t } = words;
  const withId = (wanted) => (thing) => thing.id === wanted;
  const selected =
    selectedId && Object.values(shown).reduce((found, layer) => found ?? layer.find(withId(selectedId)), null);
  const self = things.teams.find((thing) => thing.isSelf && isLocated(thing) && !isStale(thing, now));
  const open = things.alerts.filter(({ row }) => !row.endedAt);
  const alert = open.find(withId(selectedId)) ?? open.find(withId(alertId)) ?? open[0];
  // Under an alert with no place, distances from the user could be taken for distances from the alert.
  const origin = [alert ?? self].find(isLocated);
  const nearest = useMemo(() => (origin ? helpNear(origin, things, now) : NONE), [now, origin, things]);

  const nearestTitle =
    open.length > 1
      ? t('map.nearestTo.oneAlert', { time: words.format.time(alert.row.at) })
      : t(alert ? 'map.nearestTo.alert' : 'map.nearestTo.person');

  return { alert, markers, nearest, nearestTitle, neighbours, origin, selected, self, shown, things };
}

/** The props of the list in each of its scopes: `nearest`, `neighbours` and `everything`. */
export function listOf(scope, { nearest, nearestTitle, neighbours, origin, shown }, t) {
  if (scope === 'nearest') return { origin, sections: [{ things: nearest, title: nearestTitle }] };
  if (scope === 'neighbours') return { sections: [{ things: neighbours, title: t('map.neighbours') }] };

  return {
    origin,
    sections: Object.entries(shown).map(([layer, things]) => ({ things, title: t(`map.layer.${layer}`) })),
  };
}

import { dotted } from '@staffetta/domain/records/describe';
import { isStale } from '@staffetta/domain/whereabouts';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { groupCrowds, membersOf, pileRecords, pileScaleOf, placeLabels, scaleOf } from './crowding.js';
import { describeThing } from './describe-thing.js';

function markerOf({ lead, piles, things, x, y }, words) {
  const { t } = words;
  const { icon, label, subtitle, title, tone } = describeThing(lead, words);
  const recordCount = piles.reduce((count, { records }) => count + records.length, 0);
  const others = things.length + recordCount - 1;
  const holdsSelf = lead.kind === 'station' && things.some(({ isSelf }) => isSelf);

  return {
    id: lead.id,
    lat: lead.lat,
    lon: lead.lon,
    x,
    y,
    icon,
    tone,
    label: dotted([holdsSelf && t('map.you'), label]),
    // At a post the count is of its people, and its records show as their gravest class.
    more: (things.length || recordCount) - 1,
    // On an alert, a class would pass for that of its patient.
    severity: lead.kind === 'alert' ? undefined : piles[0]?.worst.row.schwellnus,
    spokenLabel: dotted([title, subtitle, others > 0 && t('map.moreNearby', { count: others })]),
  };
}

/** The markers for what is in `view`, and the `neighbours` that share one with the selected thing. */
export function useMarkers({ alerts, records, stations, teams }, view, selectedId, words) {
  const { width } = useWindowDimensions();

  const scale = view ? scaleOf(view, width) : 1;
  const pileScale = pileScaleOf(scale);
  const piles = useMemo(() => pileRecords(records, pileScale), [pileScale, records]);

  return useMemo(() => {
    const liveFirst = [...teams].sort(
      (a, b) => isStale(a, words.now) - isStale(b, words.now) || Boolean(b.isSelf) - Boolean(a.isSelf),
    );
    const groups = view ? groupCrowds([...alerts, ...stations, ...liveFirst], piles, view, scale) : [];
    const chosen = selectedId && groups.find((group) => membersOf(group).some(({ id }) => id === selectedId));

    return {
      markers: placeLabels(groups.map((group) => ({ ...markerOf(group, words), selected: group === chosen }))),
      neighbours: chosen ? membersOf(chosen).filter(({ id }) => id !== selectedId) : [],
    };
  }, [alerts, piles, scale, selectedId, stations, teams, view, words]);
}

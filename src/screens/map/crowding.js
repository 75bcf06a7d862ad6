import { isLocated } from '@staffetta/domain/geo';

import { MARKER } from '#src/components/map/map-metrics.js';
import { toPlane } from '#src/components/map/mercator.js';

// A `scale` is the width of the whole world in pixels.

const GRAVITY = { I: 1, II: 2, III: 3, IV: 4 };
const LETTER_WIDTH = 7;

const gravityOf = (record) => GRAVITY[record?.row.schwellnus] ?? 0;

export const scaleOf = ({ east, west }, width) => (width * 360) / (east - west);

/** The next whole zoom level, so that records are piled again only when that changes. */
export const pileScaleOf = (scale) => 2 ** Math.ceil(Math.log2(scale));

function pixelOf(place, scale) {
  const { x, y } = toPlane(place);

  return { x: x * scale, y: y * scale };
}

/** Thousands of records as one `{ worst, records }` for each marker-sized square that has any, gravest first. */
export function pileRecords(records, scale) {
  const piles = new Map();

  for (const record of records) {
    const { x, y } = pixelOf(record, scale / MARKER.box);
    const square = `${Math.floor(x)} ${Math.floor(y)}`;
    const pile = piles.get(square) ?? { worst: record, records: [] };

    if (gravityOf(record) > gravityOf(pile.worst)) pile.worst = record;
    pile.records.push(record);
    piles.set(square, pile);
  }

  return [...piles.values()].sort((a, b) => gravityOf(b.worst) - gravityOf(a.worst));
}

/**
 * What is in `view` as groups `{ lead, x, y, things, piles }` whose markers do not overlap. Each stands exactly where
 * its lead is, and whatever comes earlier in `things` leads.
 */
export function groupCrowds(things, piles, view, scale) {
  const from = pixelOf({ lat: view.north, lon: view.west }, scale);
  const to = pixelOf({ lat: view.south, lon: view.east }, scale);
  const reach = MARKER.width;
  const shows = ({ x, y }) => x > from.x - reach && x < to.x + reach && y > from.y - reach && y < to.y + reach;
  const groups = [];

  function groupFor(lead) {
    const { x, y } = pixelOf(lead, scale);
    const near = groups.find((group) => Math.abs(group.x - x) < MARKER.box && Math.abs(group.y - y) < MARKER.box);

    if (!near) groups.push({ lead, x, y, things: [], piles: [] });

    return near ?? groups.at(-1);
  }

  for (const thing of things) if (isLocated(thing)) groupFor(thing).things.push(thing);
  for (const pile of piles) if (shows(pixelOf(pile.worst, scale))) groupFor(pile.worst).piles.push(pile);

  return groups.filter(shows);
}

export const membersOf = ({ piles, things }) => things.concat(...piles.map(({ records }) => records));

const overlap = (a, b) => Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

/** Puts each `{ x, y, label }`'s label below it, or else above, or with no room leaves it out unless it is selected. */
export function placeLabels(markers) {
  const taken = markers.map(({ x, y }) => ({ x, y, width: MARKER.box, height: MARKER.disc }));

  return markers.map(({ label, x, y, ...marker }) => {
    if (!label) return marker;

    const width = Math.min(MARKER.labelWidth, label.length * LETTER_WIDTH + 2 * MARKER.labelPadding);
    const boxes = [1, -1].map((side) => ({
      x,
      y: y + (side * (MARKER.box + MARKER.labelHeight)) / 2,
      width,
      height: MARKER.labelHeight,
    }));
    const free = boxes.find((box) => !taken.some((other) => overlap(box, other))) ?? (marker.selected && boxes[0]);

    if (!free) return marker;

    taken.push(free);

    return { ...marker, label, labelAbove: free.y < y };
  });
}

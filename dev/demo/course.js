import { bearing, distanceM, shifted } from '@staffetta/domain/geo';

import { STATIONS } from './places.js';

const STEP_M = 40;

const { base, malga, valle, rifugio, forcella, passo, strada, lago, arrivo } = STATIONS;

/** The posts in order, with the turns between them. Whatever has a name is a waypoint. */
const ROUTE = [
  base,
  { lat: 46.5588, lon: 12.1562 },
  { lat: 46.5871, lon: 12.1634, name: 'Ristoro dei Larici' },
  { lat: 46.6062, lon: 12.1371 },
  malga,
  { lat: 46.5968, lon: 12.0852, name: 'Ponte Alto' },
  valle,
  { lat: 46.5447, lon: 12.0281 },
  rifugio,
  forcella,
  passo,
  strada,
  lago,
  { lat: 46.5079, lon: 12.1322, name: 'Cancello del Bosco' },
  arrivo,
];

/** Winds from one place to the next, straightening at both ends so that it passes through them. */
function leg(from, to, phase) {
  const lengthM = distanceM(from, to);
  const steps = Math.round(lengthM / STEP_M);
  const across = ((bearing(from, to) + 90) * Math.PI) / 180;

  return Array.from({ length: steps }, (_, step) => {
    const part = step / steps;
    const wave = (heightM, everyM) => heightM * Math.sin((2 * Math.PI * part * lengthM) / everyM + phase);
    const asideM = Math.sin(Math.PI * part) * (wave(330, 3700) + wave(150, 1130) + wave(62, 410));
    const straight = { lat: from.lat + (to.lat - from.lat) * part, lon: from.lon + (to.lon - from.lon) * part };

    return shifted(straight, { eastM: asideM * Math.sin(across), northM: asideM * Math.cos(across) });
  });
}

/** The demo race's course, as the body of an upload. */
export function demoCourseForm() {
  const at = ({ lat, lon }) => `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;
  const track = [...ROUTE.slice(1).flatMap((to, index) => leg(ROUTE[index], to, index * 2)), arrivo];
  const gpx = [
    '<gpx version="1.1" creator="Staffetta" xmlns="http://www.topografix.com/GPX/1/1">',
    ...ROUTE.filter(({ name }) => name).map((place) => `<wpt ${at(place)}><name>${place.name}</name></wpt>`),
    `<trk><trkseg>${track.map((place) => `<trkpt ${at(place)}/>`).join('')}</trkseg></trk>`,
    '</gpx>',
  ];
  const form = new FormData();

  form.append('file', new Blob(gpx), 'trail-delle-cime.gpx');

  return form;
}

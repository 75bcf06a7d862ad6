import { z } from 'zod';

const PAIR = '(-?[\\d.]+),\\s*(-?[\\d.]+)';

// The pin comes before the middle of the view, which can be kilometres from it.
const IN_LINKS = [
  /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  new RegExp(`[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?\\s*${PAIR}`),
  new RegExp(`[?&]ll=${PAIR}`),
  /\/(?:place|search)\/([^/?]+)/,
  new RegExp(`geo:(?!0,0\\?)${PAIR}`),
  new RegExp(`@${PAIR}`),
  /map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

const LINK = /:\/\/|\bgeo:|\w\.[a-z]{2,}\//i;
const LABELS = /\b(LAT(ITUDE|ITUDINE)?|LON(G|GITUDE|GITUDINE)?|LNG)\b\.?/g;
const HEMISPHERE_WORDS = /\b(NORTH|NORD|SOUTH|SUD|EAST|EST|WEST|OVEST)\b/g;
const TOKENS = /[+-]?\d+(?:[.,]\d+)?|[NSEWO]/g;
const PUNCTUATION = /^[\s°º˚'′’‘"″”“,;:=/()[\]]*$/;
const MINUTE_MARK = /\d['′’]/;

// With # for a number and H for a hemisphere, each captures the first angle.
const LAYOUTS = [/^(#{1,3})\1$/, /^(#{1,3}H)#{1,3}H$/, /^(H#{1,3})H#{1,3}$/];

const isHemisphere = (token) => /[A-Z]/.test(token);

function readAngle(tokens) {
  const hemisphere = tokens.find(isHemisphere);
  const texts = tokens.filter((token) => token !== hemisphere);
  const [degrees, minutes = 0, seconds = 0] = texts.map((text) => Math.abs(Number(text.replace(',', '.'))));
  const isSound = /^[+-]?(\d+ )*\d+([.,]\d+)?$/.test(texts.join(' ')) && minutes < 60 && seconds < 60;
  const sign = texts[0].startsWith('-') || ['S', 'W', 'O'].includes(hemisphere) ? -1 : 1;

  return {
    axis: hemisphere && (['N', 'S'].includes(hemisphere) ? 'lat' : 'lon'),
    value: isSound ? Number((sign * (degrees + minutes / 60 + seconds / 3600)).toFixed(6)) : NaN,
  };
}

function readPair(text) {
  const upper = text.toUpperCase().replace(/−/g, '-');
  const plain = upper.replace(LABELS, ' ').replace(HEMISPHERE_WORDS, ([initial]) => initial);
  const tokens = plain.match(TOKENS) ?? [];
  const layout = tokens.map((token) => (isHemisphere(token) ? 'H' : '#')).join('');
  const split = LAYOUTS.map((pattern) => layout.match(pattern)?.[1].length).find(Boolean);
  const isOneAngle = layout === '##' && MINUTE_MARK.test(plain);

  if (!split || isOneAngle || !PUNCTUATION.test(plain.replace(TOKENS, ''))) return null;

  const [first, second] = [tokens.slice(0, split), tokens.slice(split)].map(readAngle);
  const [lat, lon] = first.axis === 'lon' || /(LON|LNG).*LAT/s.test(upper) ? [second, first] : [first, second];

  if (Number.isNaN(lat.value + lon.value) || (first.axis && first.axis === second.axis)) return null;

  return { lat: lat.value, lon: lon.value };
}

function readLink(link) {
  try {
    const text = decodeURIComponent(link).replaceAll('+', ' ');

    return IN_LINKS.map((pattern) => readPair(text.match(pattern)?.slice(1).join(' ') ?? '')).find(Boolean);
  } catch {
    return null;
  }
}

export const PLACE_FAULTS = ['required', 'not_coordinates', 'link_without_position', 'off_the_globe'];

/** Reads decimal degrees, degrees with minutes and seconds, or a link to a map. Gives `{ place }` or `{ code }`. */
export function readPastedPlace(text) {
  if (!text.trim()) return { code: 'required' };

  const isLink = LINK.test(text);
  const place = isLink ? readLink(text) : readPair(text);

  if (!place) return { code: isLink ? 'link_without_position' : 'not_coordinates' };

  return Math.abs(place.lat) <= 90 && Math.abs(place.lon) <= 180 ? { place } : { code: 'off_the_globe' };
}

export const pastedPlace = z.string().transform((input, { issues }) => {
  const { code, place } = readPastedPlace(input);

  if (code) issues.push({ code: 'custom', input, message: code });

  return place;
});

import { ApiError } from '#server/http/api-error.js';
import { textOf } from '#server/uploads/text.js';
import { isZip, unzip } from '#server/uploads/zip.js';

import { gpxFeatures, kmlFeatures } from './xml-features.js';

function parsed(parse) {
  try {
    return parse();
  } catch {
    throw new ApiError(422, 'file_damaged');
  }
}

function kmlInside(bytes) {
  const [inside] = Object.values(unzip(bytes, (name) => /\.kml$/i.test(name) && !name.startsWith('__MACOSX/')));

  if (!inside?.length) throw new ApiError(422, 'not_a_course');

  return inside;
}

/** The GeoJSON features of a GPX, KML, KMZ or GeoJSON file. Its content says which it is, whatever its name. */
export function readFeatures(bytes) {
  const text = textOf(isZip(bytes) ? kmlInside(bytes) : bytes)?.trim() ?? '';
  const root = text.startsWith('<') && /<(?:\w+:)?(gpx|kml)[\s>]/.exec(text)?.[1];

  if (root === 'gpx') return parsed(() => gpxFeatures(text));
  if (root === 'kml') return parsed(() => kmlFeatures(text));

  const json = text.startsWith('{') ? parsed(() => JSON.parse(text)) : {};

  if (Array.isArray(json.features)) return json.features;
  if (json.type === 'Feature') return [json];
  if (json.coordinates || json.geometries) return [{ geometry: json }];

  throw new ApiError(422, 'not_a_course');
}

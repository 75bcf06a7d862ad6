import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

import { ApiError } from '#server/http/api-error.js';
import { textOf } from '#server/uploads/text.js';
import { isZip, unzip } from '#server/uploads/zip.js';

function parsed(parse) {
  try {
    return parse();
  } catch {
    throw new ApiError(422, 'file_damaged');
  }
}

// Only a fatal error throws: a bare ampersand in a name is no reason to refuse a course.
const documentOf = (text) => new DOMParser({ locator: false, onError() {} }).parseFromString(text, 'text/xml');

/** A route beside a track is the same course again, as its turns alone. */
function withoutRoutes(features) {
  const isA = (type) => (feature) => feature.properties._gpxType === type;

  return features.some(isA('trk')) ? features.filter((feature) => !isA('rte')(feature)) : features;
}

function kmlInside(bytes) {
  const [inside] = Object.values(unzip(bytes, (name) => /\.kml$/i.test(name)));

  if (!inside?.length) throw new ApiError(422, 'not_a_course');

  return inside;
}

/** The GeoJSON features of a GPX, KML, KMZ or GeoJSON file. Its content says which it is, whatever its name. */
export function readFeatures(bytes) {
  const text = textOf(isZip(bytes) ? kmlInside(bytes) : bytes)?.trim() ?? '';
  const root = text.startsWith('<') && /<(gpx|kml)[\s>]/.exec(text)?.[1];

  if (root === 'gpx') return parsed(() => withoutRoutes(gpx(documentOf(text)).features));
  if (root === 'kml') return parsed(() => kml(documentOf(text)).features);

  const json = text.startsWith('{') ? parsed(() => JSON.parse(text)) : {};

  if (Array.isArray(json.features)) return json.features;
  if (json.type === 'Feature') return [json];
  if (json.coordinates || json.geometries) return [{ geometry: json }];

  throw new ApiError(422, 'not_a_course');
}

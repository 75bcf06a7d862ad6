import { Parser } from 'saxen';

// Read as a stream: a document tree of a long track takes seventy times the size of its file.

/** Calls `handlers[name](text, { parent, attributes })` as each element ends. Throws on XML that is not whole. */
function walk(xml, handlers) {
  const parser = new Parser();
  const open = [{ text: '' }];

  parser.on('openTag', (tag, attributes) =>
    open.push({ name: tag.split(':').at(-1), attributes: attributes(), text: '' }),
  );
  parser.on('text', (text, decodeEntities) => (open.at(-1).text += decodeEntities(text)));
  parser.on('cdata', (text) => (open.at(-1).text += text));
  parser.on('closeTag', () => {
    const { name, attributes, text } = open.pop();

    if (Object.hasOwn(handlers, name)) handlers[name](text.trim(), { parent: open.at(-1).name, attributes });
  });
  parser.parse(xml);
}

/** Gathers positions into geometries, and geometries into features. */
function createCollector() {
  let positions = [];
  let geometries = [];
  let name;

  return {
    position: (lon, lat) => positions.push([lon, lat]),
    name: (text) => (name = text),
    endGeometry(type) {
      if (type) geometries.push({ type, coordinates: positions });
      positions = [];
    },
    endFeature(features) {
      features.push({ properties: { name }, geometry: { type: 'GeometryCollection', geometries } });
      [geometries, name] = [[], undefined];
    },
  };
}

export function gpxFeatures(xml) {
  const collect = createCollector();
  const [waypoints, tracks, routes] = [[], [], []];
  const point = (_, { attributes }) => collect.position(attributes.lon, attributes.lat);

  walk(xml, {
    name: (text, { parent }) => parent === 'wpt' && collect.name(text),
    trkpt: point,
    rtept: point,
    trkseg: () => collect.endGeometry('LineString'),
    trk: () => collect.endFeature(tracks),
    rte() {
      collect.endGeometry('LineString');
      collect.endFeature(routes);
    },
    wpt(...element) {
      point(...element);
      collect.endGeometry('MultiPoint');
      collect.endFeature(waypoints);
    },
  });

  // A route beside a track is the same course again, as its turns alone.
  const hasTrack = tracks.some(({ geometry }) => geometry.geometries.some((line) => line.coordinates.length > 1));

  return [...waypoints, ...(hasTrack ? tracks : routes)];
}

export function kmlFeatures(xml) {
  const collect = createCollector();
  const placemarks = [];

  walk(xml, {
    name: (text, { parent }) => parent === 'Placemark' && collect.name(text),
    coordinates(text) {
      for (const tuple of text.replace(/,\s+/g, ',').match(/\S+/g) ?? []) collect.position(...tuple.split(',', 2));
    },
    coord: (text) => text && collect.position(...text.split(/\s+/, 2)),
    Point: () => collect.endGeometry('MultiPoint'),
    LineString: () => collect.endGeometry('LineString'),
    Track: () => collect.endGeometry('LineString'),
    // The edge of a car park or a start pen is no part of the course.
    LinearRing: () => collect.endGeometry(null),
    Placemark: () => collect.endFeature(placemarks),
  });

  return placemarks;
}

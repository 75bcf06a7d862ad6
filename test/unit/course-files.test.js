import { distanceM, linesOf, shifted } from '@staffetta/domain/geo';
import { readCourse } from '@staffetta/server/courses/read-course';
import { zipSync } from 'fflate';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

const sample = (name) => readFileSync(new URL(`../fixtures/courses/${name}`, import.meta.url));
const read = (content) => readCourse(Buffer.from(content));

const at = ([eastM, northM]) => shifted({ lat: 46.5, lon: 12 }, { eastM, northM });
const points = (tag, line) =>
  line
    .map(at)
    .map(({ lat, lon }) => `<${tag} lat="${lat}" lon="${lon}"/>`)
    .join('');
const track = (...lines) => `<trk>${lines.map((line) => `<trkseg>${points('trkpt', line)}</trkseg>`).join('')}</trk>`;
const lengthOf = (...parts) => read(`<gpx>${parts.join('')}</gpx>`).lengthKm;

const [A, B, C, D] = [
  [0, 0],
  [0, 1000],
  [1000, 1000],
  [1000, 0],
];

describe('a course file', () => {
  for (const [name, expected] of Object.entries(JSON.parse(sample('expected.json')))) {
    it(`gives the length and waypoints of ${name}, however it is saved`, () => {
      const course = read(sample(name));
      const text = new TextDecoder().decode(sample(name));

      assert.deepEqual({ lengthKm: course.lengthKm, waypoints: course.waypoints.length }, expected);
      assert.deepEqual(read(`\r\n${text.replace(/\r?\n/g, '\r\n')}`), course);
      assert.deepEqual(read(Buffer.from(`\ufeff${text}`, 'utf16le')), course);
    });
  }

  it("takes a KML's recorded track, and not its areas", () => {
    const area =
      '<Polygon><outerBoundaryIs><LinearRing><coordinates>1,1 1,2 2,2 1,1</coordinates></LinearRing></outerBoundaryIs></Polygon>';
    const line = '<LineString><coordinates>12, 46, 0\n12, 46.1, 0</coordinates></LineString>';
    const recorded = '<gx:Track><gx:coord>12 46 0</gx:coord><gx:coord>12 46.1 0</gx:coord></gx:Track>';
    const lengthWith = (...shapes) =>
      read(`<kml>${shapes.map((shape) => `<Placemark>${shape}</Placemark>`).join('')}</kml>`).lengthKm;

    assert.deepEqual([lengthWith(area, recorded), lengthWith(line, recorded)], [11.12, 11.12]);
  });

  it('may be a zipped KML', () => {
    const zipped = zipSync({ '__MACOSX/._doc.kml': new Uint8Array(9), 'doc.kml': sample('loop-multigeometry.kml') });

    assert.equal(read(zipped).lengthKm, 9.79);
  });

  it("keeps the accents and the ampersand of a waypoint's name", () => {
    const text = `<gpx><wpt lat="46.5" lon="12"><name>Bar & Caffè</name></wpt>${track([A, B])}</gpx>`;

    for (const encoding of ['utf8', 'latin1']) {
      assert.deepEqual(read(Buffer.from(text, encoding)).waypoints, [{ name: 'Bar & Caffè', lat: 46.5, lon: 12 }]);
    }
  });

  it('draws three segments with no line across their gaps, and leaves the gaps out of the length', () => {
    const { geoJson, lengthKm } = read(
      `<gpx>${track(
        [A, B],
        [C, D],
        [
          [3000, 0],
          [3000, 1000],
        ],
      )}</gpx>`,
    );

    assert.deepEqual([geoJson.coordinates.map((line) => line.length), lengthKm], [[2, 2, 2], 3]);
  });

  it('counts once a course that it gives twice: as a route, a copy, or stages', () => {
    assert.equal(lengthOf(`<rte>${points('rtept', [A, C])}</rte>`, track([A, B, C])), 2);
    assert.equal(lengthOf(track([A, B, C]), track([A, B, C])), 2);
    assert.equal(lengthOf(track([A, B]), track([A, B, C, D]), track([B, C, D])), 3);
  });

  it('counts the way back, a second lap, and another loop from the same start', () => {
    assert.equal(lengthOf(track([A, B]), track([B, A])), 2);
    assert.equal(lengthOf(track([A, B, C, D, A], [A, B, C, D, A])), 8);
    assert.equal(lengthOf(track([A, B, A]), track([A, D, A])), 4);
  });

  it('leaves out a point recorded with no fix', () => {
    assert.equal(lengthOf(track([A, B]).replace('/>', '/><trkpt lat="0" lon="0"/>')), 1);
  });

  it('is simplified to within 5 m, and measured before that', () => {
    const line = Array.from({ length: 1000 }, (_, step) => [step * 2, 60 * Math.sin(step / 40) + (step % 2)]);
    const { geoJson, lengthKm } = read(`<gpx>${track(line)}</gpx>`);
    const [drawn] = linesOf(geoJson);
    const between = (from, to, part) => ({
      lat: from.lat + (to.lat - from.lat) * part,
      lon: from.lon + (to.lon - from.lon) * part,
    });
    const dense = drawn
      .slice(1)
      .flatMap((to, index) => Array.from({ length: 101 }, (_, step) => between(drawn[index], to, step / 100)));
    const walkedM = line.slice(1).reduce((sum, to, index) => sum + distanceM(at(line[index]), at(to)), 0);

    assert.ok(drawn.length < 60);
    assert.ok(line.map(at).every((place) => dense.some((near) => distanceM(place, near) <= 5)));
    assert.equal(lengthKm, Math.round(walkedM / 10) / 100);
  });

  const REFUSED = [
    ['a start list', 'Bib,Name\n1,Ada\n', 'not_a_course'],
    ['a web page', '<!doctype html><html><body>Sign in</body></html>', 'not_a_course'],
    ['other JSON', '{"runners":[]}', 'not_a_course'],
    ['a photo', Buffer.from('89504e470d0a1a0a0000000d4948445200000001', 'hex'), 'not_a_course'],
    ['blank', '\n \n', 'file_empty'],
    ['half a GPX', sample('trail-three-segments.gpx').subarray(0, 6000), 'file_damaged'],
    ['a GPX cut between points', `<gpx><trk><trkseg>${points('trkpt', [A, B])}`, 'file_damaged'],
    ['half a GeoJSON', sample('ultra-elevation.geojson').subarray(0, 3000), 'file_damaged'],
    ['a line of nothing', '{"type":"LineString","coordinates":[1,2]}', 'file_damaged'],
    ['waypoints alone', `<gpx>${points('wpt', [A, B])}</gpx>`, 'course_without_line'],
    ['a map grid', '{"type":"LineString","coordinates":[[740000,5158000],[740100,5158100]]}', 'not_in_degrees'],
    ['a whole atlas', `<gpx>${points('wpt', Array(1001).fill(A))}${track([A, B])}</gpx>`, 'too_many_parts'],
  ];

  for (const [what, content, code] of REFUSED)
    it(`is refused with the cause: ${what}`, () => assert.throws(() => read(content), { code }));
});

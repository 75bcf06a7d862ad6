import assert from 'node:assert/strict';
import { it } from 'node:test';

import { DRAWING, layOutZone } from '#src/screens/shifts/zone-layout.js';

it('draws the person inside the picture, and on the right side of the zone’s edge', () => {
  const fits = ({ x, y }, r) => x >= r && y >= r && x <= DRAWING.width - r && y <= DRAWING.height - r;

  for (let bearing = 0; bearing < 360; bearing += 15) {
    for (const distanceM of [0, 90, 199, 210, 500, 9_000_000]) {
      const { radius, station, user } = layOutZone({ bearing, distanceM, radiusM: 200 });
      const where = `${distanceM} m at ${bearing}°`;

      assert.ok(fits(station, radius) && fits(user, 16), where);
      assert.equal(Math.hypot(user.x - station.x, user.y - station.y) > radius, distanceM > 200, where);
    }
  }
});

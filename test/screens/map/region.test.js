import { boundsOf, shifted } from '@staffetta/domain/geo';
import { act, renderHook } from '@testing-library/react-native';

import { useRegion } from '#src/screens/map/use-region.js';

const POST = { id: 'post', kind: 'station', lat: 46.52, lon: 12.02 };
const ALERT = { id: 'alert', kind: 'alert', row: {}, ...shifted(POST, { northM: 9000 }) };
const AT_HOME = { id: 'at home', kind: 'person', lat: 41.9, lon: 12.5 };

function renderRegion(first) {
  const useIt = ({ params, ...things }) =>
    useRegion({ alerts: [], records: [], stations: [POST], teams: [], ...things }, [], params, 0);

  return renderHook(useIt, { initialProps: first });
}

test('opens on the event however far away someone is, and holds still as things arrive', () => {
  const { rerender, result } = renderRegion({ teams: [AT_HOME] });
  const { region } = result.current;

  rerender({ alerts: [ALERT] });

  expect(region).toEqual(boundsOf([POST], 150));
  expect(result.current.region).toBe(region);
});

test('centres on the alert asked for once it has arrived, and again each time it is asked for', () => {
  const params = { alertId: ALERT.id };
  const { rerender, result } = renderRegion({ params });

  rerender({ alerts: [ALERT], params });
  expect(result.current.region).toEqual(boundsOf([ALERT], 400));

  act(() => result.current.showAll());
  expect(result.current.region).toEqual(boundsOf([POST, ALERT], 150));

  rerender({ alerts: [ALERT], params: { ...params } });
  expect(result.current.region).toEqual(boundsOf([ALERT], 400));
});

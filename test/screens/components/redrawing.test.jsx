import { screen } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';

import { Badge } from '#src/components/badge.jsx';
import { Later } from '#src/components/later.js';
import { memoControl } from '#src/components/memo-part.jsx';
import { useInViewFirst } from '#src/components/searched-rows.js';
import { Touchable } from '#src/components/touchable.jsx';

import { press, renderPart } from './render-part.jsx';

test('a control is redrawn only when what it shows changes, and a press reaches its latest handler', () => {
  const draw = jest.fn((props) => <Touchable aria-label="Count" {...props} />);
  const Control = memoControl(draw);

  function Counter() {
    const [count, setCount] = useState(0);

    return (
      <Control onPress={() => setCount(count + 1)}>
        <Badge label={count < 3 ? 'few' : `${count} presses`} />
      </Control>
    );
  }

  renderPart(<Counter />);
  for (let presses = 0; presses < 3; presses += 1) press('Count');

  expect(screen.getByText('3 presses')).toBeOnTheScreen();
  expect(draw).toHaveBeenCalledTimes(2);
});

test('a search draws the rows in view first, and then all of them', () => {
  const drawn = [];

  function Search() {
    const [rows, setRows] = useState([...'abcd']);

    drawn.push(useInViewFirst(rows, 2).join(''));

    return <Touchable aria-label="Type" onPress={() => setRows([...'XYZ'])} />;
  }

  renderPart(<Search />);
  press('Type');

  expect(drawn).toEqual(['abcd', 'XYc', 'XYZ']);
});

test('what appears later is never shown under another runner’s name', () => {
  const frames = [];
  const Care = jest.fn(() => null);

  function Runner() {
    const [bib, setBib] = useState('12');

    useLayoutEffect(() => void frames.push([bib, Care.mock.lastCall?.[0].bib]));

    return (
      <Touchable aria-label="Another" onPress={() => setBib('58')}>
        <Later>
          <Care bib={bib} />
        </Later>
      </Touchable>
    );
  }

  renderPart(<Runner />);
  press('Another');

  expect(frames).toEqual([
    ['12', undefined],
    ['58', '58'],
  ]);
});

import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Badge } from '#src/components/badge.jsx';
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

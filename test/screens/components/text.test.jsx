import { describeDose } from '@staffetta/domain/records/describe';
import { createFormat } from '@staffetta/domain/words/format';
import { screen } from '@testing-library/react-native';

import { Span, Text } from '#src/components/text.jsx';
import { createI18n } from '#src/i18n/create-i18n.js';

import { renderPart } from './render-part.jsx';

const words = { t: createI18n('it').t, format: createFormat('it') };

// The default normalizer takes a no-break space for a plain one.
const expectDrawn = (text) =>
  expect(screen.getByText(text, { normalizer: (drawn) => drawn.replaceAll('\u00A0', '~') })).toBeOnTheScreen();

test.each(['mg', 'g', 'mcg', 'ml', 'l_min', 'meq'])('a line cannot end inside a dose in %s', (unit) => {
  const dose = describeDose({ dose: 0.5, unit }, words);

  renderPart(<Text>{`Farmaco · ${dose} EV`}</Text>);
  expectDrawn(`Farmaco · ${dose.replace(' ', '~')} EV`);
});

test('a span keeps its units too, and a word that begins like a unit is not one', () => {
  renderPart(
    <Text>
      <Span>2 medics, 3 hours, 1 h 5 min, ±8 m, 41.2 °C</Span>
    </Text>,
  );
  expectDrawn('2 medics, 3 hours, 1~h 5~min, ±8~m, 41.2~°C');
});

test.each([{ selectable: true }, { variant: 'readout' }])('text with %j keeps its plain spaces', (props) => {
  renderPart(<Text {...props}>1000 mcg</Text>);
  expectDrawn('1000 mcg');
});

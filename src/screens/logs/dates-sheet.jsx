import moment from 'moment/moment.js';
import { useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { Chip } from '#src/components/chip.jsx';
import { DateField } from '#src/components/date-field.jsx';
import { Grid } from '#src/components/layout/grid.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useServices } from '#src/services/services-context.js';
import { useLargeText } from '#src/theme/use-large-text.js';

import { byDays } from './log-search.js';

const DAYS_BACK = { today: [0, 0], yesterday: [1, 1], week: [6, 0], month: [29, 0] };

export function DatesSheet({ onClose, onPick, value }) {
  const { t, format } = useWords();
  const { clock } = useServices();
  const isLargeText = useLargeText();
  const daysOf = (period) => DAYS_BACK[period].map((back) => moment(clock.now()).subtract(back, 'day').toISOString());
  const [[first, last], setDays] = useState(() => value ?? daysOf('today'));

  function pick(days) {
    onClose();
    onPick(byDays(days, format));
  }

  return (
    <Sheet
      footer={<Button title={t('common.search')} onPress={() => pick([first, last])} />}
      title={t('logs.filters.dates')}
      onClose={onClose}
    >
      <Grid>
        {Object.keys(DAYS_BACK).map((period) => (
          <Chip key={period} label={t(`logs.periods.${period}`)} role="button" onPress={() => pick(daysOf(period))} />
        ))}
      </Grid>
      <Grid columns={isLargeText ? 1 : 2}>
        <DateField label={t('logs.firstDay')} value={first} onChange={(day) => setDays([day, last])} />
        <DateField label={t('logs.lastDay')} value={last} onChange={(day) => setDays([first, day])} />
      </Grid>
    </Sheet>
  );
}

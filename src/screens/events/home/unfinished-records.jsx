import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { RecordCard } from '#src/components/records/record-card.jsx';
import { Section } from '#src/components/section.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { useAreRecordsWarm } from '../look-up-warmer.js';
import { selectUnfinished } from './home-selectors.js';

const SHOWN_AT_FIRST = 5;

export function UnfinishedRecords() {
  const { t, format } = useWords();
  const areWarm = useAreRecordsWarm();
  const records = useSelector((state) => (areWarm ? selectUnfinished(state) : []), shallowEqual);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);

  if (records.length === 0) return null;

  return (
    <Section title={t('home.unfinished')}>
      {records.slice(0, limit).map((record) => (
        <RecordCard key={record.id} record={record} />
      ))}
      {records.length > limit ? (
        <Button
          title={t('home.showAll', { total: format.number(records.length) })}
          variant="text"
          onPress={() => setLimit(Infinity)}
        />
      ) : null}
    </Section>
  );
}

import { useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Caption, Span, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { cellName } from './column-names.js';

const AT_FIRST = 8;
const EACH_TIME = 100;

function RowReport({ describe, hint, rows, title }) {
  const { format, t } = useWords();
  const [shown, setShown] = useState(AT_FIRST);

  const failuresOf = ({ failedCells = [], row }) =>
    failedCells.map(({ column, text }) => t('files.list.failedCell', { cell: cellName(column, row), text }));

  if (rows.length === 0) return null;

  return (
    <Card title={title}>
      {rows.slice(0, shown).map((entry) => (
        <Column key={entry.row} accessible>
          <Text variant="label" weight="regular">
            <Span weight="bold">{t('files.list.row', { row: format.number(entry.row) })}</Span> · {describe(entry)}
          </Text>
          {failuresOf(entry).map((failure, index) => (
            <Caption key={index}>{failure}</Caption>
          ))}
        </Column>
      ))}
      {rows.length > shown ? (
        <Button
          size="compact"
          title={t('files.showMore', { left: format.number(rows.length - shown) })}
          variant="text"
          onPress={() => setShown(shown + EACH_TIME)}
        />
      ) : null}
      <Caption>{hint}</Caption>
    </Card>
  );
}

/** The rows that were left out, and those that came in without one of their values. */
export function RowReports({ summary: { skipped, unread } }) {
  const { format, t } = useWords();

  const causeOf = ({ bib, code, firstRow = 0, has, holder }) =>
    t(has ? `files.cause.${code}.${has}` : `files.cause.${code}`, { bib, holder, firstRow: format.number(firstRow) });
  const fieldsOf = ({ fields }) => fields.map((field) => t(`files.field.${field}`)).join(', ');

  return (
    <>
      <RowReport
        describe={causeOf}
        hint={t('files.list.skippedHint')}
        rows={skipped}
        title={t('files.list.skippedRows')}
      />
      <RowReport describe={fieldsOf} hint={t('files.list.unreadHint')} rows={unread} title={t('files.list.unread')} />
    </>
  );
}

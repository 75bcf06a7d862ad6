import { MOST_PER_FIELD, takesSeveral } from '@staffetta/domain/participants/start-list-columns';
import { useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { CheckboxRow } from '#src/components/checkbox-row.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Divided } from '#src/components/list-group.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { columnNames, columnPlace } from './column-names.js';

export function ColumnsSheet({ field, layout: { columns, headings }, onChange, onClose }) {
  const { t } = useWords();
  const [chosen, setChosen] = useState(columns[field]);

  const title = t(`files.field.${field}`);
  const add = (position) =>
    setChosen(takesSeveral(field) ? [...chosen, position].slice(0, MOST_PER_FIELD) : [position]);
  const remove = (position) => setChosen(chosen.filter((other) => other !== position));

  function apply() {
    onClose();
    if (String(chosen) !== String(columns[field])) onChange(field, chosen);
  }

  return (
    <Sheet
      footer={
        <>
          <ValueRow label={title} tone="primary" value={columnNames(t, headings, chosen) || t('files.columns.none')} />
          <Button title={t('common.done')} onPress={apply} />
        </>
      }
      subtitle={t([`files.columns.hint.${field}`, `files.columns.hint.${takesSeveral(field) ? 'several' : 'one'}`])}
      title={title}
      onClose={onClose}
    >
      <Column>
        <Divided>
          {headings.map((heading, position) => (
            <CheckboxRow
              key={position}
              checked={chosen.includes(position)}
              hint={heading ? columnPlace(t, position) : null}
              label={columnNames(t, headings, [position])}
              onChange={(checked) => (checked ? add(position) : remove(position))}
            />
          ))}
        </Divided>
      </Column>
    </Sheet>
  );
}

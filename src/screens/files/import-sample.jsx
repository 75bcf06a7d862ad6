import { dotted } from '@staffetta/domain/records/describe';

import { BibPlate } from '#src/components/bib-plate.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useWords } from '#src/i18n/use-words.js';

/** The first participant, as a check on the columns, and how many have a history. */
export function ImportSample({ first, histories }) {
  const { format, t } = useWords();

  if (!first && histories === 0) return null;

  return (
    <ListGroup>
      {first ? (
        <ListRow
          leading={<BibPlate bib={first.bib} />}
          subtitle={dotted([first.sex, first.birthYear, t('files.list.firstRow')])}
          title={first.name}
        />
      ) : null}
      {histories > 0 ? (
        <ListRow
          icon="lock-outline"
          subtitle={t('files.list.historiesHint')}
          title={t('files.list.histories', { count: histories, number: format.number(histories) })}
        />
      ) : null}
    </ListGroup>
  );
}

import { dotted } from '@staffetta/domain/records/describe';

import { Button } from '#src/components/button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { describeAuditEntry, describeKind } from './describe-entry.js';
import { HashText } from './hash-text.jsx';
import { filterOn } from './log-search.js';

export function EntrySheet({ entry, onClose, onSearch }) {
  const { t, format } = useWords();

  const { action, actor, subject } = describeAuditEntry(t, entry);
  const position = format.number(entry.position);

  function searchFor(search) {
    onClose();
    onSearch(search);
  }

  return (
    <Sheet subtitle={t('logs.entry', { position })} title={action} onClose={onClose}>
      <Column>
        <ValueRow label={t('logs.when')} value={dotted([format.date(entry.at), format.exactTime(entry.at)])} />
        <ValueRow label={t('logs.filters.person')} value={actor} />
        <ValueRow label={t('logs.filters.subject')} value={dotted([describeKind(t, entry.entity), subject])} />
        <ValueRow stacked label={t('logs.hash')} value={<HashText hash={entry.hash} />} />
      </Column>
      <Column gap={2}>
        {entry.actorId ? (
          <Button
            icon="account-search-outline"
            size="compact"
            title={t('logs.samePerson')}
            variant="outline"
            onPress={() => searchFor({ person: filterOn('actorId', entry.actorId, actor) })}
          />
        ) : null}
        {entry.entityId ? (
          <Button
            icon="file-search-outline"
            size="compact"
            title={t('logs.sameSubject')}
            variant="outline"
            onPress={() =>
              searchFor({
                subject: filterOn(
                  'entityId',
                  entry.entityId,
                  entry.subjectName ? subject : t('logs.subjectOf', { position }),
                ),
              })
            }
          />
        ) : null}
      </Column>
    </Sheet>
  );
}

import { ListGroup } from '#src/components/list-group.jsx';
import { Section } from '#src/components/section.jsx';
import { ServerAnswer } from '#src/components/server-answer.jsx';
import { useFresh } from '#src/hooks/use-fresh.js';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { useLogInfiniteQuery } from '#src/store/api/logs-api.js';

import { AuditRow } from './audit-row.jsx';

export function LatestActivity() {
  const { t, format } = useWords();
  const now = usePhoneNow();
  const latest = useFresh(useLogInfiniteQuery({ url: '/audit', limit: 5 }));

  return (
    <ServerAnswer query={latest}>
      {({ pages: [{ entries }] }) => (
        <Section title={t('logs.latest')}>
          <ListGroup>
            {entries.map((entry) => (
              <AuditRow key={entry.id} entry={entry} time={format.when(entry.at, now)} />
            ))}
          </ListGroup>
        </Section>
      )}
    </ServerAnswer>
  );
}

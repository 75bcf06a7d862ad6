import { Card } from '#src/components/card.jsx';
import { Divider } from '#src/components/divider.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Summary } from '#src/components/summary.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useLogInfiniteQuery } from '#src/store/api/logs-api.js';

import { HashText } from './hash-text.jsx';

/** The first fault, over the entry as it reads now. */
function Fault({ broken: { at, fault, id, position }, renderEntry, url }) {
  const { t, format } = useWords();
  const { data } = useLogInfiniteQuery({ url, cursor: position + 1, limit: 1 }, { skip: !id });

  const entry = data?.pages[0].entries.find((candidate) => candidate.id === id);
  const values = { position: format.number(position), when: at && format.dateTime(at) };

  return (
    <>
      <Notice
        message={t(`logs.faults.${fault}.message`, values)}
        title={t(`logs.faults.${fault}.title`, values)}
        tone="danger"
      />
      {entry ? renderEntry(entry) : null}
    </>
  );
}

export function ChainCard({ title, verdict: { broken, count, head, notedHeadFound, ok }, ...log }) {
  const { t, format } = useWords();

  const counted = { count, number: format.number(count) };
  const noted = notedHeadFound ? 'found' : 'lost';

  return (
    <Card aria-label={title} gap={3} role="group">
      <Summary
        icon={ok ? 'shield-check-outline' : 'shield-alert-outline'}
        message={t(broken ? 'logs.verifyLogs.wholeBefore' : 'logs.verifyLogs.checked', counted)}
        title={title}
        tone={ok ? 'success' : 'danger'}
      />
      {broken ? <Fault broken={broken} {...log} /> : null}
      {notedHeadFound === null ? null : (
        <Notice
          message={t(`logs.noted.${noted}.message`)}
          title={t(`logs.noted.${noted}.title`)}
          tone={notedHeadFound ? 'success' : 'danger'}
        />
      )}
      {ok && count > 0 ? (
        <>
          <Divider />
          <ValueRow stacked label={t('logs.verifyLogs.head')} value={<HashText hash={head} />} />
        </>
      ) : null}
    </Card>
  );
}

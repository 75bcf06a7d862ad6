import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Caption } from '#src/components/text.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';

import { useEarlierCare } from './use-earlier-care.js';
import { VisitCard } from './visit-card.jsx';

/** With `onOpen`, the records that this phone holds can be pressed. */
export function EarlierCare({ exceptId, onOpen, patient }) {
  const { t } = useWords();
  const now = usePhoneNow();
  const { caveat, reach, visits } = useEarlierCare(patient, { exceptId });

  const isPartial = reach === 'phone' || reach === 'stale';

  if (reach === 'server' && visits.length === 0) {
    return (
      <ListGroup>
        <ListRow icon="history" subtitle={caveat} title={t('care.none')} tone="neutral" />
      </ListGroup>
    );
  }

  return (
    <>
      {isPartial ? <Notice icon="cloud-off-outline" message={caveat} tone="warning" /> : null}
      {visits.map((visit) => (
        <VisitCard
          key={visit.id}
          now={now}
          visit={visit}
          onPress={onOpen && visit.isHeld ? () => onOpen(visit.id) : undefined}
        />
      ))}
      {isPartial ? null : <Caption>{caveat}</Caption>}
    </>
  );
}

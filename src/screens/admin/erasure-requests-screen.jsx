import { useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Divider } from '#src/components/divider.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { ServerListScreen } from '#src/components/server-list-screen.jsx';
import { Summary } from '#src/components/summary.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useFresh } from '#src/hooks/use-fresh.js';
import { breakableEmail } from '#src/i18n/breakable-email.js';
import { useWords } from '#src/i18n/use-words.js';
import { useDecideErasureMutation, useErasureRequestsQuery } from '#src/store/api/admin-api.js';

import { ReasonSheet } from './reason-sheet.jsx';

const LOOKS = {
  open: { icon: 'account-remove-outline', tone: 'warning' },
  done: { icon: 'check', tone: 'success' },
  refused: { icon: 'close', tone: 'neutral' },
};

function RequestCard({ onDecide, request: { decidedAt, email, fullName, note, requestedAt, status } }) {
  const { t, format } = useWords();

  const name = fullName ?? t('logs.erased');

  return (
    <Card aria-label={name} gap={3} role="group">
      <Summary message={breakableEmail(email)} title={name} {...LOOKS[status]} />
      <Divider />
      <Column>
        <ValueRow label={t('admin.erasureRequests.at.open')} value={format.dateTime(requestedAt)} />
        {decidedAt ? (
          <ValueRow label={t(`admin.erasureRequests.at.${status}`)} value={format.dateTime(decidedAt)} />
        ) : null}
        {note ? (
          <ValueRow stacked label={t(status === 'done' ? 'admin.verbs.carry-out.label' : 'auth.reason')} value={note} />
        ) : null}
      </Column>
      {status === 'open' ? (
        <Row align="stretch" gap={2.5}>
          <Button
            size="compact"
            title={t('admin.verbs.refuse.confirm')}
            variant="outline"
            onPress={() => onDecide('refuse')}
          />
          <Button grow size="compact" title={t('admin.verbs.carry-out.title')} onPress={() => onDecide('carry-out')} />
        </Row>
      ) : null}
    </Card>
  );
}

export function ErasureRequestsScreen() {
  const { t } = useWords();
  const requests = useFresh(useErasureRequestsQuery());
  const [decide] = useDecideErasureMutation();
  const [decision, setDecision] = useState(null);

  const { request, verb } = decision ?? {};

  return (
    <>
      <ServerListScreen
        empty={{
          icon: 'account-remove-outline',
          message: t('admin.erasureRequests.noneHint'),
          title: t('admin.erasureRequests.none'),
        }}
        query={requests}
        renderRow={(row) => (
          <RequestCard request={row} onDecide={(chosen) => setDecision({ request: row, verb: chosen })} />
        )}
        title={t('admin.erasureRequests.title')}
      />
      {decision ? (
        <ReasonSheet
          mutate={(data) => decide({ id: request.id, verb, data })}
          subject={request.fullName}
          suggestion={verb === 'carry-out' ? t('admin.verbs.carry-out.suggestion') : ''}
          words={`admin.verbs.${verb}`}
          onClose={() => setDecision(null)}
        />
      ) : null}
    </>
  );
}

import { useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { ServerListScreen } from '#src/components/server-list-screen.jsx';
import { ServerOptionSheet } from '#src/components/server-option-sheet.jsx';
import { Summary } from '#src/components/summary.jsx';
import { useConfirmedRequest } from '#src/confirm/use-confirmed-request.js';
import { useFresh } from '#src/hooks/use-fresh.js';
import { breakableEmail } from '#src/i18n/breakable-email.js';
import { useWords } from '#src/i18n/use-words.js';
import { useAccountsQuery, useGiveCoordinatorMutation, useUncoordinatedEventsQuery } from '#src/store/api/admin-api.js';

const coordinatorsAmong = (users) =>
  users
    .filter(({ role, status }) => role === 'coordinator' && status === 'approved')
    .map(({ email, fullName, id }) => ({
      value: id,
      label: fullName,
      icon: 'account-outline',
      subtitle: breakableEmail(email),
      keywords: email,
    }));

export function UncoordinatedEventsScreen() {
  const { t, format } = useWords();
  const events = useFresh(useUncoordinatedEventsQuery());
  const accounts = useFresh(useAccountsQuery());
  const [giveCoordinator, { isLoading }] = useGiveCoordinatorMutation();
  const ask = useConfirmedRequest();
  const [chosen, setChosen] = useState(null);

  const appoint = ({ label, value }) =>
    ask('admin.verbs.appoint', { event: chosen.name, name: label }, () =>
      giveCoordinator({ id: chosen.id, data: { userId: value } }),
    );

  return (
    <>
      <ServerListScreen
        empty={{
          icon: 'calendar-check-outline',
          message: t('admin.uncoordinatedEvents.noneHint'),
          title: t('admin.uncoordinatedEvents.none'),
          tone: 'success',
        }}
        query={events}
        renderRow={(event) => (
          <Card aria-label={event.name} gap={3} role="group">
            <Summary
              icon="calendar-alert-outline"
              message={format.dateRange(event.startAt, event.endAt)}
              title={event.name}
              tone="warning"
            />
            <Button
              busy={isLoading}
              size="compact"
              title={t('admin.verbs.appoint.title')}
              onPress={() => setChosen(event)}
            />
          </Card>
        )}
        title={t('admin.uncoordinatedEvents.title')}
      />
      {chosen ? (
        <ServerOptionSheet
          empty={{
            icon: 'account-off-outline',
            message: t('admin.verbs.appoint.noneHint'),
            title: t('admin.verbs.appoint.none'),
          }}
          optionsOf={coordinatorsAmong}
          query={accounts}
          subtitle={chosen.name}
          title={t('admin.verbs.appoint.title')}
          onClose={() => setChosen(null)}
          onPick={appoint}
        />
      ) : null}
    </>
  );
}

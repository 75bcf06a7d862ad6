import { Card } from '#src/components/card.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Section } from '#src/components/section.jsx';
import { Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { useAccountVerb } from './use-account-verb.js';

export function UserPhones({ sessions, user }) {
  const { t, format } = useWords();
  const run = useAccountVerb(user);

  const signOut = (sessionId) =>
    run('sign-out', { count: sessionId ? 1 : sessions.length, danger: true, data: { sessionId } });
  const signOutAll = { onPress: () => signOut(null), title: t('admin.phones.signOutAll') };

  function row({ deviceName, id, lastSeenAt, signedInAt }) {
    const phone = deviceName || t('admin.phones.unnamed');

    return (
      <ListRow
        key={id}
        accessory={
          <IconButton
            icon="logout"
            label={t('admin.phones.signOut', { phone })}
            tone="danger"
            onPress={() => signOut(id)}
          />
        }
        icon="cellphone"
        subtitle={t('admin.phones.times', { seen: format.dateTime(lastSeenAt), since: format.date(signedInAt) })}
        title={phone}
      />
    );
  }

  return (
    <Section action={sessions.length > 1 ? signOutAll : null} title={t('admin.phones.title')}>
      {sessions.length > 0 ? (
        <ListGroup>{sessions.map(row)}</ListGroup>
      ) : (
        <Card>
          <Text tone="secondary">{t('admin.phones.none')}</Text>
        </Card>
      )}
    </Section>
  );
}

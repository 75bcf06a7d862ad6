import { searchPeople } from '@staffetta/domain/accounts/search-people';
import { useState } from 'react';

import { Badge } from '#src/components/badge.jsx';
import { Card } from '#src/components/card.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { SearchField } from '#src/components/search-field.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { ServerListScreen } from '#src/components/server-list-screen.jsx';
import { useFresh } from '#src/hooks/use-fresh.js';
import { breakableEmail } from '#src/i18n/breakable-email.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { describeJob } from '#src/screens/settings/account-card.jsx';
import { useAccountsQuery } from '#src/store/api/admin-api.js';

import { STANDINGS } from './standings.js';

const FILTERS = ['all', 'approved', 'suspended', 'rejected'];

function UserRow({ onPress, user }) {
  const { t } = useWords();

  const { icon, tone } = STANDINGS[user.status];
  const look =
    user.status === 'approved'
      ? { icon: 'account-outline' }
      : { icon, tone, trailing: <Badge label={t(`admin.status.${user.status}`)} tone={tone} /> };

  return (
    <Card padding={0}>
      <ListRow
        subtitle={`${describeJob(t, user)}\n${breakableEmail(user.email)}`}
        title={user.fullName}
        onPress={onPress}
        {...look}
      />
    </Card>
  );
}

export function UsersScreen({ navigation }) {
  const { t } = useWords();
  const accounts = useFresh(useAccountsQuery());
  const [words, setWords] = useState('');
  const [filter, setFilter] = useState('all');

  return (
    <ServerListScreen
      empty={{ icon: 'account-search-outline', message: t('admin.users.noneHint'), title: t('common.noResults') }}
      gap={2}
      query={accounts}
      renderRow={(user) => (
        <UserRow user={user} onPress={() => navigation.navigate(ROUTES.user, { userId: user.id })} />
      )}
      rowsOf={(users) => searchPeople(users, words).filter(({ status }) => filter === 'all' || status === filter)}
      title={t('admin.users.tile')}
    >
      <SearchField placeholder={t('admin.users.search')} value={words} onChangeText={setWords} />
      <Segmented
        label={t('admin.users.show')}
        options={FILTERS.map((value) => ({ value, label: t(`admin.users.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </ServerListScreen>
  );
}

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { CheckboxRow } from '#src/components/checkbox-row.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { ErrorState } from '#src/components/error-state.jsx';
import { filterOptions } from '#src/components/filter-options.js';
import { LoadingState } from '#src/components/loading-state.jsx';
import { Screen } from '#src/components/screen.jsx';
import { SearchField } from '#src/components/search-field.jsx';
import { isNoSignal } from '#src/errors/no-signal.js';
import { ServerSubmit } from '#src/forms/server-submit.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { selectDirectory } from '#src/store/account-slice.js';

import { selectTeam } from '../setup-selectors.js';
import { describeMember } from './describe-staff.js';
import { PostFields } from './post-fields.jsx';
import { useAddStaff } from './use-add-staff.js';
import { useDirectoryRefresh } from './use-directory-refresh.js';

export function AddStaffScreen({ event, navigation, route: { params } }) {
  const { format, t } = useWords();
  const now = usePhoneNow();
  const directory = useSelector(selectDirectory);
  const team = useSelector(selectTeam);
  const [query, setQuery] = useState('');
  const [failure, setFailure] = useState(null);
  const refresh = useDirectoryRefresh(setFailure);
  const form = useAddStaff({ eventId: event.id, stationId: params?.stationId, onDone: () => navigation.goBack() });
  const { field: chosen } = useController({ control: form.control, name: 'userIds' });

  const header = { subtitle: event.name, title: t('setup.staff.add') };

  if (!directory) {
    return (
      <Screen {...header}>
        {failure ? (
          <ErrorState error={failure} offline={isNoSignal(failure.code)} onRetry={refresh} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const count = chosen.value.length;
  const assigned = new Set(team.map(({ userId }) => userId));
  const free = directory.people
    .filter(({ id }) => !assigned.has(id) || chosen.value.includes(id))
    .map((person) => ({ key: person.id, label: person.fullName, subtitle: describeMember(person, { format, t }) }));

  const renderItem = ({ item: { key, label, subtitle } }) => (
    <CheckboxRow
      checked={chosen.value.includes(key)}
      hint={subtitle}
      label={label}
      onChange={(checked) =>
        chosen.onChange(checked ? [...chosen.value, key] : chosen.value.filter((id) => id !== key))
      }
    />
  );
  const nobody = (
    <EmptyState
      icon="account-search-outline"
      message={t('setup.staff.notListed')}
      title={t(free.length > 0 ? 'common.noResults' : 'setup.staff.noneFree')}
    />
  );

  return (
    <Screen
      footer={
        <ServerSubmit
          disabled={count === 0}
          form={form}
          title={count > 0 ? t('setup.staff.assign', { count }) : t('setup.staff.choose')}
        />
      }
      list={{ data: filterOptions(free, query), ListEmptyComponent: nobody, renderItem }}
      {...header}
    >
      <PostFields control={form.control} />
      <SearchField
        hint={failure ? t('events.listedAt', { when: format.when(directory.listedAt, now) }) : null}
        label={t('setup.staff.approved')}
        placeholder={t('setup.staff.search')}
        value={query}
        onChangeText={setQuery}
      />
    </Screen>
  );
}

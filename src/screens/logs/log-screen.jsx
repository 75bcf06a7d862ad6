import { StyleSheet } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Section } from '#src/components/section.jsx';
import { ServerListScreen } from '#src/components/server-list-screen.jsx';
import { Caption } from '#src/components/text.jsx';
import { FailureNotice } from '#src/forms/server-submit.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useLogInfiniteQuery } from '#src/store/api/logs-api.js';
import { space } from '#src/theme/metrics.js';

import { LogFilters } from './log-filters.jsx';
import { paramsOf } from './log-search.js';

function LogEnd({ log: { error, fetchNextPage, hasNextPage, isFetching } }) {
  const { t } = useWords();

  if (!hasNextPage) return <Caption align="center">{t('logs.end')}</Caption>;

  return (
    <Column gap={2}>
      {error && !isFetching ? <FailureNotice failure={error} /> : null}
      <Button icon="history" title={t('logs.older')} variant="outline" onPress={fetchNextPage} />
    </Column>
  );
}

/** Either log, newest first under its days. It never renews itself, which would lose a reader's place. */
export function LogScreen({ choices, empty, onSearch, renderEntry, search, title, url }) {
  const { t, format } = useWords();
  const params = paramsOf(search);
  const log = useLogInfiniteQuery({ url, ...params });

  const entries = log.currentData?.pages.flatMap((page) => page.entries) ?? [];
  const days = entries.map(({ at }) => format.date(at));
  const rows = entries.map((entry, index) => ({
    id: entry.id,
    entry,
    day: days[index] !== days[index - 1] && days[index],
  }));
  const noMatch = {
    action: { onPress: () => onSearch({}), title: t('common.clearSearch') },
    icon: 'magnify',
    message: t('logs.noMatch'),
    title: t('common.noResults'),
  };

  return (
    <ServerListScreen
      empty={Object.keys(params).length > 0 ? noMatch : empty}
      gap={2}
      list={{ ListFooterComponent: entries.length > 0 ? <LogEnd log={log} /> : null }}
      // Entries never change, so those on show stay when an older page fails.
      query={log.isFetchNextPageError || log.isFetchingNextPage ? { ...log, error: null } : log}
      renderRow={({ day, entry }) =>
        day ? (
          <Section style={styles.day} title={day}>
            {renderEntry(entry)}
          </Section>
        ) : (
          renderEntry(entry)
        )
      }
      rowsOf={() => rows}
      title={title}
    >
      <LogFilters choices={choices} empty={empty} search={search} onChange={onSearch} />
    </ServerListScreen>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space(2) } });

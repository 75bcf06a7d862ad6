import { remembered } from '@staffetta/domain/pages';
import { fold } from '@staffetta/domain/search-text';
import { memo, useCallback, useMemo, useState } from 'react';

import { Card } from '#src/components/card.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { ListArea } from '#src/components/frame/list-area.jsx';
import { SearchField } from '#src/components/search-field.jsx';
import { searchedList, useInViewFirst } from '#src/components/searched-rows.js';
import { SectionHeading } from '#src/components/section.jsx';
import { Caption } from '#src/components/text.jsx';

import { ThingRow } from './thing-row.jsx';

const LIST = searchedList(10);

const foldedName = remembered(({ name }) => fold(name));

function entriesOf(sections, query) {
  const wanted = fold(query);
  const matches = (thing) => thing.name && foldedName(thing).includes(wanted);

  return sections.flatMap(({ things, title }) => {
    const found = wanted ? things.filter(matches) : things;

    return found.length > 0 ? [{ heading: title, count: found.length }].concat(found) : [];
  });
}

const Entry = memo(function Entry({ entry, ...row }) {
  return entry.heading ? (
    <SectionHeading title={entry.heading} trailing={<Caption>{row.words.format.number(entry.count)}</Caption>} />
  ) : (
    <Card padding={0}>
      <ThingRow subject={entry.id} thing={entry} {...row} />
    </Card>
  );
});

/** The map in words. `sections` are `{ title, things }`, and distances are from `origin`. */
export function MapList({ filters, notice, onPick, origin, sections, words }) {
  const [query, setQuery] = useState('');
  const entries = useInViewFirst(useMemo(() => entriesOf(sections, query), [sections, query]));
  const renderItem = useCallback(
    ({ item }) => <Entry entry={item} origin={origin} words={words} onPick={onPick} />,
    [onPick, origin, words],
  );

  const { t } = words;

  return (
    <ListArea
      data={entries}
      gap={2}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={<EmptyState icon="magnify" message={t('map.noMatchHint')} title={t('common.noResults')} />}
      renderItem={renderItem}
      {...LIST}
    >
      {notice}
      <SearchField placeholder={t('map.search')} value={query} onChangeText={setQuery} />
      {filters}
      {origin ? <Caption>{t(`map.distancesFrom.${origin.kind}`)}</Caption> : null}
    </ListArea>
  );
}

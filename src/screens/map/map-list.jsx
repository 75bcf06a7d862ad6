import { fold } from '@staffetta/domain/search-text';
import { useMemo, useState } from 'react';

import { Card } from '#src/components/card.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { ListArea } from '#src/components/frame/list-area.jsx';
import { SearchField } from '#src/components/search-field.jsx';
import { SectionHeading } from '#src/components/section.jsx';
import { Caption } from '#src/components/text.jsx';

import { ThingRow } from './thing-row.jsx';

function entriesOf(sections, query) {
  const wanted = fold(query);
  const matches = ({ name }) => name && fold(name).includes(wanted);

  return sections.flatMap(({ things, title }) => {
    const found = wanted ? things.filter(matches) : things;

    return found.length > 0 ? [{ id: title, heading: title, count: found.length }].concat(found) : [];
  });
}

/** The map in words. `sections` are `{ title, things }`, and distances are from `origin`. */
export function MapList({ filters, notice, onPick, origin, sections, words }) {
  const [query, setQuery] = useState('');
  const entries = useMemo(() => entriesOf(sections, query), [query, sections]);

  const { format, t } = words;

  const renderItem = ({ item }) =>
    item.heading ? (
      <SectionHeading title={item.heading} trailing={<Caption>{format.number(item.count)}</Caption>} />
    ) : (
      <Card padding={0}>
        <ThingRow origin={origin} thing={item} words={words} onPick={onPick} />
      </Card>
    );

  return (
    <ListArea
      data={entries}
      gap={2}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={<EmptyState icon="magnify" message={t('map.noMatchHint')} title={t('common.noResults')} />}
      renderItem={renderItem}
      windowSize={3}
    >
      {notice}
      <SearchField placeholder={t('map.search')} value={query} onChangeText={setQuery} />
      {filters}
      {origin ? <Caption>{t(`map.distancesFrom.${origin.kind}`)}</Caption> : null}
    </ListArea>
  );
}

import { useState } from 'react';
import { FlatList } from 'react-native';

import { Divider } from './divider.jsx';
import { filterOptions } from './filter-options.js';
import { Column } from './layout/column.jsx';
import { ListRow } from './list-row.jsx';
import { NoResults } from './no-results.jsx';
import { SearchField } from './search-field.jsx';
import { Sheet } from './sheet.jsx';

const Separator = () => <Divider inset />;

export function OptionList({ onPick, options, searchPlaceholder, value }) {
  const [query, setQuery] = useState('');

  return (
    <>
      <Column padding={3.5}>
        <SearchField placeholder={searchPlaceholder} value={query} onChangeText={setQuery} />
      </Column>
      <FlatList
        data={filterOptions(options, query)}
        initialNumToRender={30}
        ItemSeparatorComponent={Separator}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => String(option.value)}
        ListEmptyComponent={<NoResults />}
        renderItem={({ item }) => (
          <ListRow
            icon={item.icon}
            selected={item.value === value}
            subtitle={item.subtitle}
            title={item.label}
            trailing={item.trailing}
            onPress={() => onPick(item.value)}
          />
        )}
      />
    </>
  );
}

/** A long list with a search over it. Choosing closes it. */
export function OptionSheet({ onChange, onClose, options, searchPlaceholder, value, ...sheet }) {
  function pick(picked) {
    onClose();
    onChange(picked);
  }

  return (
    <Sheet scroll={false} onClose={onClose} {...sheet}>
      <OptionList options={options} searchPlaceholder={searchPlaceholder} value={value} onPick={pick} />
    </Sheet>
  );
}

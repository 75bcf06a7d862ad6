import { LIMITS } from '@staffetta/domain/limits';
import { dotted, entryPhrases } from '@staffetta/domain/records/describe';
import { inTimeOrder } from '@staffetta/domain/records/timeline';
import { toTypedEntry } from '@staffetta/domain/records/typed-entry';
import { StyleSheet } from 'react-native';

import { Column } from '#src/components/layout/column.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { SectionHeading } from '#src/components/section.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { space } from '#src/theme/metrics.js';

import { useEditor, useFields } from '../editor-context.js';

export const isFull = (entries) => entries.length >= LIMITS.recordEntries;

export function FullNotice() {
  const { t } = useWords();

  return <Notice message={t('editor.listFull', { limit: LIMITS.recordEntries })} tone="warning" />;
}

/** One of the record's lists. `children` are further ways to add to it. */
export function EntryList({ children, list }) {
  const words = useWords();
  const now = usePhoneNow();
  const { entryTime, startEntry } = useEditor();
  const [entries] = useFields(list);

  const { format, t } = words;
  const add = {
    'aria-label': t(`editor.${list}.add`),
    icon: 'plus',
    onPress: () => startEntry(list, { at: entryTime() }),
    title: t('common.add'),
  };

  return (
    <ListGroup>
      <Column gap={3} style={styles.head}>
        <SectionHeading action={isFull(entries) ? null : add} title={t(`record.field.${list}`)} />
        {isFull(entries) ? <FullNotice /> : children}
      </Column>
      {inTimeOrder(entries).map((entry) => {
        const { name, ...details } = entryPhrases(list, entry, words);

        return (
          <ListRow
            key={entry.id}
            chevron
            subtitle={dotted([...Object.values(details), entry.atcCode])}
            title={name}
            trailing={entry.at ? format.when(entry.at, now) : null}
            onPress={() => startEntry(list, toTypedEntry(list, entry, format))}
          />
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ head: { paddingHorizontal: space(3.5), paddingVertical: space(3) } });

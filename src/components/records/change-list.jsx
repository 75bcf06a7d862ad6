import { changesBetween } from '@staffetta/domain/records/changes';
import { describeChange } from '@staffetta/domain/records/describe-change';
import { View } from 'react-native';

import { useWords } from '#src/i18n/use-words.js';

import { Column } from '../layout/column.jsx';
import { Span, Text } from '../text.jsx';
import { useRowLookup } from './use-row-lookup.js';

/** What changed from one revision to another. Words go with the strike and the bold, which a screen reader skips. */
export function ChangeList({ from, to }) {
  const words = useWords();
  const { participantOf } = useRowLookup();

  const { t } = words;
  const changes = changesBetween(from, to);

  if (changes.length === 0) {
    return (
      <Text tone="secondary" variant="caption">
        {t('record.change.none')}
      </Text>
    );
  }

  return (
    <Column gap={2}>
      {changes.map((change) => {
        const { after, before, label } = describeChange(change, words, participantOf);

        return (
          <View key={change.key} accessible>
            <Text tone="secondary" variant="small">
              {label}
            </Text>
            <Text tone="secondary" variant="label" weight="regular">
              {t(`record.change.${change.type}`)} {before ? <Span struck>{before}</Span> : null}
              {before && after ? ` ${t('record.change.to')} ` : null}
              {after ? (
                <Span tone="text" weight="bold">
                  {after}
                </Span>
              ) : null}
            </Text>
          </View>
        );
      })}
    </Column>
  );
}

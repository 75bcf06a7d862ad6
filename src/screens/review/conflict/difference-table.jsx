import { dotted } from '@staffetta/domain/records/describe';
import { describeDifference } from '@staffetta/domain/records/describe-change';
import { differencesToSettle } from '@staffetta/domain/reviews/settlement';

import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Divided } from '#src/components/list-group.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { sideNames } from './pair.js';

const SIDES = ['a', 'b'];

/** Two versions side by side, where they differ. With `most`, it is a glance: that many rows, each cut short. */
export function DifferenceTable({ most, pair }) {
  const words = useWords();
  const { nameOf, participantOf } = useRowLookup();

  const { t } = words;
  const names = sideNames(pair, nameOf, t);
  const differences = differencesToSettle(pair);

  if (differences.length === 0) return <Text>{t('review.conflict.same')}</Text>;

  return (
    <Column gap={1.5}>
      <Divided>
        <Row aria-hidden align="flex-end" gap={4}>
          {SIDES.map((side) => (
            <Text key={side} grow tone="primary" variant="small">
              {names[side]}
            </Text>
          ))}
        </Row>
        {differences.slice(0, most).map((difference) => {
          const { label, ...values } = describeDifference(difference, words, participantOf);
          const shown = (side) => values[side] ?? t('review.conflict.absent');
          const spoken = SIDES.map((side) => t('common.labelled', { label: names[side], value: shown(side) }));

          return (
            <Column key={difference.key} accessible aria-label={dotted([label, ...spoken])} role="group">
              <Caption>{label}</Caption>
              <Row align="flex-start" gap={4}>
                {SIDES.map((side) => (
                  <Text
                    key={side}
                    grow
                    numberOfLines={most ? 3 : undefined}
                    tone={values[side] ? 'text' : 'secondary'}
                    weight={values[side] ? 'semibold' : 'regular'}
                  >
                    {shown(side)}
                  </Text>
                ))}
              </Row>
            </Column>
          );
        })}
      </Divided>
      {differences.length > most ? (
        <Caption>{t('review.conflict.more', { count: differences.length - most })}</Caption>
      ) : null}
    </Column>
  );
}

import { describeEntry } from '@staffetta/domain/records/describe';
import { inTimeOrder, timelineOf } from '@staffetta/domain/records/timeline';
import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useWords } from '#src/i18n/use-words.js';
import { typography } from '#src/theme/typography.js';

import { Card } from '../card.jsx';
import { Icon } from '../icon.jsx';
import { Column } from '../layout/column.jsx';
import { Row } from '../layout/row.jsx';
import { Text } from '../text.jsx';

const TIME_WIDTH = 40;
const LIST_ICONS = { vitals: 'heart-pulse', treatments: 'bandage', medications: 'pill' };
const OUTCOME_ICONS = {
  returned_to_race: 'run',
  withdrawn: 'flag-remove-outline',
  transferred_hospital: 'exit-to-app',
};

// A line may not end between a number and its sign or unit, as in "GCS 14" or "500 mL", nor begin with a dot.
const unbroken = (text) => text.replace(/(\w) (?=\d)|(\d) (?=[\w°])| (?=·)/g, '$1$2\u00A0');

function momentsOf(record, words) {
  const { t } = words;
  const { closedAt, outcome, startedAt } = record;

  return inTimeOrder(
    [
      { key: 'start', at: startedAt, icon: 'clock-start', text: t('interventions.page.careBegan') },
      ...timelineOf(record).map(({ key, at, list, entry }) => ({
        key,
        at,
        icon: LIST_ICONS[list],
        text: unbroken(describeEntry(list, entry, words)),
        detail: entry.atcCode && t('record.atc', { code: entry.atcCode }),
      })),
      closedAt && {
        key: 'end',
        at: closedAt,
        icon: OUTCOME_ICONS[outcome] ?? 'clock-end',
        text: t(outcome ? `vocabulary.outcome.${outcome}` : 'record.field.closedAt'),
      },
    ].filter(Boolean),
  );
}

export function TimelineCard({ record }) {
  const words = useWords();
  const { fontScale } = useWindowDimensions();

  const { t, format } = words;
  const moments = momentsOf(record, words);
  const days = moments.map(({ at }) => format.date(at));
  const spansDays = days[0] !== days.at(-1);

  return (
    <Card gap={2.5} title={t('record.timeline')}>
      {moments.map(({ at, detail, icon, key, text }, index) => (
        <Fragment key={key}>
          {spansDays && days[index] !== days[index - 1] ? (
            <Text tone="secondary" variant="small">
              {days[index]}
            </Text>
          ) : null}
          <Row accessible align="flex-start" gap={2}>
            <Text style={[styles.time, { minWidth: TIME_WIDTH * fontScale }]} tone="secondary" variant="caption">
              {format.time(at)}
            </Text>
            <Icon name={icon} size={21} tone="primary" />
            <Column grow>
              <Text>{text}</Text>
              {detail ? (
                <Text tone="secondary" variant="caption">
                  {detail}
                </Text>
              ) : null}
            </Column>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0, lineHeight: typography.body.lineHeight } });

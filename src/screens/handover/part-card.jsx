import { Card } from '#src/components/card.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Divided } from '#src/components/list-group.jsx';
import { Text } from '#src/components/text.jsx';
import { makeStyles } from '#src/theme/make-styles.js';
import { radius, space } from '#src/theme/metrics.js';

import { HistoryLines } from './history-lines.jsx';
import { Line } from './line.jsx';
import { SignLine } from './sign-line.jsx';

function Prompt({ text }) {
  return (
    <Row align="flex-start" gap={2}>
      <Icon name="account-voice" size={22} tone="primary" />
      <Text grow tone="primary" variant="input">
        {text}
      </Text>
    </Row>
  );
}

/** One of the four parts of SBAR. */
export function PartCard({ part, participant, words }) {
  const styles = useStyles();

  return (
    <Card gap={0} padding={0}>
      <Row gap={2.5} style={styles.band}>
        <Text aria-hidden align="center" style={styles.letter} tone="onPrimary" variant="title">
          {part.key[0].toUpperCase()}
        </Text>
        <Text role="heading" tone="primary" variant="title">
          {part.title}
        </Text>
      </Row>
      <Divided>
        {part.items.map(({ key, lines, prompt }) => (
          <Column key={key} gap={3} padding={3.5}>
            {lines.map((line) =>
              line.points?.length > 0 ? (
                <SignLine key={line.label} line={line} words={words} />
              ) : (
                <Line key={line.label} gap={words.t('record.notRecorded')} {...line} />
              ),
            )}
            {key === 'allergies' && participant ? <HistoryLines participant={participant} words={words} /> : null}
            {prompt ? <Prompt text={prompt} /> : null}
          </Column>
        ))}
      </Divided>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  band: { backgroundColor: colors.primaryTint, paddingHorizontal: space(3.5), paddingVertical: space(2) },
  letter: {
    backgroundColor: colors.primary,
    borderRadius: radius.badge,
    minWidth: space(8),
    overflow: 'hidden',
    paddingVertical: space(1),
  },
}));

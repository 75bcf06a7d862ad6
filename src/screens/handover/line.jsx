import { StyleSheet } from 'react-native';

import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { space } from '#src/theme/metrics.js';

/** A label over its values, large enough to read at arm's length. With no values it shows the words of `gap`. */
export function Line({ gap, label, note, tone, values }) {
  return (
    <Column accessible gap={1}>
      <Text tone="secondary">{label}</Text>
      {values.map(({ detail, text, time }, index) => (
        <Row key={index} align="baseline" gap={3} style={time && index > 0 ? styles.nextEntry : null}>
          {time ? (
            <Text style={styles.time} tone="primary" variant="title">
              {time}
            </Text>
          ) : null}
          <Column grow>
            <Text tone={tone} variant="readout">
              {text}
            </Text>
            {detail ? (
              <Text variant="readout" weight="regular">
                {detail}
              </Text>
            ) : null}
          </Column>
        </Row>
      ))}
      {values.length === 0 ? (
        <Text tone="secondary" variant="title" weight="regular">
          {gap}
        </Text>
      ) : null}
      <Caption>{note}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  // So that a dose is never read with the name below it.
  nextEntry: { marginTop: space(2.5) },
  time: { fontVariant: ['tabular-nums'], maxWidth: '32%' },
});

import { StyleSheet } from 'react-native';

import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { radius } from '#src/theme/metrics.js';
import { useColors } from '#src/theme/use-colors.js';

function Count({ count, kind, tone: toneOfAny }) {
  const { format, t } = useWords();
  const colors = useColors();

  const tone = count > 0 ? toneOfAny : 'neutral';

  return (
    <Column accessible padding={3} style={[styles.count, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text tone={tone} variant="headline">
        {format.number(count)}
      </Text>
      <Text tone={tone}>{t(`files.list.${kind}`, { count })}</Text>
    </Column>
  );
}

export function ImportCounts({ summary: { created, skipped, updated } }) {
  return (
    <Row wrap align="stretch" gap={2}>
      <Count count={created} kind="created" tone="success" />
      <Count count={updated} kind="updated" tone="primary" />
      <Count count={skipped.length} kind="skipped" tone="warning" />
    </Row>
  );
}

const styles = StyleSheet.create({ count: { borderRadius: radius.card, flexGrow: 1, minWidth: '30%' } });

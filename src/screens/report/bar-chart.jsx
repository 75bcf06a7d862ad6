import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { severityColors } from '#src/theme/colors.js';
import { space } from '#src/theme/metrics.js';
import { useColors } from '#src/theme/use-colors.js';

const PERCENT_WIDTH = space(11);

function Bar({ label, length, percent, severity, value }) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();

  const fill = { backgroundColor: severityColors[severity]?.fill ?? colors.primary, width: `${length * 100}%` };

  return (
    <Column accessible gap={1}>
      <Row align="baseline" gap={2}>
        <Text grow>{label}</Text>
        <Text weight="bold">{value}</Text>
        <Caption align="right" style={{ minWidth: PERCENT_WIDTH * fontScale }}>
          {percent}
        </Caption>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.neutralTint }]}>
        {length > 0 ? <View style={[styles.bar, fill]} /> : null}
      </View>
    </Column>
  );
}

export function BarChart({ bars, title }) {
  return (
    <Card gap={2.5} title={title}>
      {bars.map(({ key, ...bar }) => (
        <Bar key={String(key)} {...bar} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 4, height: 8, minWidth: 8 },
});

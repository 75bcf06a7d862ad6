import { StyleSheet, View } from 'react-native';

import { Card } from '#src/components/card.jsx';
import { IconDisc } from '#src/components/icon.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Caption, Text } from '#src/components/text.jsx';

export function Tile({ badge, icon, subtitle, title, tone, ...props }) {
  return (
    <Card gap={1.5} style={styles.tile} {...props}>
      <Row align="flex-start" gap={2} justify="space-between">
        <IconDisc name={icon} tone={tone} />
        {badge}
      </Row>
      <View>
        <Text variant="heading">{title}</Text>
        <Caption>{subtitle}</Caption>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });

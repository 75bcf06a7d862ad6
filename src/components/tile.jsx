import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '#src/theme/use-large-text.js';

import { Card } from './card.jsx';
import { IconDisc } from './icon.jsx';
import { Grid } from './layout/grid.jsx';
import { Row } from './layout/row.jsx';
import { ListGroup } from './list-group.jsx';
import { ListRow } from './list-row.jsx';
import { Caption, Text } from './text.jsx';

const InList = createContext(false);

function TileCard({ badge, icon, subtitle, title, tone, ...props }) {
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

export function Tile({ badge, ...props }) {
  return use(InList) ? <ListRow chevron trailing={badge} {...props} /> : <TileCard badge={badge} {...props} />;
}

/** Draws its tiles as the rows of one card, for the places that are visited less often. */
export const TileList = ({ children }) => (
  <InList value>
    <ListGroup>{children}</ListGroup>
  </InList>
);

/** Two tiles to a row, or a list when large text would break their words. */
export function TileGrid({ children }) {
  return useLargeText() ? <TileList>{children}</TileList> : <Grid>{children}</Grid>;
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });

import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '#src/components/layout/row.jsx';

/** Two tiles to a row. An odd one out takes the whole row, and leaves no hole. */
export function TileGrid({ children }) {
  return (
    <Row wrap align="stretch" gap={2}>
      {Children.toArray(children).map((tile) => (
        <View key={tile.key} style={styles.cell}>
          {tile}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexBasis: '40%', flexGrow: 1 } });

import { isValidElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '#src/theme/metrics.js';

import { Row } from './layout/row.jsx';
import { Text } from './text.jsx';

/** A label with its value at the end of the line, or under it when it is long or `stacked`. */
export function ValueRow({ label, stacked, tone, value }) {
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Text style={stacked ? styles.stacked : null} tone="secondary" variant="label" weight="regular">
        {label}
      </Text>
      {isValidElement(value) ? (
        value
      ) : (
        <Text tone={tone} weight={stacked ? 'regular' : 'semibold'}>
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space(4), paddingVertical: space(1) },
  stacked: { width: '100%' },
});

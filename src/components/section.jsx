import { StyleSheet } from 'react-native';

import { space } from '#src/theme/metrics.js';

import { Button } from './button.jsx';
import { Column } from './layout/column.jsx';
import { Row } from './layout/row.jsx';
import { Text } from './text.jsx';

/** `action` holds the props of a text button at the end of the line; `trailing` is any other node there. */
export function SectionHeading({ action, title, trailing }) {
  return (
    <Row gap={2} style={action ? styles.withAction : null}>
      <Text grow role="heading" variant="heading">
        {title}
      </Text>
      {trailing}
      {action ? <Button size="compact" variant="text" {...action} /> : null}
    </Row>
  );
}

export function Section({ action, children, gap = 2, title, trailing, ...props }) {
  return (
    <Column gap={gap} {...props}>
      <SectionHeading action={action} title={title} trailing={trailing} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The button keeps its full target by reaching into the gaps around the heading.
  withAction: { marginVertical: -space(2) },
});

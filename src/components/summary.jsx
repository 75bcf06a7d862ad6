import { size } from '#src/theme/metrics.js';

import { IconDisc } from './icon.jsx';
import { Column } from './layout/column.jsx';
import { Row } from './layout/row.jsx';
import { Caption, Text } from './text.jsx';

/** The opening line of a card: how things stand, beside an icon. */
export function Summary({ icon, message, title, tone }) {
  return (
    <Row gap={3}>
      <IconDisc name={icon} size={size.target} tone={tone} />
      <Column grow gap={0.5}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Caption>{message}</Caption>
      </Column>
    </Row>
  );
}

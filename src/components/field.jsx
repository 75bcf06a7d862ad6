import { useAnnouncement } from '#src/hooks/use-announcement.js';

import { Icon } from './icon.jsx';
import { Column } from './layout/column.jsx';
import { Row } from './layout/row.jsx';
import { Text } from './text.jsx';

export function FieldError({ message }) {
  useAnnouncement(message);

  if (!message) return null;

  return (
    <Row align="flex-start" gap={1.5} role="alert">
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text grow tone="danger" variant="caption" weight="semibold">
        {message}
      </Text>
    </Row>
  );
}

/** The label over a control, and its error or hint under it. */
export function Field({ children, error, hint, label, ref, style }) {
  return (
    <Column ref={ref} collapsable={false} gap={1} style={style}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text tone="secondary" variant="caption">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

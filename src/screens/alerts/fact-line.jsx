import { Icon } from '#src/components/icon.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';

/** A short statement after its icon. It takes no room when it has nothing to say. */
export function FactLine({ icon, large, text, tone }) {
  if (!text) return null;

  return (
    <Row align="flex-start" gap={2.5}>
      <Icon name={icon} size={large ? 24 : 22} tone={tone ?? 'primary'} />
      <Text grow tone={tone} variant={large ? 'title' : 'body'} weight="regular">
        {text}
      </Text>
    </Row>
  );
}

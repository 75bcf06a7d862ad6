import { Card } from '#src/components/card.jsx';
import { IconDisc } from '#src/components/icon.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';

/** A heading and its prose, with a paragraph for each line of `text`. */
export function TopicCard({ icon, text, title, tone }) {
  return (
    <Card>
      <Row gap={3}>
        <IconDisc name={icon} tone={tone} />
        <Text grow role="heading" variant="heading">
          {title}
        </Text>
      </Row>
      {text.split('\n').map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  );
}

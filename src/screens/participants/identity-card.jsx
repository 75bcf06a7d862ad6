import { BibPlate } from '#src/components/bib-plate.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { describeSexAndAge } from '#src/components/participants/describe-sex-and-age.js';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useServices } from '#src/services/services-context.js';
import { useLargeText } from '#src/theme/use-large-text.js';

export function IdentityCard({ large, participant }) {
  const { t } = useWords();
  const { clock } = useServices();
  const isLargeText = useLargeText();

  return (
    <Card padding={large ? 4 : 2.5}>
      <Row gap={3}>
        <BibPlate bib={participant.bib} />
        <Column grow>
          <Text role="heading" variant={large && !isLargeText ? 'headline' : 'heading'}>
            {participant.name}
          </Text>
          <Caption variant={large ? 'body' : 'caption'}>{describeSexAndAge(participant, clock.now(), t)}</Caption>
        </Column>
      </Row>
    </Card>
  );
}

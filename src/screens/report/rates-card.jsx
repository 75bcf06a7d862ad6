import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Divider } from '#src/components/divider.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Grid } from '#src/components/layout/grid.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useLargeText } from '#src/theme/use-large-text.js';

export function RatesCard({ hasStarters, onEdit, rates: { basis, rows, title } }) {
  const { t } = useWords();
  const isLargeText = useLargeText();

  return (
    <Card gap={2.5} title={title}>
      <Grid columns={isLargeText ? 1 : 2}>
        {rows.map(({ encounters, interval, key, label, value }) => (
          <Column key={key} accessible>
            <Text>{label}</Text>
            <Text tone="primary" variant="display">
              {value}
            </Text>
            <Caption>{interval}</Caption>
            <Caption>{encounters}</Caption>
          </Column>
        ))}
      </Grid>
      {hasStarters ? (
        <>
          <Divider />
          <Row gap={2}>
            <Text grow>{basis}</Text>
            <Button icon="pencil-outline" size="compact" title={t('common.edit')} variant="text" onPress={onEdit} />
          </Row>
        </>
      ) : (
        <Notice action={{ onPress: onEdit, title: t('starters.enter') }} icon="run" message={basis} tone="warning" />
      )}
    </Card>
  );
}

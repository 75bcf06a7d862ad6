import { dotted } from '@staffetta/domain/records/describe';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '#src/components/badge.jsx';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Grid } from '#src/components/layout/grid.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { WholeRecord } from '#src/components/records/whole-record.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { useLargeText } from '#src/theme/use-large-text.js';

function Side({ standing, tone, version }) {
  const { t, format } = useWords();
  const now = usePhoneNow();
  const { nameOf } = useRowLookup();
  const [reading, setReading] = useState(false);

  const name = nameOf(version.savedBy);
  const label = t(`record.versions.standing.${standing}`);
  const byline = dotted([t(`vocabulary.recordStatus.${version.status}`), format.when(version.savedAt, now)]);

  return (
    <Card
      footer={
        <Button
          aria-label={dotted([t('review.conflict.readWhole'), name, label])}
          size="compact"
          title={t('review.conflict.readWhole')}
          variant="text"
          onPress={() => setReading(true)}
        />
      }
      gap={1}
      padding={3}
      style={styles.side}
    >
      <Badge label={label} tone={tone} />
      <Text variant="heading">{name}</Text>
      <Caption>{byline}</Caption>
      {version.reason ? <Text variant="caption">{t('interventions.quoted', { text: version.reason })}</Text> : null}
      <Sheet subtitle={dotted([label, byline])} title={name} visible={reading} onClose={() => setReading(false)}>
        <WholeRecord record={version} />
      </Sheet>
    </Card>
  );
}

/** Who wrote each of the two versions, when and why. */
export function VersionSides({ pair }) {
  const isLargeText = useLargeText();

  return (
    <Grid columns={isLargeText ? 1 : 2}>
      <Side standing="current" tone="success" version={pair.current} />
      <Side standing="conflict" tone="danger" version={pair.rival} />
    </Grid>
  );
}

const styles = StyleSheet.create({ side: { flexGrow: 1, justifyContent: 'space-between' } });

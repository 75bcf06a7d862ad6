import { dotted } from '@staffetta/domain/records/describe';
import { describeRevision } from '@staffetta/domain/records/standing';
import { View } from 'react-native';

import { Badge } from '#src/components/badge.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { ChangeList } from '#src/components/records/change-list.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { radius, space } from '#src/theme/metrics.js';

const BADGES = {
  current: { icon: 'check', tone: 'success' },
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  refused: { icon: 'cloud-alert-outline', tone: 'danger' },
  conflict: { icon: 'call-split', tone: 'danger' },
  settled: { icon: 'call-merge', tone: 'neutral' },
};

/** One revision in a record's history. Given its `base`, it shows what changed. */
export function VersionStep({ base, now, revision, standing }) {
  const { t, format } = useWords();
  const styles = useStyles();
  const { nameOf } = useRowLookup();

  const { reason, receivedAt, savedAt, savedBy, settles } = revision;

  return (
    <Column gap={1}>
      <Row wrap gap={2} justify="space-between">
        <Text variant="heading">{describeRevision(revision, t)}</Text>
        {standing ? <Badge label={t(`record.versions.standing.${standing}`)} {...BADGES[standing]} /> : null}
      </Row>
      <Text tone="secondary" variant="caption">
        {dotted([
          nameOf(savedBy),
          format.when(savedAt, now),
          receivedAt && t('interventions.versions.received', { time: format.when(receivedAt, savedAt) }),
        ])}
      </Text>
      {reason ? (
        <Text>{t(settles ? 'interventions.versions.settles' : 'interventions.quoted', { text: reason })}</Text>
      ) : null}
      {base ? (
        <View style={styles.changes}>
          <ChangeList from={base} to={revision} />
        </View>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  changes: { backgroundColor: colors.page, borderRadius: radius.badge, marginTop: space(1), padding: space(2.5) },
}));

import { createSelector } from '@reduxjs/toolkit';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Screen } from '#src/components/screen.jsx';
import { SectionHeading } from '#src/components/section.jsx';
import { Summary } from '#src/components/summary.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { useWorkspace } from '#src/session/session-context.js';
import { selectLink } from '#src/store/link-slice.js';
import { selectPending, selectPendingCount } from '#src/store/outbox-selectors.js';
import { refusalsNoticed } from '#src/store/outbox-slice.js';
import { space } from '#src/theme/metrics.js';
import { toast } from '#src/toast/toast.js';

import { EntryCard } from './entry-card.jsx';
import { LinkNotice } from './link-notice.jsx';
import { ReadinessCard } from './readiness-card.jsx';
import { selectDecided, selectHeld, selectUnnoticedCount } from './sync-selectors.js';
import { useOutboxSummary } from './use-outbox-summary.js';

const selectLines = createSelector([selectHeld, selectPending, selectDecided], (held, waiting, decided) =>
  Object.entries({ held, waiting, decided })
    .filter(([, entries]) => entries.length > 0)
    .flatMap(([section, entries]) => [{ key: section }, ...entries.map((entry) => ({ key: entry.item.id, entry }))]),
);

export function SyncScreen() {
  const { t } = useWords();
  const { commit, store, sync } = useWorkspace();
  const now = usePhoneNow();
  const summary = useOutboxSummary();
  const lines = useSelector(selectLines);
  const hasPending = useSelector((state) => selectPendingCount(state) > 0);
  const isWarning = useSelector((state) => selectUnnoticedCount(state) > 0);

  function hideWarning() {
    try {
      commit(refusalsNoticed());
    } catch (error) {
      toast(describeError(t, error), { tone: 'danger' });
    }
  }

  async function syncNow() {
    await sync.refresh();

    const state = store.getState();
    const { failure } = selectLink(state);

    if (failure) toast(describeError(t, { code: failure }), { tone: 'warning' });
    else if (selectPendingCount(state) === 0) toast(t('sync.upToDate'));
  }

  const renderLine = ({ item: { key, entry } }) =>
    entry ? (
      <EntryCard entry={entry} now={now} />
    ) : (
      <View style={styles.heading}>
        <SectionHeading title={t(`sync.sections.${key}`)} />
      </View>
    );

  return (
    <Screen
      footer={
        <Button
          icon={hasPending ? 'cloud-upload-outline' : 'refresh'}
          title={t(hasPending ? 'sync.sendNow' : 'sync.updateNow')}
          onPress={syncNow}
        />
      }
      list={{ data: lines, renderItem: renderLine }}
      title={t('sync.title')}
    >
      <Card gap={3}>
        <Summary {...summary} />
        {isWarning ? (
          <Button icon="check" size="compact" title={t('sync.hideWarning')} variant="outline" onPress={hideWarning} />
        ) : null}
        <LinkNotice />
      </Card>
      <ReadinessCard now={now} />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space(2) } });

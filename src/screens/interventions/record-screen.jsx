import { OPERATIONS } from '@staffetta/domain/operations/index';
import { dotted } from '@staffetta/domain/records/describe';
import { isClosed } from '@staffetta/domain/records/revision';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { OnceDownloaded } from '#src/components/records/pull-state.jsx';
import { useRecordStrip } from '#src/components/records/use-record-strip.js';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { WholeRecord } from '#src/components/records/whole-record.jsx';
import { Screen } from '#src/components/screen.jsx';
import { StatusStrip } from '#src/components/status-strip.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { RecordPdfSheet } from '#src/screens/report/record-pdf-sheet.jsx';
import { selectUser } from '#src/store/account-slice.js';
import { selectWorkingCopy } from '#src/store/outbox-selectors.js';
import { selectLedger, selectRow } from '#src/store/view.js';

import { RecordNotices } from './record-notices.jsx';
import { VersionsCard } from './versions-card.jsx';

/** What this user may do to the record in the editor, by the rule that the server will apply. */
function selectEdit(state, record) {
  const actor = selectUser(state);
  const op = isClosed(record) ? 'amend' : 'close';
  const context = { actor, ledger: selectLedger(state, record.eventId) };

  if (!actor || OPERATIONS.intervention[op].authorize({ op, payload: record }, context)) return null;
  if (op === 'amend') return selectWorkingCopy(state, record.id)?.mode ? 'resume' : 'amend';

  return record.authorId === actor.id ? 'continue' : 'takeOver';
}

function RecordPage({ navigation, record }) {
  const { t, format } = useWords();
  const now = usePhoneNow();
  const strip = useRecordStrip(record, now);
  const { participantOf, rowOf } = useRowLookup();
  const edit = useSelector((state) => selectEdit(state, record));
  const [isExporting, setIsExporting] = useState(false);

  return (
    <Screen
      actions={[{ icon: 'file-pdf-box', label: t('sharing.recordPdf'), onPress: () => setIsExporting(true) }]}
      footer={
        <Row align="stretch" gap={2.5}>
          {edit ? (
            <Button
              style={styles.secondary}
              title={t(`interventions.page.edit.${edit}`)}
              variant="outline"
              onPress={() => navigation.navigate(ROUTES.editor, { recordId: record.id })}
            />
          ) : null}
          <Button
            grow
            title={t('handover.title')}
            onPress={() => navigation.navigate(ROUTES.handover, { recordId: record.id })}
          />
        </Row>
      }
      subtitle={dotted([
        rowOf('station', record.stationId)?.name,
        format.timeRange(record.startedAt, record.closedAt, now),
      ])}
      title={dotted([t('interventions.page.title'), participantOf(record.participantId)?.bib ?? record.bib])}
    >
      <RecordNotices recordId={record.id} />
      <WholeRecord record={record} strip={<StatusStrip {...strip} />} />
      <VersionsCard record={record} />
      {isExporting ? <RecordPdfSheet recordId={record.id} onClose={() => setIsExporting(false)} /> : null}
    </Screen>
  );
}

export function RecordScreen({ navigation, route }) {
  const { recordId } = route.params;
  const { t } = useWords();
  const record = useSelector((state) => selectRow(state, 'intervention', recordId));

  if (record) return <RecordPage key={recordId} navigation={navigation} record={record} />;

  return (
    <Screen title={t('interventions.page.title')}>
      <RecordNotices recordId={recordId} />
      <OnceDownloaded>
        <EmptyState
          action={{ onPress: () => navigation.goBack(), title: t('interventions.page.goBack') }}
          icon="file-hidden"
          message={t('interventions.page.goneHint')}
          title={t('interventions.page.gone')}
          tone="neutral"
        />
      </OnceDownloaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ secondary: { maxWidth: '54%' } });

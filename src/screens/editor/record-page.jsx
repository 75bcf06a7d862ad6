import { LIMITS } from '@staffetta/domain/limits';
import { dotted } from '@staffetta/domain/records/describe';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Screen } from '#src/components/screen.jsx';
import { FormText } from '#src/forms/form-fields.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';

import { Assessment } from './assessment.jsx';
import { DetailsRow } from './details-row.jsx';
import { useEditor, useFields, usePatient } from './editor-context.js';
import { EntryList } from './entries/entry-list.jsx';
import { QuickTreatments } from './entries/quick-treatments.jsx';
import { FailureBanner } from './failure-banner.jsx';
import { ModeNotice } from './mode-notice.jsx';
import { PatientStrip } from './patient/patient-strip.jsx';
import { TierSelector } from './tier-selector.jsx';
import { describePlace } from './use-place.js';
import { VitalsSection } from './vitals/vitals-section.jsx';

// The header follows each digit of the bib, and the form and the buttons under it need not.
const RecordForm = memo(function RecordForm({ readingRef }) {
  const { t } = useWords();
  const { form } = useEditor();
  const [tier] = useFields('tier');

  return (
    <>
      <ModeNotice />
      <TierSelector />
      <PatientStrip />
      {tier >= 2 ? (
        <>
          <VitalsSection readingRef={readingRef} />
          {tier === 3 ? <EntryList list="medications" /> : null}
          <EntryList list="treatments">
            <QuickTreatments />
          </EntryList>
          <EntryList list="injuries" />
        </>
      ) : null}
      {tier === 3 ? (
        <>
          <EntryList list="pathologies" />
          <FormText
            multiline
            control={form.control}
            label={t('record.field.notes')}
            maxLength={LIMITS.notes}
            name="notes"
            placeholder={t('editor.notesPrompt')}
          />
        </>
      ) : null}
      <Assessment />
      <DetailsRow />
    </>
  );
});

const Endings = memo(function Endings({ endings, mode }) {
  const { t } = useWords();

  return (
    <Row align="stretch" gap={2}>
      <Button
        style={styles.secondary}
        title={t(mode === 'draft' ? 'editor.saveDraft' : 'common.cancel')}
        variant="outline"
        onPress={mode === 'draft' ? endings.save : endings.discard}
      />
      <Button grow title={t(mode === 'amend' ? 'editor.amend.save' : 'editor.close')} onPress={endings.close} />
    </Row>
  );
});

export function RecordPage({ endings, place, readingRef }) {
  const words = useWords();
  const now = usePhoneNow();
  const { record, showSheet } = useEditor();
  const { bib } = usePatient();
  const [startedAt] = useFields('startedAt');

  const { format, t } = words;
  const { isNew, mode } = record;
  const title = isNew && !bib ? t('editor.title.new') : dotted([t(`editor.title.${mode}`), bib]);
  const subtitle = dotted([format.when(startedAt, now), describePlace(place, words)]);

  return (
    <Screen
      actions={[{ icon: 'dots-vertical', label: t('editor.menu.title'), onPress: () => showSheet('menu') }]}
      banners={<FailureBanner />}
      footer={<Endings endings={endings} mode={mode} />}
      gap={2}
      subtitle={subtitle}
      subtitleLabel={t('common.labelled', { label: t('editor.place.title'), value: subtitle })}
      title={title}
      onSubtitlePress={() => showSheet('place')}
    >
      <RecordForm readingRef={readingRef} />
    </Screen>
  );
}

const styles = StyleSheet.create({ secondary: { maxWidth: '45%' } });

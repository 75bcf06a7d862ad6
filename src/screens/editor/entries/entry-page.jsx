import { usePreventRemove } from '@react-navigation/native';
import { describePatient } from '@staffetta/domain/records/describe';

import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Screen } from '#src/components/screen.jsx';
import { confirmDiscard } from '#src/confirm/confirm.js';
import { useWords } from '#src/i18n/use-words.js';
import { toast } from '#src/toast/toast.js';

import { useEditor, usePatient } from '../editor-context.js';
import { FailureBanner } from '../failure-banner.jsx';
import { DrugFields } from './drug-fields.jsx';
import { InjuryFields, PathologyFields, TakenReadingFields, TreatmentFields } from './entry-fields.jsx';
import { useEntryForm } from './use-entry-form.js';

const FIELDS = {
  injuries: InjuryFields,
  medications: DrugFields,
  pathologies: PathologyFields,
  treatments: TreatmentFields,
  vitals: TakenReadingFields,
};

/** Adds an entry to `list`, or corrects or removes the one whose `id` is among `values`. */
export function EntryPage({ list, values }) {
  const words = useWords();
  const editor = useEditor();
  const patient = usePatient();
  const [form, submit] = useEntryForm(list, values, {
    onFinish: (entry) => editor.finishEntry(list, entry),
    onType: editor.typeEntry,
  });

  usePreventRemove(true, cancel);

  const { t } = words;
  const isNew = values.id == null;
  const Fields = FIELDS[list];

  async function cancel() {
    if (!editor.isEntryTouched() || (await confirmDiscard(t))) editor.cancelEntry();
  }

  function remove() {
    editor.cancelEntry();
    toast(t(`editor.${list}.removed`), {
      action: { onPress: editor.removeEntry(list, values.id), title: t('common.undo') },
    });
  }

  return (
    <Screen
      banners={<FailureBanner />}
      footer={
        <Row align="stretch" gap={2}>
          {isNew ? null : <Button title={t('common.remove')} variant="dangerOutline" onPress={remove} />}
          <Button grow title={t(isNew ? 'common.add' : 'common.save')} onPress={submit} />
        </Row>
      }
      subtitle={describePatient(patient, patient.participant, words)}
      title={isNew ? t(`editor.${list}.add`) : t(`editor.${list}.edit`)}
      onBack={cancel}
    >
      <Fields form={form} />
    </Screen>
  );
}

import { SEXES } from '@staffetta/domain/clinical/vocabulary';
import { LIMITS } from '@staffetta/domain/limits';

import { Grid } from '#src/components/layout/grid.jsx';
import { confirm } from '#src/confirm/confirm.js';
import { FormChoice, FormText } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { optionsOf } from '#src/i18n/vocabulary-options.js';
import { useWorkspace } from '#src/session/session-context.js';

import { DeleteButton } from '../delete-button.jsx';
import { FormScreen } from '../form-screen.jsx';
import { UidField } from '../tags/uid-field.jsx';
import { useEditedRow } from '../use-edited-row.js';
import { numberField, useSetupForm } from '../use-setup-form.js';
import { BLANK_HISTORY, HistoryFields, historyPayload } from './history-fields.jsx';
import { sendWithHistory } from './send-with-history.js';

const toFields = ({ bib, birthYear, name, nfcUid, sex, ...history }) => ({
  bib,
  name,
  birthYear: numberField(birthYear),
  sex,
  nfcUid: nfcUid.trim() || null,
  ...historyPayload(history),
});

export function ParticipantScreen({ event, navigation, route: { params } }) {
  const { format, t } = useWords();
  const workspace = useWorkspace();
  const participant = useEditedRow('participant', params?.participantId);
  const { bib = '', birthYear, name = '', nfcUid, sex = null } = participant ?? {};
  const form = useSetupForm('participant', {
    row: participant,
    values: { bib, name, birthYear: format.plain(birthYear), sex, nfcUid: nfcUid ?? '', ...BLANK_HISTORY },
    toFields,
    save,
    onDone: () => navigation.goBack(),
  });

  const { control } = form;
  const sexes = optionsOf(t, 'sex', SEXES);

  const mayOverwrite = (change) =>
    confirm({
      title: t(`setup.history.question.${change}`, { name }),
      message: t('setup.history.forGood'),
      confirmLabel: t(`setup.history.change.${change}`),
      danger: true,
    });

  async function save(payload) {
    if (payload.history === undefined) return workspace.submit('participant', 'put', payload);
    if (participant && !(await mayOverwrite(payload.history ? 'write' : 'erase'))) return false;

    await sendWithHistory(workspace, payload);

    return true;
  }

  return (
    <FormScreen
      form={form}
      needsSignal={t('setup.history.needsSignal')}
      subtitle={event.name}
      title={t(participant ? 'setup.participants.edit' : 'setup.participants.new')}
    >
      <Grid>
        <FormText
          autoCapitalize="characters"
          autoCorrect={false}
          control={control}
          label={t('record.field.bib')}
          maxLength={LIMITS.bib}
          messages={{ bib_taken: t('errors.bib_taken') }}
          name="bib"
        />
        <FormText
          control={control}
          inputMode="numeric"
          label={t('setup.participants.birthYear')}
          messages={{ default: t('setup.participants.birthYearInvalid') }}
          name="birthYear"
        />
      </Grid>
      <FormText
        autoCapitalize="words"
        autoCorrect={false}
        control={control}
        hint={participant ? t('setup.participants.nameHint') : null}
        label={t('setup.participants.name')}
        maxLength={LIMITS.name}
        name="name"
      />
      <FormChoice clearable control={control} label={t('setup.participants.sex')} name="sex" options={sexes} />
      <UidField control={control} />
      <HistoryFields control={control} isNew={!participant} />
      {participant ? <DeleteButton form={form} name={name} /> : null}
    </FormScreen>
  );
}

import { COMPLAINTS, OUTCOMES, QUICK_COMPLAINTS, SEVERITY_CLASSES } from '@staffetta/domain/clinical/vocabulary';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { SeverityBadge } from '#src/components/severity-badge.jsx';
import { Text } from '#src/components/text.jsx';
import { confirm } from '#src/confirm/confirm.js';
import { FormChoice } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { optionsOf } from '#src/i18n/vocabulary-options.js';
import { space } from '#src/theme/metrics.js';

import { useEditor } from './editor-context.js';
import { QuickChoice } from './quick-choice.jsx';

/** The three choices that every record needs: complaint, class and outcome. */
export function Assessment() {
  const { t } = useWords();
  const { change, form, showSheet } = useEditor();

  async function confirmDeath() {
    Keyboard.dismiss();
    if (form.getValues('outcome') === 'deceased') return;

    const confirmed = await confirm({
      confirmLabel: t('editor.deceased.confirm'),
      danger: true,
      message: t('editor.deceased.message'),
      title: t('editor.deceased.title'),
    });

    if (confirmed) change({ outcome: 'deceased' });
  }

  const classes = optionsOf(t, 'severity', SEVERITY_CLASSES).map((option) => ({
    ...option,
    above: <SeverityBadge severity={option.value} size="small" />,
    spokenLabel: t('common.severityClass', { name: option.label, severity: option.value }),
  }));
  const outcomes = optionsOf(t, 'outcomeShort', OUTCOMES).map((option) =>
    option.value === 'deceased' ? { ...option, onPress: confirmDeath } : option,
  );

  return (
    <>
      <QuickChoice
        all={COMPLAINTS}
        chipVocabulary="complaintShort"
        form={form}
        label={t('record.field.complaint')}
        messages={{ required: t('editor.missing.complaint') }}
        name="complaint"
        quick={QUICK_COMPLAINTS}
        style={styles.above}
        vocabulary="complaint"
      />
      <View>
        <Row gap={2} style={styles.heading}>
          <Text grow style={styles.label} variant="label">
            {t('record.field.schwellnus')}
          </Text>
          <Button size="compact" title={t('editor.classes.open')} variant="text" onPress={() => showSheet('classes')} />
        </Row>
        <FormChoice
          columns={4}
          control={form.control}
          messages={{ required: t('editor.missing.schwellnus') }}
          name="schwellnus"
          options={classes}
          spokenLabel={t('record.field.schwellnus')}
          onChange={Keyboard.dismiss}
        />
      </View>
      <FormChoice
        columns={2}
        control={form.control}
        label={t('record.field.outcome')}
        messages={{ required: t('editor.missing.outcome') }}
        name="outcome"
        options={outcomes}
        onChange={Keyboard.dismiss}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Tier 1 has no height to spare, so the heading's button reaches under the chips on both sides of it.
  heading: { marginBottom: -space(2.5), marginTop: -space(3) },
  // Words on two lines outgrow the button, and must stay clear of the chips themselves.
  label: { marginVertical: space(3.5) },
  above: { zIndex: 1 },
});

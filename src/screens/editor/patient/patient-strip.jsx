import { findByBib } from '@staffetta/domain/participants/roster-search';
import { dotted } from '@staffetta/domain/records/describe';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { describeSexAndAge } from '#src/components/participants/describe-sex-and-age.js';
import { SeverityBadge } from '#src/components/severity-badge.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { tableOf } from '#src/store/view.js';
import { size, space } from '#src/theme/metrics.js';
import { useLargeText } from '#src/theme/use-large-text.js';

import { useEditor, useFields, usePatient } from '../editor-context.js';
import { BibField } from './bib-field.jsx';
import { PatientAction } from './patient-action.jsx';

const selectRoster = tableOf('participant');

/** The card's two lines, or null while nothing is known of the patient. */
function linesOf(
  { bib, participant, participantId, patientDescription, patientKind },
  { isNowListed, roster, startedAt, t },
) {
  if (participant) return [participant.name, describeSexAndAge(participant, startedAt, t)];
  if (participantId) return [t('record.patient.unlisted'), bib && t('editor.patient.removed')];
  if (isNowListed) return [t('editor.patient.nowListed'), t('editor.patient.link')];

  if (bib) {
    return [
      t(roster.pages().length > 0 ? 'editor.patient.unlisted' : 'rosterSearch.noRoster'),
      patientDescription || t('editor.patient.keptAsTyped'),
    ];
  }

  if (patientKind === 'runner') return [t('record.patient.runner'), patientDescription];
  if (patientKind) return [t(`vocabulary.patientKind.${patientKind}`), patientDescription];

  return patientDescription ? [t('record.patient.unidentified'), patientDescription] : null;
}

/** One height in every state, so that nothing under it moves when the bib is taken. */
export function PatientStrip() {
  const { t } = useWords();
  const { form, showSheet } = useEditor();
  const isLargeText = useLargeText();
  const patient = usePatient();
  // The table and not its pages, so that a new record opens before a large roster has been read.
  const roster = useSelector(selectRoster);
  const [tier, startedAt, schwellnus] = useFields('tier', 'startedAt', 'schwellnus');

  // A bib typed before the roster arrived is never linked unseen. Typing does its own look-up, so only a roster asks.
  const listedBib = useMemo(() => {
    const bib = form.getValues('bib');

    return bib && findByBib(roster.pages(), bib) && bib;
  }, [form, roster]);

  const isNowListed = Boolean(listedBib) && listedBib === patient.bib;
  const lines = linesOf(patient, { isNowListed, roster, startedAt, t });
  const [title, detail] = lines ?? [t('editor.patient.search'), t('editor.patient.searchHint')];
  // From Tier 2 the class's chips are far down the page.
  const showsClass = tier > 1;
  const subtitle = dotted([detail, showsClass && schwellnus && t(`vocabulary.severity.${schwellnus}`)]);

  const name = (
    <Touchable
      aria-label={t('common.labelled', { label: t('record.field.patient'), value: dotted([title, subtitle]) })}
      style={styles.name}
      onPress={() => showSheet('patient')}
    >
      <Column grow>
        <Text ellipsizeMode="middle" numberOfLines={1} tone={lines ? 'text' : 'primary'} variant="heading">
          {title}
        </Text>
        <Caption numberOfLines={1}>{subtitle}</Caption>
      </Column>
    </Touchable>
  );

  return (
    <Card gap={0} padding={1}>
      <Row gap={0.5}>
        <BibField bib={patient.bib} roster={roster} />
        {isLargeText ? <Column grow /> : name}
        <PatientAction compact={showsClass} patient={patient} />
        {showsClass ? (
          <Touchable style={styles.severity} onPress={() => showSheet('classes')}>
            <SeverityBadge severity={schwellnus} />
          </Touchable>
        ) : null}
      </Row>
      {isLargeText ? <Row>{name}</Row> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { alignItems: 'center', flex: 1, flexDirection: 'row', minHeight: size.control, paddingLeft: space(2) },
  severity: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.control,
    minWidth: size.control,
  },
});

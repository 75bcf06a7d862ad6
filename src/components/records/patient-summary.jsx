import { describePatient, dotted } from '@staffetta/domain/records/describe';
import { useSelector } from 'react-redux';

import { useWords } from '#src/i18n/use-words.js';
import { selectRow } from '#src/store/view.js';

import { Badge } from '../badge.jsx';
import { Card } from '../card.jsx';
import { Divider } from '../divider.jsx';
import { Column } from '../layout/column.jsx';
import { Row } from '../layout/row.jsx';
import { describeSexAndAge } from '../participants/describe-sex-and-age.js';
import { SeverityBadge } from '../severity-badge.jsx';
import { Text } from '../text.jsx';
import { ValueRow } from '../value-row.jsx';

const SEVERITY_TONES = { I: 'success', II: 'warning', III: 'danger', IV: 'danger' };
const DETAILS = ['complaintNote', 'allergies', 'hospital', 'transferVehicle'];

/** Who the patient is, what was wrong and how it ended. */
export function PatientSummary({ footer, record }) {
  const words = useWords();
  const participant = useSelector((state) => selectRow(state, 'participant', record.participantId));

  const { t } = words;
  const { bib, careRefused, complaint, outcome, schwellnus } = record;
  const details = DETAILS.filter((field) => record[field]);
  const about = dotted([
    participant && describeSexAndAge(participant, record.startedAt, t),
    participant && bib && bib !== participant.bib && t('record.recordedBib', { bib }),
    participant && record.patientDescription,
    t(`vocabulary.tier.${record.tier}`),
  ]);

  return (
    <Card footer={footer} gap={2.5}>
      <Row gap={2.5}>
        <SeverityBadge severity={schwellnus} />
        <Column grow>
          <Text role="heading" variant="title">
            {participant?.name ?? describePatient(record, null, words)}
          </Text>
          <Text tone="secondary" variant="caption">
            {about}
          </Text>
        </Column>
      </Row>
      <Row wrap gap={1.5}>
        {schwellnus ? (
          <Badge label={t(`vocabulary.severity.${schwellnus}`)} tone={SEVERITY_TONES[schwellnus]} />
        ) : (
          <Badge label={t('common.severityUnset')} tone="neutral" />
        )}
        {complaint ? <Badge label={t(`vocabulary.complaint.${complaint}`)} /> : null}
        {outcome ? <Badge label={t(`vocabulary.outcomeShort.${outcome}`)} /> : null}
        {careRefused ? (
          <Badge icon="hand-back-left-outline" label={t('record.field.careRefused')} tone="warning" />
        ) : null}
      </Row>
      {details.length > 0 ? (
        <Column gap={0.5}>
          <Divider />
          {details.map((field) => (
            <ValueRow
              key={field}
              label={t(`record.field.${field}`)}
              stacked={field === 'complaintNote'}
              value={record[field]}
            />
          ))}
        </Column>
      ) : null}
    </Card>
  );
}

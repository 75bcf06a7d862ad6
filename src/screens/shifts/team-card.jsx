import { missingItems } from '@staffetta/domain/checklists/runs';
import { dotted } from '@staffetta/domain/records/describe';
import { madeAt } from '@staffetta/domain/shifts/duty';
import { useSelector } from 'react-redux';

import { Badge } from '#src/components/badge.jsx';
import { Card } from '#src/components/card.jsx';
import { Divider } from '#src/components/divider.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { StatusStrip } from '#src/components/status-strip.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { describeMember } from '#src/screens/setup/staff/describe-staff.js';
import { selectRegistrations } from '#src/store/account-slice.js';
import { selectRow } from '#src/store/view.js';

import { describeShift } from './describe-shift.js';

function Member({ member: { isOnShift, shift, userId }, now }) {
  const { t, format } = useWords();
  const person = useSelector((state) => selectRow(state, 'person', userId));
  const registeredAt = useSelector((state) => selectRegistrations(state).get(userId));

  const standing = shift ? describeShift(shift, now, { format, t }) : t('shifts.coverage.notStarted');

  return (
    <Row align="flex-start" gap={2.5}>
      <Icon name={isOnShift ? 'check-circle' : 'circle-outline'} size={20} tone={isOnShift ? 'success' : 'border'} />
      <Column grow gap={0.5}>
        <Text weight="semibold">{person?.fullName ?? t('record.unknownPerson')}</Text>
        <Caption>{dotted([describeMember({ ...person, registeredAt }, { format, t }), standing])}</Caption>
        {isOnShift && shift.outOfZone ? (
          <Badge icon="map-marker-alert-outline" label={t('shifts.review.outOfZone.in')} tone="warning" />
        ) : null}
      </Column>
    </Row>
  );
}

function RunStrip({ now, run }) {
  const { t, format } = useWords();

  const count = missingItems(run).length;
  const time = format.when(madeAt(run), now);

  return count > 0 ? (
    <StatusStrip
      icon="alert-outline"
      label={dotted([t('checklists.title'), t('checklists.missing', { count }), time])}
      tone="warning"
    />
  ) : (
    <StatusStrip icon="check" label={dotted([t('checklists.complete'), time])} tone="success" />
  );
}

/** A station's people and its latest checklist. The other props are those of the `ListRow` that heads it. */
export function TeamCard({ now, run, team, ...heading }) {
  const { t } = useWords();

  return (
    <Card footer={run ? <RunStrip now={now} run={run} /> : null} gap={0} padding={0}>
      <ListRow subtitle={team.length > 0 ? null : t('shifts.coverage.nobodyAssigned')} {...heading} />
      {team.length > 0 ? (
        <>
          <Divider />
          <Column gap={2.5} padding={3.5}>
            {team.map((member) => (
              <Member key={member.userId} member={member} now={now} />
            ))}
          </Column>
        </>
      ) : null}
    </Card>
  );
}

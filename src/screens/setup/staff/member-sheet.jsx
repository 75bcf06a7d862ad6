import { Caption } from '#src/components/text.jsx';
import { ServerFormSheet } from '#src/forms/server-submit.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { DeleteButton } from '../delete-button.jsx';
import { useSetupForm } from '../use-setup-form.js';
import { describeMember, nameOf } from './describe-staff.js';
import { PostFields } from './post-fields.jsx';

export function MemberSheet({ member, onClose, team }) {
  const { format, t } = useWords();
  const form = useSetupForm('assignment', {
    row: member,
    values: { stationId: member.station?.id ?? null, vehicleId: member.vehicle?.id ?? null },
    onDone: onClose,
  });

  const name = nameOf(member, t);
  const leavesCoordinator = team.some(({ id, role }) => id !== member.id && role === 'coordinator');

  return (
    <ServerFormSheet
      action={{ title: t('common.save') }}
      form={form}
      subtitle={describeMember(member, { format, t })}
      title={name}
      onClose={onClose}
    >
      <PostFields control={form.control} />
      {leavesCoordinator ? <DeleteButton form={form} name={name} /> : <Caption>{t('errors.last_coordinator')}</Caption>}
    </ServerFormSheet>
  );
}

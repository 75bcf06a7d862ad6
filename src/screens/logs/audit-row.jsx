import { ListRow } from '#src/components/list-row.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { describeAuditEntry, describeKind } from './describe-entry.js';

export function AuditRow({ entry, time, ...row }) {
  const { t } = useWords();

  const { action, actor, icon, subject, tone } = describeAuditEntry(t, entry);
  const isAboutActor = entry.entityId === entry.actorId;
  const target = subject || (entry.action === 'request.refused' && describeKind(t, entry.entity));
  const lines = target && !isAboutActor ? [target, t('logs.by', { actor })] : [actor];

  return <ListRow dense icon={icon} subtitle={lines.join('\n')} title={action} tone={tone} trailing={time} {...row} />;
}

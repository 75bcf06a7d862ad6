import { useTranslation } from 'react-i18next';

import { ListRow } from '#src/components/list-row.jsx';

import { describeAuditEntry } from './describe-entry.js';

export function AuditRow({ entry, time, ...row }) {
  const { t } = useTranslation();

  const { action, actor, icon, subject, tone } = describeAuditEntry(t, entry);
  const isAboutActor = entry.entityId === entry.actorId;
  const lines = subject && !isAboutActor ? [subject, t('logs.by', { actor })] : [actor];

  return <ListRow dense icon={icon} subtitle={lines.join('\n')} title={action} tone={tone} trailing={time} {...row} />;
}

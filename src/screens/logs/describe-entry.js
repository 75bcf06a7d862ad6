import { dotted } from '@staffetta/domain/records/describe';

import { iconOfEntity } from '#src/screens/sync/item-words.js';

const ICONS = {
  user: 'account-outline',
  erasureRequest: 'account-remove-outline',
  accessLog: 'eye-outline',
};

const NAMED_AFTER_A_PERSON = ['user', 'assignment', 'erasureRequest'];

export const describeAction = (t, action) => t([`trail.action.${action}`, `sync.item.${action}`, 'logs.unknownAction']);

export const describeKind = (t, entity) => t([`trail.entity.${entity}`, 'logs.unknownKind']);

function describeActor(t, { action, actorId, actorName }) {
  if (actorId) return actorName ?? t('logs.erased');

  return t(action === 'user.createAdmin' ? 'logs.serverCommand' : 'logs.unidentified');
}

function nameSubject(t, { entity, entityId, subjectName }, isRefusal) {
  if (subjectName) return entity === 'participant' ? t('common.bib', { bib: subjectName }) : subjectName;

  // What a refused request asked for may never have existed.
  return entityId && !isRefusal && NAMED_AFTER_A_PERSON.includes(entity) ? t('logs.erased') : null;
}

function lookOf({ action, entity }, isRefusal) {
  if (isRefusal) return { icon: 'cancel', tone: 'danger' };
  if (action === 'participant.readHistory') return { icon: 'lock-open-alert-outline', tone: 'warning' };

  return { icon: ICONS[entity] ?? iconOfEntity(entity) ?? 'text-box-outline', tone: 'primary' };
}

/** An audit entry as `{ action, actor, subject, icon, tone }`. The subject is empty when nothing names it. */
export function describeAuditEntry(t, entry) {
  const isRefusal = /refused$/i.test(entry.action);
  const names = new Set([nameSubject(t, entry, isRefusal), entry.eventName]);

  return {
    action: describeAction(t, entry.action),
    actor: describeActor(t, entry),
    subject: dotted([...names]),
    ...lookOf(entry, isRefusal),
  };
}

export const describeBib = (t, { bib, eventName }) =>
  dotted([bib ? t('common.bib', { bib }) : t('common.noBib'), eventName]);

import { OPERATIONS } from '../operations/index.js';

const OUTSIDE_THE_OUTBOX = {
  user: [
    ...['register', 'createAdmin', 'signIn', 'signInRefused', 'signOut', 'editProfile', 'registerDevice'],
    ...['changePassword', 'issueResetCode', 'resetPassword', 'passwordRefused'],
    ...['approve', 'reject', 'suspend', 'restore', 'changeRole', 'rename', 'signOutPhone', 'erase'],
  ],
  erasureRequest: ['open', 'carryOut', 'refuse'],
  event: [
    'giveCoordinator',
    'importParticipants',
    'setCourse',
    'deleteHistories',
    'readReport',
    'exportPdf',
    'exportCsv',
  ],
  intervention: ['read', 'conflict', 'exportPdf'],
  participant: ['readHistory', 'readCare'],
  accessLog: ['read'],
  item: ['refused'],
  request: ['refused'],
};

/** Every `action` that the audit trail can hold. */
export const AUDIT_ACTIONS = [
  ...Object.entries(OPERATIONS).map(([entity, operations]) => [entity, Object.keys(operations)]),
  ...Object.entries(OUTSIDE_THE_OUTBOX),
].flatMap(([entity, ops]) => ops.map((op) => `${entity}.${op}`));

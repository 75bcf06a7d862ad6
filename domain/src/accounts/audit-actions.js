import { OPERATIONS } from '../operations/index.js';
import { ROLES } from './roles.js';

const givingOf = (role) => `giveRole.${role}`;

const BESIDE_THE_OPERATIONS = {
  user: [
    ...['register', 'createAdmin', 'signIn', 'signInRefused', 'signOut', 'editProfile', 'registerDevice'],
    ...['changePassword', 'issueResetCode', 'resetPassword', 'passwordRefused'],
    ...['approve', 'reject', 'suspend', 'restore', 'rename', 'signOutPhone', 'erase'],
    ...ROLES.map(givingOf),
  ],
  alert: ['suspend', 'resume'],
  erasureRequest: ['open', 'carryOut', 'refuse'],
  event: [
    'activate',
    'close',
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
  shift: ['clockIn', 'clockOut'],
  accessLog: ['read'],
  item: ['refused'],
  request: ['refused'],
};

/** Every `action` that the audit trail can hold. */
export const AUDIT_ACTIONS = [
  ...Object.entries(OPERATIONS).map(([entity, operations]) => [entity, Object.keys(operations)]),
  ...Object.entries(BESIDE_THE_OPERATIONS),
].flatMap(([entity, ops]) => ops.map((op) => `${entity}.${op}`));

/** The trail keeps only a digest of a payload, so a role that was given goes in the action itself. */
export const accountChangeActions = (change, role) =>
  [change !== 'changeRole' && change, role && givingOf(role)].filter(Boolean).map((op) => `user.${op}`);

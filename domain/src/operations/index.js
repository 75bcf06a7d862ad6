import { own } from '../untrusted-json.js';
import { alertAnswer } from './alert-answer.js';
import { alert } from './alert.js';
import { assignment } from './assignment.js';
import { checklistRun } from './checklist-run.js';
import { checklistTemplate } from './checklist-template.js';
import { event } from './event.js';
import { intervention } from './intervention.js';
import { participant } from './participant.js';
import { reviewOperations } from './review.js';
import { shift } from './shift.js';
import { station } from './station.js';
import { vehicle } from './vehicle.js';

/**
 * Every write, by entity and op. An operation has:
 *
 * - `schema` for its payload, and optionally `issues(item)` for what a schema cannot say;
 * - `auditedAs(payload)`, where the operation's name would tell an auditor too little;
 * - `locks(payload, actor)`, where it changes rows that are not the sender's alone: which of its event's locks the server
 *   holds exclusively. `setup` keeps out imports; `work`, all but imports and alerts; `alerts`, whatever else changes
 *   the event's row or a stored alert; and `event`, everything;
 * - `authorize`, which a coordinator can waive by accepting the item; `check`, which the phone runs too; and `verify`,
 *   which needs rows that only the server has. Each returns a refusal or nothing, and writes nothing;
 * - `apply`, which writes to the ledger, and `preview` where the phone must show the result another way.
 *
 * The last five take `(item, context)`. They must be pure and bear a missing row: the server runs them again after
 * loading what they asked for.
 */
export const OPERATIONS = {
  alert,
  alertAnswer,
  assignment,
  checklistRun,
  checklistTemplate,
  event,
  intervention,
  participant,
  review: reviewOperations(operationOf),
  shift,
  station,
  vehicle,
};

const named = (table, name) => (typeof name === 'string' ? own(table, name) : undefined);

export function operationOf({ entity, op }) {
  return named(named(OPERATIONS, entity) ?? {}, op);
}

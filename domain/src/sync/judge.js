import { operationOf } from '../operations/index.js';
import { holdRefused } from '../reviews/refusals.js';
import { ACCEPTED, clash, DAMAGED, isConflict } from './verdicts.js';

function run(item, context) {
  const operation = operationOf(item);

  return (
    operation.authorize(item, context) ??
    operation.check?.(item, context) ??
    operation.verify?.(item, context) ??
    operation.apply(item, context) ??
    ACCEPTED
  );
}

function actionOf({ entity, op, item }, verdict) {
  if (isConflict(verdict)) return `${entity}.conflict`;

  return verdict.error ? 'item.refused' : `${entity}.${operationOf(item).auditedAs?.(item.payload) ?? op}`;
}

const unheld = (verdict) => ({ ...verdict, held: false });

function verdictOn({ status, error, held }) {
  if (!error) return ACCEPTED;

  return held === false ? unheld({ status, error }) : { status, error };
}

function judge(submission, context, trail) {
  const { ledger, actor, receivedAt, digests } = context;
  const { id, raw, eventId, entity, entityId, op, baseRevision } = submission;

  if (!id) return unheld(submission.refusal);

  const receipt = ledger.get('receipt', id);

  if (receipt?.authorId === actor.id && digests.matches(receipt.digest, raw)) return verdictOn(receipt);

  const digest = digests.digest(raw);
  const ruling = receipt ? clash('id_reused') : (submission.refusal ?? run(submission.item, context));
  const isKept = !ruling.error || isConflict(ruling) || holdRefused(submission, { ...ruling, digest }, context);
  const verdict = isKept ? ruling : unheld(ruling);

  if (!receipt) {
    const authorId = actor.id;

    ledger.put('receipt', { id, eventId, authorId, entity, entityId, op, baseRevision, digest, ...verdict });
  }

  const action = actionOf(submission, verdict);

  trail.push({ actorId: actor.id, action, entity, entityId, at: receivedAt, payloadHash: digest });

  return verdict;
}

/**
 * Decides a batch in order, writing to `context.ledger`. Gives each item's result, and the entries for the audit trail.
 * The context is `{ ledger, actor, receivedAt, sentAt?, newId(), digests: { digest(raw), matches(digest, raw) } }`.
 */
export function judgeBatch(submissions, context) {
  const trail = [];
  const attempt = (submission) => context.ledger.attempt(() => judge(submission, context, trail));
  const results = submissions.map((submission) => ({
    id: typeof submission.raw?.id === 'string' ? submission.raw.id : null,
    // An item that needs a damaged row is refused and held, unless that row is its own receipt or review.
    ...(attempt(submission) ?? attempt({ ...submission, refusal: DAMAGED }) ?? unheld(DAMAGED)),
  }));

  return { results, trail };
}

import { describeError } from './describe-error.js';

function describeIssue(t, { path, code }) {
  const label = t(`record.field.${path.split('.')[0]}`, { defaultValue: '' });
  const value = t([`errors.issues.${code}`, 'errors.issues.malformed']);

  return label ? t('common.labelled', { label, value }) : value;
}

/** Why the server refused an item, with a line for each fault of an invalid one. */
export function describeRefusal(t, error) {
  const issues = error.code === 'invalid' ? (error.issues ?? []) : [];

  return [describeError(t, error), ...new Set(issues.map((issue) => `• ${describeIssue(t, issue)}`))].join('\n');
}

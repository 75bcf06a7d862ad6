const MOST_ISSUES = 20;

export const ACCEPTED = { status: 200 };

export const forbidden = (code) => ({ status: 403, error: { code } });
export const clash = (code, issues) => ({ status: 409, error: issues ? { code, issues } : { code } });
export const invalid = (issues) => ({ status: 422, error: { code: 'invalid', issues: issues.slice(0, MOST_ISSUES) } });

/** The one refusal whose item is stored all the same, as a rival revision. */
export const CONFLICT = clash('conflict');

export const DAMAGED = clash('stored_copy_damaged');

export const isConflict = (verdict) => verdict.error?.code === CONFLICT.error.code;

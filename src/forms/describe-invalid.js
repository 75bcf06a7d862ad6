/** Words a validation code. `messages` holds a field's own wording by code, with `default` for all the rest. */
export function describeInvalid(t, code, messages) {
  if (!code) return undefined;

  return messages?.[code] ?? messages?.default ?? t([`common.invalid.${code}`, 'common.invalid.malformed']);
}

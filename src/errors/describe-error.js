/** Words an error by its `code`. An unknown code gets a general line, so that no key or stack reaches a person. */
export const describeError = (t, error) => t([`errors.${error?.code}`, 'common.unexpectedError']);

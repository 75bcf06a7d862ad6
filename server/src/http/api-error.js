/** Is answered as `{ error: { code, ...extra } }`. The phone words it from the code. */
export class ApiError extends Error {
  constructor(status, code, extra = {}) {
    super(code);
    this.status = status;
    this.code = code;
    this.extra = extra;
  }
}

export const invalidField = (path, code) => new ApiError(422, 'invalid', { issues: [{ path, code }] });

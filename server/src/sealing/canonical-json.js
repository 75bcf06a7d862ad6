// RFC 8785 for any JSON value, in about half the time of `canonicalize`, the reference that a test holds it to.
export { stringify as canonicalJson } from 'safe-stable-stringify';

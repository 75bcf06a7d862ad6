/** The `operator` wrote the scene's records. The `teammate` works the same event, away from that station. */
export const STAFF = ['operator', 'teammate', 'coordinator'];
export const CONSOLE = ['admin', 'auditor'];
export const SIGNED_IN = [...STAFF, ...CONSOLE, 'outsider', 'outsideCoordinator'];
export const ANYONE = [...SIGNED_IN, 'signedOut'];

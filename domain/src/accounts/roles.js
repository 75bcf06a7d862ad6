export const ROLES = ['operator', 'coordinator', 'admin', 'auditor'];

/** These work at events. The other two run the platform and never see an event or a record. */
export const FIELD_ROLES = ['operator', 'coordinator'];
export const CONSOLE_ROLES = ['admin', 'auditor'];

export const PROFESSIONS = ['doctor', 'nurse', 'responder', 'volunteer'];
export const ACCOUNT_STATUSES = ['pending', 'approved', 'rejected', 'suspended', 'erased'];

export const needsLicence = (profession) => profession === 'doctor' || profession === 'nurse';

import { z } from 'zod';

import { requiredText, text } from '../fields.js';
import { LIMITS } from '../limits.js';
import { LOCALES } from '../words/locales.js';
import { needsLicence, PROFESSIONS, ROLES } from './roles.js';

export const ACCOUNT_LIMITS = { email: 254, licenceNo: 50, passwordMin: 10, passwordMax: 256 };

const email = requiredText(ACCOUNT_LIMITS.email)
  .toLowerCase()
  .pipe(z.email({ error: 'not_an_email' }));

const password = z.string().min(1).max(ACCOUNT_LIMITS.passwordMax);
const newPassword = password.pipe(z.string().min(ACCOUNT_LIMITS.passwordMin, 'password_too_short'));
const fullName = requiredText(LIMITS.name);
const locale = z.enum(LOCALES);

export const registrationSchema = z
  .object({
    email,
    password: newPassword,
    fullName,
    profession: z.enum(PROFESSIONS),
    licenceNo: text(ACCOUNT_LIMITS.licenceNo).nullish(),
    locale: locale.default('en'),
  })
  .refine(({ licenceNo }) => Boolean(licenceNo), {
    path: ['licenceNo'],
    error: 'required',
    // Without `when`, a form would learn of the licence only once every other field was right.
    when: ({ value }) => needsLicence(value?.profession),
  });

export const newAdminSchema = z.object({ email, password: newPassword, fullName, locale: locale.default('en') });

export const signInSchema = z.object({ email, password, deviceName: text(LIMITS.name).nullish() });

export const refreshSchema = z.object({ refreshToken: z.string() });

export const passwordChangeSchema = z.object({ currentPassword: password, newPassword });

/** A code is read out over the phone, so case, spaces, dashes and look-alike letters make no difference. */
const normaliseResetCode = (code) => code.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');

export const passwordResetSchema = z.object({
  email,
  code: requiredText(LIMITS.name).overwrite(normaliseResetCode),
  newPassword,
});

/** No name: records and logs show the current one, so its owner could sign their past with a colleague's. */
export const profileSchema = z.object({ locale });

export const nameSchema = z.object({ fullName });

export const roleSchema = z.object({ role: z.enum(ROLES) });

export const reasonSchema = z.object({ reason: requiredText(LIMITS.shortText) });

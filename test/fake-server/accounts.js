import { randomUUID } from 'node:crypto';

export const findAccount = ({ tables }, email) => tables.all('account').find((user) => user.email === email);

export function addAccount({ tables, now }, { password, ...details }) {
  const id = randomUUID();
  const blank = { profession: null, licenceNo: null, role: null, rejectReason: null, locale: 'en' };

  tables.put('credentials', { id, password });
  return tables.put('account', { id, ...blank, createdAt: now(), ...details });
}

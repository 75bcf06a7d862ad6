export const PASSWORD = 'trail-delle-cime';

const person = (fullName, profession, details) => ({
  email: `${fullName.toLowerCase().replace(' ', '.')}@example.org`,
  password: PASSWORD,
  fullName,
  profession,
  locale: 'it',
  ...details,
});

/** The test logins. `station` and `vehicle` are keys of places.js; whoever has no role is still awaiting approval. */
export const PEOPLE = {
  giulia: person('Giulia Ferri', 'nurse', { role: 'operator', licenceNo: 'BL-2841', station: 'rifugio' }),
  paolo: person('Paolo Riva', 'doctor', { role: 'operator', licenceNo: 'BL-1976', station: 'rifugio' }),
  luca: person('Luca Conti', 'doctor', { role: 'operator', licenceNo: 'TV-6120', station: 'malga' }),
  anna: person('Anna Neri', 'volunteer', { role: 'operator', station: 'forcella' }),
  davide: person('Davide Zardini', 'responder', { role: 'operator', station: 'strada', vehicle: 'alfa2' }),
  elena: person('Elena Moretti', 'doctor', { role: 'coordinator', licenceNo: 'BL-1408', station: 'base' }),
  marta: person('Marta Galli', 'volunteer', { role: 'admin' }),
  franco: person('Franco Sala', 'volunteer', { role: 'auditor' }),
  chiara: person('Chiara Longo', 'nurse', { licenceNo: 'TN-5533' }),
};

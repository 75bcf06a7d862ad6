// Each helper takes a phone in English, or a part of its screen.
const exactly = (name) => ({ name, exact: true });

export const heading = (within, name) => within.getByRole('heading', exactly(name));
export const card = (phone, name) => phone.getByRole('group', exactly(name));
export const dialog = (phone) => phone.getByRole('dialog').last();

/** Text on the screen in front. Covered screens stay in the page. */
export const shown = (within, text) => within.getByText(text).filter({ visible: true });

export const press = (within, name, role = 'button') => within.getByRole(role, exactly(name)).click();

export async function fill(within, fields) {
  for (const [name, text] of Object.entries(fields)) await within.getByRole('textbox', exactly(name)).fill(text);
}

export async function signIn(phone, { email, password }) {
  await fill(phone, { 'E-mail': email, Password: password });
  await press(phone, 'Sign in');
}

/** From the console. */
export async function openAccount(phone, { email, fullName }) {
  await press(phone, /^Users/);
  await phone.getByRole('searchbox').fill(email);
  await press(phone, new RegExp(`^${fullName}`));
}

export async function pressAndConfirm(phone, name, confirmation) {
  await press(phone, name);
  await press(dialog(phone), confirmation);
}

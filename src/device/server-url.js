// React Native's URL class accepts any text, so it cannot do this check.
const ADDRESS = /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** Checks the SERVER_URL build setting and gives it without a trailing slash. Runs in Node too, before a release build. */
export function parseServerUrl(setting, { allowHttp = false } = {}) {
  const address = (setting ?? '').trim().replace(/\/+$/, '');

  if (!ADDRESS.test(address)) {
    throw new Error("Set SERVER_URL in .env.phone to the server's address, such as https://staffetta.example.org.");
  }

  if (!allowHttp && !address.startsWith('https://')) {
    throw new Error(`A release build sends patient data over https only, but SERVER_URL in .env.phone is ${address}.`);
  }

  return address;
}

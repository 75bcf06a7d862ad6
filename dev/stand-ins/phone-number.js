const REMEMBERED = 'phoneNumber';
// After a reload the page before this one may take a moment to let go.
const HANDOVER_MS = 1000;

/** Resolves to whether this page now holds the phone, which it does until it closes. */
const hold = (number, options) =>
  new Promise((resolve) => {
    navigator.locks
      .request(`phone ${number}`, options, (lock) => {
        resolve(Boolean(lock));
        return lock && new Promise(() => {});
      })
      .catch(() => resolve(false));
  });

async function pickUpPhone() {
  const remembered = sessionStorage.getItem(REMEMBERED);

  if (remembered && (await hold(remembered, { signal: AbortSignal.timeout(HANDOVER_MS) }))) return;

  let number = 1;

  while (!(await hold(number, { ifAvailable: true }))) number += 1;
  sessionStorage.setItem(REMEMBERED, number);
}

if (window === window.top) await pickUpPhone();

/** Each tab is a phone. A new tab takes the first one that no other holds, so closing a tab is killing the app. */
export const phoneNumber = sessionStorage.getItem(REMEMBERED);

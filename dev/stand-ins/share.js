function download({ name, type, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));

  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Whatever the phone would share, the browser downloads. */
export const share = {
  text: async ({ title, message }) => download({ name: `${title}.txt`, type: 'text/plain', bytes: message }),
  file: async (file) => download(file),
};

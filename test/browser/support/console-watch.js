const EXPECTED = [
  // Chromium's own note on a refusal or a dropped request, both of which the app must handle.
  /^Failed to load resource: (net::|the server responded with a status of (?!500)).* \S+\/api\//,
  /^WebSocket connection to '\S+\/api\/realtime' failed/,
];

/** Adds the page's errors, warnings and uncaught exceptions to `complaints`. */
export function watchConsole(page, complaints) {
  page.on('pageerror', (error) => complaints.push(error.stack || error.message));
  page.on('console', (message) => {
    const line = `${message.text()} ${message.location().url}`;

    if (['error', 'warning'].includes(message.type()) && !EXPECTED.some((note) => note.test(line)))
      complaints.push(line);
  });
}

/** Ends the process with one line of advice, where a stack trace would help nobody. */
export function stop(line) {
  console.error(line);
  process.exit(1);
}

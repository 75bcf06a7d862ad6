// Any console error or warning fails the test. One that provokes it replaces the method with `jest.spyOn`.
import { format } from 'node:util';

// The stack navigator trips this notice as it loads, in every test file.
const EXPECTED = /^InteractionManager has been deprecated/;

const complaints = [];

// Kept for later, since React would catch an error thrown here and draw the error screen.
console.error = console.warn = (...parts) => EXPECTED.test(parts[0]) || complaints.push(new Error(format(...parts)));

afterEach(() => {
  const [first] = complaints.splice(0);

  if (first) throw first;
});

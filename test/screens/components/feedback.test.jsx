import { act, screen } from '@testing-library/react-native';

import { Button } from '#src/components/button.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { Text } from '#src/components/text.jsx';
import { confirm } from '#src/confirm/confirm.js';
import { describeError } from '#src/errors/describe-error.js';
import { ErrorBoundary } from '#src/errors/error-boundary.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { createI18n } from '#src/i18n/create-i18n.js';
import { toast } from '#src/toast/toast.js';

import { press, renderPart } from './render-part.jsx';

test('a double tap runs an async action once, and the button works again when it ends', async () => {
  let finish;
  const save = jest.fn(() => new Promise((resolve) => (finish = resolve)));

  renderPart(<Button title="Save" onPress={save} />);
  act(() => {
    press('Save');
    press('Save');
  });
  expect(save).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();

  await act(async () => finish());
  press('Save');
  expect(save).toHaveBeenCalledTimes(2);
});

test('a sheet with unsaved text closes only once discarding is confirmed', async () => {
  const onClose = jest.fn();

  renderPart(<Sheet dirty title="Reason" onClose={onClose} />);
  press('Close');
  await act(async () => press('Keep editing'));
  expect(onClose).not.toHaveBeenCalled();

  press('Close');
  await act(async () => press('Discard'));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a new question cancels the one on show', async () => {
  let answers;

  renderPart(null);
  act(() => {
    answers = Promise.all([confirm({ title: 'First?' }), confirm({ single: true, title: 'Second' })]);
  });
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  press('OK');
  expect(await answers).toEqual([false, true]);
});

test('the action of a toast runs and takes the toast away', () => {
  const onPress = jest.fn();

  renderPart(null);
  act(() => toast('Removed', { action: { onPress, title: 'Undo' } }));
  press('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test('a screen that crashes says that work is kept, and comes back on retry', () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;

  function Fragile() {
    if (broken) throw new Error('broken');

    return <Text>Recovered</Text>;
  }

  renderPart(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  log.mockRestore();
  expect(screen.getByText('Nothing was deleted')).toBeVisible();

  broken = false;
  press('Try again');
  expect(screen.getByText('Recovered')).toBeVisible();
});

test.each([{ code: 'never_heard_of' }, new TypeError('x is undefined'), undefined])(
  '%p gets the general line',
  (error) => {
    expect(describeError(createI18n('en').t, error)).toBe('Something went wrong. Try again in a moment.');
  },
);

test('the time on show moves on at each interval and on return to the foreground', () => {
  const clock = { now: () => 1, after: jest.fn(() => () => {}) };
  const lifecycle = { subscribe: jest.fn(() => () => {}) };
  const Now = () => <Text>{usePhoneNow()}</Text>;

  renderPart(<Now />, { clock, lifecycle });
  clock.now = () => 2;
  act(() => clock.after.mock.lastCall[1]());
  expect(screen.getByText('2')).toBeVisible();

  clock.now = () => 3;
  act(() => lifecycle.subscribe.mock.lastCall[0](true));
  expect(screen.getByText('3')).toBeVisible();
});

import { getNewCommand, getRemainingWatchMs, type Remote } from './remote';

const PAUSE_REMOTE: Remote = {
  watchedAt: null,
  command: { id: 'one', type: 'pause', slideId: null, issuedAt: 1000 },
};

test('applies a fresh command', () => {
  expect(getNewCommand(null, PAUSE_REMOTE, 1200)?.type).toBe('pause');
});

test('ignores the command in the first snapshot', () => {
  expect(getNewCommand(undefined, PAUSE_REMOTE, 1200)).toBeUndefined();
});

test('does not repeat a command when another field changes', () => {
  expect(getNewCommand(PAUSE_REMOTE, { ...PAUSE_REMOTE, watchedAt: 1100 }, 1200)).toBeUndefined();
});

test('ignores a command that arrives late, after a reconnection', () => {
  expect(getNewCommand(null, PAUSE_REMOTE, 9000)).toBeUndefined();
});

test('an owner who stops renewing no longer counts as looking', () => {
  expect(getRemainingWatchMs({ watchedAt: 1000, command: null }, 46_000)).toBe(0);
});

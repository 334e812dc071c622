import { afterEach, expect, it, vi } from 'vitest';
import { unlessStalled } from './stall-watch';

afterEach(() => vi.useRealTimers());

function startTransfer(cancelled?) {
  vi.useFakeTimers();
  const transfer = vi.fn(() => new Promise(() => undefined));
  void unlessStalled(transfer, cancelled);
  return transfer.mock.calls[0];
}

it('lets a slow transfer go on, and aborts one that has been quiet for 30 seconds', () => {
  const [signal, onSignOfLife] = startTransfer();
  vi.advanceTimersByTime(29_000);
  onSignOfLife();
  vi.advanceTimersByTime(29_000);
  expect(signal.aborted).toBe(false);
  vi.advanceTimersByTime(1000);
  expect(signal.aborted).toBe(true);
});

it('passes on a cancellation', () => {
  const person = new AbortController();
  const [signal] = startTransfer(person.signal);
  person.abort();
  expect(signal.aborted).toBe(true);
});

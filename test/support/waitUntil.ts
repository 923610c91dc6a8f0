import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `condition` until it is true. Throws after `timeoutMs`. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = 50_000,
  intervalMs = 50,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) throw new Error(`Condition was not met within timeoutMs=${timeoutMs}: ${condition}`);
    await sleep(intervalMs);
  }
}

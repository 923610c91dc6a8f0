import { inTurn } from '../../lib/inTurn';
import { parseStored } from '../../lib/parseStored';
import type { Clock } from '../../lib/services/base';
import { PHONE_STORAGE_VERSION, setAside, type AccountStorage } from '../accountStorage';
import type { AppStore } from '../store';
import { planDiscard } from './dependencies';
import { queueReplaced, writeChanged, writeQueued } from './slice';
import { writeSchema, type Write, type WriteRequest } from './write';

const PREFIX = 'queue/';
const keyOf = ({ seq }: Write) => PREFIX + seq;

export async function loadQueue({ storage, files }: AccountStorage, onUnreadable: () => void): Promise<Write[]> {
  const writes: Write[] = [];
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  for (const [key, text] of await storage.multiGet(keys)) {
    const write = parseStored(writeSchema, text);
    if (write) {
      writes.push(write);
    } else {
      await setAside(files, key, text ?? '');
      await storage.multiRemove([key]);
      onUnreadable();
    }
  }
  return writes.sort((a, b) => a.seq - b.seq);
}

/** The ordered queue of writes. Each change is stored first and shown after, so what a screen shows survives a crash. */
export function createQueue(store: AppStore, { storage }: AccountStorage, clock: Clock) {
  const turn = inTurn();
  const all = () => store.getState().queue;
  const find = (seq: number) => all().find((write) => write.seq === seq);
  let lastSeq = all().at(-1)?.seq ?? 0;

  async function amend(seq: number, fields: Partial<Write>) {
    const at = all().findIndex((write) => write.seq === seq);
    if (at < 0) return;
    const write = { ...all()[at], ...fields };
    await storage.setItem(keyOf(write), JSON.stringify(write));
    store.dispatch(writeChanged({ at, write }));
  }

  async function drop(writes: Write[]) {
    if (writes.length === 0) return writes;
    const seqs = new Set(writes.map((write) => write.seq));
    await storage.multiRemove(writes.map(keyOf));
    store.dispatch(queueReplaced(all().filter((write) => !seqs.has(write.seq))));
    return writes;
  }

  return {
    all,
    find,

    add: (request: WriteRequest) =>
      turn(async () => {
        const queuedAt = new Date(clock.now()).toISOString();
        const text = JSON.stringify({
          ...request,
          version: PHONE_STORAGE_VERSION,
          seq: ++lastSeq,
          queuedAt,
          state: 'pending',
        } satisfies Write);
        // Reading it back drops undefined fields, so the write shows the same before and after a restart.
        const write = JSON.parse(text) as Write;
        await storage.setItem(keyOf(write), text);
        store.dispatch(writeQueued(write));
      }),

    amend: (seq: number, fields: Pick<Write, 'state' | 'problem' | 'revision'>) => turn(() => amend(seq, fields)),

    /** Resolves with the writes that were dropped. */
    discard: (seq: number) =>
      turn(async () => {
        const write = find(seq);
        if (!write || write.state === 'sent') return [];
        const { dropped, rewritten } = planDiscard(all(), write);
        for (const kept of rewritten) await amend(kept.seq, kept);
        return drop(dropped);
      }),

    /** Drops, and resolves with, the sent writes that the stored records now include. */
    settle: (cursor: number) =>
      turn(() => drop(all().filter(({ state, revision = 0 }) => state === 'sent' && revision <= cursor))),
  };
}
export type Queue = ReturnType<typeof createQueue>;

import type { Effect, Write } from './write';

const fieldKeys = ({ ids, fields }: Effect) =>
  ids.flatMap((id) => Object.keys(fields).map((field) => `${id}/${field}`));

export const createdIds = (write: Write): string[] => [
  ...write.effects.flatMap((effect) => (effect.op === 'put' ? effect.ids : [])),
  ...(write.upload ? [write.upload.id] : []),
];

const editedIds = (write: Write) => write.effects.flatMap((effect) => (effect.op === 'put' ? [] : effect.ids));
const editedFields = (write: Write) =>
  write.effects.flatMap((effect) => (effect.op === 'merge' ? fieldKeys(effect) : []));

/** Collects the writes that cannot go yet. A later one waits if it needs what they create, or edits the same field. */
export function createHold() {
  const keys = new Set<string>();
  return {
    add(write: Write): void {
      for (const key of [...createdIds(write), ...editedFields(write)]) keys.add(key);
    },
    stops: (write: Write): boolean =>
      keys.size > 0 &&
      [...(write.needs ?? []), ...editedIds(write), ...editedFields(write)].some((key) => keys.has(key)),
  };
}

function withoutGear(write: Write): Write {
  const effects = write.effects.map((effect) => ({ ...effect, fields: { ...effect.fields, gearId: null } }));
  return { ...write, body: { ...write.body, gearId: null }, effects, needs: [] };
}

function withoutIds(write: Write, gone: Set<string>): Write {
  const effects = write.effects.map((effect) => ({ ...effect, ids: effect.ids.filter((id) => !gone.has(id)) }));
  return { ...write, body: write.body?.ids ? { ...write.body, ids: effects[0].ids } : write.body, effects };
}

/**
 * What discarding a write does to the queue. Writes about a record that now never exists go with it, except that an
 * activity is kept and asks for gear, and a change to many records carries on with the rest.
 */
export function planDiscard(queue: readonly Write[], discarded: Write): { dropped: Write[]; rewritten: Write[] } {
  const gone = new Set(createdIds(discarded));
  const plan = { dropped: [discarded], rewritten: [] as Write[] };
  for (const write of queue.filter(({ seq, state }) => seq > discarded.seq && state !== 'sent')) {
    const needsGone = write.needs?.some((id) => gone.has(id));
    const [subject] = write.effects as (Effect | undefined)[];
    if (needsGone && subject?.op === 'put' && subject.collection === 'activities') {
      plan.rewritten.push(withoutGear(write));
    } else if (needsGone || subject?.ids.every((id) => gone.has(id))) {
      plan.dropped.push(write);
      for (const id of createdIds(write)) gone.add(id);
    } else if (editedIds(write).some((id) => gone.has(id))) {
      plan.rewritten.push(withoutIds(write, gone));
    }
  }
  return plan;
}

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createHistory, MAX_UNDO_STEPS, reduceHistory } from './editHistory';

const createPoint = (lat) => ({ lat, lon: 7, ele: null });
const INITIAL_POINTS = Array.from({ length: 30 }, (_, index) => createPoint(index));

const anyEdits = fc.array(
  fc.record({
    type: fc.constantFrom('insert', 'move', 'remove'),
    index: fc.nat(9),
    point: fc.integer({ min: 40, max: 80 }).map(createPoint),
  }),
  { maxLength: 20 },
);

const applyActions = (actions) => actions.reduce(reduceHistory, createHistory(INITIAL_POINTS));
const repeatAction = (action, count) => Array(count).fill(action);

test('undoing every edit restores the initial points', () => {
  fc.assert(
    fc.property(anyEdits, (edits) => {
      expect(applyActions([...edits, ...repeatAction({ type: 'undo' }, edits.length + 1)]).points).toBe(INITIAL_POINTS);
    }),
  );
});

test('redo reverses undo', () => {
  fc.assert(
    fc.property(anyEdits, fc.nat(25), (edits, count) => {
      const actions = [...edits, ...repeatAction({ type: 'undo' }, count), ...repeatAction({ type: 'redo' }, count)];
      expect(applyActions(actions)).toEqual(applyActions(edits));
    }),
  );
});

test('an edit after undo discards the redo steps', () => {
  const removal = { type: 'remove', index: 0 };
  expect(applyActions([removal, { type: 'undo' }, removal]).future).toEqual([]);
});

test('the history keeps at most MAX_UNDO_STEPS', () => {
  const move = { type: 'move', index: 0, point: createPoint(50) };
  expect(applyActions(repeatAction(move, MAX_UNDO_STEPS + 5)).past).toHaveLength(MAX_UNDO_STEPS);
});

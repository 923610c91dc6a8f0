import type { RoutePoint } from '@bikeskilog/core/route';

export const MAX_UNDO_STEPS = 200;

type Points = readonly RoutePoint[];

export interface EditHistory {
  past: Points[];
  points: Points;
  future: Points[];
}

export type PointEdit =
  { type: 'insert' | 'move'; index: number; point: RoutePoint } | { type: 'remove'; index: number };
export type HistoryAction = PointEdit | { type: 'undo' } | { type: 'redo' };

export const createHistory = (points: Points): EditHistory => ({ past: [], points, future: [] });

export function applyEdit(points: Points, edit: PointEdit): Points {
  switch (edit.type) {
    case 'insert':
      return points.toSpliced(edit.index, 0, edit.point);
    case 'move':
      return points.with(edit.index, edit.point);
    case 'remove':
      return points.toSpliced(edit.index, 1);
  }
}

export function reduceHistory(history: EditHistory, action: HistoryAction): EditHistory {
  const { past, points, future } = history;
  switch (action.type) {
    case 'undo':
      return past.length === 0
        ? history
        : { past: past.slice(0, -1), points: past.at(-1)!, future: [points, ...future] };
    case 'redo':
      return future.length === 0 ? history : { past: [...past, points], points: future[0], future: future.slice(1) };
    default:
      return { past: [...past, points].slice(-MAX_UNDO_STEPS), points: applyEdit(points, action), future: [] };
  }
}

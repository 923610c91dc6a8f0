import { useCallback, useEffect, useMemo, useReducer, useState } from 'react';
import type { RoutePoint } from '@bikeskilog/core/route';
import { applyEdit, createHistory, reduceHistory, type HistoryAction, type PointEdit } from './editHistory';

/** The points of the route being edited, with undo history, selection and keyboard shortcuts. */
export function usePointEditor(initialPoints: readonly RoutePoint[]) {
  const [{ past, points, future }, dispatchToHistory] = useReducer(reduceHistory, initialPoints, createHistory);
  const [selectedIndex, selectPoint] = useState<number | null>(null);
  const [preview, previewEdit] = useState<PointEdit | null>(null);
  const previewPoints = useMemo(() => (preview ? applyEdit(points, preview) : points), [points, preview]);

  const dispatch = useCallback((action: HistoryAction) => {
    dispatchToHistory(action);
    selectPoint(null);
    previewEdit(null);
  }, []);

  useEffect(() => {
    function handleShortcut(event: KeyboardEvent) {
      if (event.target instanceof Element && event.target.closest('input, dialog')) return;
      if ((event.ctrlKey || event.metaKey) && event.key.toLowerCase() === 'z') {
        event.preventDefault();
        dispatch({ type: event.shiftKey ? 'redo' : 'undo' });
      } else if (selectedIndex !== null && (event.key === 'Delete' || event.key === 'Backspace')) {
        dispatch({ type: 'remove', index: selectedIndex });
      }
    }
    window.addEventListener('keydown', handleShortcut);
    return () => window.removeEventListener('keydown', handleShortcut);
  }, [dispatch, selectedIndex]);

  return {
    points,
    /** `points` with a drag in progress applied. */
    previewPoints,
    selectedIndex,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    dispatch,
    previewEdit,
    selectPoint,
  };
}
export type PointEditor = ReturnType<typeof usePointEditor>;

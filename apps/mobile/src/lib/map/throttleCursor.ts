import type { Observable } from '../observable';
import { getPositionAt, type Chunk } from './trackLine';

/** A larger step is always reported, since it may have gone round a lap and ended at the same position. */
const MAX_SILENT_INDEX_STEP = 60;

/** A view of `cursor` that notifies only after its position has moved `minDistance`, in world units. */
export function throttleCursor(
  cursor: Observable<number | null>,
  chunks: readonly Chunk[],
  minDistance: number,
): Observable<number> {
  const getIndex = () => cursor.get() ?? 0;
  return {
    get: getIndex,
    subscribe(listener) {
      let reportedIndex = getIndex();
      let reported = getPositionAt(chunks, reportedIndex);
      return cursor.subscribe(() => {
        const index = getIndex();
        const position = getPositionAt(chunks, index);
        const isNear =
          position && reported && Math.hypot(position.x - reported.x, position.y - reported.y) < minDistance;
        if (isNear && Math.abs(index - reportedIndex) <= MAX_SILENT_INDEX_STEP) return;
        reportedIndex = index;
        reported = position;
        listener();
      });
    },
  };
}

import { mdiClose, mdiRedo, mdiUndo, mdiVectorPolygon } from '@mdi/js';
import { distanceM } from '@bikeskilog/core/geo';
import { Button, IconButton } from '../common/Button';
import type { PointEditor } from './usePointEditor';

function getHint(pointCount: number, hasHiddenHandles: boolean): string {
  if (pointCount === 0) return 'Click the map to place the start';
  if (pointCount === 1) return 'Click again to add the next point';
  return hasHiddenHandles ? 'Zoom in to move single points' : 'Drag a point, or click the line to insert one';
}

export function MapToolbar({ editor, hasHiddenHandles }: { editor: PointEditor; hasHiddenHandles: boolean }) {
  const { points, selectedIndex, canUndo, canRedo, dispatch } = editor;
  const canCloseLoop = points.length > 2 && distanceM(points[0], points.at(-1)!) > 0;

  return (
    <div className="map-overlay">
      <div className="map-tools">
        <IconButton icon={mdiUndo} label="Undo" disabled={!canUndo} onClick={() => dispatch({ type: 'undo' })} />
        <IconButton icon={mdiRedo} label="Redo" disabled={!canRedo} onClick={() => dispatch({ type: 'redo' })} />
        {selectedIndex !== null && (
          <Button kind="secondary" icon={mdiClose} onClick={() => dispatch({ type: 'remove', index: selectedIndex })}>
            Remove point
          </Button>
        )}
        {selectedIndex === null && canCloseLoop && (
          <Button
            kind="secondary"
            icon={mdiVectorPolygon}
            onClick={() => dispatch({ type: 'insert', index: points.length, point: points[0] })}
          >
            Close loop
          </Button>
        )}
      </div>
      <p className="map-hint detail">{getHint(points.length, hasHiddenHandles)}</p>
    </div>
  );
}

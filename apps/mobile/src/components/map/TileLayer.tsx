import { Fragment, memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { getStrokeScale, PAINTS, type Paint, type Point } from '@bikeskilog/core/tiles';
import { colors, mapColors } from '../../constants/theme';
import { useFormat } from '../../hooks/useAccount';
import type { BasemapLayer } from '../../lib/map/basemap';
import type { CellContent } from '../../lib/map/cellContent';
import { CELL_UNITS } from '../../lib/map/cellPath';
import { buildDistanceGridPath, getMapScale } from '../../lib/map/scale';
import type { Cell, CellGrid } from '../../lib/map/viewport';
import type { SharedCamera } from './camera';
import { CameraLayer, CellSvg } from './CameraLayer';

interface TileLayerProps {
  camera: SharedCamera;
  layer: BasemapLayer;
  /** The world position on which the distance grid is aligned. */
  distanceGridOrigin: Point;
}

export function TileLayer({ camera, layer: { grid, cells, hasDistanceGrid }, distanceGridOrigin }: TileLayerProps) {
  const spacingCells = getMapScale(grid, useFormat().system).width / grid.cellSize;
  return (
    <CameraLayer camera={camera} grid={grid}>
      {cells.map(({ cell, content }) => (
        <TileCell
          key={cell.key}
          cell={cell}
          grid={grid}
          content={content}
          distanceGridPath={hasDistanceGrid ? buildDistanceGridPath(cell, distanceGridOrigin, spacingCells) : null}
        />
      ))}
    </CameraLayer>
  );
}

interface TileCellProps {
  cell: Cell;
  grid: CellGrid;
  content: CellContent;
  distanceGridPath: string | null;
}

const TileCell = memo(
  function TileCell({ cell, grid, content, distanceGridPath }: TileCellProps) {
    const unitsPerPoint = CELL_UNITS / grid.cellSize;
    return (
      <CellSvg cell={cell} grid={grid}>
        <Rect width={CELL_UNITS} height={CELL_UNITS} fill={mapColors.ground} />
        <G fill="none" strokeLinejoin="round">
          {content.paths.map(({ paintName, data }) => {
            const { color, width, dash, dotSpacing }: Paint = PAINTS[paintName];
            const testID = `map-layer-${paintName}`;
            if (!width) return <Path key={paintName} testID={testID} d={data} fill={color} />;
            const strokeWidth = width * getStrokeScale(grid.zoom) * unitsPerPoint;
            return (
              <Fragment key={paintName}>
                <Path
                  testID={testID}
                  d={data}
                  stroke={color}
                  strokeWidth={strokeWidth}
                  strokeLinecap={dash ? 'butt' : 'round'}
                  strokeDasharray={dash?.map((length) => length * Math.max(unitsPerPoint, strokeWidth / width))}
                />
                {dotSpacing ? (
                  <Path
                    d={data}
                    stroke={color}
                    strokeWidth={3.4 * strokeWidth}
                    strokeLinecap="round"
                    strokeDasharray={[1, dotSpacing * unitsPerPoint]}
                  />
                ) : null}
              </Fragment>
            );
          })}
          {distanceGridPath ? (
            <Path
              testID="map-grid"
              d={distanceGridPath}
              stroke={colors.action}
              strokeOpacity={0.13}
              strokeWidth={unitsPerPoint}
            />
          ) : null}
        </G>
      </CellSvg>
    );
  },
  // Within one CameraLayer a cell's position and size are constant, so a new grid alone changes nothing.
  (previous, next) => previous.content === next.content && previous.distanceGridPath === next.distanceGridPath,
);

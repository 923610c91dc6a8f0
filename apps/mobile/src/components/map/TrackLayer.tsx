import { Fragment, memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { colors, mapColors } from '../../constants/theme';
import { CELL_UNITS } from '../../lib/map/cellPath';
import { throttleCursor } from '../../lib/map/throttleCursor';
import type { Chunk } from '../../lib/map/trackLine';
import { buildTraveledPath, joinPaths, listChunkPaths, type ChunkPath } from '../../lib/map/trackPaths';
import { getWorldSize, listCells, type Cell, type CellGrid } from '../../lib/map/viewport';
import type { Observable } from '../../lib/observable';
import { CellSvg } from './CameraLayer';

/** In points. */
const LINE_WIDTH = 3;
const HIGHLIGHT_WIDTH = 4.5;
const CASING_WIDTH = 3;
const UPLIFT_DASH = [1.5, 6.5];
/** The traveled line is redrawn after the marker has moved this many points. The marker covers the difference. */
const REDRAW_DISTANCE = 4;
/** Native path parsers ignore an update to an empty string, so an empty path is written as a single move. */
const EMPTY_PATH = 'M0 0';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface TrackLayerProps {
  grid: CellGrid;
  chunks: Chunk[];
  highlightChunks: Chunk[];
  /** Null while there is no marker on the line. */
  cursor: Observable<number | null> | null;
}

export const TrackLayer = memo(function TrackLayer({ grid, chunks, highlightChunks, cursor }: TrackLayerProps) {
  const { zoom, cellSize, origin, minX, minY, maxX, maxY } = grid;
  const hasHighlight = highlightChunks.length > 0;
  const progress = useMemo(
    () => (cursor && !hasHighlight ? throttleCursor(cursor, chunks, REDRAW_DISTANCE / getWorldSize(zoom)) : null),
    [cursor, hasHighlight, chunks, zoom],
  );
  const size = {
    width: (maxX + 1 - Math.min(minX, origin.x)) * cellSize,
    height: (maxY + 1 - Math.min(minY, origin.y)) * cellSize,
  };
  return (
    <View testID="map-track" style={[styles.layer, size]}>
      {listCells(grid).map((cell) => {
        const paths = listChunkPaths(chunks, cell);
        return paths.length === 0 ? null : (
          <TrackCell
            key={cell.key}
            cell={cell}
            grid={grid}
            paths={paths}
            highlightPaths={listChunkPaths(highlightChunks, cell)}
            isDimmed={hasHighlight || cursor !== null}
            progress={progress}
          />
        );
      })}
    </View>
  );
});

interface TrackCellProps {
  cell: Cell;
  grid: CellGrid;
  paths: ChunkPath[];
  highlightPaths: ChunkPath[];
  isDimmed: boolean;
  progress: Observable<number> | null;
}

const hasSameChunks = (a: ChunkPath[], b: ChunkPath[]): boolean =>
  a.length === b.length && a.every(({ chunk }, index) => chunk === b[index].chunk);

const TrackCell = memo(
  function TrackCell({ cell, grid, paths, highlightPaths, isDimmed, progress }: TrackCellProps) {
    const unitsPerPoint = CELL_UNITS / grid.cellSize;
    const trackColor = isDimmed ? mapColors.dimmedTrack : colors.track;
    return (
      <CellSvg cell={cell} grid={grid}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <CasedLine
            paths={paths}
            width={LINE_WIDTH}
            trackColor={trackColor}
            upliftColor={colors.uplift}
            unitsPerPoint={unitsPerPoint}
          />
          {progress && (
            <TraveledLine cell={cell} paths={paths} progress={progress} strokeWidth={LINE_WIDTH * unitsPerPoint} />
          )}
          {highlightPaths.length > 0 && (
            <G testID="map-highlight">
              <CasedLine
                paths={highlightPaths}
                width={HIGHLIGHT_WIDTH}
                trackColor={colors.track}
                upliftColor={mapColors.label}
                unitsPerPoint={unitsPerPoint}
              />
            </G>
          )}
        </G>
      </CellSvg>
    );
  },
  // Any change redraws the cell's bitmap, so a growing line must render only the cells that its last chunk touches.
  (previous, next) =>
    hasSameChunks(previous.paths, next.paths) &&
    hasSameChunks(previous.highlightPaths, next.highlightPaths) &&
    previous.isDimmed === next.isDimmed &&
    previous.progress === next.progress,
);

const isRidden = ({ chunk }: ChunkPath): boolean => !chunk.isUplift;

interface CasedLineProps {
  paths: ChunkPath[];
  width: number;
  trackColor: string;
  upliftColor: string;
  unitsPerPoint: number;
}

/** Each uplift has its own casing, which hides earlier laps of the same lift whose dashes would fill its gaps. */
function CasedLine({ paths, width, trackColor, upliftColor, unitsPerPoint }: CasedLineProps) {
  const strokeWidth = width * unitsPerPoint;
  const casing = { stroke: colors.canvas, strokeWidth: (width + CASING_WIDTH) * unitsPerPoint };
  const dashArray = UPLIFT_DASH.map((length) => (length * strokeWidth) / LINE_WIDTH);
  const riddenData = joinPaths(paths.filter(isRidden));
  return (
    <>
      {paths.map(
        ({ chunk, data }) =>
          chunk.isUplift && (
            <Fragment key={chunk.startIdx}>
              <Path d={data} {...casing} />
              <Path
                testID="map-uplift"
                d={data}
                stroke={upliftColor}
                strokeWidth={strokeWidth}
                strokeDasharray={dashArray}
              />
            </Fragment>
          ),
      )}
      {riddenData ? (
        <>
          <Path d={riddenData} {...casing} />
          <Path testID="map-ridden" d={riddenData} stroke={trackColor} strokeWidth={strokeWidth} />
        </>
      ) : null}
    </>
  );
}

interface TraveledLineProps {
  cell: Cell;
  paths: ChunkPath[];
  progress: Observable<number>;
  strokeWidth: number;
}

/** The bright line behind the replay marker. Its path changes without a React render. */
function TraveledLine({ cell, paths, progress, strokeWidth }: TraveledLineProps) {
  const riddenPaths = useMemo(() => paths.filter(isRidden), [paths]);
  const data = useSharedValue(buildTraveledPath(riddenPaths, cell, progress.get()));
  useEffect(() => {
    let previousData: string | undefined;
    function updatePath() {
      const nextData = buildTraveledPath(riddenPaths, cell, progress.get());
      if (nextData !== previousData) data.set(nextData);
      previousData = nextData;
    }
    updatePath();
    return progress.subscribe(updatePath);
  }, [riddenPaths, cell, progress, data]);
  const animatedProps = useAnimatedProps(() => ({ d: data.get() || EMPTY_PATH }));
  return (
    <G testID="map-traveled" stroke={colors.track} strokeWidth={strokeWidth}>
      <AnimatedPath animatedProps={animatedProps} />
    </G>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0 },
});

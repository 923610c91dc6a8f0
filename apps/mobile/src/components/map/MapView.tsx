import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import type { Point } from '@bikeskilog/core/tiles';
import { touch } from '../../constants/theme';
import { mergeBounds } from '../../lib/map/geometry';
import { findNearestIndex, getPositionAt, sliceChunks, type Chunk } from '../../lib/map/trackLine';
import { fitBounds, getLayoutKey, getWorldSize, unprojectViewBounds, type Size } from '../../lib/map/viewport';
import { observable } from '../../lib/observable';
import { moveMarker, stepZoom } from './camera';
import { CameraLayer } from './CameraLayer';
import { LabelLayer } from './LabelLayer';
import { getControlInsets, listHiddenAreas, MapControls } from './MapControls';
import { MapLegend } from './MapLegend';
import { FinishMark, listMarkAreas, Marker, StartMark } from './Marks';
import { TileLayer } from './TileLayer';
import { TrackLayer } from './TrackLayer';
import type { TrackMapProps } from './types';
import { useBasemap } from './useBasemap';
import { useCamera } from './useCamera';
import { FOLLOW_ZOOM, useFraming } from './useFraming';
import { useMapGesture } from './useMapGesture';

const NO_CURSOR = observable<number | null>(null);

interface MapViewProps extends Pick<
  TrackMapProps,
  'label' | 'highlight' | 'cursor' | 'follow' | 'onPan' | 'onPickPoint' | 'fullScreen'
> {
  size: Size;
  /** Empty only when there is a `livePosition`. */
  chunks: Chunk[];
  /** The rider's world position while recording, otherwise null. */
  livePosition: Point | null;
}

export function MapView(props: MapViewProps) {
  const { label, size, chunks, livePosition, cursor = NO_CURSOR, onPan, onPickPoint, fullScreen } = props;
  const { startIdx, endIdx } = props.highlight ?? {};
  const highlightChunks = useMemo(
    () => (startIdx === undefined || endIdx === undefined ? [] : sliceChunks(chunks, { startIdx, endIdx })),
    [chunks, startIdx, endIdx],
  );

  const isLive = livePosition !== null;
  const subject = useMemo(
    () => mergeBounds(highlightChunks.length > 0 ? highlightChunks : chunks),
    [highlightChunks, chunks],
  );
  const home = useMemo(
    () => (livePosition ? { ...livePosition, zoom: FOLLOW_ZOOM } : fitBounds(subject, size, getControlInsets(size))),
    [livePosition, subject, size],
  );
  const { camera, grid } = useCamera(home, size);
  const layers = useBasemap(grid);

  const hasCursor = useSyncExternalStore(cursor.subscribe, () => cursor.get() !== null);
  useEffect(() => {
    function updateMarker() {
      const index = cursor.get();
      scheduleOnUI(moveMarker, camera, index === null ? livePosition : getPositionAt(chunks, index));
    }
    updateMarker();
    return cursor.subscribe(updateMarker);
  }, [camera, cursor, chunks, livePosition]);

  const follow = hasCursor && props.follow === true;
  const subjectKey = isLive ? 'live' : JSON.stringify(subject);
  const { isAdjusted, markPanned, markZoomed, recenter } = useFraming(camera, { home, subjectKey, isLive, follow });

  const handlePan = useCallback(() => {
    markPanned();
    onPan?.();
  }, [markPanned, onPan]);
  const handleTap = useCallback(
    (position: Point, zoom: number) => {
      const index = findNearestIndex(chunks, position, touch.thumb / 2 / getWorldSize(zoom));
      if (index !== null) onPickPoint?.(index);
    },
    [chunks, onPickPoint],
  );
  const gesture = useMapGesture(camera, size, { onPan: handlePan, onZoom: markZoomed, onTap: handleTap });

  function handleZoomButton(levels: number) {
    markZoomed();
    scheduleOnUI(stepZoom, camera, levels);
  }

  const start = useMemo(() => getPositionAt(chunks, 0), [chunks]);
  const hasFinish = !isLive && chunks[chunks.length - 1].endIdx > 0;
  const finish = useMemo(() => (hasFinish ? getPositionAt(chunks, Infinity) : null), [hasFinish, chunks]);
  const isAtRest = !isLive && !follow && !isAdjusted && Math.abs(grid.zoom - home.zoom) < 0.01;
  const reservedAreas = useMemo(() => {
    const hiddenAreas = isAtRest ? listHiddenAreas(size).map((area) => unprojectViewBounds(home, size, area)) : [];
    return [...listMarkAreas(start, finish, grid.zoom), ...hiddenAreas];
  }, [isAtRest, home, size, start, finish, grid.zoom]);
  const [distanceGridOrigin] = useState<Point>(start ?? home);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          aria-busy={!layers.at(-1)?.isComplete}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {layers.map((layer) => (
            <TileLayer
              key={getLayoutKey(layer.grid)}
              camera={camera}
              layer={layer}
              distanceGridOrigin={distanceGridOrigin}
            />
          ))}
          <CameraLayer key={getLayoutKey(grid)} camera={camera} grid={grid}>
            {layers.length > 0 && (
              <LabelLayer grid={grid} cells={layers[0].cells} chunks={chunks} reservedAreas={reservedAreas} />
            )}
            {chunks.length > 0 && (
              <TrackLayer
                grid={grid}
                chunks={chunks}
                highlightChunks={highlightChunks}
                cursor={hasCursor ? cursor : null}
              />
            )}
          </CameraLayer>
          {start && <StartMark camera={camera} position={start} />}
          {finish && <FinishMark camera={camera} position={finish} />}
          {(hasCursor || isLive) && <Marker camera={camera} />}
        </View>
      </GestureDetector>
      <MapLegend grid={grid} layers={layers} />
      <MapControls
        size={size}
        zoom={grid.zoom}
        fullScreen={fullScreen}
        onZoom={handleZoomButton}
        onRecenter={isAdjusted ? recenter : null}
      />
    </>
  );
}

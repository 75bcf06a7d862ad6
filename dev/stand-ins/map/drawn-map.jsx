import { boundsOf } from '@staffetta/domain/geo';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { MapMarker } from '#src/components/map/map-marker.jsx';
import { anchorOf, COURSE_STROKES, fitPadding } from '#src/components/map/map-metrics.js';
import { useWords } from '#src/i18n/use-words.js';
import { useMapColors } from '#src/theme/map-colors.js';

import { STATIONS } from '../../demo/places.js';
import { useConditions } from '../../panel/use-conditions.js';
import { boundsIn, cameraOver, metresPerPixel, pixelOf, placeAt } from './camera.js';
import { Terrain } from './terrain.jsx';
import { pixelUnder, useGestures } from './use-gestures.js';
import './drawn-map.css';

const DEMO_REGION = boundsOf(Object.values(STATIONS));
const AT_REST_MS = 80;

function Overlays({ camera, circles, ground, lines }) {
  const pointsOf = (line) => line.map((place) => Object.values(pixelOf(camera, place))).join(' ');
  const course = lines.map((line) => `M${pointsOf(line)}`).join('');

  return (
    <svg aria-hidden>
      {circles.map(({ id, radiusM, ...place }) => {
        const { x, y } = pixelOf(camera, place);

        return (
          <circle
            key={id}
            cx={x}
            cy={y}
            fill={ground.zone}
            r={radiusM / metresPerPixel(camera)}
            stroke={ground.course}
          />
        );
      })}
      {COURSE_STROKES.map(({ color, width }) => (
        <path key={color} d={course} stroke={ground[color]} strokeWidth={width} />
      ))}
    </svg>
  );
}

function Pin({ camera, marker: { id, lat, lon, spokenLabel, ...look }, onPress }) {
  const { x, y } = pixelOf(camera, { lat, lon });

  if (x < 0 || y < 0 || x > camera.width || y > camera.height) return null;

  function press(event) {
    event.stopPropagation();
    onPress?.(id);
  }

  return (
    <div
      className="pin"
      style={{ left: x, top: y, translate: `-50% ${-100 * anchorOf(look).y}%`, zIndex: look.selected ? 1 : 0 }}
    >
      <div aria-hidden>
        <MapMarker {...look} />
      </div>
      <button aria-label={spokenLabel ?? look.label} type="button" onClick={press} />
    </div>
  );
}

function ScaleBar({ camera }) {
  const { format } = useWords();

  const longest = 110 * metresPerPixel(camera);
  const metres = [5, 2, 1]
    .map((digit) => digit * 10 ** Math.floor(Math.log10(longest)))
    .find((round) => round <= longest);

  return (
    <div aria-hidden className="scale" style={{ width: metres / metresPerPixel(camera) }}>
      {format.distance(metres)}
    </div>
  );
}

/** The `MapView` service with invented ground in place of Google's tiles. */
export function DrawnMap({ circles = [], insetTop, label, lines = [], markers = [], region, ...handlers }) {
  const ground = useMapColors();
  const { tiles } = useConditions();
  const frame = useRef(null);
  const [camera, setCamera] = useState(null);
  const gestures = useGestures(frame, setCamera);

  const { onLoaded, onMarkerPress, onPress, onRegionChange } = handlers;
  const reportLoaded = useEffectEvent(() => onLoaded?.());
  const reportRegion = useEffectEvent((shown) => onRegionChange?.(boundsIn(shown)));

  const layOut = useEffectEvent((refit) => {
    const size = { width: frame.current.clientWidth, height: frame.current.clientHeight };

    // A covered screen has no size. It is fitted when it shows again.
    if (size.height === 0) return refit && setCamera(null);
    if (camera && !refit) return setCamera((current) => ({ ...current, ...size }));

    const fitted = cameraOver(region ?? DEMO_REGION, size, fitPadding(insetTop));

    setCamera(fitted);
    reportRegion(fitted);
  });

  useLayoutEffect(() => void layOut(true), [region]);

  useLayoutEffect(() => {
    const observer = new ResizeObserver(() => layOut(false));

    observer.observe(frame.current);

    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => camera && reportRegion(camera), AT_REST_MS);

    return () => clearTimeout(timer);
  }, [camera]);

  useEffect(() => void (tiles && reportLoaded()), [tiles]);

  return (
    <div
      ref={frame}
      aria-label={label}
      className="drawn-map"
      role="group"
      style={{ background: ground.land }}
      onClick={(event) => onPress?.(placeAt(camera, pixelUnder(event)))}
      {...gestures}
    >
      {camera ? (
        <>
          {tiles ? <Terrain camera={camera} ground={ground} /> : null}
          <Overlays camera={camera} circles={circles} ground={ground} lines={lines} />
          <ScaleBar camera={camera} />
          {markers.map((marker) => (
            <Pin key={marker.id} camera={camera} marker={marker} onPress={onMarkerPress} />
          ))}
        </>
      ) : null}
    </div>
  );
}

import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMap, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { MapMarker } from '#src/components/map/map-marker.jsx';
import { anchorOf, COURSE_STROKES, fitPadding } from '#src/components/map/map-metrics.js';
import { useLasting } from '#src/hooks/use-lasting.js';
import { useMapColors } from '#src/theme/map-colors.js';
import { useColors } from '#src/theme/use-colors.js';

const DRAWN_WITHIN_MS = 600;

const coordinateOf = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

const boundsOfRegion = ({ latitude, latitudeDelta, longitude, longitudeDelta }) => ({
  south: latitude - latitudeDelta / 2,
  west: longitude - longitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
  east: longitude + longitudeDelta / 2,
});

// Android reads `userInterfaceStyle` once, while a style of our own follows the phone into the night.
const styleOf = (ground, colors) => [
  { elementType: 'geometry', stylers: [{ color: ground.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.secondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: ground.land }] },
  { featureType: 'landscape.man_made', elementType: 'geometry.stroke', stylers: [{ color: ground.contour }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: ground.road }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: ground.water }] },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
];

/** While it tracks changes, the library takes a marker's picture again and again, which drains the battery. */
function StillMarker({ lat, lon, look, onPress, spokenLabel }) {
  const isDrawn = useLasting(true, DRAWN_WITHIN_MS);

  return (
    <Marker
      accessibilityLabel={spokenLabel ?? look.label}
      anchor={anchorOf(look)}
      coordinate={coordinateOf({ lat, lon })}
      tracksViewChanges={!isDrawn}
      zIndex={look.selected ? 1 : 0}
      onPress={onPress}
    >
      <MapMarker {...look} />
    </Marker>
  );
}

const CourseLine = memo(function CourseLine({ line }) {
  const ground = useMapColors();

  const coordinates = line.map(coordinateOf);

  return COURSE_STROKES.map(({ color, width }, layer) => (
    <Polyline key={color} coordinates={coordinates} strokeColor={ground[color]} strokeWidth={width} zIndex={layer} />
  ));
});

export function GoogleMap({ circles = [], insetTop, label, lines = [], markers = [], region, ...handlers }) {
  const colors = useColors();
  const ground = useMapColors();
  const map = useRef(null);
  const hasFitted = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const mapStyle = useMemo(() => styleOf(ground, colors), [colors, ground]);

  useEffect(() => {
    // Android throws when asked to fit a map that has no size yet.
    if (!isReady || !hasSize || !region) return;

    const corners = [
      { latitude: region.south, longitude: region.west },
      { latitude: region.north, longitude: region.east },
    ];

    map.current.fitToCoordinates(corners, { animated: hasFitted.current, edgePadding: fitPadding(insetTop) });
    hasFitted.current = true;
  }, [hasSize, insetTop, isReady, region]);

  const { onLoaded, onMarkerPress, onPress, onRegionChange } = handlers;
  const press = ({ nativeEvent: { coordinate } }) => onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });

  return (
    <NativeMap
      ref={map}
      accessibilityLabel={label}
      customMapStyle={mapStyle}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      provider={PROVIDER_GOOGLE}
      rotateEnabled={false}
      style={styles.map}
      toolbarEnabled={false}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
      onMapLoaded={() => onLoaded?.()}
      onMapReady={() => setIsReady(true)}
      onPoiClick={press}
      onPress={press}
      onRegionChangeComplete={(shown) => onRegionChange?.(boundsOfRegion(shown))}
    >
      {lines.map((line, index) => (
        <CourseLine key={index} line={line} />
      ))}
      {circles.map((circle) => (
        <Circle
          key={circle.id}
          center={coordinateOf(circle)}
          fillColor={ground.zone}
          radius={circle.radiusM}
          strokeColor={ground.course}
        />
      ))}
      {markers.map(({ id, lat, lon, spokenLabel, ...look }) => (
        // A new look needs a new picture; a move does not.
        <StillMarker
          key={JSON.stringify([id, look])}
          lat={lat}
          lon={lon}
          look={look}
          spokenLabel={spokenLabel}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </NativeMap>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });

import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

import { MapMarker } from '#src/components/map/map-marker.jsx';

/** A `MapView` whose tiles never come. Its props are on the element that `label` names, and each marker is a button. */
export function MapWithoutTiles({ label, onMarkerPress, ...props }) {
  return (
    <View aria-label={label} {...props}>
      {props.markers?.map((marker) => (
        <Pressable
          key={marker.id}
          aria-label={marker.spokenLabel ?? marker.label}
          role="button"
          onPress={() => onMarkerPress?.(marker.id)}
        >
          <MapMarker {...marker} />
        </Pressable>
      ))}
    </View>
  );
}

export function PlainMap(props) {
  const load = useEffectEvent(() => props.onLoaded?.());

  useEffect(() => void load(), []);

  return <MapWithoutTiles {...props} />;
}

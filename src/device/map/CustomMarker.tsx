import { useImperativeHandle, useRef, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { Callout, Marker, type LatLng, type MapMarker } from 'react-native-maps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export interface CustomMarkerHandle {
  showCallout(): void;
}

interface CustomMarkerProps extends PropsWithChildren {
  ref?: Ref<CustomMarkerHandle>;
  coordinate: LatLng;
  label: string;
  /** Read by the clustering library, which reports it for each marker of a pressed cluster. */
  identifier?: string;
  /** Read by the clustering library: false exempts this marker. */
  cluster?: boolean;
  zIndex?: number;
  callout?: ReactElement;
  onPress?(): void;
  onCalloutPress?(): void;
  onLayout?(): void;
}

/** Android draws a marker and its callout as bitmaps, so the marker is redrawn once after layout and then left alone. */
export function CustomMarker(props: CustomMarkerProps): ReactElement {
  const { ref, coordinate, label, zIndex, callout, onPress, onCalloutPress, onLayout, children } = props;
  const marker = useRef<MapMarker>(null);
  useImperativeHandle(ref, () => ({ showCallout: () => marker.current?.showCallout() }), []);

  function handleLayout(): void {
    marker.current?.redraw();
    onLayout?.();
  }

  return (
    <Marker
      ref={marker}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={false}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <View collapsable={false} onLayout={handleLayout}>
        {children}
      </View>
      {callout && (
        <Callout tooltip onPress={onCalloutPress}>
          {callout}
        </Callout>
      )}
    </Marker>
  );
}

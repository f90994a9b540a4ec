import { useImperativeHandle, useRef, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { Callout, Marker, type CalloutPressEvent, type LatLng, type MapMarker } from 'react-native-maps';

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
  /** Read by the clustering library: false exempts this marker. True would make it an empty cluster. */
  cluster?: false;
  /** Android reads it only on mount. */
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

  function handleCalloutPress(event: CalloutPressEvent): void {
    // The event would otherwise bubble to the marker's own `onPress`.
    event.stopPropagation();
    onCalloutPress?.();
  }

  return (
    <Marker
      ref={marker}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={false}
      // The native marker's accessible name. Without a callout, a title would open the default bubble.
      title={callout ? label : undefined}
      onPress={onPress}
    >
      <View accessible role="button" aria-label={label} collapsable={false} onLayout={handleLayout}>
        {children}
      </View>
      {callout && (
        <Callout tooltip onPress={handleCalloutPress}>
          {callout}
        </Callout>
      )}
    </Marker>
  );
}

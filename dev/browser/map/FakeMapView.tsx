import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapPin, MapViewProps } from '../../../src/presentation/map/mapTypes';
import { fitCamera, panCamera, projectPoint, zoomCamera, type Camera, type Size } from './camera';
import { MAP_COLORS, SchematicBackground } from './SchematicBackground';
import { useClusters } from './useClusters';

const WHEEL_ZOOM_RATE = 0.002;

function SizedMap({ size, ...map }: MapViewProps & { size: Size }): ReactElement {
  const { region, pins, selectedPinId, isInteractive } = map;
  // A gesture or a tap holds until the app passes another region or selects another pin.
  const [movedCamera, setMovedCamera] = useState<{ region: MapViewProps['region']; camera: Camera } | null>(
    null,
  );
  const [tap, setTap] = useState<{ selectedPinId?: string; pinId: string | null } | null>(null);
  const camera = movedCamera?.region === region ? movedCamera.camera : fitCamera(region, size);
  const groups = useClusters(pins, selectedPinId, map.isClustered, camera, size);
  const openPinId = tap && tap.selectedPinId === selectedPinId ? tap.pinId : selectedPinId;
  const openPin = groups.find((group) => group.pins.length === 1 && group.pins[0]?.id === openPinId)?.pins[0];
  const moveCamera = (nextCamera: Camera): void => setMovedCamera({ region, camera: nextCamera });
  const { control, label } = MAP_COLORS[map.colorScheme];

  function pressPin(pin: MapPin): void {
    setTap({ selectedPinId, pinId: pin.id });
    map.onPinPress?.(pin);
  }

  return (
    <div
      className="fake-map"
      data-testid="map"
      inert={!isInteractive}
      onPointerMove={(event) =>
        event.buttons === 1 && moveCamera(panCamera(camera, event.movementX, event.movementY))
      }
      onWheel={(event) => moveCamera(zoomCamera(camera, Math.exp(-event.deltaY * WHEEL_ZOOM_RATE)))}
    >
      <div style={{ inset: 0 }} onClick={() => setTap({ selectedPinId, pinId: null })}>
        <SchematicBackground {...map} camera={camera} size={size} />
      </div>
      {groups.map((group) => {
        const [pin] = group.pins;
        const isCluster = group.pins.length > 1;
        return (
          pin && (
            <button
              key={pin.id}
              className="fake-map-marker"
              style={projectPoint(group, camera, size)}
              aria-label={isCluster ? map.getClusterLabel(group.pins.length) : pin.title}
              onClick={() =>
                isCluster
                  ? map.onClusterPress?.(pins.filter((candidate) => group.pins.includes(candidate)))
                  : pressPin(pin)
              }
            >
              {isCluster ? map.renderCluster(group.pins.length) : map.renderPin(pin)}
            </button>
          )
        );
      })}
      {openPin && map.renderCallout && (
        <button
          className="fake-map-callout"
          data-testid="callout"
          style={projectPoint(openPin, camera, size)}
          onClick={() => map.onCalloutPress(openPin)}
        >
          {map.renderCallout(openPin)}
        </button>
      )}
      {isInteractive && (
        <div className="fake-map-zoom" style={{ color: label }}>
          <button
            aria-label="Zoom in"
            style={{ background: control }}
            onClick={() => moveCamera(zoomCamera(camera, 2))}
          >
            +
          </button>
          <button
            aria-label="Zoom out"
            style={{ background: control }}
            onClick={() => moveCamera(zoomCamera(camera, 0.5))}
          >
            −
          </button>
        </div>
      )}
    </div>
  );
}

/** A fake of the phone's map. It fetches no tiles. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A hidden screen reports no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width * layout.height > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

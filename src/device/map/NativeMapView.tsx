import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import type { MapPin, MapViewProps } from '../../presentation/map/mapTypes';
import { CustomMarker, type CustomMarkerHandle } from './CustomMarker';
import { convertToLatLng, convertToNativeRegion } from './nativeCoordinates';
import { RouteLine } from './RouteLine';

const CLUSTER_RADIUS = 44;

// The library's own types leave these two GeoJSON shapes out.
interface ClusterFeature {
  id: number;
  geometry: { coordinates: [lng: number, lat: number] };
  properties: { point_count: number };
  onPress(): void;
}
interface PinFeature {
  properties: { identifier: string };
}

/** Android reads the map's colour scheme only on mount, so a change of scheme mounts a new map. */
export function NativeMapView(props: MapViewProps): ReactElement {
  return <FixedSchemeMapView key={props.colorScheme} {...props} />;
}

function FixedSchemeMapView(props: MapViewProps): ReactElement {
  const { region, animationMs, pins, selectedPinId, route, routeColor, isInteractive } = props;
  const { renderPin, renderCallout, onPinPress, onCalloutPress } = props;
  const map = useRef<MapView>(null);
  const selectedMarker = useRef<CustomMarkerHandle>(null);
  const hasPositionedCamera = useRef(false);
  const isCalloutPending = useRef(true);
  const [initialRegion] = useState(() => convertToNativeRegion(region));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    // The first move corrects Android, which guesses the zoom of `initialRegion` before layout.
    map.current?.animateToRegion(
      convertToNativeRegion(region),
      hasPositionedCamera.current ? animationMs : 0,
    );
    hasPositionedCamera.current = true;
    isCalloutPending.current = true;
    selectedMarker.current?.showCallout();
  }, [isReady, region, animationMs]);

  // Apple Maps opens a callout only for a marker in view, so it is opened again once the camera arrives.
  function handleCameraIdle(): void {
    if (isCalloutPending.current) selectedMarker.current?.showCallout();
    cancelPendingCallout();
  }

  function cancelPendingCallout(): void {
    isCalloutPending.current = false;
  }

  // The library rebuilds its index whenever its children change, and finds only direct children.
  const children = useMemo(() => {
    function createMarker(pin: MapPin): ReactElement {
      const isSelected = pin.id === selectedPinId;
      return (
        <CustomMarker
          // A marker's bitmap does not follow its content, so a change of look or z-index needs a new marker.
          key={[pin.id, pin.icon, pin.tone, pin.badge, pin.isApproximate, isSelected].join()}
          ref={isSelected ? selectedMarker : undefined}
          identifier={pin.id}
          coordinate={convertToLatLng(pin)}
          label={pin.title}
          cluster={isSelected ? false : undefined}
          zIndex={isSelected ? 1 : 0}
          callout={isInteractive ? renderCallout?.(pin) : undefined}
          onPress={() => onPinPress?.(pin)}
          onCalloutPress={() => onCalloutPress(pin)}
          onLayout={isSelected ? () => selectedMarker.current?.showCallout() : undefined}
        >
          {renderPin(pin)}
        </CustomMarker>
      );
    }
    const routeLine = route && <RouteLine key="route" route={route} color={routeColor} />;
    return [...pins.map(createMarker), routeLine];
  }, [
    pins,
    selectedPinId,
    route,
    routeColor,
    isInteractive,
    renderPin,
    renderCallout,
    onPinPress,
    onCalloutPress,
  ]);

  function renderCluster({ id, geometry, properties, onPress }: ClusterFeature): ReactElement {
    const [lng, lat] = geometry.coordinates;
    const pinCount = properties.point_count;
    return (
      <CustomMarker
        key={['cluster', id, pinCount].join()}
        coordinate={convertToLatLng({ lat, lng })}
        label={props.getClusterLabel(pinCount)}
        onPress={onPress}
      >
        {props.renderCluster(pinCount)}
      </CustomMarker>
    );
  }

  function handleClusterPress(_cluster: unknown, features: unknown[] = []): void {
    const pinIds = new Set((features as PinFeature[]).map((feature) => feature.properties.identifier));
    props.onClusterPress?.(pins.filter((pin) => pinIds.has(pin.id)));
  }

  return (
    <ClusteredMapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={props.colorScheme}
      showsUserLocation={props.userPosition !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      clusteringEnabled={props.isClustered}
      radius={CLUSTER_RADIUS}
      animationEnabled={false}
      spiralEnabled={false}
      preserveClusterPressBehavior
      renderCluster={renderCluster}
      onClusterPress={handleClusterPress}
      onMarkerPress={cancelPendingCallout}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleCameraIdle}
    >
      {children}
    </ClusteredMapView>
  );
}

import type { ReactElement } from 'react';
import type { Target } from '../../core/content/contentSchema';
import type { Coordinates } from '../../core/geo/coordinates';
import type { MapRegion } from '../../core/geo/mapRegion';
import type { RecordStyle } from '../theme/recordStyles';

export interface MapPin extends Coordinates, RecordStyle {
  id: string;
  title: string;
  subtitle?: string;
  /** The record that the callout opens. */
  target?: Target;
  /** Drawn as an area, so that it does not look like an address. */
  isApproximate?: boolean;
  /** Replaces the icon: the number of a journey's stop. */
  badge?: string;
}

/** The contract between the screens and a map implementation. */
export interface MapViewProps {
  /** The camera moves whenever this is a different object. */
  region: MapRegion;
  animationMs: number;
  pins: MapPin[];
  /** This pin is never clustered, and its callout is opened. */
  selectedPinId?: string;
  isClustered: boolean;
  /** False for a small map that ignores gestures. */
  isInteractive: boolean;
  /** Joined by straight dashed lines. */
  route?: Coordinates[];
  routeColor: string;
  /** Null unless the phone has a live fix. */
  userPosition: Coordinates | null;
  colorScheme: 'light' | 'dark';
  renderPin(pin: MapPin): ReactElement;
  renderCluster(pinCount: number): ReactElement;
  /** Omitted where pins have no callout. */
  renderCallout?(pin: MapPin): ReactElement;
  getClusterLabel(pinCount: number): string;
  onPinPress?(pin: MapPin): void;
  onCalloutPress(pin: MapPin): void;
  /** Receives the cluster's pins in the order of `pins`. */
  onClusterPress?(pins: MapPin[]): void;
}

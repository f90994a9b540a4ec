import { createContext, useContext, type ComponentType } from 'react';
import type { Repositories } from '../domain/repositories';
import type { DeviceServices } from '../domain/services/deviceServices';
import type { PublisherApi } from '../domain/services/publisherApi';
import type { MapViewProps } from './map/mapTypes';

/** What an entry point passes to `App`. */
export interface Services extends DeviceServices {
  MapView: ComponentType<MapViewProps>;
}

/** The services, and what `App` builds from them. */
export interface Dependencies extends Services {
  api: PublisherApi;
  repositories: Repositories;
}

export const DependencyContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependencyContext);
  if (!dependencies) throw new Error('useDependencies requires a DependencyContext ancestor');
  return dependencies;
}

import { createDeviceSimulator, type DeviceSimulator, type DeviceState } from '../fakes/deviceSimulator';

export const DEVICE_STATE_KEY = 'simulated_device';

declare global {
  interface Window {
    /** Lets tests, and the app's frame, reach the simulated phone. */
    deviceSimulator?: DeviceSimulator;
  }
}

/** The app's frame shares the control panel's simulator. Its state survives a reload. */
export function getBrowserSimulator(): DeviceSimulator {
  const parentSimulator = window.parent.deviceSimulator;
  if (parentSimulator) {
    return {
      ...parentSimulator,
      subscribe(onChange) {
        const unsubscribe = parentSimulator.subscribe(onChange);
        // The parent outlives a reload of this frame.
        window.addEventListener('pagehide', unsubscribe);
        return unsubscribe;
      },
    };
  }
  const storedState = JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') as Partial<DeviceState>;
  const simulator = createDeviceSimulator({ languageCode: navigator.language.slice(0, 2), ...storedState });
  simulator.subscribe(() => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(simulator.getState())));
  window.deviceSimulator = simulator;
  return simulator;
}

declare module 'magvar' {
  /** Evaluates the World Magnetic Model now. `declination` is in degrees east; `f` is the strength in nT. */
  export function magneticField(latitude: number, longitude: number): { declination: number; f: number };
}

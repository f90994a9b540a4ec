import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Coordinates with the IANA time zone in which dates and times are shown. */
export interface ZonedCoordinates extends Coordinates {
  tz: string;
}

export const KAABA_COORDINATES: Coordinates = { lat: 21.4225, lng: 39.8262 };

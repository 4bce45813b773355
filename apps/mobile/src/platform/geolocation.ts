export interface Position {
  latitude: number;
  longitude: number;
}

export const POSITION_OPTIONS = { timeout: 8000, maximumAge: 60_000 };

export interface Geolocation {
  /** Resolves with null if the user denies access or the device finds no position in time. */
  getPosition(): Promise<Position | null>;
}

import type { Coordinate } from './geodesy';

/** An unknown value is null. */
export interface TrackPoint extends Coordinate {
  /** Unix time of the GPS fix. */
  timestampMs: number;
  /** Above mean sea level. */
  altM: number | null;
  accuracyM: number | null;
  /** The receiver's speed in m/s. */
  speedMs: number | null;
}

/** A position as the phone reports it, before the recorder keeps or drops it. */
export interface Fix extends TrackPoint {
  /** Direction of travel, clockwise from true north. */
  courseDeg: number | null;
}

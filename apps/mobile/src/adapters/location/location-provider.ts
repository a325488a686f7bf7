export type PositionFailure = 'denied' | 'timeout' | 'unavailable';

export type PositionResult =
  { status: 'found'; coordinates: { lat: number; lon: number } } | { status: PositionFailure };

export interface LocationProvider {
  /** Asks for permission if needed and reads one coarse position. Never rejects. */
  requestPosition: () => Promise<PositionResult>;
}

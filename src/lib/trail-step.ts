/** One entry of the history that back and forward walk through. */
export interface TrailStep {
  /** Tells two visits to one path apart. */
  key: string;
  path: string;
}

export type TrailDirection = -1 | 1;

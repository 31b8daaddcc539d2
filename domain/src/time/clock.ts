/** The source of the current time. Tests and the preview inject their own. */
export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

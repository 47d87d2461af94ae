/** The time that every rule is judged by. */
export interface Clock {
  now(): Date;
}

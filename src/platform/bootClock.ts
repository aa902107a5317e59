export interface BootClock {
  /** Time since the device booted. It includes sleep and ignores changes to the wall clock. */
  getElapsedMs(): number;
}

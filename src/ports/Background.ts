export interface Background {
  /**
   * Lets `work` go on after the app leaves the screen, as far as the system
   * allows. It holds the device awake, so `work` must never wait for the user.
   */
  keepWorking<T>(work: () => Promise<T>): Promise<T>;
}

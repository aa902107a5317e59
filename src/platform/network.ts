export interface NetworkMonitor {
  /** Reports whether the device has a network link. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

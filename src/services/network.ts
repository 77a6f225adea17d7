export interface NetworkService {
  /** Reads the system's connection state and sends no request. */
  isOnline(): Promise<boolean>;
  /** Returns the unsubscribe function. */
  subscribeToConnection(listener: (isOnline: boolean) => void): () => void;
}

export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline` changes. Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

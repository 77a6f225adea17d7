export interface SetItem {
  /** Distinguishes repeats of one move within a set. */
  id: string;
  moveId: string;
}

export interface MoveSet {
  id: string;
  name: string;
  coverPath?: string;
  notes: string;
  suggestedMusic: string;
  startBpm?: number;
  /** In playing order. */
  items: SetItem[];
  createdAt: string;
}

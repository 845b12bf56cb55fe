export interface Traveler {
  id: string;
  createdAt: string;
  /** The name that the user typed. Without one, the name comes from the traveler's passport. */
  typedName: string | null;
}

/** A file whose size can be checked before it is read. */
export interface PickedFile {
  size: number;
  read(): Promise<Uint8Array>;
  /** Lets go of the app's copy. */
  release(): void;
}

export type Release = () => void;

/** The folder that holds the projects. Paths are relative to it and use `/`. */
export interface FileStore {
  /** Null when there is no such file. */
  readText(path: string): Promise<string | null>;
  readBytes(path: string): Promise<Uint8Array | null>;
  /** Makes the folders it needs. If it is cut off, part of the file may be left. */
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** Within one folder. On a phone it first deletes what is at `to`, and may be cut off there. */
  move(from: string, to: string): Promise<void>;
  /** A file, or a folder with all it holds. Nothing to remove is no error. */
  remove(path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** The names in a folder; none when there is no such folder. */
  list(path: string): Promise<string[]>;
  /** An address that expo-image can show. */
  uri(path: string): Promise<string>;
  /** Null when the system does not say. */
  freeBytes(): Promise<number | null>;
  /** Null while someone else, such as another browser tab, holds the name. */
  lock(name: string): Promise<Release | null>;
}

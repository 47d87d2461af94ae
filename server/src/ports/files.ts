/** Private storage for photos and documents. A key looks like `photos/3f9c/card.webp`. */
export interface FileStore {
  /** Replaces whatever the key held. */
  put(key: string, bytes: Buffer, contentType: string): Promise<void>;
  /** Null when the key holds nothing. */
  get(key: string): Promise<Buffer | null>;
  /** The keys in a folder, such as `journal/`, that sort after a text. They come in order. */
  list(folder: string, after: string): Promise<string[]>;
  /** Also succeeds when the key holds nothing. */
  remove(key: string): Promise<void>;
}

/** What the app needs from its platform. Each entry point supplies its own. */
export interface Devices {
  storage: KeyValueStorage;
  secrets: SecretStorage;
  files: FilePicker;
  sharing: Sharing;
  openCatalogueDatabase: () => Promise<CatalogueDatabase>;
  /** Deletes picked and shared files and cached covers, when a member signs out. */
  clearCaches: () => Promise<void>;
  createUuid: () => string;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Returns `[key, value]` pairs in key order. */
  listItems(prefix: string): Promise<[string, string][]>;
  /** Writes all items in one transaction, in call order. Null deletes a key. */
  writeItems(items: [key: string, value: string | null][]): Promise<void>;
  deleteItems(prefix: string): Promise<void>;
}

/** For small values. Keys may hold only letters, digits, `.`, `-` and `_`. */
export interface SecretStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the member cancels. */
  pickFile(): Promise<PickedFile | null>;
}

interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface Sharing {
  /** Opens the share sheet. A browser without one downloads the file. */
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the share sheet. A browser without one copies the text. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  copyText(text: string): Promise<void>;
}

export interface CatalogueDatabase {
  selectRows<Row>(sql: string, parameters: (string | number)[]): Promise<Row[]>;
}

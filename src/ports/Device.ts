/** Facts that hold for one run of the app. */
export interface Device {
  name: string;
  cores: number;
  /** Kept out of backups. It moves between runs, so never store it. */
  dataFolder: string;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}

/** Text under a key: the keychain for secrets, plain storage for settings. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

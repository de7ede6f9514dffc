export interface ShareSession {
  enabled: boolean;
  /** Empty while sharing is off. */
  pairingCode: string;
  codeExpiresAt: string | null;
  /** Against this code, by all peers together. */
  wrongAttempts: number;
  peers: Peer[];
  sheetIds: string[];
  /** Whatever is in one of these is shared too. */
  folderIds: string[];
}

export interface Peer {
  id: string;
  name: string;
  pairedAt: string;
  /** Where it paired from. */
  address: string;
  /** SHA-256, in hexadecimal. The token itself is never stored. */
  tokenHash: string;
}

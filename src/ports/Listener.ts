/** A TCP listener for sharing. Everything above bytes is the core's. */
export interface Listener {
  /** Port 0 takes any free one. */
  listen(port: number, events: ListenerEvents): Promise<OpenPort>;
}

export interface ListenerEvents {
  onPeer(socket: PeerSocket): void;
  /** This device's address on its network, now and whenever it changes. */
  onAddress(address: string | null): void;
  /** The system may have taken the port back, so it must be opened again. */
  onLost(): void;
}

export interface OpenPort {
  port: number;
  close(): Promise<void>;
}

export interface PeerSocket {
  remoteAddress: string;
  /** Must be called within `onPeer`, or the first bytes may be missed. */
  read(onData: (bytes: Uint8Array) => void, onClose: () => void): Promise<void>;
  /**
   * Resolves once the system has taken the bytes, so a slow peer slows the
   * writer. It may never settle if the socket closes first.
   */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

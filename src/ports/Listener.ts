/** A TCP listener for sharing. Everything above bytes is the core's. */
export interface Listener {
  /** This device's addresses on its networks. */
  addresses(): Promise<string[]>;
  /** Port 0 takes any free one. */
  listen(port: number, onPeer: (socket: PeerSocket) => void): Promise<OpenPort>;
}

export interface OpenPort {
  port: number;
  close(): Promise<void>;
}

export interface PeerSocket {
  remoteAddress: string;
  /** Nothing is read from the peer until this is called. */
  read(onData: (bytes: Uint8Array) => void, onClose: () => void): Promise<void>;
  write(bytes: Uint8Array): Promise<void>;
  end(): Promise<void>;
  destroy(): Promise<void>;
}

export interface ShareSession {
  enabled: boolean;
  pairingCode: string;
  peers: { name: string; pairedAt: string }[];
}

export type CloudProvider = 's3' | 'gcs' | 'azure';

export interface CloudConnection {
  id: string;
  provider: CloudProvider;
  label: string;
  region: string | null;
  /** Empty when the connection starts from the list of buckets. */
  bucket: string;
  /** The keychain key of the credentials. */
  secretRef: string;
}

export const PROVIDERS = ['s3', 'gcs', 'azure'] as const;

export const PROVIDER_LOOKS = {
  s3: { icon: 'aws', tone: 'violet' },
  gcs: { icon: 'google-cloud', tone: 'success' },
  azure: { icon: 'microsoft-azure', tone: 'primary' },
} as const;

export type Tier = 'free' | 'pro' | 'unlimited';

export interface Entitlement {
  tier: Tier;
  /** Null on the free tier. */
  source: 'trial' | 'yearly' | 'lifetime' | 'family' | null;
  expiresAt: string | null;
}

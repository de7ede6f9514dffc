import type { ProductId } from '../../ports/Billing';
import type { Entitlement, Tier } from '../../ports/records/plan';

export type ProFeature = 'ask' | 'cloud' | 'sharing' | 'model';

export type PlanNeed =
  { feature: ProFeature } | { bytes: number; name: string };

/** Each includes all that the ones before it do. */
export const TIERS: Tier[] = ['free', 'pro', 'unlimited'];

export const SIZE_LIMITS: Record<Tier, number> = {
  free: 150_000_000,
  pro: 1_000_000_000,
  unlimited: Infinity,
};

export const PRODUCT_TIERS: Record<ProductId, Tier> = {
  pro_yearly: 'pro',
  pro_lifetime: 'pro',
  unlimited: 'unlimited',
};

export const FREE: Entitlement = {
  tier: 'free',
  source: null,
  expiresAt: null,
};

/** The one function that decides what a plan permits. */
export function tierAllows(tier: Tier, need: PlanNeed): boolean {
  return 'bytes' in need ? need.bytes <= SIZE_LIMITS[tier] : tier !== 'free';
}

export function isSubscribed({ source }: Entitlement): boolean {
  return source === 'trial' || source === 'yearly';
}

/** Whether buying the product would give its owner anything more. */
export function isUpgrade(id: ProductId, owned: Entitlement): boolean {
  return (
    TIERS.indexOf(PRODUCT_TIERS[id]) > TIERS.indexOf(owned.tier) ||
    (id === 'pro_lifetime' && isSubscribed(owned))
  );
}

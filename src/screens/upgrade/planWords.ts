import { format } from 'date-fns/format';
import { formatSize } from '../../core/common/format';
import {
  isSubscribed,
  SIZE_LIMITS,
  tierAllows,
  type PlanNeed,
} from '../../core/plans/tiers';
import { t } from '../../i18n';
import type { Product } from '../../ports/Billing';
import type { Entitlement, Tier } from '../../ports/records/plan';

export function describeLimit(tier: Tier): string {
  return tier === 'unlimited'
    ? t('plans.anySize')
    : t('plans.upTo', { size: formatSize(SIZE_LIMITS[tier]) });
}

export function describeEntitlement({
  tier,
  source,
  expiresAt,
}: Entitlement): string {
  if (!source || source === 'lifetime') {
    return describeLimit(tier);
  }

  const words = t(`plans.source.${source}`);
  return expiresAt
    ? t('plans.source.until', {
        source: words,
        date: format(expiresAt, 'd MMM yyyy'),
      })
    : words;
}

/** Why Upgrade is open. */
export function describeNeed(need: PlanNeed | null, tier: Tier) {
  if (!need) {
    return {
      title: t(`plans.pitch.${tier}.title`),
      message: t(`plans.pitch.${tier}.message`),
    };
  }
  if ('feature' in need) {
    return {
      title: t(`plans.need.${need.feature}.title`),
      message: t(`plans.need.${need.feature}.message`),
    };
  }

  const needed = tierAllows('pro', need) ? 'pro' : 'unlimited';
  const facts = {
    name: need.name,
    size: formatSize(need.bytes),
    limit: formatSize(SIZE_LIMITS[tier]),
    current: t(`plans.tier.${tier}`),
  };

  return {
    title: t('plans.need.size.title', { tier: t(`plans.tier.${needed}`) }),
    message:
      facts.size === facts.limit
        ? t('plans.need.size.justOver', facts)
        : t('plans.need.size.message', facts),
  };
}

/** The buy button's label, and the terms that stand below it. */
export function describeOffer(
  { id, price, trialDays }: Product,
  entitlement: Entitlement,
) {
  if (id !== 'pro_yearly') {
    return {
      label: t('plans.buy.once', { name: t(`plans.product.${id}`), price }),
      terms: t(
        isSubscribed(entitlement)
          ? 'plans.terms.stillSubscribed'
          : 'plans.terms.once',
      ),
    };
  }
  if (trialDays) {
    return {
      label: t('plans.buy.trial', { count: trialDays }),
      terms: t('plans.terms.trial', { count: trialDays, price }),
    };
  }
  return {
    label: t('plans.buy.subscribe', { price }),
    terms: t('plans.terms.subscribe'),
  };
}

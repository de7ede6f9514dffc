import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { PRODUCT_TIERS } from '../../core/plans/tiers';
import type { ProductId } from '../../ports/Billing';

/** Calls to the store that the user starts. Failures land in `plan.storeError`. */
export function useCheckout() {
  const { t } = useTranslation();
  const { plans, ports } = useServices();
  const toast = useToast();
  const [busy, setBusy] = useState<'buying' | 'restoring' | null>(null);

  async function buy(id: ProductId) {
    setBusy('buying');
    const outcome = await plans.purchase(id);
    setBusy(null);

    if (outcome === 'purchased') {
      toast.show(
        t('plans.welcome', { tier: t(`plans.tier.${PRODUCT_TIERS[id]}`) }),
      );
    }
  }

  async function restore() {
    setBusy('restoring');
    const restored = await plans.restore();
    setBusy(null);

    if (restored?.tier === 'free') {
      toast.show(t('plans.nothingToRestore'), { tone: 'primary' });
    } else if (restored) {
      toast.show(
        t('plans.restored', { tier: t(`plans.tier.${restored.tier}`) }),
      );
    }
  }

  return {
    busy,
    buy,
    restore,
    manage: () => ports.billing.manageSubscription().catch(toast.error),
  };
}

import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import type { ProFeature } from '../core/plans/tiers';
import { usePlanAllows } from '../hooks/usePlanAllows';
import { Badge } from './Badge';
import { EmptyState } from './EmptyState';

/** Marks a feature that the user's plan lacks. */
export function ProBadge({ feature }: { feature: ProFeature }) {
  const { t } = useTranslation();

  return usePlanAllows({ feature }) ? null : (
    <Badge icon="lock" label={t('plans.tier.pro')} />
  );
}

export function LockedState({ feature }: { feature: ProFeature }) {
  const { t } = useTranslation();
  const { plans } = useServices();

  return (
    <EmptyState
      icon="lock-outline"
      title={t(`plans.need.${feature}.title`)}
      message={t(`plans.need.${feature}.message`)}
      action={{
        label: t('plans.seePlans'),
        onPress: () => plans.require({ feature }),
      }}
    />
  );
}

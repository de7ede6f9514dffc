import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  HeroCard,
  IconButton,
  Row,
  RowGroup,
  Screen,
  SkeletonList,
  Spinner,
  Stack,
  Text,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import { userMessage } from '../../core/common/errors';
import { isUpgrade, PRODUCT_TIERS, tierAllows } from '../../core/plans/tiers';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/hooks';
import type { Product, ProductId } from '../../ports/Billing';
import { useAppSelector } from '../../redux/store';
import { describeEntitlement, describeNeed, describeOffer } from './planWords';
import { ProductCard } from './ProductCard';
import { TierTable } from './TierTable';
import { useCheckout } from './useCheckout';

export function UpgradeScreen() {
  const { t } = useTranslation();
  const { plans } = useServices();
  const navigation = useAppNavigation();
  const { entitlement, blocked, pending, storeError } = useAppSelector(
    state => state.plan,
  );
  const { busy, buy, restore, manage } = useCheckout();

  const products = useQuery(useCallback(() => plans.products(), [plans]));
  const [chosenId, setChosenId] = useState<ProductId>();

  const covers = ({ id }: Product) =>
    !blocked || tierAllows(PRODUCT_TIERS[id], blocked);
  const offered = (products.data ?? []).filter(({ id }) =>
    isUpgrade(id, entitlement),
  );
  const chosen =
    offered.filter(covers).find(({ id }) => id === chosenId) ??
    offered.find(covers);
  const offer = chosen && describeOffer(chosen, entitlement);

  const { tier } = entitlement;
  const canUpgrade = tier !== 'unlimited';
  const failure =
    storeError ??
    (canUpgrade && !!products.error && userMessage(products.error));

  useEffect(() => () => plans.decline(), [plans]);

  function retry() {
    products.retry();
    void plans.refresh();
  }

  const footer = (failure || pending || offer) && (
    <>
      {!!failure && (
        <Banner
          tone="danger"
          title={failure}
          message={t('plans.store.unchanged', {
            tier: t(`plans.tier.${tier}`),
          })}
          action={
            offer ? undefined : { label: t('common.retry'), onPress: retry }
          }
        />
      )}
      {pending && (
        <Banner
          tone="warning"
          icon="clock-outline"
          title={t('plans.pending.title')}
          message={t('plans.pending.message')}
        />
      )}
      {offer && (
        <>
          <Button
            label={offer.label}
            loading={busy === 'buying'}
            disabled={!!busy || pending === chosen.id}
            onPress={() => buy(chosen.id)}
          />
          <Text variant="caption" tone="secondary" align="center">
            {offer.terms}
          </Text>
        </>
      )}
    </>
  );

  return (
    <Screen
      title={t(canUpgrade ? 'plans.title' : 'plans.yourPlan')}
      width="form"
      leading={
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      }
      footer={footer}
    >
      <HeroCard {...describeNeed(blocked, tier)} />

      {canUpgrade && products.loading && <SkeletonList count={3} />}
      {offered.length > 0 && (
        <Stack role="radiogroup" aria-label={t('plans.product.group')} gap="sm">
          {offered.map(product => (
            <ProductCard
              key={product.id}
              product={product}
              checked={product === chosen}
              tooSmall={!covers(product)}
              onPress={() => setChosenId(product.id)}
            />
          ))}
        </Stack>
      )}

      <TierTable highlighted={chosen ? PRODUCT_TIERS[chosen.id] : tier} />

      <RowGroup title={t('plans.yourPlan')} footnote={t('plans.footnote')}>
        <Row
          icon="crown-outline"
          tone="warning"
          label={t(`plans.tier.${tier}`)}
          description={describeEntitlement(entitlement)}
        />
        <Row
          icon="restore"
          label={t('plans.restore')}
          disabled={!!busy}
          trailing={busy === 'restoring' ? <Spinner /> : null}
          onPress={restore}
        />
        {tier !== 'free' && (
          <Row
            icon="autorenew"
            tone="neutral"
            label={t('plans.manage')}
            onPress={manage}
          />
        )}
      </RowGroup>
    </Screen>
  );
}

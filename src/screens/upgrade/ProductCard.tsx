import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Mark, Stack, Text, Touchable } from '../../components';
import { PRODUCT_TIERS } from '../../core/plans/tiers';
import type { Product } from '../../ports/Billing';
import { radii, spacing } from '../../theme';
import { describeLimit } from './planWords';

interface ProductCardProps {
  product: Product;
  checked: boolean;
  /** It would not open the file that the user is waiting on. */
  tooSmall: boolean;
  onPress(): void;
}

export function ProductCard({
  product: { id, price, trialDays },
  checked,
  tooSmall,
  onPress,
}: ProductCardProps) {
  const { t } = useTranslation();

  return (
    <Card flush selected={checked}>
      <Touchable
        role="radio"
        aria-checked={checked}
        disabled={tooSmall}
        onPress={onPress}
        style={styles.option}
      >
        <Mark kind="radio" checked={checked} />
        <Stack grow>
          <Stack row wrap style={styles.name}>
            <Text variant="strong">{t(`plans.product.${id}`)}</Text>
            {!!trialDays && (
              <Badge
                tone="success"
                label={t('plans.product.trial', { count: trialDays })}
              />
            )}
          </Stack>
          <Text variant="caption" tone="secondary">
            {tooSmall
              ? t('plans.product.tooSmall')
              : describeLimit(PRODUCT_TIERS[id])}
          </Text>
        </Stack>
        <Stack>
          <Text variant="subheading" align="right">
            {price}
          </Text>
          <Text variant="caption" tone="secondary" align="right">
            {t(
              id === 'pro_yearly'
                ? 'plans.product.perYear'
                : 'plans.product.once',
            )}
          </Text>
        </Stack>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
  },
  name: { columnGap: spacing.sm },
});

import { calculateYearlySavingPercent, getPlan } from '@leeward/domain/billing';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusCard } from '../common/StatusCard';
import { Card, Column, DRAWINGS, Icon, Row, Skeleton, SPACING, Text, useAppearance } from '../ui';

const PLAN_CARD_HEIGHT = 72;

function PlanCard({ product, savingPercent, isSelected, onPress }) {
  const { t } = useTranslation('premium');
  const { colors } = useAppearance();
  const plan = getPlan(product.productId);
  const name = t(`plans.${plan}.name`);
  const price = t(`plans.${plan}.price`, { price: product.displayPrice });

  function getDetail() {
    if (product.trialDayCount > 0) return t('plans.trial', { dayCount: product.trialDayCount });
    if (plan === 'yearly' && savingPercent > 0)
      return t('plans.saving', { percent: savingPercent });
    return t('plans.cancelAnyTime');
  }

  return (
    <Card
      label={`${name}, ${price}, ${getDetail()}`}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && { borderColor: colors.primary }]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle'}
        color={isSelected ? 'text' : 'textSecondary'}
        size={22}
      />
      <Row justify="space-between" isWrapping style={styles.description}>
        <Column>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {getDetail()}
          </Text>
        </Column>
        <Text variant="bodyStrong">{price}</Text>
      </Row>
    </Card>
  );
}

/** The plans of `query`, a result of useProducts, or its loading or failed state. */
export function PlanPicker({ query, selectedProduct, onSelect }) {
  const { t } = useTranslation('premium');
  if (query.isPending) return <Skeleton heights={[PLAN_CARD_HEIGHT, PLAN_CARD_HEIGHT]} />;
  if (!query.data) {
    return (
      <StatusCard
        drawing={DRAWINGS.cloud}
        title={t('paywall.plansFailed')}
        message={t('errors.store_unavailable')}
      />
    );
  }

  const savingPercent = calculateYearlySavingPercent(query.data);
  return (
    <Column gap="md" role="radiogroup" aria-label={t('plans.label')}>
      {query.data.map((product) => (
        <PlanCard
          key={product.productId}
          product={product}
          savingPercent={savingPercent}
          isSelected={product === selectedProduct}
          onPress={() => onSelect(product.productId)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: PLAN_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  description: { flex: 1, rowGap: 0, columnGap: SPACING.xs },
});

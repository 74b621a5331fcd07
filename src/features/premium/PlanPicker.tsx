import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { OptionCard } from '../../components/OptionCard';
import { Spinner } from '../../components/Spinner';
import { ThemedText } from '../../components/ThemedText';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { BillingPeriod } from '../../services/billing';
import { GAP, layout } from '../../theme/spacing';
import type { Purchase } from './usePurchase';

const PERIODS: readonly BillingPeriod[] = ['year', 'month'];
export const PLAN_NAMES: Record<BillingPeriod, string> = { year: 'Annual', month: 'Monthly' };

export function PlanPicker({ purchase }: { purchase: Purchase }): ReactNode {
  const { palette } = useAppearance();
  const [period, setPeriod] = useState<BillingPeriod>('year');
  const { products, activeRequest } = purchase;
  if (products === null) return <Spinner label="Asking the store for prices" />;

  const plans = PERIODS.flatMap((each) => products.filter((product) => product.period === each));
  const selected = plans.find((plan) => plan.period === period) ?? plans[0];
  if (!selected) return <Button label="Try again" onPress={purchase.reloadProducts} />;

  return (
    <View style={styles.picker}>
      {plans.map((plan) => {
        const isChecked = plan === selected;
        const price = `${plan.localizedPrice} / ${plan.period}`;
        return (
          <OptionCard
            key={plan.productId}
            label={PLAN_NAMES[plan.period]}
            aria-valuetext={price}
            role="radio"
            isChecked={isChecked}
            onPress={() => setPeriod(plan.period)}
          >
            <Icon
              name={isChecked ? 'check-circle' : 'circle'}
              color={isChecked ? palette.accent : palette.secondaryText}
            />
            <ThemedText variant="bodyStrong" isCompact style={[layout.fill, styles.planName]}>
              {PLAN_NAMES[plan.period]}
            </ThemedText>
            <ThemedText variant="control" isCompact>
              {price}
            </ThemedText>
          </OptionCard>
        );
      })}
      <Button
        label="Subscribe"
        isBusy={activeRequest === 'purchase'}
        disabled={activeRequest === 'restore'}
        onPress={() => purchase.purchase(selected.productId)}
        style={styles.subscribe}
      />
      <ThemedText variant="caption" tone="secondaryText" isCentered>
        {`Renews at ${selected.localizedPrice} a ${selected.period} until you cancel in your store account, at least 24 hours before it renews.`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: GAP.small },
  planName: { marginLeft: GAP.tiny },
  subscribe: { marginTop: GAP.tiny },
});

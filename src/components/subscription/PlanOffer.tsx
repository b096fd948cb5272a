import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

import { StoreNotice } from './StoreNotice';
import { useCheckout } from './useCheckout';
import { usePlan } from './usePlan';

/** The store's plan with Buy and Restore, or why there is none. */
export function PlanOffer(): ReactElement {
  const styles = useStyles();
  const [planState, retryPlan] = usePlan();
  const [{ busyAction, problem }, startCheckout] = useCheckout();

  if (planState.status === 'loading') return <Skeleton count={2} height={66} />;
  if (planState.status === 'no-store') return <StoreNotice kind="no-store" />;
  if (planState.status !== 'ready') {
    return (
      <View style={styles.offer}>
        <StoreNotice kind="store-failed" />
        <Button label="Try again" variant="outline" onPress={retryPlan} />
      </View>
    );
  }

  const { title, price, period } = planState.plan;
  const isBusy = busyAction !== undefined;
  return (
    <View style={styles.offer}>
      <Card accessible style={styles.plan}>
        <View style={styles.planName}>
          <Text variant="button">{title}</Text>
          <Text variant="detail" color="textSecondary">
            Renews each {period} until you cancel.
          </Text>
        </View>
        <Text variant="numeralLarge">{price}</Text>
      </Card>
      {problem && <StoreNotice kind={problem} />}
      <View style={styles.buttons}>
        <Button
          label="Restore"
          variant="outline"
          isBusy={busyAction === 'restore'}
          disabled={isBusy}
          onPress={() => startCheckout('restore')}
        />
        <Button
          label="Buy"
          style={styles.buyButton}
          isBusy={busyAction === 'buy'}
          disabled={isBusy}
          onPress={() => startCheckout('buy')}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  offer: { gap: SPACING.md },
  plan: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderColor: colors.text },
  planName: { flex: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  buyButton: { flex: 1 },
}));

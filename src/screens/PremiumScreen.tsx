import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';
import { useCloseScreen } from '../components/useCloseScreen';
import { useUserData } from '../contexts/useUserData';
import { PlanPicker } from '../features/premium/PlanPicker';
import { PremiumBenefits } from '../features/premium/PremiumBenefits';
import { STORE_MESSAGES } from '../features/premium/storeMessages';
import { SubscriptionStatus } from '../features/premium/SubscriptionStatus';
import { usePurchase } from '../features/premium/usePurchase';
import { GAP, layout } from '../theme/spacing';

export function PremiumScreen(): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isPremium = useUserData((data) => data.entitlement.premium);
  const purchase = usePurchase();
  const { outcome, activeRequest } = purchase;
  // An approved purchase ends the wait that the pending message describes.
  const result =
    outcome && STORE_MESSAGES[outcome === 'pending' && isPremium ? 'purchased' : outcome];

  return (
    <Screen>
      <View style={[layout.column, styles.header]}>
        <IconButton label="Close" icon="x" size={24} onPress={closeScreen} />
      </View>
      <ScrollBody
        footer={
          result && (
            <Banner
              icon={result.isProblem ? 'alert-circle' : 'info'}
              tone={result.isProblem ? 'warning' : 'accent'}
              {...result}
            />
          )
        }
      >
        <View style={layout.stack}>
          <PremiumBenefits title={isPremium ? 'You have Premium' : 'More to think with'} />
          {isPremium ? (
            <SubscriptionStatus onManage={purchase.manageSubscription} />
          ) : (
            <PlanPicker purchase={purchase} />
          )}
          <View style={styles.links}>
            <Button
              label="Restore purchases"
              variant="link"
              isSmall
              isBusy={activeRequest === 'restore'}
              disabled={activeRequest === 'purchase'}
              onPress={purchase.restore}
            />
            <View style={styles.links}>
              <Button
                label="Terms"
                variant="plain"
                isSmall
                onPress={() => navigation.navigate('Legal', { textId: 'terms' })}
              />
              <Button
                label="Privacy"
                variant="plain"
                isSmall
                onPress={() => navigation.navigate('Legal', { textId: 'privacy' })}
              />
            </View>
          </View>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GAP.small },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

import type { DevEnvironment } from '../environment';
import { useObservable } from '../observable';
import { SAMPLE_ENTITLEMENT } from '../sampleData';
import { ButtonRow, Choice, ControlButton, Section } from './primitives';

export function StoreControls({ services, devState }: DevEnvironment): React.JSX.Element {
  // Each change of the store updates `devState`.
  useObservable(devState);
  const { billing } = services;
  const { entitlement, isOffline, purchaseOutcome, pendingProductId } = billing.getState();

  return (
    <Section title="Store">
      <Choice
        label="Subscription"
        options={['none', 'active']}
        value={entitlement.premium ? 'active' : 'none'}
        onChange={(option) =>
          option === 'active'
            ? billing.setEntitlement(SAMPLE_ENTITLEMENT)
            : billing.expireSubscription()
        }
      />
      <Choice
        label="Connection"
        options={['online', 'offline']}
        value={isOffline ? 'offline' : 'online'}
        onChange={(option) => billing.setOffline(option === 'offline')}
      />
      <Choice
        label="Result of a purchase"
        options={['purchased', 'pending', 'canceled', 'refused']}
        value={purchaseOutcome}
        onChange={billing.setPurchaseOutcome}
      />
      {pendingProductId !== null && (
        <ButtonRow>
          <ControlButton
            label="Approve pending purchase"
            onPress={billing.approvePendingPurchase}
          />
        </ButtonRow>
      )}
    </Section>
  );
}

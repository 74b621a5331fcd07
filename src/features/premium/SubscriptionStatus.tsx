import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { RowContent } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useCalendar } from '../../contexts/CalendarContext';
import { useUserData } from '../../contexts/useUserData';
import { PRODUCT_IDS } from '../../services/billing';
import { layout } from '../../theme/spacing';
import { formatFullDate } from '../../utils/format';
import { getLocalDate } from '../../utils/localDate';
import { PLAN_NAMES } from './PlanPicker';

export function SubscriptionStatus({ onManage }: { onManage: () => void }): ReactNode {
  const { palette } = useAppearance();
  const { today, timeZone, languageTag } = useCalendar();
  const { productId, expiresAt } = useUserData((data) => data.entitlement);
  const planName = PLAN_NAMES[productId === PRODUCT_IDS.year ? 'year' : 'month'];
  const endDate = expiresAt && getLocalDate(Date.parse(expiresAt), timeZone);
  const description =
    endDate && endDate >= today
      ? `Renews or ends on ${formatFullDate(endDate, languageTag)}`
      : 'Billed through your store account';

  return (
    <View style={layout.stack}>
      <RowGroup>
        <View accessible style={layout.row}>
          <RowContent
            icon="check-circle"
            iconColor={palette.accent}
            title={`${planName} plan`}
            description={description}
          />
        </View>
      </RowGroup>
      <Button label="Manage subscription" trailingIcon="external-link" onPress={onManage} />
    </View>
  );
}

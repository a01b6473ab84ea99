import { useTranslation } from 'react-i18next';

import { Badge, Card, ListItem } from '@/components';
import { SelectionMark } from '@/features/patients/components/SelectionMark';
import { PriceTag } from '@/features/payments/components/PriceTag';
import { useTheme } from '@/theme';

import { formatPlanTerms } from '../formatPlan';

export function PlanOption({ plan, savingPercent, isSelected, onPress }) {
  const { t } = useTranslation('subscriptions');
  const { colors } = useTheme();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      style={isSelected && { borderColor: colors.primary }}
      onPress={onPress}
    >
      <ListItem
        isFlush
        leading={<SelectionMark isSelected={isSelected} />}
        title={plan.name}
        subtitle={formatPlanTerms(plan)}
        trailing={
          <PriceTag amountPkr={plan.pricePkr}>
            {savingPercent > 0 && (
              <Badge tone="success" label={t('saving', { percent: savingPercent })} />
            )}
          </PriceTag>
        }
      />
    </Card>
  );
}

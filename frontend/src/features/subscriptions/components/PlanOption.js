import { useTranslation } from 'react-i18next';

import { Badge, Card, ListItem, Stack, Text } from '@/components';
import { SelectionMark } from '@/features/patients/components/SelectionMark';
import { formatMoney } from '@/i18n/format';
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
          <Stack gap="xs" align="flex-end">
            <Text variant="bodyStrong">{formatMoney(plan.pricePkr)}</Text>
            {savingPercent > 0 && (
              <Badge tone="success" label={t('saving', { percent: savingPercent })} />
            )}
          </Stack>
        }
      />
    </Card>
  );
}

import { Stack, Text } from '@/components';
import { formatMoney } from '@/i18n/format';

/** The end of a row: an amount above `children`, which is a badge. */
export function PriceTag({ amountPkr, children }) {
  return (
    <Stack gap="xs" align="flex-end">
      <Text variant="bodyStrong">{formatMoney(amountPkr)}</Text>
      {children}
    </Stack>
  );
}

import { StyleSheet } from 'react-native';

import { Button, Row, Stack, Text } from '@/components';
import { formatMoney } from '@/i18n/format';

/** A price beside a screen's pinned action. It also takes the props of `Button`. */
export function PriceBar({ amountPkr, caption, ...buttonProps }) {
  return (
    <Row>
      <Stack gap="none" style={styles.price}>
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(amountPkr)}
        </Text>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      </Stack>
      <Button size="large" fill {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({ price: { minWidth: '40%', maxWidth: '50%' } });

import { Button, Row, Stack, Text } from '@/components';
import { formatMoney } from '@/i18n/format';
import { createStyles } from '@/theme';

// A wider price would make the button's label break inside a word on a narrow phone.
const MAX_PRICE_FONT_SCALE = 1.5;

/** A price beside a screen's pinned action. It also takes the props of `Button`. */
export function PriceBar({ amountPkr, caption, ...buttonProps }) {
  const styles = useStyles();
  return (
    <Row>
      <Stack gap="none" style={styles.price}>
        <Text
          variant="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_PRICE_FONT_SCALE}
        >
          {formatMoney(amountPkr)}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_PRICE_FONT_SCALE}>
          {caption}
        </Text>
      </Stack>
      <Button size="large" fill {...buttonProps} />
    </Row>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  price: { minWidth: '40%', maxWidth: isLargeText ? '40%' : '50%' },
}));

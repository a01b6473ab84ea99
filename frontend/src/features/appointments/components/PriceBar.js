import { Button, MaxFontScaleContext, Row, Stack, Text } from '@/components';
import { formatMoney } from '@/i18n/format';
import { createStyles } from '@/theme';

// At a larger scale, the label and the caption wrap, and the bar hides the screen's content.
const MAX_BAR_FONT_SCALE = 1.3;

/** A price beside a screen's pinned action. It also takes the props of `Button`. */
export function PriceBar({ amountPkr, caption, ...buttonProps }) {
  const styles = useStyles();
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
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
    </MaxFontScaleContext>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  price: { minWidth: '40%', maxWidth: isLargeText ? '40%' : '50%' },
}));

import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';

import { IconText, MaxFontScaleContext, Stack } from '@/components';
import { MAX_FONT_SCALE } from '@/theme';

import { RefundTerms } from './RefundTerms';
import { getRefundDeadline } from '../appointmentRules';

// In a pinned footer, larger terms would hide the screen's content.
const MAX_PINNED_FONT_SCALE = 1.4;

/** What the patient agrees to by paying for a visit at `start`. */
export function PaymentTerms({ start, isPinned }) {
  const { t } = useTranslation('appointments');
  return (
    <MaxFontScaleContext value={isPinned ? MAX_PINNED_FONT_SCALE : MAX_FONT_SCALE}>
      <Stack gap="xs">
        <RefundTerms deadline={getRefundDeadline(start)} />
        <IconText variant="caption" icon={LockKeyhole} text={t('terms.consent')} />
      </Stack>
    </MaxFontScaleContext>
  );
}

import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components';
import { useTheme } from '@/theme';

/** In large text it is an icon, which leaves room for the header's title. */
export function RepeatButton({ onPress }) {
  const { t } = useTranslation('prescriptions');
  const { isLargeText } = useTheme();
  const label = t('editor.repeatLast');
  if (isLargeText) return <IconButton icon={Repeat} label={label} onPress={onPress} />;
  return <Button variant="link" size="small" label={label} onPress={onPress} />;
}

import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function callEmergencyNumber() {
  return Linking.openURL('tel:1122');
}

export function EmergencyNotice() {
  const { t } = useTranslation();
  return (
    <Touchable role="link" onPress={callEmergencyNumber} style={styles.notice}>
      <Icon icon={Phone} size={14} color="danger" />
      <Text variant="caption" color="secondary">
        {t('emergency.notice')}{' '}
        <Text variant="captionStrong" color="danger">
          {t('emergency.call')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
});

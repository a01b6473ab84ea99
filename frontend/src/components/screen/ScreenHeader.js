import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing, useTheme } from '@/theme';

import { DetailLine } from '../DetailLine';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { useIsTabScreen } from './useBottomInset';

export function ScreenHeader({ title, subtitle, leading, action, onBack }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTabScreen = useIsTabScreen();
  // Read once: canGoBack() describes the top of the stack, which later is another screen.
  const [hasPreviousScreen] = useState(() => !isTabScreen && navigation.canGoBack());
  const goBack = onBack ?? (hasPreviousScreen ? navigation.goBack : undefined);

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <Row style={styles.bar}>
        {goBack && (
          <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={goBack} isDirectional />
        )}
        {leading}
        <Stack gap="none" fill>
          <Text role="heading" variant={isTabScreen ? 'title' : 'heading'} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && <DetailLine text={subtitle} variant="small" color="secondary" />}
        </Stack>
        {Boolean(action) && <Row style={styles.action}>{action}</Row>}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  bar: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  action: { maxWidth: '45%' },
}));

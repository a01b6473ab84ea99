import { StatusBar } from 'expo-status-bar';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, Card, DetailRow, EmergencyNotice, EmptyState, Notice } from '@/components';
import { openWebLink } from '@/services/links';
import { createStyles, spacing, useTheme } from '@/theme';

import { getInstalledVersion, getStoreUrl } from '../updateStatus';

/** It replaces the navigator, so it cannot use `Screen`. */
export function UpdateRequiredScreen({ published, onContinue }) {
  const { t } = useTranslation('appVersions');
  const { isDark } = useTheme();
  const styles = useStyles();
  const storeUrl = getStoreUrl(published);
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={CircleArrowUp}
          title={t('required.title')}
          message={t('required.message')}
        />
        <Card gap="sm">
          <DetailRow label={t('installed')} value={getInstalledVersion()} />
          <DetailRow label={t('latest')} value={published.latest} />
        </Card>
        {storeUrl ? (
          <Button
            size="large"
            icon={Download}
            label={t('required.action')}
            onPress={() => openWebLink(storeUrl)}
          />
        ) : (
          <Notice icon={Download} message={t('required.withoutLink')} />
        )}
        {onContinue && (
          <Button variant="neutral" label={t('required.continue')} onPress={onContinue} />
        )}
        <EmergencyNotice />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));

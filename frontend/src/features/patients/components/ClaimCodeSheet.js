import KeyRound from 'lucide-react-native/icons/key-round';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { Button, Sheet, Stack, Text } from '@/components';
import { formatDate } from '@/i18n/format';
import { showToast } from '@/services/toasts';
import { createStyles, radius, spacing } from '@/theme';
import { toPakistanDate } from '@/utils/dates';

import { useIssueClaimCodeMutation } from '../api/claimQueries';

/** Lets the doctor who created `patient` issue and share a claim code. */
export function ClaimCodeSheet({ patient, isOpen, onClose }) {
  const { t } = useTranslation('patients');
  const styles = useStyles();
  const { data: claimCode, mutate: issueCode, isPending } = useIssueClaimCodeMutation(patient.id);
  const date = claimCode && formatDate(toPakistanDate(claimCode.expiresAt));

  function shareCode() {
    const message = t('claimCode.message', { code: claimCode.code, date });
    Share.share({ message }).catch(() => showToast(t('claimCode.shareFailed'), 'danger'));
  }

  const footer = claimCode ? (
    <Button icon={Share2} label={t('claimCode.share')} onPress={shareCode} />
  ) : (
    <Button
      icon={KeyRound}
      label={t('claimCode.create')}
      isLoading={isPending}
      onPress={issueCode}
    />
  );
  return (
    <Sheet isOpen={isOpen} title={t('claimCode.title')} onClose={onClose} footer={footer}>
      <Text color="secondary">{t('claimCode.intro', { name: patient.name })}</Text>
      {claimCode && (
        <Stack gap="xs" style={styles.codePanel}>
          <Text variant="title" color="primary" selectable isCentered style={styles.code}>
            {claimCode.code}
          </Text>
          <Text variant="small" color="primary" isCentered>
            {t('claimCode.expiry', { date })}
          </Text>
        </Stack>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  codePanel: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  code: { letterSpacing: 3 },
}));

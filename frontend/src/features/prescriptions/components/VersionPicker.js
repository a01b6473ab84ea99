import { useTranslation } from 'react-i18next';

import { ChipGroup, getVisibleData } from '@/components';

import { usePrescriptionQuery } from '../api/prescriptionQueries';

/**
 * `version` is undefined for the latest one, so that the screen follows later edits. It reads the
 * latest version itself, so it stays while an earlier one loads or fails.
 */
export function VersionPicker({ prescriptionId, version, onChange }) {
  const { t } = useTranslation('prescriptions');
  const latestVersion = getVisibleData(usePrescriptionQuery(prescriptionId))?.latestVersion ?? 1;
  if (latestVersion === 1) return null;
  const versions = Array.from({ length: latestVersion }, (_, index) => latestVersion - index);
  return (
    <ChipGroup
      label={t('detail.versions')}
      options={versions.map((value) => ({
        value,
        label: t(value === latestVersion ? 'detail.latestVersion' : 'version', { version: value }),
      }))}
      value={version ?? latestVersion}
      onChange={(value) => onChange(value === latestVersion ? undefined : value)}
      isScrollable
    />
  );
}

import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components';
import { updatePreferences } from '@/services/preferences';

// Each language is named in its own script.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'ur', label: 'اردو' },
];

export function LanguageSwitch() {
  const { t, i18n } = useTranslation('auth');
  return (
    <SegmentedControl
      label={t('language')}
      options={LANGUAGE_OPTIONS}
      value={i18n.language}
      onChange={(language) => updatePreferences({ language })}
    />
  );
}

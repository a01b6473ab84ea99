import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { Card, Field, ListItem, Screen, SegmentedControl } from '@/components';
import { LanguageSwitch } from '@/features/auth/components/LanguageSwitch';
import { updatePreferences, usePreferences } from '@/services/preferences';

const THEMES = ['system', 'light', 'dark'];
const UNITS_BY_PREFERENCE = {
  temperatureUnit: ['F', 'C'],
  glucoseUnit: ['mg/dL', 'mmol/L'],
  heightUnit: ['ft', 'cm'],
};

export function PreferencesScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('preferences.title')}>
      <Card>
        <ListItem
          isFlush
          icon={Languages}
          title={t('auth:language')}
          subtitle={t('preferences.languageHint')}
        />
        <LanguageSwitch />
      </Card>
      <Card>
        <ListItem
          isFlush
          icon={SunMoon}
          tone="accent"
          title={t('preferences.theme')}
          subtitle={t('preferences.themeHint')}
        />
        <PreferenceControl name="theme" values={THEMES} />
      </Card>
      <Card>
        <ListItem
          isFlush
          icon={Ruler}
          tone="info"
          title={t('preferences.units')}
          subtitle={t('preferences.unitsHint')}
        />
        {Object.entries(UNITS_BY_PREFERENCE).map(([name, units]) => (
          <Field key={name} label={t(`preferences.${name}`)}>
            <PreferenceControl name={name} values={units} />
          </Field>
        ))}
      </Card>
    </Screen>
  );
}

function PreferenceControl({ name, values }) {
  const { t } = useTranslation('settings');
  return (
    <SegmentedControl
      label={t(`preferences.${name}`)}
      options={values.map((value) => ({ value, label: t(`preferences.options.${value}`) }))}
      value={usePreferences((preferences) => preferences[name])}
      onChange={(value) => updatePreferences({ [name]: value })}
    />
  );
}

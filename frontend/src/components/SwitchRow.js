import { Switch } from 'react-native';

import { useTheme } from '@/theme';

import { ListItem } from './ListItem';

/** A `ListItem` with a switch. */
export function SwitchRow({ title, value, onChange, isDisabled, ...props }) {
  const { colors } = useTheme();
  const control = (
    <Switch
      accessible
      aria-label={title}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      thumbColor={colors.onHero}
      trackColor={{ false: colors.controlBorder, true: colors.primary }}
    />
  );
  return <ListItem title={title} trailing={control} {...props} />;
}

import { Stack } from '@/components';
import { ThemeProvider, useTheme } from '@/theme';
import { hasUrduLetter } from '@/utils/typedInput';

/** A `Stack` that reads in the direction of the post's `title`, whatever the app's language. */
export function PostDirection({ title, ...stackProps }) {
  const { isDark } = useTheme();
  const isRtl = hasUrduLetter(title);
  const direction = isRtl ? 'rtl' : 'ltr';
  return (
    <ThemeProvider themeName={isDark ? 'dark' : 'light'} isRtl={isRtl}>
      <Stack style={{ direction }} {...stackProps} />
    </ThemeProvider>
  );
}

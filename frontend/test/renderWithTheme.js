import { render } from '@testing-library/react-native';

import { ThemeProvider } from '@/theme';

/** Renders one component without the navigator or the server. */
export function renderWithTheme(element, { isRtl = false } = {}) {
  return render(
    <ThemeProvider themeName="light" isRtl={isRtl}>
      {element}
    </ThemeProvider>,
  );
}

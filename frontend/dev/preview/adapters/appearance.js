export const appearance = {
  applyTheme(themeName) {
    document.documentElement.style.colorScheme = themeName === 'system' ? 'light dark' : themeName;
  },
};

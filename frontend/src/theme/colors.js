/**
 * A tone is a foreground colour with a matching background, such as `danger` on `dangerTint`.
 * @typedef {'primary' | 'success' | 'warning' | 'danger' | 'info' | 'accent' | 'neutral'} Tone
 */

const sharedColors = {
  heroStart: '#0F766E',
  heroEnd: '#0369A1',
  onHero: '#FFFFFF',
  heroCircle: 'rgba(255, 255, 255, 0.08)',
  heroControl: 'rgba(15, 23, 42, 0.22)',
  scrim: 'rgba(2, 6, 23, 0.55)',
  counter: '#DC2626',
  // Behind photos and video, in both themes.
  media: '#020617',
};

export const lightColors = {
  ...sharedColors,
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  border: '#E2E8F0',
  controlBorder: '#8492A6',
  shadow: 'rgba(15, 23, 42, 0.06)',
  text: '#0F172A',
  secondary: '#475569',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  primaryTint: '#CCFBF1',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  info: '#0369A1',
  infoTint: '#E0F2FE',
  accent: '#6D28D9',
  accentTint: '#EDE9FE',
  neutral: '#475569',
  neutralTint: '#F1F5F9',
  chartBar: '#14B8A6',
  star: '#D97706',
};

export const darkColors = {
  ...sharedColors,
  page: '#0B1220',
  card: '#162033',
  inset: '#1E293B',
  border: '#263349',
  controlBorder: '#64748B',
  shadow: 'rgba(0, 0, 0, 0.25)',
  text: '#F1F5F9',
  secondary: '#94A3B8',
  primary: '#2DD4BF',
  onPrimary: '#042F2E',
  primaryTint: '#113B3C',
  success: '#86EFAC',
  successTint: '#12351F',
  warning: '#FCD34D',
  warningTint: '#3D2A0B',
  danger: '#FCA5A5',
  dangerTint: '#45181B',
  info: '#7DD3FC',
  infoTint: '#0C3049',
  accent: '#C4B5FD',
  accentTint: '#2E2057',
  neutral: '#94A3B8',
  neutralTint: '#1E293B',
  chartBar: '#0D9488',
  star: '#FBBF24',
};

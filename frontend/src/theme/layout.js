export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 12, card: 16, sheet: 20, hero: 32, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { field: 12, button: 14, card: 16, sheet: 24, pill: 999 };

export const sizes = {
  control: 52,
  touchTarget: 44,
  tabBar: 68,
  /** Keeps lines readable on a tablet. */
  maxContentWidth: 680,
  /** Keeps a short form's fields together on a tablet. */
  maxFormWidth: 440,
  /** From this window width, a screen may use two columns. */
  wideLayoutWidth: 700,
};

export const durationsMs = { fast: 200, slow: 400 };

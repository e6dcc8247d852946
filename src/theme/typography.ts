/** One family per weight: Android resolves bundled fonts by file name, not by fontWeight. */
export const fonts = {
  medium: 'Metropolis-Medium',
  semiBold: 'Metropolis-SemiBold',
  bold: 'Metropolis-Bold',
  extraBold: 'Metropolis-ExtraBold',
} as const;

export const typography = {
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 29,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  bodyLarge: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;

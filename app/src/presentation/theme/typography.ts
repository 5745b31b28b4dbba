import type { TextStyle } from 'react-native';

/** Each weight is its own family, so styles never set `fontWeight`. */
export const fonts = { regular: 'NotoSansJP-Regular', bold: 'NotoSansJP-Bold' } as const;

export const typography = {
  micro: { fontFamily: fonts.regular, fontSize: 10, lineHeight: 14 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  chip: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 23 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  header: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26 },
  outcome: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 34 },
  balance: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 44 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

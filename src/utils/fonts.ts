export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const TEXT_STYLES = {
  display: {fontFamily: FONTS.bold, fontSize: 34, lineHeight: 44},
  title: {fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 30},
  heading: {fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 24},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22},
  label: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 18},
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

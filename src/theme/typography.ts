// Android resolves only regular and bold from `fontWeight`, so each weight is its own family.
const regular = 'Inter-Regular';
const medium = 'Inter-Medium';
const semiBold = 'Inter-SemiBold';
const bold = 'Inter-Bold';

export const typography = {
  tab: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  tileSmall: { fontFamily: semiBold, fontSize: 12, lineHeight: 14 },
  secondary: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  chip: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  key: { fontFamily: semiBold, fontSize: 24, lineHeight: 30 },
  amountSmall: { fontFamily: bold, fontSize: 24, lineHeight: 30 },
  amount: { fontFamily: bold, fontSize: 30, lineHeight: 36 },
  amountLarge: { fontFamily: bold, fontSize: 36, lineHeight: 44 },
  amountMain: { fontFamily: bold, fontSize: 46, lineHeight: 54 },
};

export type TextVariant = keyof typeof typography;

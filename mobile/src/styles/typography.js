// Android selects a custom font by family name only, so each weight is its own family.
export const fontFamilies = {
  regular: 'Montserrat-Regular',
  medium: 'Montserrat-Medium',
  semibold: 'Montserrat-SemiBold',
  bold: 'Montserrat-Bold',
};

export const fontSizes = {
  title: ['28px', '34px'],
  heading: ['20px', '26px'],
  subheading: ['17px', '22px'],
  body: ['15px', '21px'],
  caption: ['12px', '16px'],
};

export const MAX_FONT_SIZE_MULTIPLIER = 1.5;

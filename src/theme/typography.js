export const fontFamilies = {
  display: 'Sora_700Bold',
  heading: 'Sora_600SemiBold',
  body: 'DMSans_400Regular',
  bodyBold: 'DMSans_700Bold',
};

/** Values of AppText's `variant` prop. */
export const typography = {
  display: { fontFamily: fontFamilies.display, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fontFamilies.display, fontSize: 28, lineHeight: 35, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.heading, fontSize: 22, lineHeight: 29, letterSpacing: -0.2 },
  subheading: { fontFamily: fontFamilies.heading, fontSize: 17, lineHeight: 23 },
  screenTitle: { fontFamily: fontFamilies.bodyBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fontFamilies.heading, fontSize: 17, lineHeight: 24 },
  bodyLarge: { fontFamily: fontFamilies.body, fontSize: 20, lineHeight: 30 },
  body: { fontFamily: fontFamilies.body, fontSize: 17, lineHeight: 25 },
  bodyBold: { fontFamily: fontFamilies.bodyBold, fontSize: 17, lineHeight: 24 },
  caption: { fontFamily: fontFamilies.body, fontSize: 15, lineHeight: 21 },
  captionBold: { fontFamily: fontFamilies.bodyBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.bodyBold, fontSize: 14, lineHeight: 19 },
};

/** Caps on the system font scale, for headings and fixed bars only. Body text and buttons have none. */
export const maxFontScales = {
  display: 1.4,
  title: 1.5,
  heading: 1.9,
  subheading: 2.4,
  screenTitle: 1.8,
  tabBar: 1.25,
  safeguardingBar: 1.3,
};

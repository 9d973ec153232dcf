import { Platform, type TextStyle } from 'react-native';

export const colours = {
  ink: '#212121',
  white: '#FFFFFF',
  frosted: 'rgba(255,255,255,0.72)',
  divider: '#EAF2F9',
  outline: '#8791A8',
  track: 'rgba(98,112,156,0.18)',
  breach: '#4A1015',
  toast: '#222A44',
  scrim: 'rgba(34,42,68,0.5)',
  backdrop: ['#F2F4F9', '#E0EDF4', '#F5F7FF'],
} as const;

/** `fill` is for shapes. Only `text` has the contrast for words, on white, the backdrop or its own `wash`. */
export const tones = {
  accent: { fill: '#62709C', text: '#55628C', wash: '#EDEFF6' },
  gain: { fill: '#1FA971', text: '#0F7149', wash: '#E4F5EE' },
  warning: { fill: '#F2A900', text: '#8A5A00', wash: '#FDF1D6' },
  loss: { fill: '#E5484D', text: '#C0262D', wash: '#FDEDED' },
  quiet: { fill: '#98A2B7', text: '#586174', wash: '#F2F4F9' },
} as const;

export type Tone = keyof typeof tones;

// For letters that Onest lacks, a phone takes its own font, but a browser would take a serif.
const FALLBACK = Platform.OS === 'web' ? ', sans-serif' : '';

export const fonts = {
  regular: `Onest_400Regular${FALLBACK}`,
  medium: `Onest_500Medium${FALLBACK}`,
  semibold: `Onest_600SemiBold${FALLBACK}`,
  extraBold: `Onest_800ExtraBold${FALLBACK}`,
} as const;

export const typeScale = {
  hero: { fontFamily: fonts.extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -0.6 },
  title: { fontFamily: fonts.semibold, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof typeScale;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { input: 12, tile: 16, card: 20, sheet: 24, pill: 999 } as const;

export const shadows = {
  card: '0px 4px 10px rgba(48,69,62,0.10)',
  floating: '0px 8px 24px rgba(48,69,62,0.16)',
} as const;

export const TOUCH_TARGET = 44;

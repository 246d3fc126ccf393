import type { ColorToken } from '@/theme';

/** A container's classes and the color of the text and icons on it. */
export interface ToneStyle {
  containerClass: string;
  contentColor: ColorToken;
}

/** The soft fills that tags, icon badges and notices share. */
export const toneStyles = {
  primary: { containerClass: 'bg-primary-soft', contentColor: 'primary' },
  accent: { containerClass: 'bg-accent-soft', contentColor: 'accent' },
  danger: { containerClass: 'bg-danger-soft', contentColor: 'danger' },
  muted: { containerClass: 'bg-surface-muted', contentColor: 'foreground-muted' },
  surface: { containerClass: 'bg-surface', contentColor: 'foreground' },
  overlay: { containerClass: 'bg-scrim/60', contentColor: 'on-picture' },
} satisfies Record<string, ToneStyle>;

export type Tone = keyof typeof toneStyles;

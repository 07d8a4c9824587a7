import type { CSSProperties } from 'react';
import { themes } from '../../../src/theme';

const { colors, font, fontSize, radius, space, touchTarget } = themes.light;

const card: CSSProperties = {
  padding: space.md,
  border: 0,
  borderRadius: radius.lg,
  color: colors.text,
  background: colors.surface,
  boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)',
  fontFamily: font.regular,
  fontSize: fontSize.sm,
};

export const styles = {
  article: { flex: 1, border: 0, background: colors.surface },
  dialog: { ...card, width: 240 },
  field: { display: 'grid', gap: space.sm },
  input: { height: touchTarget, font: 'inherit', fontSize: fontSize.md },
  buttons: { display: 'flex', justifyContent: 'end', marginTop: space.sm },
  button: {
    height: touchTarget,
    paddingInline: space.md,
    border: 0,
    color: colors.accentStrong,
    background: 'none',
    fontFamily: font.bold,
    fontSize: fontSize.sm,
  },
  toast: {
    ...card,
    position: 'fixed',
    top: space.md,
    left: space.sm,
    width: `calc(100% - ${2 * space.sm}px)`,
    zIndex: 10000,
    textAlign: 'left',
  },
  toastTitle: { fontFamily: font.bold },
} satisfies Record<string, CSSProperties>;

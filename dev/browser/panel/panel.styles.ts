import type { CSSProperties } from 'react';
import { themes } from '../../../src/theme';

const { colors, font, fontSize, radius, shadow, space } = themes.light;

const SCREEN = { short: 390, long: 844 };
const PANEL_WIDTH = 320;

const phone: CSSProperties = {
  flex: 'none',
  maxHeight: `calc(100vh - ${2 * (space.md + space.sm)}px)`,
  border: `${space.sm}px solid ${colors.text}`,
  borderRadius: space.lg,
  background: colors.page,
};

export const styles = {
  desk: {
    flex: 1,
    display: 'flex',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.md,
    overflow: 'auto',
    color: colors.text,
    background: colors.accentTint,
    fontSize: fontSize.sm,
  },
  portrait: { ...phone, width: SCREEN.short, height: SCREEN.long },
  landscape: { ...phone, width: SCREEN.long, height: SCREEN.short },
  panel: { width: PANEL_WIDTH },
  title: { margin: 0, font: `${fontSize.lg}px ${font.bold}` },
  group: {
    marginTop: space.sm,
    padding: `${space.sm}px ${space.md}px`,
    borderRadius: radius.lg,
    background: colors.surface,
    boxShadow: shadow,
  },
  groupTitle: {
    marginBlock: space.xs,
    color: colors.secondaryText,
    font: `${fontSize.xs}px ${font.bold}`,
    textTransform: 'uppercase',
  },
  row: {
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: space.xl,
  },
  check: {
    width: fontSize.lg,
    height: fontSize.lg,
    accentColor: colors.accentStrong,
  },
  input: {
    boxSizing: 'border-box',
    width: '45%',
    padding: space.xs,
    border: `1px solid ${colors.outline}`,
    borderRadius: radius.sm,
    background: colors.surface,
    font: 'inherit',
  },
  actions: { display: 'flex', gap: space.xs, marginBlock: space.sm },
  button: {
    flex: 'auto',
    padding: space.sm,
    border: 0,
    borderRadius: radius.md,
    color: colors.accentStrong,
    background: colors.accentTint,
    font: `${fontSize.sm}px ${font.medium}`,
    cursor: 'pointer',
  },
  note: { color: colors.secondaryText, fontSize: fontSize.xs },
  address: { overflow: 'hidden', textOverflow: 'ellipsis' },
  code: { font: `${fontSize.lg}px ${font.bold}`, userSelect: 'all' },
} satisfies Record<string, CSSProperties>;

import memoize from 'lodash/memoize';
import type { Theme } from '../theme';
import { useTheme } from './ThemeScope';

type Styler<T> = (theme: Theme) => T;

const memoised = new WeakMap<Styler<unknown>, Styler<unknown>>();

/** The styles for the current theme. Each sheet is built once a theme, however many rows use it. */
export function useStyles<T>(styler: Styler<T>): T {
  const build = memoised.get(styler) ?? memoize(styler);
  memoised.set(styler, build);
  return build(useTheme()) as T;
}

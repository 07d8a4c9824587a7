import { signOf } from '../utils/format';
import { AppText, type AppTextProps } from './AppText';

const COLORS = { 1: 'upText', 0: 'secondaryText', [-1]: 'downText' } as const;

interface Props extends Omit<AppTextProps, 'color' | 'children'> {
  /** Text that starts with a signed figure, such as `+1.20 (+1.10%)`. */
  children: string;
}

/** A gain or a loss. The colour follows the sign that is shown, so the two never disagree. */
export function ChangeFigure(props: Props) {
  return (
    <AppText
      weight="medium"
      {...props}
      color={COLORS[signOf(props.children)]}
    />
  );
}

function hexByte(value: number): string {
  'worklet';
  return Math.round(value).toString(16).padStart(2, '0');
}

/** A `#rrggbb` colour at an opacity from 0 to 1. */
export function tint(color: string, opacity: number): string {
  'worklet';
  return color + hexByte(opacity * 255);
}

/** The opaque colour that such a tint makes on `ground`. */
export function blend(color: string, ground: string, opacity: number): string {
  'worklet';
  const channels = [1, 3, 5].map(at => {
    const [top, under] = [color, ground].map(hex =>
      parseInt(hex.slice(at, at + 2), 16),
    );
    return hexByte(under + (top - under) * opacity);
  });
  return `#${channels.join('')}`;
}

import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from './AppText';
import { useTheme } from './ThemeScope';

/** Every digit of the font is this share of its size wide. */
const DIGIT_WIDTH = 0.6;

/** A card's main figure. It shrinks to fit its line, since a number broken in two reads as another. */
export function LargeFigure({ children }: { children: string }) {
  const { fontSize } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(0);
  const fitting = Math.floor(
    room / (children.length * DIGIT_WIDTH * fontScale),
  );
  return (
    <AppText
      variant="display"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      style={fitting > 0 && { fontSize: Math.min(fontSize.xxl, fitting) }}
    >
      {children}
    </AppText>
  );
}

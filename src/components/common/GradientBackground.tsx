import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';

/** Fills its parent with two soft glows. Render it before the parent's content. */
export function GradientBackground(): ReactElement {
  const { colors, tones, colorScheme } = useTheme();
  const id = useId();
  const opacity = colorScheme === 'dark' ? 0.2 : 0.08;
  const glows = [
    { id: `${id}-accent`, color: colors.accent, cx: '100%', cy: '0%' },
    { id: `${id}-info`, color: tones.info.foreground, cx: '0%', cy: '100%' },
  ];

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          {glows.map((glow) => (
            <RadialGradient key={glow.id} id={glow.id} cx={glow.cx} cy={glow.cy} r="75%">
              <Stop offset="0" stopColor={glow.color} stopOpacity={opacity} />
              <Stop offset="1" stopColor={glow.color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map((glow) => (
          <Rect key={glow.id} width="100%" height="100%" fill={`url(#${glow.id})`} />
        ))}
      </Svg>
    </View>
  );
}

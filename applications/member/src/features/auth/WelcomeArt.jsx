import { palette } from '@pharmacy-club/shared/palette';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const BARS = [3, 1, 2, 4, 1, 3, 1, 2, 2, 4, 1, 3];

/** A member's card, with a coin coming back and a capsule beside it. */
export function WelcomeArt({ height }) {
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 320 180">
        <Circle cx={160} cy={90} r={88} fill={palette.white} opacity={0.2} />
        <G transform="rotate(-7 160 92)">
          <Rect
            x={66}
            y={38}
            width={196}
            height={120}
            rx={16}
            fill={palette.skyInk}
            opacity={0.2}
          />
          <Rect x={62} y={30} width={196} height={120} rx={16} fill={palette.white} />
          <Rect x={92} y={46} width={14} height={40} rx={4} fill={palette.skyDeep} />
          <Rect x={79} y={59} width={40} height={14} rx={4} fill={palette.skyDeep} />
          <Rect x={132} y={54} width={84} height={9} rx={4.5} fill={palette.skyInk} />
          <Rect x={132} y={70} width={54} height={8} rx={4} fill={palette.skyLight} />
          {BARS.map((bar, at) => (
            <Rect
              key={at}
              x={80 + at * 9}
              y={104}
              width={bar * 1.6}
              height={30}
              fill={palette.skyInk}
            />
          ))}
        </G>
        <Circle cx={256} cy={128} r={34} fill={palette.skyInk} />
        <Path
          d="M250 113l-10 10 10 10M241 123h20a10 10 0 0 1 0 20h-8"
          fill="none"
          stroke={palette.white}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <G transform="rotate(-40 44 56)">
          <Rect x={16} y={44} width={56} height={24} rx={12} fill={palette.skyTint} />
          <Path d="M44 44H28a12 12 0 0 0 0 24h16z" fill={palette.accentRed} />
        </G>
      </Svg>
    </View>
  );
}

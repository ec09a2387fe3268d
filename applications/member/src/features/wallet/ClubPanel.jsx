import { palette } from '@pharmacy-club/shared/palette';
import { Gradient } from '@shared/components';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

const CROSS = 'M112 52h28v30h30v28h-30v30h-28v-30H82V82h30z';

/** The club's deep blue, with a pharmacy cross behind the content. */
export function ClubPanel({ children, ...props }) {
  return (
    <Gradient {...props}>
      <View aria-hidden className="absolute -right-3 -top-3" style={{ pointerEvents: 'none' }}>
        <Svg width={190} height={190} viewBox="0 0 190 190">
          <Circle cx={126} cy={96} r={88} fill={palette.sky} opacity={0.1} />
          <Path
            d={CROSS}
            fill={palette.sky}
            stroke={palette.sky}
            strokeWidth={12}
            strokeLinejoin="round"
            opacity={0.16}
          />
        </Svg>
      </View>
      {children}
    </Gradient>
  );
}

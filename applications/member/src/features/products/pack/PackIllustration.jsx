import { palette } from '@pharmacy-club/shared/palette';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { packStyle } from './pack-style';

const Cross = ({ x, y, fill }) => (
  <Path d={`M${x - 2} ${y - 6}h4v4h4v4h-4v4h-4v-4h-4v-4h4z`} fill={fill} stroke="none" />
);

const Carton = ({ ink, x }) => (
  <G transform={`translate(${x} 0)`}>
    <Path d="M0 14h44a14 14 0 0 1 14 14v42H14A14 14 0 0 1 0 56z" />
    <Path d="M0 48h58v22H14A14 14 0 0 1 0 56z" fill={ink} />
    <Path d="M10 27h28M10 36h16" strokeWidth={3.5} strokeOpacity={0.45} />
    <Cross x={45} y={59} fill={palette.white} />
  </G>
);

const Capsule = ({ ink, place }) => (
  <G transform={place}>
    <Rect x={-13} y={-5.5} width={26} height={11} rx={5.5} />
    <Path d="M0-5.5h7.5a5.5 5.5 0 0 1 0 11H0z" fill={ink} />
  </G>
);

const Labelled = ({ ink, x, y, width, height }) => (
  <>
    <Rect x={x} y={y} width={width} height={height} fill={ink} />
    <Cross x={x + width / 2} y={y + height / 2} fill={palette.white} />
  </>
);

const DRAWINGS = {
  carton: (ink) => <Carton ink={ink} x={31} />,
  tablets: (ink) => (
    <>
      <Carton ink={ink} x={18} />
      <Rect x={80} y={30} width={24} height={40} rx={4} />
      {[39, 50, 61].flatMap((cy) =>
        [87, 97].map((cx) => (
          <Circle
            key={`${cx} ${cy}`}
            cx={cx}
            cy={cy}
            r={3.4}
            fill={ink}
            fillOpacity={0.5}
            stroke="none"
          />
        )),
      )}
    </>
  ),
  capsules: (ink) => (
    <>
      <Carton ink={ink} x={17} />
      <Capsule ink={ink} place="translate(93 64.5)" />
      <Capsule ink={ink} place="translate(92 44) rotate(-50)" />
    </>
  ),
  bottle: (ink) => (
    <>
      <Path d="M47 18v5c-7 2-10 6-10 12v30a5 5 0 0 0 5 5h24a5 5 0 0 0 5-5V35c0-6-3-10-10-12v-5z" />
      <Rect x={44} y={8} width={20} height={10} rx={2} fill={ink} />
      <Labelled ink={ink} x={37} y={39} width={34} height={21} />
      <Path d="M78 54h16l-2 16H80zM79.5 62h6" />
    </>
  ),
  vial: (ink) => (
    <>
      <Path d="M44 26v5c-5 1-8 4-8 9v26a4 4 0 0 0 4 4h22a4 4 0 0 0 4-4V40c0-5-3-8-8-9v-5z" />
      <Rect x={41} y={18} width={20} height={8} rx={2} fill={ink} />
      <Labelled ink={ink} x={36} y={43} width={30} height={18} />
      <Path d="M82 8v14M82 58v12M76 70h12M74 58h16" />
      <Rect x={77} y={22} width={10} height={36} rx={2} />
      <Path d="M77 32h4M77 40h4M77 48h4" />
    </>
  ),
  dropper: (ink) => (
    <>
      <Path d="M49 27l3-16a3 3 0 0 1 6 0l3 16z" />
      <Rect x={46} y={26} width={18} height={8} rx={2} fill={ink} />
      <Rect x={39} y={34} width={32} height={36} rx={7} />
      <Labelled ink={ink} x={39} y={44} width={32} height={17} />
      <Path d="M82 24c4 6 6 8 6 11a6 6 0 0 1-12 0c0-3 2-5 6-11z" fill={ink} fillOpacity={0.35} />
    </>
  ),
  spray: (ink) => (
    <>
      <Rect x={48} y={10} width={14} height={12} rx={3} fill={ink} />
      <Rect x={45} y={22} width={20} height={7} />
      <Rect x={40} y={29} width={30} height={41} rx={6} />
      <Labelled ink={ink} x={40} y={41} width={30} height={19} />
      <Path d="M70 13l12-4M71 17h14M70 21l12 4" strokeOpacity={0.5} />
    </>
  ),
  tube: (ink) => (
    <>
      <Path d="M41 10h38l-9 50H50zM42 16h36" />
      <Path d="M44 27h32l-3.8 21H47.8z" fill={ink} />
      <Cross x={60} y={37.5} fill={palette.white} />
      <Rect x={50} y={60} width={20} height={10} rx={2} fill={ink} />
    </>
  ),
};

/** Stands in for a photo: a pack of the product's form, in its category's colour. */
export function PackIllustration({ name, category, className }) {
  const { shape, ink } = packStyle({ name, category });
  return (
    <View aria-hidden className={className} style={{ backgroundColor: `${ink}17` }}>
      <Svg width="100%" height="100%" viewBox="0 0 120 80">
        <Ellipse cx={60} cy={71} rx={46} ry={3} fill={ink} fillOpacity={0.14} />
        <G
          fill={palette.white}
          stroke={ink}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {DRAWINGS[shape](ink)}
        </G>
      </Svg>
    </View>
  );
}

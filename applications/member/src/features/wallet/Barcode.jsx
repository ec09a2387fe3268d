import JsBarcode from 'jsbarcode';
import { useMemo, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const HEIGHT = 104;
// Code 128 asks for ten blank modules on either side.
const QUIET_MODULES = 20;
const WIDEST_MODULE = 3;

function encode(value) {
  const drawing = {};
  JsBarcode(drawing, value, { format: 'CODE128' });
  const modules = drawing.encodings[0].data;
  const bars = [...modules.matchAll(/1+/g)].map(
    ({ index, 0: bar }) => `M${index} 0h${bar.length}v1H${index}z`,
  );
  return { count: modules.length, path: bars.join('') };
}

/** Code 128, black on white. Each module is a whole number of pixels, so no bar is blurred. */
export function Barcode({ value, label }) {
  const [room, setRoom] = useState(0);
  const { count, path } = useMemo(() => encode(value), [value]);
  const density = PixelRatio.get();
  const fitting = Math.min(room / (count + QUIET_MODULES), WIDEST_MODULE);
  const moduleWidth = Math.floor(fitting * density) / density;
  const width = count * moduleWidth;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${[...value].join(' ')}`}
      className="self-stretch bg-white"
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <View style={{ marginLeft: PixelRatio.roundToNearestPixel((room - width) / 2) }}>
        <Svg width={width} height={HEIGHT} viewBox={`0 0 ${count} 1`} preserveAspectRatio="none">
          <Path d={path} fill="black" />
        </Svg>
      </View>
    </View>
  );
}

import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { FONTS } from '@/lib/theme/fonts';
import { usePalette } from '@/lib/theme/usePalette';

/** Drawn, because Android cannot slant a view and an italic font would be 340 KB for one word. */
export function Wordmark({ height = 28 }: { height?: number }) {
  return (
    <View accessible role="img" aria-label="Thrum">
      <Svg width={height * 3} height={height} viewBox="0 0 84 28">
        <Text
          x={45}
          y={22}
          textAnchor="middle"
          fontFamily={FONTS.bold}
          fontSize={23}
          fill={usePalette().accent}
          transform="skewX(-10)"
        >
          Thrum
        </Text>
      </Svg>
    </View>
  );
}

import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const SKIN_COLOR = '#D9A57E';
const HAIR_COLOR = '#33262A';

/** A drawn person, which stands in for the picture of the camera and of the video player. */
export function Portrait({ isMouthOpen = false, style }) {
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 300 420" preserveAspectRatio="xMidYMid slice">
        <Rect width={300} height={420} fill="#E4D6BF" />
        <Rect x={196} y={34} width={130} height={170} rx={8} fill="#F6EEDC" />
        <Path d="M256 34v170M196 118h104" stroke="#E4D6BF" strokeWidth={5} />
        <Path
          d="M26 420V250c-22-8-30-34-24-62c20 10 28 30 26 50c0-40 10-66 34-78c6 34-6 66-32 88v172z"
          fill="#7C9A7E"
        />
        <Path
          d="M80 200c-8-66 26-98 70-98s78 32 70 98c-2 40 12 76 2 116H78c-10-40 4-76 2-116z"
          fill={HAIR_COLOR}
        />
        <Path d="M24 420c2-84 36-118 100-128h52c64 10 98 44 100 128z" fill="#2F5D68" />
        <Path d="M128 250h44l4 44c-10 22-42 22-52 0z" fill="#C48F6A" />
        <Ellipse cx={150} cy={198} rx={55} ry={68} fill={SKIN_COLOR} />
        <Path
          d="M92 192c-4-50 24-72 58-72s62 22 58 72c-12-12-22-28-26-44c-22 22-58 30-90 44z"
          fill={HAIR_COLOR}
        />
        <Circle cx={128} cy={202} r={4} fill={HAIR_COLOR} />
        <Circle cx={172} cy={202} r={4} fill={HAIR_COLOR} />
        <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M119 190q9-5 18-1M163 189q9-4 18 1" stroke={HAIR_COLOR} />
          <Path d="M145 222q5 4 10 0" stroke="#B07A57" />
          <Path
            d={isMouthOpen ? 'M137 237q13 18 26 0z' : 'M135 237q15 12 30 0'}
            stroke="#8A4640"
            fill={isMouthOpen ? '#8A4640' : 'none'}
          />
        </G>
      </Svg>
    </View>
  );
}

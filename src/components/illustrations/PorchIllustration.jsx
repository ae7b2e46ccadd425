import { StyleSheet, View } from 'react-native';
import { Circle, Ellipse, Path, Rect, Svg } from 'react-native-svg';
import { PlacedObject } from './objects/PlacedObject';
import { palette } from './palette';
import { Bush } from './parts/Bush';
import { Glow } from './parts/Glow';
import { Lantern } from './parts/Lantern';
import { Layer } from './parts/Layer';
import { Stars } from './parts/Stars';
import { Stroke } from './parts/Stroke';

export function PorchIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 320 190">
        <Stars />
        <Glow x={52} y={38} radius={36} color={palette.sky} intensity={0.25} />
        <PlacedObject name="moon" x={52} y={38} size={34} />
        <Ellipse cx={160} cy={177} rx={158} ry={12} fill={palette.navy} />

        <Rect x={198} y={34} width={18} height={40} rx={3} fill={palette.slateDark} />
        <Rect x={195} y={30} width={24} height={7} rx={3} fill={palette.slate} />
        <Path d="M88 84 160 26l72 58v88H88z" fill={palette.slateDark} />
        <Stroke d="M90 102h140M90 120h140M90 138h140M90 156h140" color={palette.navy} width={1} />
        <Stroke d="M76 92 160 24l84 68" color={palette.slateLight} width={10} />
        <Circle cx={160} cy={64} r={11} fill={palette.yellow} />
        <Stroke d="M160 53v22M149 64h22" color={palette.slateDark} width={2.5} />

        <Path d="M114 172v-56a24 24 0 0 1 48 0v56z" fill={palette.slate} />
        <Path d="M118 172v-56a20 20 0 0 1 40 0v56z" fill={palette.teal} />
        <Path d="M127 118a11 11 0 0 1 22 0z" fill={palette.cream} />
        <Rect x={126} y={144} width={24} height={20} rx={3} fill={palette.tealDark} />
        <Circle cx={151} cy={135} r={2.6} fill={palette.yellow} />

        <Glow x={195} y={114} radius={74} intensity={0.7} />
        <Layer x={195} y={114} scale={0.46}>
          <Lantern />
        </Layer>

        <Bush x={76} y={172} />
        <Bush x={250} y={172} scale={0.85} />
        <Rect x={44} y={170} width={232} height={8} rx={4} fill={palette.slate} />
        <Rect x={112} y={169} width={52} height={5} rx={2.5} fill={palette.orange} />
        <Path
          d="M183 170q-3-12 4-18q-3-4-2-13l5 4h5l5-4q1 9-2 13q7 6 4 18z"
          fill={palette.midnight}
        />
        <Stroke d="M201 168q11 0 8-12" color={palette.midnight} width={3.5} />
        <Stroke d="M189.5 148h.1M195.5 148h.1" color={palette.yellow} width={2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 320 / 190 },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, Path, Polygon, RadialGradient, Rect, Stop } from 'react-native-svg';

import { createStarPoints } from '@/components/StarBadge';
import { artwork, HERO_ASPECT_RATIO } from '@/theme/artwork';
import { cardPalettes, type CardThemeName } from '@/theme/cardThemes';
import { colors, gradients } from '@/theme/colors';

/** Every measure of a card is in units of this canvas, and scales with the card's width. */
export const CANVAS = { width: 360, height: 450 } as const;

const CENTER_X = CANVAS.width / 2;

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

function Lantern({ x, y, scale }: { x: number; y: number; scale: number }): ReactElement {
  const { accent, ornament } = cardPalettes.emerald;
  return (
    <G>
      <Line x1={x} y1={10} x2={x} y2={y - 30 * scale} stroke={accent} strokeWidth={0.8} />
      <G transform={`translate(${x} ${y}) scale(${scale})`}>
        <Circle r={58} fill="url(#glow)" />
        <Path d="M0 -33C2 -24 12 -24 14 -14H-14C-12 -24 -2 -24 0 -33ZM-10 21H10L0 32Z" fill={colors.gold} />
        <Path d="M-14 -13H14L18 2L11 20H-11L-18 2Z" fill={accent} stroke={colors.goldDeep} strokeWidth={1.5} />
        <Path d="M-6 -13L-8 2L-5 20M6 -13L8 2L5 20M-18 2H18" fill="none" stroke={ornament} strokeOpacity={0.45} />
      </G>
    </G>
  );
}

/** Three lanterns under a pointed arch, on a lattice of stars. */
function EmeraldArtwork(): ReactElement {
  const { accent, ornament } = cardPalettes.emerald;
  const archPath = 'M10 170C10 92 110 78 180 16C250 78 350 92 350 170';
  return (
    <>
      <Defs>
        <RadialGradient id="glow">
          <Stop offset={0} stopColor={accent} stopOpacity={0.5} />
          <Stop offset={1} stopColor={accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {createRange(50).map((index) => (
        <Polygon
          key={index}
          points={createStarPoints(17)}
          transform={`translate(${27 + (index % 10) * 34} ${27 + Math.floor(index / 10) * 34})`}
          fill="none"
          stroke={accent}
          strokeOpacity={0.22}
          strokeWidth={0.7}
        />
      ))}
      <Path d={`${archPath}V440H10Z`} fill={ornament} />
      <Path d={archPath} fill="none" stroke={accent} strokeWidth={1.4} />
      <Lantern x={CENTER_X} y={92} scale={1.1} />
      <Lantern x={112} y={112} scale={0.62} />
      <Lantern x={248} y={112} scale={0.62} />
    </>
  );
}

/** The sun medallion that opens an illuminated manuscript, with a quarter of one in each upper corner. */
function ParchmentArtwork(): ReactElement {
  const { accent, ornament, background } = cardPalettes.parchment;
  const petalPath = 'M0 -60C7 -52 9 -46 7 -38H-7C-9 -46 -7 -52 0 -60Z';
  return (
    <>
      {[0, 1].map((side) => (
        <G key={side} transform={`translate(${10 + side * 340} 10) scale(${1 - 2 * side} 1)`}>
          <Path
            d="M0 0H62C58 14 44 12 40 24C37 33 33 37 24 40C12 44 14 58 0 62Z"
            fill={ornament}
            stroke={colors.goldDeep}
          />
          <Polygon points={createStarPoints(9)} transform="translate(17 17)" fill={colors.gold} />
        </G>
      ))}
      <Path d="M40 86H106M254 86H320" stroke={colors.goldDeep} strokeWidth={0.8} />
      {[40, 320].map((x) => (
        <Polygon key={x} points={createStarPoints(5)} transform={`translate(${x} 86)`} fill={colors.goldDeep} />
      ))}
      <G transform={`translate(${CENTER_X} 86)`}>
        {createRange(16).map((index) => (
          <G key={index} transform={`rotate(${index * 22.5})`}>
            <Line y1={-60} y2={-68} stroke={ornament} strokeWidth={0.8} />
            <Path d={petalPath} fill={index % 2 === 0 ? ornament : colors.gold} stroke={accent} strokeWidth={0.6} />
          </G>
        ))}
        <Circle r={39} fill={background[0]} stroke={accent} />
        <Polygon points={createStarPoints(36)} fill={colors.gold} stroke={accent} strokeWidth={0.6} />
        <Circle r={23} fill={ornament} />
        <Path d="M8 -11A14 14 0 1 0 8 11A11.6 11.6 0 1 1 8 -11Z" transform="rotate(-35)" fill={colors.goldLight} />
      </G>
    </>
  );
}

function NightArtwork(): ReactElement {
  return (
    <>
      <View style={styles.nightImage}>
        <Image source={artwork.hero} style={styles.fill} />
      </View>
      <LinearGradient colors={gradients.fadeToPage} locations={[0.31, 0.42]} style={StyleSheet.absoluteFill} />
    </>
  );
}

/** The background, picture and frame of a card. It fills its parent, which has the proportions of `CANVAS`. */
export function CardArtwork({ themeName }: { themeName: CardThemeName }): ReactElement {
  const { background, accent } = cardPalettes[themeName];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LinearGradient colors={background} locations={[0, 0.4, 1]} style={StyleSheet.absoluteFill} />
      {themeName === 'night' && <NightArtwork />}
      <Svg viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`} width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {themeName === 'emerald' && <EmeraldArtwork />}
        {themeName === 'parchment' && <ParchmentArtwork />}
        <Rect
          x={10}
          y={10}
          width={340}
          height={430}
          rx={themeName === 'night' ? 14 : 0}
          fill="none"
          stroke={accent}
          strokeOpacity={0.6}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The top of the sky is cropped, which lifts the mosque above the text.
  nightImage: { position: 'absolute', top: '-19%', width: '100%', aspectRatio: HERO_ASPECT_RATIO },
  fill: { width: '100%', height: '100%' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Path, Polygon, Rect } from 'react-native-svg';

import { createStarPoints } from '@/components/StarBadge';
import { mushafColors } from '@/theme/mushafColors';

const { gilding, headerPanel, ornamentInk, paper } = mushafColors;

/** Both ornaments are drawn in a box of one printed line, with the origin at its centre. */
const VIEW_BOX = '-170 -19.5 340 39';
const CARTOUCHE_PATH =
  'M-62-12.5H62C72-12.5 72-4 82 0C72 4 72 12.5 62 12.5H-62C-72 12.5-72 4-82 0C-72-4-72-12.5-62-12.5Z';
const HEADER_ROSETTE_OFFSETS = [-152, -126, -100, 100, 126, 152];

function Rosette({ x, radius }: { x: number; radius: number }): ReactElement {
  return (
    <G transform={`translate(${x} 0)`}>
      <Polygon points={createStarPoints(radius)} fill={paper} stroke={ornamentInk} strokeWidth={0.7} />
      <Circle r={radius * 0.5} fill="none" stroke={gilding} strokeWidth={0.7} />
      <Circle r={radius * 0.24} fill={gilding} />
    </G>
  );
}

/** The gilded panel behind a surah's name. It fills its parent. */
export function HeaderFrame(): ReactElement {
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Rect x={-169.5} y={-15} width={339} height={30} rx={2} fill={headerPanel} stroke={ornamentInk} />
      <Rect x={-167} y={-12.5} width={334} height={25} fill="none" stroke={gilding} strokeWidth={0.7} />
      <Line x1={-167} x2={167} stroke={gilding} strokeWidth={0.7} />
      <Path d={CARTOUCHE_PATH} fill={paper} stroke={ornamentInk} strokeWidth={0.7} />
      {HEADER_ROSETTE_OFFSETS.map((x) => (
        <Rosette key={x} x={x} radius={10} />
      ))}
    </Svg>
  );
}

/** Closes the short text of pages 1 and 2. It fills its parent. */
export function Tailpiece(): ReactElement {
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%">
      <Line x1={-90} x2={90} stroke={gilding} strokeWidth={0.7} />
      <Rosette x={-26} radius={7} />
      <Rosette x={0} radius={12} />
      <Rosette x={26} radius={7} />
    </Svg>
  );
}

import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { POLLEN_COLOR, SUN_COLOR, type ArtworkColors } from './artwork-colors';

const SPIKE_ANGLES = [0, 30, 60, 90, 120, 150];
const PORE_ANGLES = [0, 60, 120, 180, 240, 300];
const POLLEN_GRAINS = [
  { cx: 62, cy: 62, r: 4 },
  { cx: 96, cy: 40, r: 3 },
  { cx: 122, cy: 62, r: 3 },
  { cx: 228, cy: 64, r: 4 },
  { cx: 234, cy: 34, r: 3 },
  { cx: 252, cy: 52, r: 4.5 },
  { cx: 278, cy: 34, r: 3 },
  { cx: 288, cy: 66, r: 3.5 },
  { cx: 316, cy: 46, r: 2.5 },
];

function PollenGrains(): ReactElement {
  return (
    <G fill={SUN_COLOR}>
      {POLLEN_GRAINS.map((grain) => (
        <Circle key={grain.cx} {...grain} />
      ))}
    </G>
  );
}

function MagnifiedGrain({
  transform,
  poreColor,
}: {
  transform: string;
  poreColor: string;
}): ReactElement {
  return (
    <G transform={transform} fill={POLLEN_COLOR}>
      {SPIKE_ANGLES.map((angle) => (
        <Path key={angle} d="M0-38L8-25V25L0 38L-8 25V-25Z" transform={`rotate(${angle})`} />
      ))}
      <Circle r={28} />
      {PORE_ANGLES.map((angle) => (
        <Circle key={angle} cy={15} r={3.2} fill={poreColor} transform={`rotate(${angle})`} />
      ))}
      <Circle r={3.2} fill={poreColor} />
    </G>
  );
}

export function AirMotif({ stroke, fill }: ArtworkColors): ReactElement {
  return (
    <>
      <Circle cx={213} cy={52} r={22} fill={SUN_COLOR} />
      <G fill={fill}>
        <Path d="M150 84a17 17 0 0 1 1-34a25 25 0 0 1 47 4a15 15 0 0 1 4 30Z" />
        <Path d="M38 58a9 9 0 0 1 1-18a13 13 0 0 1 25 2a8 8 0 0 1 2 16Z" />
        <Path d="M292 76a8 8 0 0 1 1-16a11 11 0 0 1 21 2a7 7 0 0 1 2 14Z" />
      </G>
      <Path d="M124 101H226a11 11 0 1 0-10-15M140 116H196a10 10 0 1 1-9 14" stroke={stroke} />
    </>
  );
}

/** Shows no recognisable plant, which a reader could take for the one in the article. */
export function PollenMotif({ stroke, fill }: ArtworkColors): ReactElement {
  return (
    <>
      <G stroke={stroke} strokeWidth={4}>
        <Path d="M52 162C52 140 48 126 40 114M62 162C62 136 66 118 76 104" />
        <Path d="M126 162C126 148 123 138 117 130M136 162C136 144 139 134 146 126" />
        <Path d="M304 162C304 146 300 136 294 128M314 162C314 140 318 128 326 118" />
      </G>
      <MagnifiedGrain transform="translate(172 68) scale(1.08) rotate(10)" poreColor={fill} />
      <MagnifiedGrain transform="translate(221 113) scale(0.52)" poreColor={fill} />
      <PollenGrains />
    </>
  );
}

export function AllergiesMotif({ stroke, fill }: ArtworkColors): ReactElement {
  return (
    <>
      <Path
        d="M160 88C160 72 153 62 146 52C164 52 178 44 186 28C194 42 204 48 214 50C204 62 200 74 200 88Z"
        fill={fill}
      />
      <Rect x={130} y={84} width={100} height={52} rx={10} fill={stroke} />
      <Path d="M166 122C164 106 176 97 195 98C196 114 184 125 166 122Z" fill={fill} />
      <PollenGrains />
    </>
  );
}

export function TipsMotif({ stroke, fill }: ArtworkColors): ReactElement {
  return (
    <>
      <Path
        d="M165 114C165 100 147 94 147 72a33 33 0 0 1 66 0C213 94 195 100 195 114Z"
        fill={fill}
      />
      <Path d="M180 112V86M167 122H193M172 132H188" stroke={stroke} />
      <G fill={stroke}>
        <Path d="M180 88C178 72 186 62 200 62C201 77 194 87 180 88Z" />
        <Path d="M180 96C168 96 161 88 161 77C173 77 180 84 180 96Z" />
      </G>
      <Path d="M180 18V27M139 33L146 40M221 33L214 40M124 72H133M227 72H236" stroke={SUN_COLOR} />
    </>
  );
}

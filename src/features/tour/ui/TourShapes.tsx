import type {ReactElement} from 'react';
import {Circle, G, Path, Rect, Text as SvgText} from 'react-native-svg';
import {usePalette} from '@/shared/theme/ThemeScope';

interface Origin {
  x: number;
  y: number;
}

const PIN_FONT = {
  fontFamily: 'Roboto',
  fontWeight: '700',
  fontSize: 14,
  textAnchor: 'middle',
} as const;
const ROUTE_PATH = 'M56 226C84 204 108 224 134 192S176 160 184 118 232 124 258 110 286 92 306 84';

export function PinShape({
  x,
  y,
  availability,
  power,
  color,
}: Origin & {availability: string; power: string; color: string}): ReactElement {
  const palette = usePalette();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={116} height={34} rx={17} fill={palette.card} stroke={palette.divider} />
      <Path d="M51 33 58 41 65 33Z" fill={palette.card} />
      <Rect x={3} y={3} width={46} height={28} rx={14} fill={color} />
      <SvgText {...PIN_FONT} x={26} y={22} fill={palette.card}>
        {availability}
      </SvgText>
      <SvgText {...PIN_FONT} x={80} y={22} fill={palette.foreground}>
        {power}
      </SvgText>
    </G>
  );
}

export function RouteShape(): ReactElement {
  const palette = usePalette();
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={ROUTE_PATH} stroke={palette.card} strokeWidth={9} />
      <Path d={ROUTE_PATH} stroke={palette.routeLine} strokeWidth={5} />
      <Circle
        cx={56}
        cy={226}
        r={7}
        fill={palette.statusAvailable}
        stroke="white"
        strokeWidth={3}
      />
      <Circle
        cx={306}
        cy={84}
        r={7}
        fill={palette.headerBackground}
        stroke="white"
        strokeWidth={3}
      />
    </G>
  );
}

export function BoltShape({x, y}: Origin): ReactElement {
  const palette = usePalette();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={16} fill={palette.headerBackground} stroke="white" strokeWidth={2.5} />
      <Path d="M2-9-6 2H-1L-2 9 6-2H1Z" fill={palette.accent} />
    </G>
  );
}

/** Mountains at sunset in a 360 × 360 square. */
export function LandscapeShape(): ReactElement {
  return (
    <G>
      <Rect width={360} height={360} fill="#FBD9B5" />
      <Circle cx={262} cy={104} r={84} fill="#FDE6C8" />
      <Circle cx={262} cy={104} r={34} fill="#FF9A62" />
      <Path
        d="M0 170 52 112 84 140 138 70 196 148 228 126 282 170 322 136 360 166V360H0Z"
        fill="#6FA9B3"
      />
      <Path d="M138 70 164 105 147 100 136 114 126 99 112 104Z" fill="#F3F6F8" />
      <Path d="M0 206 64 160 126 200 204 156 286 208 360 178V360H0Z" fill="#2C7C8A" />
      <Path d="M0 236C80 196 150 250 230 226S330 214 360 222V360H0Z" fill="#07414D" />
    </G>
  );
}

export function PhotoShape({x, y}: Origin): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <G transform="translate(2 2) scale(0.1167)">
        <LandscapeShape />
      </G>
      <Rect width={46} height={46} rx={9} fill="none" stroke="white" strokeWidth={4.5} />
    </G>
  );
}

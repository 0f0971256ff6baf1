import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';

const REEL_CENTER_Y = 60;
const MIN_TAPE_RADIUS = 15;
const MAX_TAPE_RADIUS = 42;
const WINDOW = { x: 40, y: 43, width: 120, height: 34, rx: 17 };

/** The picture of a recording. The tape winds from left to right as `progress` goes from 0 to 1. */
export function Cassette({ progress, reelAngleDeg }: { progress: number; reelAngleDeg: number }) {
  const { colors } = usePalette();
  const reels = [
    { centerX: 60, tapeShare: 1 - progress },
    { centerX: 140, tapeShare: progress },
  ];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 128">
      <Defs>
        <ClipPath id="cassetteWindow">
          <Rect {...WINDOW} />
        </ClipPath>
      </Defs>
      <Rect
        x={1}
        y={1}
        width={198}
        height={126}
        rx={12}
        fill={colors.neutralFill}
        stroke={colors.panelBorder}
      />
      <Rect x={13} y={12} width={174} height={78} rx={6} fill={colors.accent} />
      <Path d="M13 35V18a6 6 0 0 1 6-6h162a6 6 0 0 1 6 6v17Z" fill={colors.text} opacity={0.85} />
      <Path d="M25 21h150M25 28h96" stroke={colors.onAccent} strokeOpacity={0.25} />
      <Rect {...WINDOW} fill={colors.background} />
      {reels.map(({ centerX, tapeShare }) => (
        <G key={centerX} clipPath="url(#cassetteWindow)">
          <G transform={`translate(${centerX} ${REEL_CENTER_Y}) rotate(${reelAngleDeg})`}>
            <Circle
              r={MIN_TAPE_RADIUS + (MAX_TAPE_RADIUS - MIN_TAPE_RADIUS) * tapeShare}
              fill={colors.warningFill}
            />
            <Circle r={11} fill={colors.background} stroke={colors.text} strokeWidth={3} />
            <Circle
              r={8}
              fill="none"
              stroke={colors.text}
              strokeWidth={4}
              strokeDasharray="2.6 5.78"
            />
          </G>
        </G>
      ))}
      <Path d="M42 127l9-26h98l9 26Z" fill={colors.surface} stroke={colors.panelBorder} />
      {[64, 82, 118, 136].map((centerX) => (
        <Circle key={centerX} cx={centerX} cy={115} r={3.5} fill={colors.background} />
      ))}
    </Svg>
  );
}

import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { MascotExpression } from './mascotAppearance';

const EYE_CENTERS_X = [76, 124];

const CLOSED_EYE_PATHS: Partial<Record<MascotExpression, string>> = {
  beaming: 'M66 114q10-13 20 0M114 114q10-13 20 0',
  asleep: 'M66 112q10 10 20 0M114 112q10 10 20 0',
  serene: 'M66 112q10 10 20 0M114 112q10 10 20 0',
};

export function hasOpenEyes(expression: MascotExpression): boolean {
  return CLOSED_EYE_PATHS[expression] === undefined;
}

interface FaceProps {
  expression: MascotExpression;
  color: string;
}

function Stroke({ path, color, width = 4.5 }: { path: string; color: string; width?: number }) {
  return <Path d={path} stroke={color} strokeWidth={width} strokeLinecap="round" fill="none" />;
}

export function MascotEyes({ expression, color }: FaceProps) {
  const closedEyePath = CLOSED_EYE_PATHS[expression];
  if (closedEyePath) {
    return <Stroke path={closedEyePath} color={color} />;
  }
  return EYE_CENTERS_X.map(centerX => (
    <G key={centerX}>
      <Ellipse cx={centerX} cy={112} rx={7.5} ry={9.5} fill={color} />
      <Circle cx={centerX + 2.5} cy={108} r={3} fill="white" />
      <Circle cx={centerX - 2.5} cy={116} r={1.3} fill="white" opacity={0.7} />
    </G>
  ));
}

/** The mouth, with the brows and the drop of sweat of a grimace. */
export function MascotMouth({ expression, color }: FaceProps) {
  switch (expression) {
    case 'beaming':
      return (
        <>
          <Path d="M86 127h28q0 18-14 18t-14-18z" fill={color} />
          <Path d="M91 140q9-7 18 0q-4 5-9 5t-9-5z" fill="#FF8C8C" />
        </>
      );
    case 'smiling':
      return <Stroke path="M88 131q12 12 24 0" color={color} />;
    case 'serene':
      return <Stroke path="M90 133q10 9 20 0" color={color} />;
    case 'neutral':
      return <Stroke path="M90 136h20" color={color} />;
    case 'asleep':
      return <Ellipse cx={100} cy={136} rx={5} ry={4} fill={color} />;
    case 'grimacing':
      return (
        <>
          <Stroke path="M64 98l19-7M136 98l-19-7" color={color} width={4} />
          <Rect
            x={81}
            y={129}
            width={38}
            height={16}
            rx={8}
            fill="white"
            stroke={color}
            strokeWidth={3.5}
          />
          <Stroke path="M94 130v14M106 130v14" color={color} width={2.2} />
          <Path d="M153 72q10 14 0 19q-10-5 0-19z" fill="#BDE6FF" />
        </>
      );
  }
}

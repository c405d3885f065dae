import { useId } from 'react';
import { Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { getMascotColors, type MascotAppearance } from './mascotAppearance';

export function MascotBody({ appearance }: { appearance: MascotAppearance }) {
  const gradientId = useId();
  const colors = getMascotColors(appearance);
  const sproutAngle = appearance.expression === 'grimacing' ? 32 : 0;
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="36%" cy="26%" r="85%" fx="36%" fy="26%">
          <Stop offset={0} stopColor={colors.highlight} />
          <Stop offset={0.55} stopColor={colors.body} />
          <Stop offset={1} stopColor={colors.bodyShadow} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={100} cy={187} rx={54} ry={7} fill={colors.groundShadow} opacity={0.16} />
      <Ellipse cx={74} cy={178} rx={16} ry={9} fill={colors.feet} />
      <Ellipse cx={126} cy={178} rx={16} ry={9} fill={colors.feet} />
      <Ellipse
        cx={24}
        cy={134}
        rx={10}
        ry={16}
        transform="rotate(24 24 134)"
        fill={colors.litArm}
      />
      <Ellipse
        cx={176}
        cy={134}
        rx={10}
        ry={16}
        transform="rotate(-24 176 134)"
        fill={colors.shadedArm}
      />
      <G transform={`rotate(${sproutAngle} 100 48)`}>
        <Path
          d="M100 50q-1-14 3-22"
          stroke="#2E8B57"
          strokeWidth={4}
          fill="none"
          strokeLinecap="round"
        />
        <Path d="M102 31q4-22 30-19q-3 24-30 19z" fill="#3DB273" />
        <Path d="M101 35q-6-17-25-13q4 18 25 13z" fill="#67CC8E" />
      </G>
      <Path
        d="M100 44c44 0 76 40 76 82 0 38-32 54-76 54s-76-16-76-54c0-42 32-82 76-82z"
        fill={`url(#${gradientId})`}
      />
      <Ellipse
        cx={68}
        cy={72}
        rx={17}
        ry={8}
        transform="rotate(-36 68 72)"
        fill="white"
        opacity={0.42}
      />
      <Ellipse cx={57} cy={131} rx={11} ry={7} fill="#FF7D8A" opacity={0.42} />
      <Ellipse cx={143} cy={131} rx={11} ry={7} fill="#FF7D8A" opacity={0.42} />
    </>
  );
}

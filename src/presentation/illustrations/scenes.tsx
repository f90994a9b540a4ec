import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Illustration } from '../../core/content/contentSchema';
import { ILLUSTRATION_COLORS } from '../theme/colors';
import { KaabaShape } from './KaabaShape';

// A phone shows x from 0 to 390 and y down to 186; a tablet shows more at both sides.

const { middle, near, light, gold } = ILLUSTRATION_COLORS;

const GROUND = <Path d="M-305 180H695V210H-305Z" fill={near} />;

function Arches({ startX, count, y }: { startX: number; count: number; y: number }): ReactElement {
  const arches = Array.from(
    { length: count },
    (_, index) => `M${startX + index * 18} ${y}v-11q0-6 5-8q5 2 5 8v11z`,
  );
  return <Path d={arches.join('')} fill={gold} opacity={0.55} />;
}

function Minaret({ x, fill }: { x: number; fill: string }): ReactElement {
  return <Path d={`M${x - 6} 182v-48l-3-6h4v-26l-3-5h5v-12l3-13l3 13v12h5l-3 5v26h4l-3 6v48z`} fill={fill} />;
}

function Palm({ x, scale, fill }: { x: number; scale: number; fill: string }): ReactElement {
  return (
    <G transform={`translate(${x} 184) scale(${scale})`} fill={fill}>
      <Path d="M-3 0Q0-34 3-62H7Q5-32 4 0Z" />
      <Path d="M5-62Q-16-76-30-52Q-12-66 5-60Q-14-60-19-36Q-8-54 5-58Q18-54 27-36Q24-60 5-60Q22-66 40-52Q26-76 5-62Q16-78 31-76Q14-86 5-64Q-4-86-21-76Q-6-78 5-62Z" />
    </G>
  );
}

export const SCENES: Record<Illustration, ReactElement> = {
  kaaba: (
    <>
      <Minaret x={92} fill={middle} />
      <Minaret x={298} fill={middle} />
      <Path d="M-305 150H695V210H-305Z" fill={middle} />
      <Arches startX={-296} count={55} y={176} />
      <Path d="M-305 176H695V210H-305Z" fill={near} />
      <KaabaShape transform="translate(149 92) scale(2.3)" />
    </>
  ),
  mountain: (
    <>
      <Path d="M-305 210V176L-150 160-40 178 50 162 130 180 420 150 560 176 695 162V210Z" fill={middle} />
      <Path
        d="M70 210 150 170 190 152 214 128 226 122 232 96Q244 84 262 91L272 120 298 140 350 160 440 178 520 210Z"
        fill={near}
      />
      <Circle cx={233} cy={126} r={9} fill={gold} opacity={0.2} />
      <Path d="M229 130q0-7 4-9q4 2 4 9z" fill={gold} />
      {GROUND}
    </>
  ),
  valley: (
    <>
      <Path
        d="M-305 210V130L-180 100-70 128 20 96 62 118 96 122 190 182 270 134 310 124 362 92 450 126 560 102 695 136V210Z"
        fill={middle}
      />
      <Path d="M108 182v-18h24v-12h26v20h10v-26h28v16h14v-8h26v14h10v-18h24v20h14v12z" fill={near} />
      <Path
        d="M141 159h5v8h-5zM178 153h5v8h-5zM220 161h5v8h-5zM255 157h5v8h-5zM116 170h5v6h-5z"
        fill={gold}
      />
      <Path d="M-305 210V160L-40 140 40 158 112 182H280L350 156 430 142 695 164V210Z" fill={near} />
    </>
  ),
  desert_road: (
    <>
      <Path d="M262 88a17 17 0 1 0 17 24a14 14 0 0 1-17-24z" fill={light} />
      <Path
        d="M-305 210V150Q-160 124-30 154Q70 118 200 148Q320 128 430 152Q560 126 695 156V210Z"
        fill={middle}
      />
      <Path
        d="M-305 210V176Q-100 150 40 168Q130 184 240 168Q340 150 450 172Q580 156 695 178V210Z"
        fill={near}
      />
      <Path
        d="M198 148Q168 154 196 161Q222 170 120 190H186Q248 168 208 159Q180 153 202 148Z"
        fill={gold}
        opacity={0.6}
      />
    </>
  ),
  oasis: (
    <>
      <Path d="M-305 210V168Q-100 150 60 166Q220 154 390 166Q560 152 695 170V210Z" fill={middle} />
      {[-200, -90, 60, 150, 330, 470, 590].map((x) => (
        <Palm key={x} x={x} scale={0.7} fill={middle} />
      ))}
      <Palm x={100} scale={1} fill={near} />
      <Palm x={232} scale={1.25} fill={near} />
      <Palm x={288} scale={0.95} fill={near} />
      {GROUND}
      <Path d="M128 181q40-7 84 0q-44 5-84 0z" fill={gold} opacity={0.6} />
    </>
  ),
  mosque: (
    <>
      <Path d="M-305 210V172L-120 160 40 174 330 170 480 158 695 174V210Z" fill={middle} />
      <Minaret x={276} fill={near} />
      <Path d="M108 182v-34h42q-8-26 32-42l2-9l2 9q40 16 32 42h42v34z" fill={near} />
      <Arches startX={116} count={8} y={180} />
      <Path d="M183 85a5.5 5.5 0 1 0 6 7a4.5 4.5 0 0 1-6-7z" fill={gold} />
      {GROUND}
    </>
  ),
};

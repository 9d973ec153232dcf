import { Fragment, type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop, Text as SvgText } from 'react-native-svg';

import { colours, fonts, tones } from '@/theme';

import { type Chart, CHART_HEIGHT, type Curve, type MarkKind } from './curveLayout';

const STROKES = {
  balance: { stroke: tones.accent.fill, strokeWidth: 2.5 },
  floor: { stroke: tones.loss.fill, strokeWidth: 2 },
  target: { stroke: tones.gain.fill, strokeWidth: 2, strokeDasharray: '6 4' },
};

function LockMark({ x, y }: { x: number; y: number }): ReactNode {
  return (
    <Rect
      x={x - 5}
      y={y - 5}
      width={10}
      height={10}
      rx={2}
      fill={colours.white}
      stroke={tones.loss.text}
      strokeWidth={2}
    />
  );
}

function BreachMark({ x, y }: { x: number; y: number }): ReactNode {
  return (
    <>
      <Circle cx={x} cy={y} r={8} fill={colours.breach} />
      <Path
        d={`M${x - 3},${y - 3}l6,6m0,-6l-6,6`}
        stroke={colours.white}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </>
  );
}

function MatchMark({ x, y }: { x: number; y: number }): ReactNode {
  return (
    <Path
      d={`M${x},${y - 6}l6,6l-6,6l-6,-6Z`}
      fill={colours.white}
      stroke={tones.accent.text}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}

const MARKS: Record<MarkKind, typeof LockMark> = { match: MatchMark, lock: LockMark, breach: BreachMark };

function Mark({ kind, ...place }: { kind: MarkKind; x: number; y: number }): ReactNode {
  const Shape = MARKS[kind];
  return <Shape {...place} />;
}

export type CurveSymbol = keyof typeof STROKES | MarkKind;

const isMark = (symbol: CurveSymbol): symbol is MarkKind => symbol in MARKS;

/** A line or a mark as the chart draws it, for the legend. */
export function Swatch({ symbol }: { symbol: CurveSymbol }): ReactNode {
  return (
    <Svg width={16} height={16}>
      {isMark(symbol) ? (
        <Mark kind={symbol} x={8} y={8} />
      ) : (
        <Line x1={0} x2={16} y1={8} y2={8} {...STROKES[symbol]} />
      )}
    </Svg>
  );
}

interface CurveDrawingProps {
  chart: Chart;
  curve: Curve;
  width: number;
  /** The point that is being read. */
  readAt: number;
}

export function CurveDrawing({
  chart: { points, target },
  curve,
  width,
  readAt,
}: CurveDrawingProps): ReactNode {
  const fade = useId().replace(/\W/g, '');
  const across = (y: number): Record<string, number> => ({ x1: curve.left, x2: curve.right, y1: y, y2: y });
  const place = (index: number, line: 'balance' | 'floor'): { x: number; y: number } => ({
    x: curve.x(index),
    y: curve.y(points[index]?.[line].toNumber() ?? 0),
  });
  const read = place(readAt, 'balance');

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={fade} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={tones.accent.fill} stopOpacity={0.22} />
          <Stop offset={1} stopColor={tones.accent.fill} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {curve.grid.map(({ y, label }) => (
        <Fragment key={label}>
          <Line {...across(y)} stroke={colours.track} strokeDasharray="3 4" />
          <SvgText
            x={width}
            y={y + 4}
            textAnchor="end"
            fontSize={11}
            fontFamily={fonts.regular}
            fill={tones.quiet.text}
          >
            {label}
          </SvgText>
        </Fragment>
      ))}
      {points.length > 1 && <Path d={curve.fillPath} fill={`url(#${fade})`} />}
      {target !== undefined && <Line {...across(curve.y(target))} {...STROKES.target} />}
      <Path d={curve.floorPath} fill="none" strokeLinejoin="round" {...STROKES.floor} />
      <Path
        d={curve.balancePath}
        fill="none"
        strokeLinejoin="round"
        strokeLinecap="round"
        {...STROKES.balance}
      />
      {readAt < points.length - 1 && (
        <Line x1={read.x} x2={read.x} y1={0} y2={CHART_HEIGHT} stroke={tones.quiet.fill} />
      )}
      <Circle
        cx={read.x}
        cy={read.y}
        r={5.5}
        fill={tones.accent.fill}
        stroke={colours.white}
        strokeWidth={2}
      />
      {curve.marks.map(({ kind, index }) => (
        <Mark key={kind + index} kind={kind} {...place(index, kind === 'lock' ? 'floor' : 'balance')} />
      ))}
    </Svg>
  );
}

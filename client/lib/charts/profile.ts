import { scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";
import { range } from "es-toolkit/math";

import type { Size } from "@/lib/map/camera";
import { usualRange, widened, type Range } from "@/lib/numbers/series";
import { formatClock } from "@/lib/numbers/units";

/** A quantity at each point of a workout. */
export interface Series {
  values: ArrayLike<number>;
  /** Takes a value to the unit on its axis. */
  factor: number;
  /** Whether that unit is seconds, whose round numbers are not tens. */
  isTime?: boolean;
  /** Written after the last tick. */
  unit?: string;
}

export interface ProfileData {
  /** Never decreases. The line breaks where it leaps by more than `longestGap`. */
  along: Series & { longestGap?: number };
  /** Only positive values are drawn. `outliers` is the share that may lie off each end. */
  line: Series & { leastSpan: number; outliers: number; lowOnTop?: boolean };
  /** NaN is not drawn. */
  fill?: Series & { leastSpan: number };
}

export interface Tick {
  text: string;
  at: number;
}

export interface Plot {
  path: string;
  ticks: Tick[];
  /** The pixel for a value as its series holds it. */
  position: (value: number) => number;
}

export interface Profile {
  along: Omit<Plot, "path"> & { valueAt: (x: number) => number };
  line: Plot | null;
  fill: Plot | null;
}

type Column = [x: number, mean: number];

const COLUMN_PX = 3;
const TIME_STEPS = [5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 21_600, 86_400];

function timeTicks([low, high]: Range, most: number): number[] {
  const step = TIME_STEPS.find((size) => (high - low) / size <= most) ?? high - low;
  return range(Math.ceil(low / step), Math.floor(high / step) + 1).map((n) => n * step);
}

function axis(
  { factor, isTime, unit }: Series,
  [low, high]: Range,
  pixels: Range,
  tickCount: number,
): Profile["along"] {
  const domain: Range = [low * factor, high * factor];
  const scale = scaleLinear(domain, pixels).clamp(true);
  const ticks = isTime ? timeTicks(domain, tickCount + 1) : scale.ticks(tickCount);
  return {
    ticks: ticks.map((value, i) => ({
      text: isTime
        ? formatClock(value)
        : `${value}${unit && i === ticks.length - 1 ? ` ${unit}` : ""}`,
      at: scale(value),
    })),
    position: (value) => scale(value * factor),
    valueAt: (x) => scale.invert(x) / factor,
  };
}

/** One mean for each column that holds points, and NaN wherever the line should break. */
function columnsOf(
  { values: along, longestGap = Infinity }: ProfileData["along"],
  values: ArrayLike<number>,
  above: number,
  width: number,
): Column[] {
  const size = along.length;
  const first = along[0];
  const pixelsPerUnit = width / (along[size - 1] - first || 1);
  const columns: Column[] = [];

  for (let from = 0, to = 0; from < size; from = to) {
    const edge = along[from] + COLUMN_PX / pixelsPerUnit;
    let total = 0;
    let count = 0;
    for (; to < size && along[to] < edge; to++) {
      if (!(values[to] > above && values[to] < Infinity)) continue;
      total += values[to];
      count++;
    }
    const x = ((along[from] + along[to - 1]) / 2 - first) * pixelsPerUnit;
    if (along[from] - along[from - 1] > longestGap) columns.push([x, NaN]);
    columns.push([x, total / count]);
  }
  return columns;
}

const isDrawn = ([, mean]: Column): boolean => !Number.isNaN(mean);

function plotLine({ along, line: series }: ProfileData, { width, height }: Size): Plot | null {
  const columns = columnsOf(along, series.values, 0, width);
  const means = columns.map(([, mean]) => mean);
  const usual = usualRange(means, series.outliers, series.leastSpan);
  if (!usual) return null;

  const margin = (usual[1] - usual[0]) * 0.15;
  const domain: Range = [Math.max(usual[0] * 0.9, usual[0] - margin), usual[1] + margin];
  const scale = axis(series, domain, series.lowOnTop ? [0, height] : [height, 0], 3);
  const draw = line<Column>()
    .defined(isDrawn)
    .y(([, mean]) => scale.position(mean));
  return { ...scale, path: draw(columns) ?? "" };
}

function plotFill({ along, fill: series }: ProfileData, { width, height }: Size): Plot | null {
  const columns = series ? columnsOf(along, series.values, -Infinity, width).filter(isDrawn) : [];
  if (!series || columns.length === 0) return null;

  const means = columns.map(([, mean]) => mean);
  const [low, high] = widened([Math.min(...means), Math.max(...means)], series.leastSpan);
  // Room above, so that the fill stays a backdrop to the line.
  const scale = axis(series, [low - (high - low) * 0.1, high + (high - low) * 0.4], [height, 0], 3);
  const draw = area<Column>()
    .y0(height)
    .y1(([, mean]) => scale.position(mean));
  return { ...scale, path: draw(columns) ?? "" };
}

export function profileOf(data: ProfileData, size: Size): Profile {
  const { values } = data.along;
  const span: Range = [values[0], values[values.length - 1]];
  return {
    along: axis(data.along, span, [0, size.width], Math.floor(size.width / 45)),
    line: plotLine(data, size),
    fill: plotFill(data, size),
  };
}

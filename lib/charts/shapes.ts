import type { Wording } from "@/lib/study/message";

export type Point = [x: number, y: number];

/** A colour by its role. Where a paint takes a number instead, it is the position of a series. */
export type Ink =
  "ink" | "softInk" | "accent" | "accentWash" | "onAccent" | "outline" | "grid" | "surface";

export interface Paint {
  fill?: Ink | number;
  stroke?: Ink | number;
  weight?: number;
  dash?: string;
}

export interface Path extends Paint {
  kind: "path";
  /** Each run is drawn without lifting the pen. */
  runs: Point[][];
  closed?: boolean;
  /** The series that it belongs to, which a reader may bring forward. */
  series?: number;
}

export interface TextStyle {
  size: number;
  anchor?: "start" | "middle" | "end";
  ink?: Ink;
  bold?: boolean;
}

/** One line of text, anchored on its baseline. */
export interface Label extends Required<TextStyle> {
  kind: "label";
  text: string;
  x: number;
  y: number;
}

export type Shape = Path | Label;

export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

/** Part of a drawing, and where the next part may begin. */
export interface Band {
  shapes: Shape[];
  bottom: number;
}

export interface Canvas {
  width: number;
  /** What a plot that can shrink aims for. Labels that need more room get it. */
  height: number;
  /** Of the text. Every other measure follows it. */
  size: number;
  words: (wording: Wording) => string;
}

export function path(runs: Point[][], paint: Paint, closed = false): Path {
  return { kind: "path", runs, closed, ...paint };
}

export function upright(x: number, top: number, bottom: number): Point[] {
  return [
    [x, top],
    [x, bottom],
  ];
}

export function level(left: number, right: number, y: number): Point[] {
  return [
    [left, y],
    [right, y],
  ];
}

export function box(left: number, right: number, top: number, height: number, paint: Paint): Path {
  return path([[...level(left, right, top), ...level(right, left, top + height)]], paint, true);
}

/** Clockwise from straight up, in whole turns. */
export function around([x, y]: Point, turn: number, distance: number): Point {
  const angle = 2 * Math.PI * turn;
  return [x + distance * Math.sin(angle), y - distance * Math.cos(angle)];
}

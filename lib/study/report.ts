import type { HintId } from "@/assets/hints";
import type { Message, Wording } from "./message";

/** An analysis put into words. The results screen and the text summary both render it. */
export interface Report {
  verdict: { label: Message; found: boolean };
  /** The first sentence is the headline. */
  conclusion: Message[];
  cautions: Message[];
  charts: Chart[];
  figures: Figure[];
  tables: Table[];
}

export interface Figure {
  label: Message;
  value: Wording;
  hint: HintId;
}

export interface Table {
  title: Wording;
  hint?: HintId;
  columns: Wording[];
  rows: Wording[][];
  /** How many leading columns hold words rather than figures; 1 unless given. */
  textColumns?: number;
}

export interface Axis {
  title: Message;
  min: number;
  max: number;
}

export interface BarChart {
  kind: "bars";
  hint?: HintId;
  title: Wording;
  axis: Axis;
  /** Names the values of a row, where it has more than one. */
  series?: Message[];
  rows: { label: Wording; values: number[] }[];
  /** The decimals of each series. */
  digits: number[];
  unit?: string;
  /** A threshold, drawn across every bar unless it bears on the first alone. */
  marker?: { value: number; label: Message; firstRowOnly?: boolean };
}

/** One line for each sample, across a set of scales. */
export interface LineChart {
  kind: "profile" | "radar";
  title: Wording;
  axis: Axis;
  scales: { name: string; low: string; high: string }[];
  series: { label: string; values: number[] }[];
}

export type Chart = BarChart | LineChart;

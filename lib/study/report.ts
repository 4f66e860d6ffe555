import type { HintId } from "@/assets/hints";
import type { Message, Wording } from "./message";

/** What the screen, the text summary and the printed report all render. */
export interface ReportBody {
  /** Under a verdict, the first sentence is the headline. */
  conclusion: Message[];
  cautions: Message[];
  /** Further facts, which call for no action. */
  notes?: Message[];
  charts: Chart[];
  figures: Figure[];
  tables: Table[];
}

export const EMPTY_BODY: ReportBody = {
  conclusion: [],
  cautions: [],
  charts: [],
  figures: [],
  tables: [],
};

/** An analysis put into words. */
export interface Report extends ReportBody {
  verdict: {
    label: Message;
    found: boolean;
    /** The p that decided it: with many scales, the smallest of Holm's. Left out where none did. */
    p?: number;
  };
  lead?: Lead;
}

/** The count that the verdict rests on, set large beside it. */
export interface Lead {
  label: Wording;
  count: number;
  /** What follows the count: the total that it is out of, with its unit. */
  outOf: Message;
  share?: Share;
}

/** A discrimination test's count as a proportion, which can stand beside other studies'. */
export interface Share {
  value: number;
  /** Left out where the report gives none. */
  interval?: [low: number, high: number];
  chance: number;
  /** The sample that was chosen, where no answer is right or wrong. */
  sample?: string;
}

export interface Figure {
  label: Message;
  value: Wording;
  hint: HintId;
  /** For the specialist: the screen keeps it under details, and the record lists it with the rest. */
  folded?: boolean;
}

export interface Table {
  title: Wording;
  hint?: HintId;
  columns: Wording[];
  rows: Wording[][];
  /** How many leading columns hold words rather than figures; 1 unless given. */
  textColumns?: number;
  /**
   * Keeps the table off the page that is signed, and says why: it is a finer breakdown, has a row
   * for each person, or quotes comments. In the last two, the first column alone names people.
   */
  detail?: "breakdown" | "people" | "comments";
}

export interface Axis {
  title: Message;
  min: number;
  max: number;
}

/** Bars start at the axis's minimum, so the highest value is always the longest. */
export interface BarChart {
  kind: "bars";
  hint?: HintId;
  title: Wording;
  axis: Axis;
  /** Names the values of a row, where it has more than one. */
  series?: Wording[];
  rows: { label: Wording; values: number[] }[];
  /** The decimals of each series. */
  digits: number[];
  unit?: string;
  /** A threshold, drawn across every bar. */
  marker?: { value: number; label: Message };
}

/** How likely each count is by chance alone, with the panel's own count and the count needed. */
export interface ChanceChart {
  kind: "chance";
  hint: HintId;
  title: Wording;
  axis: Axis;
  /** For every count from 0 up. */
  chances: number[];
  /** What the columns are. */
  key: Message;
  observed: { count: number; label: Message };
  /** The counts from this one towards the tail give the verdict. */
  needed?: { count: number; tail: "upper" | "lower"; label: Message };
}

/** One line for each sample, across a set of scales. */
export interface LineChart {
  kind: "profile" | "radar";
  title: Wording;
  axis: Axis;
  scales: { name: string; low: string; high: string }[];
  series: { label: string; values: number[] }[];
}

/** The samples as points on one scale. */
export interface NumberLineChart {
  kind: "numberLine";
  hint?: HintId;
  title: Wording;
  axis: Axis;
  points: { label: string; value: number }[];
  digits: number;
  /** The distance that two points must exceed to differ, drawn to the same scale. */
  yardstick?: { length: number; label: Message };
}

/** A share in each row, with its interval and what guessing would give. */
export interface IntervalChart {
  kind: "intervals";
  hint: HintId;
  title: Wording;
  axis: Axis;
  rows: { label: Wording; share: Share }[];
  key: { estimate: Message; chance: Message };
}

export type Chart = BarChart | IntervalChart | ChanceChart | NumberLineChart | LineChart;

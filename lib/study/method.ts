import type { ZodMiniType } from "zod/mini";
import type { HintId } from "@/assets/hints";
import type { Bounds } from "./limits";
import type { Message, Wording } from "./message";
import type { Problem } from "./problems";
import type { Report, Table } from "./report";
import type { CommonStudy, ResponseWith, StudyWith, Tray } from "./shapes";
import type { BlindSheet } from "./sheet";

export type Cell = string | number;

/** A response with the tray that it answers. */
export interface Served<Answers> {
  response: ResponseWith<Answers>;
  tray: Tray;
}

export interface DesignFact {
  label: Message;
  value: Wording;
}

/** How responses are laid out in a CSV. */
export interface CsvLayout<Config, Answers> {
  /** The columns that follow `study` and `panelist`. */
  columns: string[];
  /** Columns at the very end, after those on exclusion, so that the ones that scripts rely on never move. */
  lastColumns?(study: StudyWith<Config>): string[];
  /** Each row has a cell for each of `columns`, then for each of `lastColumns`. */
  rows(study: StudyWith<Config>, served: Served<Answers>): Cell[][];
}

/** Everything that the app needs to know of one test method, apart from its components. */
export interface Method<Config, Answers, View> extends CsvLayout<Config, Answers> {
  hint: HintId;
  configShape: ZodMiniType<Config>;
  answersShape: ZodMiniType<Answers>;
  defaultConfig: Config;
  sampleCount: Bounds;
  codesPerSample: number;
  minimumResponses: number;
  /** Whether one person's sheets each count towards the minimum, where other methods average them. */
  poolsSheets?: boolean;
  /** Whether a person can be planned to taste more than one tray. */
  takesRounds?: boolean;
  /** Whether its sheet can be printed, and keyed in afterwards. */
  takesBallots?: boolean;
  /** Whether its samples are profiles to read, which nobody pours. */
  hasNoCups?: boolean;

  /** What keeps the method's own settings from being ready to run. */
  check(config: Config): Problem[];
  /** The settings once a sample has another name: any choice of that sample is to be made again. */
  withoutChoiceOf?(config: Config, sample: number): Config;
  /** For a method that works out its samples from its settings; runs on every save. */
  deriveSamples?(study: StudyWith<Config>): Pick<CommonStudy, "samples"> & { config: Config };
  /** Whether settings that arrived in a backup can be analysed. */
  isAnalysable?(study: StudyWith<Config>): boolean;
  describe(study: StudyWith<Config>): DesignFact[];
  deal(study: StudyWith<Config>, count: number): Tray[];

  sheet(config: Config, tray: Tray): BlindSheet<View>;
  /** Turns a finished sheet's marks[page][item] into the stored answers. */
  collect(config: Config, tray: Tray, marks: number[][]): Answers;
  fits(config: Config, tray: Tray, answers: Answers): boolean;

  report(study: StudyWith<Config>, counted: Served<Answers>[]): Report;
  /** Further tables for a study's own results, which a page of several studies has no use for. */
  breakdown?(study: StudyWith<Config>, counted: Served<Answers>[]): Table[];
  /** What count the planned panel needs for its verdict, in a sentence. */
  neededAtPlan?(study: StudyWith<Config>): Message | undefined;
  /** One response in a few lines, for the list of responses. */
  recap(study: StudyWith<Config>, served: Served<Answers>): Wording[];
  /** The same as rows of figures, where lines of words would run on: the first column names the row. */
  recapGrid?(study: StudyWith<Config>, served: Served<Answers>): Pick<Table, "columns" | "rows">;
  /** Null or left out where no answer is right or wrong. */
  isRight?(study: StudyWith<Config>, served: Served<Answers>): boolean | null;
  /** A second CSV, for a method whose first names no sample. */
  csvWithSamples?: CsvLayout<Config, Answers>;
}

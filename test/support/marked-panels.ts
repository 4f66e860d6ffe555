import { answeredRecord, labelledRecord } from "./studies";

// Panels whose marks are given by sample, and entered by code as a panelist would.

const bySample = ({ cups }, marks) => cups.map(({ sample }) => marks[sample]);

/** ranks[sheet][sample] */
export const rankedRecord = (ready, ranks) =>
  answeredRecord(ready, ranks.length, (tray, _, sheet) => [bySample(tray, ranks[sheet])]);

/** marks[sheet][sample] is a mark, or one for each scale. Suits scoring, SD, QDA and conjoint. */
export const ratedRecord = (ready, marks) =>
  answeredRecord(ready, marks.length, (tray, _, sheet) =>
    bySample(tray, marks[sheet]).map((mark) => [mark].flat()),
  );

/** Each pair scores `scoreOf` the difference of values[sheet][sample]. */
export const comparedRecord = (ready, values, scoreOf = (gap) => gap) =>
  answeredRecord(ready, values.length, (tray, _, sheet) => {
    const own = bySample(tray, values[sheet]);
    return tray.pairs.map(([first, second], page) => [
      scoreOf(own[first] - own[second], sheet, page),
    ]);
  });

/** The same record, with sheet i given by person `people[i]`. */
export const byPeople = (record, people) => labelledRecord(record, (sheet) => `P${people[sheet]}`);

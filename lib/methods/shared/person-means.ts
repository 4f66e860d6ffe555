import { columnMeans } from "@/lib/stats/arrays";
import type { Served } from "@/lib/study/method";
import { byPerson } from "@/lib/study/people";

/**
 * A row of marks for each person, averaged over their sheets. A second sheet
 * says more about that person, and nothing more about people in general.
 */
export function personMeans<Answers>(
  counted: readonly Served<Answers>[],
  marksOf: (served: Served<Answers>) => number[],
): number[][] {
  return byPerson(counted).map((own) =>
    own.length === 1 ? marksOf(own[0]) : columnMeans(own.map(marksOf)),
  );
}

import { useCallback, useMemo } from "react";
import { personRecord } from "@/lib/overview/people";
import type { Roster } from "@/lib/records/roster";
import { readStudies } from "@/lib/state/overview-thunks";
import type { StudyAttended } from "@/lib/storage/repositories";
import type { Person } from "@/lib/study/shapes";
import { useReading } from "../overview/use-reading";

/** How often the person was right. `record` is null where none of their studies has a right answer. */
export function usePersonRecord(person: Person, studies: StudyAttended[], roster: Roster) {
  const read = useCallback(
    () =>
      readStudies(
        studies.map(({ id }) => id),
        (record) => record,
      ),
    [studies],
  );
  const { result, failed } = useReading(read);
  const record = useMemo(
    () => (result ? personRecord({ records: result.items, roster }, person) : null),
    [result, roster, person],
  );
  return { record, failed, damaged: result?.damaged.length ?? 0 };
}

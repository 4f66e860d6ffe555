import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "@/lib/hooks/use-store";
import { personPart } from "@/lib/overview";
import { readStudies } from "@/lib/state/overview-thunks";
import { Callout } from "../basics/callout";
import { PartView } from "./part-view";
import { useReading } from "./use-reading";

interface Props {
  personId: string;
  studyIds: readonly string[];
}

/** A person's record over time in these studies. Nothing, where none of them has a right answer. */
export function PersonRecord({ personId, studyIds }: Props) {
  const { t } = useTranslation();
  const roster = useAppSelector((state) => state.roster);
  const ids = studyIds.join();
  // A join or a split changes the roster, and with it whose answers these are.
  const read = useCallback(
    () => readStudies(ids.split(","), (record) => record),
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [ids, roster],
  );
  const { result, failed } = useReading(read);
  const part = useMemo(
    () => result && personPart({ records: result.items, roster }, personId),
    [result, roster, personId],
  );
  if (failed) return <Callout text={t("failure.read")} />;
  if (!part) return null;
  const n = result?.damaged.length ?? 0;
  return (
    <PartView part={part} subject="">
      {n > 0 && <Callout text={t("overview.person.unread", { n })} />}
    </PartView>
  );
}

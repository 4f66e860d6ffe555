import { useTranslation } from "react-i18next";
import type { Candidate } from "@/lib/records/candidates";
import { nameKey } from "@/lib/study/people";
import { Options } from "../form/option-field";

interface Props {
  title: string;
  label: string;
  candidates: readonly Candidate[];
  /** The label for somebody new, where that is a choice too. */
  newcomer?: string;
  onPick: (label: string) => void;
}

/** One tap in place of typing a name. */
export function NameChoices({ title, label, candidates, newcomer, onPick }: Props) {
  const { t } = useTranslation();
  const options = candidates.map(({ label: value, counted, left }) => {
    if (left === 0) return { value, label: t("panel.finished", { label: value }) };
    const turn = { label: value, round: counted + 1, rounds: counted + left };
    return { value, label: counted > 0 ? t("panel.returning", turn) : value };
  });
  if (newcomer !== undefined)
    options.push({ value: newcomer, label: t("panel.newcomer", { label: newcomer }) });
  if (options.length === 0) return null;
  const value = options.find((option) => nameKey(option.value) === nameKey(label))?.value ?? "";
  return <Options label={title} options={options} value={value} onChange={onPick} />;
}

import { useTranslation } from "react-i18next";
import type { nextPeople } from "@/lib/records/desk";
import { personKey } from "@/lib/study/people";
import { Options } from "../form/option-field";

interface Props {
  label: string;
  people: ReturnType<typeof nextPeople>;
  onPick: (label: string) => void;
}

/** One tap for anyone who has rounds left, and for a newcomer. */
export function WhoIsNext({ label, people, onPick }: Props) {
  const { t } = useTranslation();
  const { rounds, returning, newcomer, suggested } = people;
  if (returning.length === 0 && suggested !== "") return null;
  const options = [
    ...returning.map(({ label: value, counted }) => ({
      value,
      label: t("panel.returning", { label: value, round: counted + 1, rounds }),
    })),
    { value: newcomer, label: t("panel.newcomer", { label: newcomer }) },
  ];
  return (
    <Options
      label={t("panel.whoIsNext")}
      options={options}
      value={options.find(({ value }) => personKey(value) === personKey(label))?.value ?? ""}
      onChange={onPick}
    />
  );
}

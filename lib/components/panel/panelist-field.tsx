import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { nextPeople } from "@/lib/methods/desk";
import { personKey } from "@/lib/study/people";
import { Surface } from "../basics/layout";
import { TextField } from "../form/entry";
import { Options } from "../form/option-field";

interface Props {
  label: string;
  people: ReturnType<typeof nextPeople>;
  isShared: boolean;
  error?: string;
  onChange: (label: string) => void;
}

/** The next panelist's label, with one tap for anyone who has rounds left. */
export function PanelistField({ label, people, isShared, error, onChange }: Props) {
  const { t } = useTranslation();
  const { rounds } = people;
  // The field reads its text once, so a tapped name has to start it afresh.
  const [taps, setTaps] = useState(0);
  const options = [
    ...people.returning.map(({ label: value, counted }) => ({
      value,
      label: t("panel.returning", { label: value, round: counted + 1, rounds }),
    })),
    { value: people.newcomer, label: t("panel.newcomer", { label: people.newcomer }) },
  ];
  return (
    <Surface>
      <TextField
        key={taps}
        label={t(rounds > 1 ? "panel.labelRequired" : "panel.label")}
        placeholder={rounds > 1 ? t("panel.labelPlaceholder") : undefined}
        help={isShared && rounds > 1 ? t("panel.sameNameEverywhere") : undefined}
        initial={label}
        error={error}
        onChange={onChange}
      />
      {(people.returning.length > 0 || people.suggested === "") && (
        <Options
          label={t("panel.whoIsNext")}
          options={options}
          value={options.find(({ value }) => personKey(value) === personKey(label))?.value ?? ""}
          onChange={(value) => {
            onChange(value);
            setTaps(taps + 1);
          }}
        />
      )}
    </Surface>
  );
}

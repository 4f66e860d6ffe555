import { useState } from "react";
import type { Tray } from "@/lib/study/shapes";
import { Toggle } from "../basics/toggle";
import { Options } from "../form/option-field";

interface Props {
  label: string;
  trays: readonly Tray[];
  value: number | null;
  onChange: (tray: number | null) => void;
}

/** One switch until it is used, since trays are seldom mixed up. */
export function TrayChoice({ label, trays, value, onChange }: Props) {
  const [open, setOpen] = useState(false);
  if (trays.length === 0) return null;
  const options = trays.map(({ number }) => ({ value: number, label: String(number) }));
  return (
    <>
      <Toggle
        label={label}
        on={open}
        onChange={(on) => {
          setOpen(on);
          onChange(null);
        }}
      />
      {open && (
        <Options<number | null> label={label} options={options} value={value} onChange={onChange} />
      )}
    </>
  );
}

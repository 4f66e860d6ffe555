import { useState } from "react";

/** A name that is typed or picked. `query` is what was typed, and `field` the props of its text field. */
export function useNameEntry(initial: string, onChange?: (label: string) => void) {
  const [{ label, query, picks }, setEntry] = useState({ label: initial, query: "", picks: 0 });
  function change(text: string, isPicked: boolean) {
    setEntry({ label: text, query: isPicked ? query : text, picks: picks + Number(isPicked) });
    onChange?.(text);
  }
  return {
    label,
    query,
    pick: (name: string) => change(name, true),
    /** The field reads its text once, so a picked name has to start it afresh. */
    key: picks,
    // Until then it holds a suggestion, which typing is to replace.
    field: {
      initial: label,
      selectTextOnFocus: label !== query,
      onChange: (text: string) => change(text, false),
    },
  };
}

export type NameEntry = ReturnType<typeof useNameEntry>;

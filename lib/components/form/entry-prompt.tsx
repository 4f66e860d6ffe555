import { useState } from "react";
import { phrase } from "@/lib/i18n";
import type { Problem } from "@/lib/study/problems";
import { Prompt } from "../basics/prompt";
import { TextField, type EntryProps } from "./entry";

interface Props extends Pick<EntryProps, "label" | "initial" | "placeholder" | "inputMode"> {
  title: string;
  body?: string;
  actionLabel: string;
  check: (text: string) => Problem[];
  /** The dialog closes if this gives true, and otherwise keeps what was typed. */
  onAccept: (text: string) => Promise<boolean>;
  onClose: () => void;
}

/** A dialog that asks for one value. */
export function EntryPrompt({
  title,
  body,
  actionLabel,
  check,
  onAccept,
  onClose,
  ...entry
}: Props) {
  const [text, setText] = useState(entry.initial);
  const [tried, setTried] = useState(false);
  const problem = check(text).at(0);

  async function accept() {
    setTried(true);
    if (!problem && (await onAccept(text))) onClose();
  }

  return (
    <Prompt
      title={title}
      body={body}
      onClose={onClose}
      action={{ label: actionLabel, onPress: accept }}
    >
      <TextField
        {...entry}
        autoFocus
        onChange={setText}
        onSubmitEditing={() => void accept()}
        error={tried && problem ? phrase(problem.message) : undefined}
      />
    </Prompt>
  );
}

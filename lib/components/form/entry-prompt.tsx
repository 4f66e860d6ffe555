import { useState, type PropsWithChildren } from "react";
import { phrase } from "@/lib/i18n";
import type { Message } from "@/lib/study/message";
import { Prompt } from "../basics/prompt";
import { TextField, type EntryProps } from "./entry";
import { LeaveGuard } from "./leave-guard";

interface Props extends Pick<
  EntryProps,
  "label" | "initial" | "placeholder" | "inputMode" | "multiline"
> {
  title: string;
  body?: string;
  actionLabel: string;
  faultOf: (text: string) => Message | undefined;
  /** The dialog closes if this gives true, and otherwise keeps what was typed. */
  onAccept: (text: string) => Promise<boolean>;
  onClose: () => void;
}

/** A dialog that asks for one value. */
export function EntryPrompt({
  title,
  body,
  actionLabel,
  faultOf,
  onAccept,
  onClose,
  children,
  ...entry
}: PropsWithChildren<Props>) {
  const [text, setText] = useState(entry.initial);
  const [tried, setTried] = useState(false);
  const fault = faultOf(text);

  async function accept() {
    setTried(true);
    if (!fault && (await onAccept(text))) onClose();
  }

  return (
    <>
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
          onSubmitEditing={entry.multiline ? undefined : () => void accept()}
          error={tried && fault ? phrase(fault) : undefined}
        />
        {children}
      </Prompt>
      <LeaveGuard unsaved={text !== entry.initial} />
    </>
  );
}

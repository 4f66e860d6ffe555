import { useState } from "react";
import { HINT_ASSETS, type HintId } from "@/assets/hints";
import { readTextAsset } from "@/lib/device/files";
import { showToast } from "@/lib/device/toast";
import { noteError } from "@/lib/error-log";
import { phraseOf } from "@/lib/i18n";
import { Button, IconAction } from "../basics/button";
import { Drawer } from "../basics/drawer";
import { HintText } from "./hint-text";

interface Props {
  id: HintId;
  topic: string;
  /** Shows the topic as a link in place of the "i". */
  spelledOut?: boolean;
}

export function HintButton({ id, topic, spelledOut }: Props) {
  const [markdown, setMarkdown] = useState<string | null>(null);

  async function open() {
    try {
      setMarkdown(await readTextAsset(HINT_ASSETS[id]));
    } catch (error) {
      noteError("hint", error);
      showToast(phraseOf("failure.read"));
    }
  }

  return (
    <>
      {spelledOut ? (
        <Button look="plain" icon="information-outline" label={topic} onPress={open} />
      ) : (
        <IconAction
          icon="information-outline"
          size={24}
          label={phraseOf("common.hint", { topic })}
          onPress={open}
        />
      )}
      {markdown !== null && (
        <Drawer title={topic} onClose={() => setMarkdown(null)}>
          <HintText markdown={markdown} />
        </Drawer>
      )}
    </>
  );
}

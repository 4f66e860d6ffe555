import { useState } from "react";
import { useTranslation } from "react-i18next";
import { HINT_ASSETS, type HintId } from "@/assets/hints";
import { readTextAsset } from "@/lib/device/files";
import { showToast } from "@/lib/device/toast";
import { noteError } from "@/lib/error-log";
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
  const { t } = useTranslation();
  const [markdown, setMarkdown] = useState<string | null>(null);

  async function open() {
    try {
      setMarkdown(await readTextAsset(HINT_ASSETS[id]));
    } catch (error) {
      noteError("hint", error);
      showToast(t("failure.read"));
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
          label={t("common.hint", { topic })}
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

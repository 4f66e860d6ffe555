import { useTranslation } from "react-i18next";
import type { TrayStatus } from "@/lib/study/trays";
import { Tag } from "../basics/callout";

export function TrayStatusTag({ status }: { status: TrayStatus | undefined }) {
  const { t } = useTranslation();
  if (status !== "served" && status !== "repour") return null;
  return <Tag tone={status === "served" ? "quiet" : "caution"} text={t(`serving.${status}`)} />;
}

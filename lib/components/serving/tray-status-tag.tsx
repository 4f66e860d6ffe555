import { useTranslation } from "react-i18next";
import { needsPouringAgain, type TrayStatus } from "@/lib/study/trays";
import { Tag } from "../basics/callout";

export function TrayStatusTag({ status }: { status: TrayStatus | undefined }) {
  const { t } = useTranslation();
  if (status === "served") return <Tag tone="quiet" text={t("serving.served")} />;
  if (status === "paper") return <Tag tone="accent" text={t("ballots.title")} />;
  return needsPouringAgain(status) && <Tag tone="caution" text={t("serving.repour")} />;
}

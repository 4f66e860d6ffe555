import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Study } from "@/lib/methods/table";
import { Divided } from "../basics/layout";
import { ActionRow } from "../basics/rows";

const LINKS = [
  { path: "serving", icon: "tray-full" },
  { path: "results", icon: "chart-bar" },
  { path: "responses", icon: "format-list-checks" },
  { path: "export", icon: "export-variant" },
] as const;

export function StudyLinks({ study }: { study: Study }) {
  const { t } = useTranslation();
  const visit = (path: string) => router.navigate(`/study/${study.id}/${path}`);
  return (
    <Divided>
      {LINKS.map(({ path, icon }) => (
        <ActionRow
          key={path}
          icon={icon}
          label={t(`${path}.title`)}
          detail={t(`${path}.summary`)}
          disabled={study.state === "draft"}
          onPress={() => visit(path)}
        />
      ))}
      <ActionRow icon="pencil-outline" label={t("setup.editTitle")} onPress={() => visit("edit")} />
    </Divided>
  );
}

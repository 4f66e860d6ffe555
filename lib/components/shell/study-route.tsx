import { Redirect, useLocalSearchParams } from "expo-router";
import { useMemo, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useOpenStudy } from "@/lib/hooks/use-open-study";
import type { StudyRecord } from "@/lib/methods/table";
import { usePalette } from "@/lib/theme";
import { layout } from "../basics/layout";
import { Page } from "../basics/page";
import { OpenFailure } from "./open-failure";

export interface StudyScreenProps {
  record: StudyRecord;
}

interface Props {
  screen: ComponentType<StudyScreenProps>;
  /** A draft has no trays, which most screens need. */
  allowsDraft?: boolean;
}

/** Opens the study that the address names, then shows `screen` with it. */
export function StudyRoute({ screen: Screen, allowsDraft }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, fault, retry } = useOpenStudy(id);
  const screen = useMemo(() => record && <Screen record={record} />, [Screen, record]);
  if (record?.study.state === "draft" && !allowsDraft) return <Redirect href={`/study/${id}`} />;
  if (screen) return screen;
  return (
    <Page title={t("detail.title")}>
      {fault ? (
        <OpenFailure fault={fault} onRetry={retry} />
      ) : (
        <ActivityIndicator
          aria-label={t("common.loading")}
          size="large"
          color={palette.accent}
          style={layout.fill}
        />
      )}
    </Page>
  );
}

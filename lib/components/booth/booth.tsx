import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { useStudyAndRoster } from "@/lib/hooks/use-study-and-roster";
import type { StudyRecord } from "@/lib/methods/table";
import { boothPeople, boothTray } from "@/lib/records/booth";
import { roundsOf } from "@/lib/records/rounds";
import { leaveBoothSheet, openBoothSheet } from "@/lib/state/booth-thunks";
import { startOf } from "@/lib/state/panel-thunks";
import type { PanelLock } from "@/lib/storage/repositories";
import type { Person } from "@/lib/study/shapes";
import { trayOf } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { IconAction } from "../basics/button";
import { Explanation } from "../basics/explanation";
import { Icon } from "../basics/icon";
import { layout } from "../basics/layout";
import { Page } from "../basics/page";
import { LeaderGate } from "../panel/leader-gate";
import { BoothNames } from "./booth-names";
import { BoothTray } from "./booth-tray";

interface Props {
  record: StudyRecord;
  lock: PanelLock;
  /** Somebody has just sent their sheet. */
  thanks: boolean;
}

/** The locked screen of a panel that serves itself. */
export function Booth({ record, lock, thanks }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const held = useStudyAndRoster(record);
  const [view, setView] = useState<
    "thanks" | "names" | "leader" | { person: Person; tray: number }
  >(thanks ? "thanks" : "names");
  const showNames = useCallback(
    () => void dispatch(leaveBoothSheet()).then(() => setView("names")),
    [dispatch],
  );

  if (view === "leader") return <LeaderGate topic="booth" onResume={showNames} />;
  if (typeof view === "object") {
    const { person, tray } = view;
    const begin = () => dispatch(openBoothSheet(person, tray));
    return (
      <BoothTray
        name={person.name}
        tray={trayOf(record.study, tray)}
        onBegin={begin}
        onLeave={showNames}
      />
    );
  }

  const tray = boothTray(record, startOf(lock));
  return (
    <Page
      unscrolled
      title={t(tray === null ? "app.name" : "booth.title")}
      onBack={null}
      actions={
        <IconAction
          icon="lock-outline"
          size={22}
          label={t("booth.abandon")}
          onPress={() => setView("leader")}
        />
      }
      // As tall as the buttons that stand here before and after, so that no name is ever under one.
      footer={
        <View role="status" style={[layout.row, styles.footer]}>
          {view === "thanks" && <Icon name="check-circle-outline" size={36} colour="accentInk" />}
          <AppText
            size="large"
            colour={view === "thanks" ? "ink" : "softInk"}
            style={layout.shrink}
          >
            {t(view === "thanks" ? "panel.thanks" : "booth.help")}
          </AppText>
        </View>
      }
    >
      {tray === null ? (
        <Explanation icon="tray-full" title={t("booth.noTrayTitle")} body={t("booth.noTrayBody")} />
      ) : (
        <BoothNames
          people={boothPeople(held, startOf(lock))}
          roundsOfPerson={roundsOf(record)}
          onPick={(person) => setView({ person, tray })}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ footer: { justifyContent: "center", minHeight: 72 } });

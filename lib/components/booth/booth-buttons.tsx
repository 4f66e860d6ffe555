import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { isActive } from "@/lib/records/roster";
import { chooseBoothPeople, openBooth } from "@/lib/state/booth-thunks";
import { Button } from "../basics/button";
import { layout } from "../basics/layout";
import { Prompt } from "../basics/prompt";
import { PeoplePicker } from "../people/people-picker";

/** At the desk: hands the tablet to the panel, or to the `ticked` part of it. */
export function BoothButtons({ ticked }: { ticked: string[] | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasRoster = useAppSelector(({ roster }) => roster.some(isActive));
  const [dialog, setDialog] = useState<"empty" | "people" | null>(null);
  const close = () => setDialog(null);
  return (
    <View style={[layout.wrap, styles.buttons]}>
      <Button
        look="plain"
        icon="account-group-outline"
        label={t("booth.open")}
        onPress={() => (hasRoster ? dispatch(openBooth()) : setDialog("empty"))}
      />
      {hasRoster && (
        <Button
          look="plain"
          label={ticked ? t("booth.ticked", { n: ticked.length }) : t("booth.tick")}
          onPress={() => setDialog("people")}
        />
      )}
      {dialog === "empty" && (
        <Prompt title={t("people.emptyTitle")} body={t("booth.emptyRoster")} onClose={close} />
      )}
      {dialog === "people" && (
        <PeoplePicker
          title={t("booth.tick")}
          initial={ticked}
          onAccept={(ids) => dispatch(chooseBoothPeople(ids))}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row-reverse", flexShrink: 1, marginLeft: "auto" },
});

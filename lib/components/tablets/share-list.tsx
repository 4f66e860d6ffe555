import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppDispatch } from "@/lib/hooks/use-store";
import type { StudyRecord } from "@/lib/methods/table";
import { exportShare, takeShareBack } from "@/lib/state/tablet-thunks";
import { HOME_TABLET, sharesInForce } from "@/lib/study/shares";
import { numbersOf, ownTrays, unansweredTrays } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Divided, layout } from "../basics/layout";
import { Prompt } from "../basics/prompt";
import { trayRuns } from "./tray-runs";

type HolderProps = PropsWithChildren<{ name: string; trays: number[]; answered: number }>;

function Holder({ name, trays, answered, children }: HolderProps) {
  const { t } = useTranslation();
  return (
    <View style={[layout.wrap, styles.holder]}>
      <View style={layout.column}>
        <AppText bold size="large" level={3}>
          {name}
        </AppText>
        <AppText colour="softInk">{`${trayRuns(trays)}　${t("tablets.answered", { n: answered })}`}</AppText>
      </View>
      {children}
    </View>
  );
}

/** Who has which trays. */
export function ShareList({ record }: { record: StudyRecord }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [takingBack, setTakingBack] = useState<number | null>(null);
  const { study } = record;
  const open = new Set(numbersOf(unansweredTrays(record, study.trays)));
  const answeredOf = (trays: number[]) => trays.filter((number) => !open.has(number)).length;
  const own = numbersOf(ownTrays(study));
  const close = () => setTakingBack(null);

  return (
    <>
      <Divided>
        <Holder
          name={t("tablets.home", { tablet: HOME_TABLET })}
          trays={own}
          answered={answeredOf(own)}
        />
        {sharesInForce(study).map(({ tablet, trays }) => (
          <Holder
            key={tablet}
            name={t("tablets.name", { tablet })}
            trays={trays}
            answered={answeredOf(trays)}
          >
            <Button
              look="outlined"
              icon="export-variant"
              label={t("tablets.writePart")}
              spokenLabel={t("tablets.writePartSpoken", { tablet })}
              disabled={answeredOf(trays) === trays.length}
              onPress={() => dispatch(exportShare(record, tablet))}
            />
            <Button
              look="plain"
              label={t("tablets.takeBack")}
              spokenLabel={t("tablets.takeBackSpoken", { tablet })}
              onPress={() => setTakingBack(tablet)}
            />
          </Holder>
        ))}
      </Divided>
      {takingBack !== null && (
        <Prompt
          title={t("tablets.takeBackTitle", { tablet: takingBack })}
          body={t("tablets.takeBackBody", { tablet: takingBack })}
          onClose={close}
          action={{
            label: t("tablets.confirmTakeBack"),
            onPress: () => dispatch(takeShareBack(study.id, takingBack)).then(close),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  holder: { paddingVertical: 12, paddingLeft: 16, paddingRight: 8 },
});

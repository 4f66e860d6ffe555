import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { StudyRecord } from "@/lib/methods/table";
import type { Tray } from "@/lib/study/shapes";
import { unansweredTrays } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { layout, Section, Surface } from "../basics/layout";
import { Page } from "../basics/page";
import { OptionField } from "../form/option-field";

const STEPS = [1, 2, 3] as const;

interface Props {
  record: StudyRecord;
  kind: "ballots" | "labels";
  /** The trays that it can print for. */
  all: Tray[];
  /** How much will come out of the printer. */
  amount: (trays: Tray[]) => string;
  onPrint: (trays: Tray[]) => unknown;
}

/** Prints something for each tray. A reprint leaves out the answered trays unless it is told otherwise. */
export function PrintScreen({
  record,
  kind,
  all,
  amount,
  onPrint,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const [wantsAll, setWantsAll] = useState(false);
  const unanswered = unansweredTrays(record, all);
  const isPartlyAnswered = unanswered.length > 0 && unanswered.length < all.length;
  const trays = isPartlyAnswered && !wantsAll ? unanswered : all;

  return (
    <Page
      title={t(`${kind}.title`)}
      footer={
        <Button icon="printer-outline" label={t("serving.print")} onPress={() => onPrint(trays)} />
      }
    >
      <Surface>
        <AppText bold size="title" level={2}>
          {amount(trays)}
        </AppText>
        <AppText colour="softInk">{t(`${kind}.layout`)}</AppText>
        {isPartlyAnswered && (
          <OptionField
            label={t("printing.trays")}
            options={[
              { value: false, label: t("printing.unanswered", { n: unanswered.length }) },
              { value: true, label: t("printing.all", { n: all.length }) },
            ]}
            value={wantsAll}
            onChange={setWantsAll}
          />
        )}
      </Surface>
      <Section title={t("printing.steps")}>
        <Surface>
          {STEPS.map((step) => (
            <View key={step} style={styles.step}>
              <AppText bold colour="accentInk">
                {step}
              </AppText>
              <AppText style={layout.fill}>{t(`${kind}.step${step}`)}</AppText>
            </View>
          ))}
        </Surface>
      </Section>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({ step: { flexDirection: "row", gap: 12 } });

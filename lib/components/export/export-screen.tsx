import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { methodOf } from "@/lib/methods/table";
import { shareResponses, shareResponsesWithSamples, shareSummary } from "@/lib/state/export-thunks";
import { TOUCH_SIZE } from "@/lib/theme";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Icon } from "../basics/icon";
import { layout, Section, Surface } from "../basics/layout";
import { Page } from "../basics/page";
import { Tappable } from "../basics/tappable";
import type { StudyScreenProps } from "../shell/study-route";

export function ExportScreen({ record }: StudyScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [withExcluded, setWithExcluded] = useState(false);
  return (
    <Page title={t("export.title")}>
      <Section title={t("export.csvTitle")}>
        <Surface>
          <AppText>{t("export.csvBody")}</AppText>
          <Tappable
            role="switch"
            aria-checked={withExcluded}
            onPress={() => setWithExcluded(!withExcluded)}
            style={[layout.row, styles.toggle]}
          >
            <Icon
              name={withExcluded ? "toggle-switch" : "toggle-switch-off-outline"}
              size={48}
              colour={withExcluded ? "accentInk" : "softInk"}
            />
            <AppText style={layout.shrink}>{t("export.withExcluded")}</AppText>
          </Tappable>
          <Button
            icon="export-variant"
            label={t("export.csv")}
            onPress={() => dispatch(shareResponses(record, withExcluded))}
          />
          {methodOf(record.study.method).csvWithSamples && (
            <>
              <AppText>{t("export.withSamplesBody")}</AppText>
              <Button
                look="outlined"
                icon="export-variant"
                label={t("export.withSamples")}
                onPress={() => dispatch(shareResponsesWithSamples(record, withExcluded))}
              />
            </>
          )}
        </Surface>
      </Section>
      <Section title={t("export.textTitle")}>
        <Surface>
          <AppText>{t("export.textBody")}</AppText>
          <Button
            icon="export-variant"
            label={t("export.text")}
            onPress={() => dispatch(shareSummary(record))}
          />
        </Surface>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TOUCH_SIZE },
});

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import type { LateParts } from "@/lib/device/late-loading";
import { useLateParts } from "@/lib/hooks/use-late-parts";
import { AppText } from "../basics/app-text";
import { Drawer } from "../basics/drawer";
import { Surface } from "../basics/layout";
import { LAZY_ROWS, Page, pageStyles } from "../basics/page";
import { ActionRow } from "../basics/rows";

type Package = LateParts["licences"]["packages"][number];

export function LicencesScreen() {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Package | null>(null);
  const { packages, texts } = useLateParts()?.licences ?? { packages: [], texts: [] };
  return (
    <Page unscrolled title={t("licences.title")}>
      <FlatList
        data={packages}
        keyExtractor={({ name }) => name}
        initialNumToRender={16}
        {...LAZY_ROWS}
        contentContainerStyle={pageStyles.list}
        renderItem={({ item }) => (
          <Surface flush style={styles.row}>
            <ActionRow label={item.name} detail={item.licence} onPress={() => setOpen(item)} />
          </Surface>
        )}
      />
      {open && (
        <Drawer title={open.name} onClose={() => setOpen(null)}>
          <AppText size="small" style={styles.text}>
            {open.texts.map((index) => texts[index]).join("\n\n") ||
              t("licences.noText", { licence: open.licence })}
          </AppText>
        </Drawer>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: 8 },
  text: { paddingHorizontal: 16 },
});

import { useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { METHOD_IDS, methodOf, type MethodId } from "@/lib/methods/table";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Drawer } from "../basics/drawer";
import { Icon } from "../basics/icon";
import { layout, Surface } from "../basics/layout";
import { ActionRow } from "../basics/rows";
import { ReadOnlyContext } from "../form/form-context";
import { HintButton } from "../hints/hint-button";
import { componentsOf } from "../methods/table";

export function MethodCard({
  method,
  onChange,
}: {
  method: MethodId;
  onChange: (method: MethodId) => void;
}) {
  const { t } = useTranslation();
  const readOnly = useContext(ReadOnlyContext);
  const [choosing, setChoosing] = useState(false);
  const name = t(`method.${method}.name`);

  function choose(next: MethodId) {
    setChoosing(false);
    if (next !== method) onChange(next);
  }

  return (
    <Surface style={styles.card}>
      <Icon name={componentsOf(method).icon} size={28} colour="accentInk" />
      <View style={[layout.fill, styles.name]}>
        <AppText bold size="large" level={2} style={layout.shrink}>
          {name}
        </AppText>
        <HintButton id={methodOf(method).hint} topic={name} />
      </View>
      {!readOnly && (
        <Button look="plain" label={t("setup.changeMethod")} onPress={() => setChoosing(true)} />
      )}
      {choosing && (
        <Drawer title={t("setup.changeMethod")} onClose={() => setChoosing(false)}>
          <AppText size="small" colour="softInk" style={styles.help}>
            {t("setup.changeMethodHelp")}
          </AppText>
          {METHOD_IDS.map((id) => (
            <ActionRow
              key={id}
              icon={componentsOf(id).icon}
              label={t(`method.${id}.name`)}
              onPress={() => choose(id)}
            />
          ))}
        </Drawer>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: 8, paddingRight: 4 },
  name: { flexDirection: "row", alignItems: "center" },
  help: { paddingHorizontal: 16 },
});

import { useTranslation } from "react-i18next";
import type { ViewProps } from "react-native";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { endSession } from "@/lib/state/panel-thunks";
import { Button } from "../basics/button";

export function EndButton({ main, style }: { main?: boolean; style?: ViewProps["style"] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      look={main ? "main" : "outlined"}
      label={t("panel.end")}
      onPress={() => dispatch(endSession())}
      style={style}
    />
  );
}

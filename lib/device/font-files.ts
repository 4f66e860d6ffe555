import { BIZUDPGothic_400Regular } from "@expo-google-fonts/biz-udpgothic/400Regular";
import { BIZUDPGothic_700Bold } from "@expo-google-fonts/biz-udpgothic/700Bold";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { FONTS } from "@/lib/theme";

export const FONT_FILES = {
  [FONTS.regular]: BIZUDPGothic_400Regular,
  [FONTS.bold]: BIZUDPGothic_700Bold,
  MaterialDesignIcons,
};

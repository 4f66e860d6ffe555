import "@expo/metro-runtime";
import "@/lib/components/shell/start-up";
import "expo-router/entry";

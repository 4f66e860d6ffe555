import "react-native";

// What react-native-web accepts beyond React Native's own props. Tablets ignore them.
declare module "react-native" {
  interface ViewProps {
    onKeyDown?: (event: { key: string; preventDefault(): void }) => void;
  }
}

import Toast from "react-native-simple-toast";

export function showToast(text: string) {
  Toast.show(text, Toast.LONG);
}

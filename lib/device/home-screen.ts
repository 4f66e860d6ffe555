/** Only Apple's browsers have `standalone`. It is true in an app on the home screen or in the Dock. */
export function safariMode(): "tab" | "homeScreen" | null {
  if (!("standalone" in navigator)) return null;
  return navigator.standalone ? "homeScreen" : "tab";
}

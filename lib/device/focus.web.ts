export function focusOn(id: string) {
  document.getElementById(id)?.focus();
}

export const isKeyboardInUse = () => document.querySelector(":focus-visible") !== null;

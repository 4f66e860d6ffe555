export function focusOn(id: string) {
  document.getElementById(id)?.focus();
}

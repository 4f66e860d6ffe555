import { CORNER, FONTS, PALETTES } from "@/lib/theme";

const SHOWN_MS = 4000;

let shown: HTMLElement | undefined;

export function showToast(text: string) {
  shown?.remove();
  const toast = document.createElement("div");
  toast.role = "alert";
  toast.textContent = text;
  toast.style.cssText = `
    position: fixed; z-index: 10000; left: 50%; bottom: 120px; transform: translateX(-50%);
    width: max-content; max-width: 85vw; padding: 14px 20px; box-sizing: border-box; pointer-events: none;
    border-radius: ${CORNER}px; background: ${PALETTES.dark.hairline}; color: ${PALETTES.dark.ink};
    font: 16px/1.5 ${FONTS.regular};`;
  document.body.append(toast);
  shown = toast;
  setTimeout(() => toast.remove(), SHOWN_MS);
}

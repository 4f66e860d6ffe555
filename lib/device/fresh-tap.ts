import { phraseOf } from "@/lib/i18n";
import { CORNER, FONTS, PALETTES, TOUCH_SIZE } from "@/lib/theme";

/** A browser's dialog above all of the app's, in the toast's colours. Gives true within the tap on `action`. */
export function askForTap(text: string, action: string): Promise<boolean> {
  const colours = PALETTES.dark;
  const dialog = Object.assign(document.createElement("dialog"), { ariaLabel: text });
  dialog.style.cssText = `
    max-width: min(480px, 75vw); padding: 24px 24px 16px; border: 0; border-radius: ${CORNER}px;
    background: ${colours.hairline}; color: ${colours.ink}; font: 17px/1.6 ${FONTS.regular}; text-align: right;`;
  const message = Object.assign(document.createElement("p"), { textContent: text });
  message.style.cssText = "margin: 0 0 16px; text-align: left; overflow-wrap: anywhere;";

  return new Promise((resolve) => {
    function finish(isAccepted: boolean) {
      dialog.remove();
      resolve(isAccepted);
    }
    function button(label: string, isAction: boolean) {
      const element = Object.assign(document.createElement("button"), { textContent: label });
      element.style.cssText = `
        min-height: ${TOUCH_SIZE}px; margin-left: 8px; padding: 0 16px; border: 0; border-radius: ${CORNER}px;
        background: ${isAction ? colours.accent : "none"}; color: ${colours.onAccent}; font: 17px ${FONTS.bold};`;
      element.onclick = () => finish(isAction);
      return element;
    }
    dialog.onclose = () => finish(false);
    dialog.append(message, button(phraseOf("common.cancel"), false), button(action, true));
    document.body.append(dialog);
    dialog.showModal();
  });
}

import { expect } from "@playwright/test";

/** Answers every page of the open sheet, giving item i its (i + shift)-th choice, and stops before Submit. */
export async function fillSheet(app, shift = 0) {
  const { page } = app;
  const next = app.button("次へ");
  const onward = next.or(app.button("回答を送信"));
  for (let number = 0; ; number++) {
    await expect(onward).toBeDisabled();
    const items = page.getByRole("radiogroup").or(page.getByRole("slider"));
    await expect(items.first()).toBeVisible();
    for (const [index, item] of (await items.all()).entries()) {
      const choices = await item.getByRole("radio").all();
      const turn = index + shift + number;
      if (choices.length > 0) await choices[turn % choices.length].click();
      else await item.click({ position: { x: 40 + ((turn * turn * 97) % 600), y: 28 } });
    }
    await expect(onward).toBeEnabled();
    if (!(await next.isVisible())) return;
    await next.click();
  }
}

import { largestQda, readyStudy, tastingRecord } from "@/test/support/studies";
import { expect, test } from "./support/test";

test.use({ hasTouch: true });

async function dragFinger(page, [x, y], [dx, dy]) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, share) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: type === "touchEnd" ? [] : [{ x: x + dx * share, y: y + dy * share }],
    });
  await touch("touchStart", 0);
  for (let step = 1; step <= 20; step++) await touch("touchMove", step / 20);
  await touch("touchEnd");
}

test("a finger dragged along a QDA line marks it, and one that scrolls across does not", async ({
  app,
  page,
}) => {
  await app.show(tastingRecord(largestQda(), 0));
  await app.startSession();
  await app.tap("回答を始める");
  const line = page.getByRole("slider").nth(3);
  const { x, y, width } = await line.boundingBox();
  await dragFinger(page, [x + 100, y + 28], [width / 2 - 100, 0]);
  await expect(line).toHaveAttribute("aria-valuetext", "50");
  await dragFinger(page, [x + 100, y + 28], [0, -400]);
  await expect.poll(async () => (await line.boundingBox()).y).toBeLessThan(y - 200);
  await expect(line).toHaveAttribute("aria-valuetext", "50");
  await app.sees("未回答があと19件");
});

test("a long bottom sheet scrolls under a finger and under the wheel", async ({ app, page }) => {
  await app.show(tastingRecord(readyStudy("triangle", { targetPanelists: 200 }), 0));
  await app.startSession();
  await app.tap("別のトレイを選ぶ");
  const top = async () => (await app.radio("トレイ 1").boundingBox()).y;
  await expect.poll(top).toBeLessThan(400);
  await page.waitForTimeout(500);
  await dragFinger(page, [400, 900], [0, -500]);
  await expect.poll(top).toBeLessThan(0);
  await page.mouse.move(400, 700);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.radio("トレイ 200")).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 15_000 });
  await app.radio("トレイ 200").tap();
  await expect(app.heading("トレイ 200")).toBeVisible();
});

test("a bottom sheet closes when its heading is dragged down", async ({ app, page }) => {
  await app.open("/methods");
  await app.tap("3点試験法の説明");
  const heading = page.getByRole("dialog").getByRole("heading", { level: 2 });
  await heading.hover();
  const { x, y } = await heading.boundingBox();
  await dragFinger(page, [x + 200, y + 10], [0, 400]);
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("the study list scrolls under a finger", async ({ app, page }) => {
  await app.restore(
    Array.from({ length: 30 }, (_, seed) =>
      tastingRecord(readyStudy("triangle", { seed, name: `試験${seed}` }), 0),
    ),
  );
  await app.visit("/");
  await expect(app.row("試験15")).toBeAttached();
  await dragFinger(page, [300, 900], [0, -600]);
  await expect(app.row("試験29")).not.toBeInViewport();
  await expect(app.button("新しい試験")).toBeVisible();
});

test("a finger slides a study aside and back, and opens it only by a tap", async ({
  app,
  page,
}) => {
  await app.restore([tastingRecord(readyStudy("triangle", { name: "緑茶" }), 0)]);
  await app.open();
  const { x, y } = await app.row("緑茶").boundingBox();
  const left = async () => (await app.row("緑茶").boundingBox()).x;
  await dragFinger(page, [x + 400, y + 30], [-150, 8]);
  await expect.poll(left).toBe(x - 176);
  await expect(app.exactText("削除")).toBeVisible();
  await dragFinger(page, [x + 200, y + 30], [150, 0]);
  await expect(app.exactText("削除")).toBeHidden();
  expect(await left()).toBe(x);
  await app.row("緑茶").tap();
  await expect(app.button("セッションを開始")).toBeVisible();
});

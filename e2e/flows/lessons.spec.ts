import { expect } from "@playwright/test";
import { listRoomLessons, listRooms, type Pack } from "@tenace/content";
import { getTopicQuiz } from "@tenace/content/test/catalogItems";
import { toSpokenText } from "@/text/spokenText";
import type { AppDriver } from "../support/AppDriver";
import { test } from "../support/fixtures";
import { FIRST_DAILY_ITEMS } from "../support/sampleContent";

const LESSONS_PER_TOPIC = 2;

async function swipeThroughDeck(app: AppDriver, { coachingCards = [] }: Pack): Promise<void> {
  for (let cardNumber = 2; cardNumber <= coachingCards.length; cardNumber += 1) {
    await app.swipeCoachingCard("left");
    await app.expectText(`${cardNumber} of ${coachingCards.length}`);
  }
}

for (const room of listRooms("free")) {
  test(`a topic completed in the ${room.title} survives a reload`, async ({ app, page }) => {
    const pack = getTopicQuiz(room.id).loadPack();
    const coreLessonCount = listRoomLessons(room.id).filter(({ isExtra }) => !isExtra).length;
    const expectedPercent = Math.round((100 * LESSONS_PER_TOPIC) / coreLessonCount);

    await page.goto("/");
    await app.tapControl(`${room.title}, 0% complete`);
    await app.tapControl(/up next$/);
    await swipeThroughDeck(app, pack);
    await app.tapControl("Start quiz");
    await app.answerItems(pack.items, { missCount: 1 });
    await app.tapControl("Back to the room");
    await app.tapControl("Back");
    await expect(page).toHaveURL("/");
    await page.reload();

    await app.expectText("Streak: 1 day");
    await app.tapControl(`${room.title}, ${expectedPercent}% complete`);
    await app.expectText(toSpokenText(`${pack.title}, Quiz · 10 questions, best score 9 of 10`));
  });
}

test("a swipe to the right returns to the previous coaching card", async ({ app, page }) => {
  await page.goto("/lesson/card-rank-cards");
  await app.tapControl("Next");
  await app.expectText(/^2 of \d$/);

  await app.swipeCoachingCard("right");

  await app.expectText(/^1 of \d$/);
});

test("the first Daily session starts a streak", async ({ app, page }) => {
  await page.goto("/");

  await app.tapControl(/^Start the Daily session/);
  await app.answerItems(FIRST_DAILY_ITEMS);
  await app.tapControl("Done");

  await app.expectText("Streak: 1 day");
});

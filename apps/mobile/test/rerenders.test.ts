import { screen } from "@testing-library/react-native";
import * as questionViewModule from "@/components/features/drill/QuestionView";
import * as homeScreenModule from "@/components/features/home/HomeScreen";
import * as progressScreenModule from "@/components/features/progress/ProgressScreen";
import * as roomScreenModule from "@/components/features/room/RoomScreen";
import { advanceTime } from "./device";
import { FIRST_QUIZ, FIRST_QUIZ_ITEMS, getLessonLabel } from "./fixtures";
import { renderApp } from "./renderApp";
import { answerItems, tapControl } from "./taps";

// A spy on a function component counts its renders.
const questionSpy = jest.spyOn(questionViewModule, "QuestionView");
const screenSpies = [
  jest.spyOn(homeScreenModule, "HomeScreen").mockName("HomeScreen"),
  jest.spyOn(roomScreenModule, "RoomScreen").mockName("RoomScreen"),
  jest.spyOn(progressScreenModule, "ProgressScreen").mockName("ProgressScreen"),
];

test("a countdown tick does not re-render the question", async () => {
  await renderApp({ url: "/timed", plan: "yearly" });
  await tapControl("Start");
  expect(questionSpy).toHaveBeenCalled();
  questionSpy.mockClear();

  await advanceTime(1000);

  expect(screen.getByLabelText("89 seconds left")).toBeOnTheScreen();
  expect(questionSpy).not.toHaveBeenCalled();
});

test("answers do not re-render the covered Home, Room and Progress screens", async () => {
  await renderApp({ url: "/progress" });
  await tapControl("Learn");
  await tapControl(/^Card room/);
  await tapControl(getLessonLabel(FIRST_QUIZ));
  for (const spy of screenSpies) expect(spy).toHaveBeenCalled();
  jest.clearAllMocks();

  await answerItems(FIRST_QUIZ_ITEMS, { missCount: 1 });

  for (const spy of screenSpies) expect(spy).not.toHaveBeenCalled();
});

import { createBidItem, createChoiceItem } from "@tenace/content/test/builders";
import {
  applyAnswer,
  type Drill,
  type DrillAnswer,
  finishDrill,
  listMisses,
  presentItem,
  startDrill,
} from "./drill";
import { gradeAnswer } from "./grading";

const item = createBidItem();

function createAnswer(chosen: string): DrillAnswer {
  return { item, grade: gradeAnswer(item, chosen), reviewChange: { kind: "unchanged" } };
}

function applyAnswers(answers: DrillAnswer[]): Drill {
  return answers.reduce<Drill>(applyAnswer, startDrill(item));
}

const correctAnswer = createAnswer("1S");
const wrongAnswer = createAnswer("1NT");

test("a drill starts on its first question with an empty tally", () => {
  expect(startDrill(item)).toEqual({
    phase: "question",
    item,
    tally: { answerCount: 0, correctCount: 0 },
    answers: [],
  });
});

test("a drill with no items starts finished", () => {
  expect(startDrill(undefined).phase).toBe("finished");
});

test("an answer opens its feedback", () => {
  expect(applyAnswers([wrongAnswer])).toMatchObject({
    phase: "feedback",
    item,
    answer: wrongAnswer,
  });
});

test("the next question keeps the results and clears the feedback", () => {
  const nextItem = createChoiceItem();
  expect(presentItem(applyAnswers([correctAnswer]), nextItem)).toEqual({
    phase: "question",
    item: nextItem,
    tally: { answerCount: 1, correctCount: 1 },
    answers: [correctAnswer],
  });
});

test("finishing keeps the results so far", () => {
  const answers = [correctAnswer, wrongAnswer];
  expect(finishDrill(applyAnswers(answers))).toEqual({
    phase: "finished",
    tally: { answerCount: 2, correctCount: 1 },
    answers,
  });
});

test("listMisses returns only the wrong answers", () => {
  expect(listMisses(applyAnswers([correctAnswer, wrongAnswer]))).toEqual([wrongAnswer]);
});

describe("a run of 1,000 answers", () => {
  const drill = applyAnswers(Array(1000).fill(correctAnswer));

  test("retains 200 of them", () => {
    expect(drill.answers).toHaveLength(200);
  });

  test("counts all of them", () => {
    expect(drill.tally).toEqual({ answerCount: 1000, correctCount: 1000 });
  });
});

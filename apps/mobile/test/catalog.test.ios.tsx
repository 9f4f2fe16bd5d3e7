// About 2,400 renders, whose text and cards do not depend on the platform, so one preset runs them.
import { type Card, parseHand, SEATS } from "@tenace/bridge-engine";
import { createSeededRandom } from "@tenace/bridge-engine/test/seededRandom";
import {
  getDiagramPosition,
  type Illustration,
  type Item,
  QUIZZES,
  removeMarkup,
} from "@tenace/content";
import { createDevServices } from "@tenace/dev/devServices";
import { chooseAnswer } from "@tenace/dev/sampleProgress";
import { type ActiveDrill, EMPTY_TALLY, gradeAnswer } from "@tenace/learning-engine";
import { render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ReactTestRendererNode } from "react-test-renderer";
import { AppProviders } from "@/AppProviders";
import { CoachingCardView } from "@/components/features/coaching/CoachingCardView";
import { DrillPlayer } from "@/components/features/drill/DrillPlayer";
import { WORD_JOINER } from "@/text/lineBreaks";
import { setWindowMetrics, waitUntilInteractive } from "./device";

/** Markdown syntax, hand notation, "T" for a ten, and JavaScript values that leaked into text. */
const RAW_MARKUP_PATTERN =
  /[*#>_`[\]]|glossary:|^- |\b[SHDC]:\S|[♠♥♦♣][AKQJ]*T[2-9]*\b|undefined|NaN/;

/** Returns the rendered text, with a line for each text block. */
function getRenderedText(node: ReactTestRendererNode): string {
  if (typeof node === "string") return node;
  return (node.children ?? []).map(getRenderedText).join(node.type === "Text" ? "" : "\n");
}

/** Returns the cards that the table draws, singly or in a hand. */
function listDrawnCards(): Card[] {
  return screen.UNSAFE_root.findAll(
    ({ props }) => typeof props.card === "string" || Array.isArray(props.hand),
  ).flatMap(({ props }) => props.card ?? props.hand);
}

function splitCardsByVisibility({ diagram, hand, cards = [], trick }: Illustration): {
  visibleCards: Card[];
  concealedCards: Card[];
} {
  const visibleCards = [...cards, ...(trick?.cards ?? []), ...(hand ? parseHand(hand) : [])];
  const concealedCards: Card[] = [];
  if (diagram) {
    const { hands, currentTrick } = getDiagramPosition(diagram);
    visibleCards.push(...currentTrick.cards);
    for (const seat of SEATS)
      (diagram.visibleSeats.includes(seat) ? visibleCards : concealedCards).push(...hands[seat]);
  }
  return { visibleCards, concealedCards };
}

function listTableProblems(illustration: Illustration): string[] {
  const drawnCards = listDrawnCards();
  const { visibleCards, concealedCards } = splitCardsByVisibility(illustration);
  return [
    ...visibleCards.filter((card) => !drawnCards.includes(card)).map((card) => `omits ${card}`),
    ...concealedCards.filter((card) => drawnCards.includes(card)).map((card) => `reveals ${card}`),
  ];
}

function listTextProblems(expectedMarkdown: string): string[] {
  const text = getRenderedText(screen.toJSON());
  const unbrokenText = text.replace(/\s+/g, " ").replaceAll(WORD_JOINER, "");
  const missingLines = removeMarkup(expectedMarkdown)
    .split("\n")
    .filter((line) => !unbrokenText.includes(line));
  return [
    ...missingLines.map((line) => `omits "${line}"`),
    ...text
      .split("\n")
      .filter((line) => RAW_MARKUP_PATTERN.test(line))
      .map((line) => `has raw markup in "${line}"`),
  ];
}

function createPlayer(drill: ActiveDrill): ReactElement {
  return <DrillPlayer drill={drill} onAnswer={() => {}} onNext={() => {}} />;
}

interface CatalogView {
  readonly name: string;
  readonly element: ReactElement;
  readonly expectedMarkdown: string;
  readonly illustration: Illustration;
}

function listItemViews(item: Item): CatalogView[] {
  const drill = { item, tally: EMPTY_TALLY, answers: [] };
  const questionView = {
    name: `${item.id} question`,
    element: createPlayer({ ...drill, phase: "question" }),
    expectedMarkdown: [item.prompt, ...(item.kind === "mc" ? item.options : [])].join("\n"),
    illustration: item,
  };
  const feedbackViews = ["Incorrect", "Correct"].map((verdict) => {
    const grade = gradeAnswer(item, chooseAnswer(item, verdict === "Correct"));
    const answer = { item, grade, reviewChange: { kind: "unchanged" } } as const;
    return {
      name: `${item.id} ${verdict} feedback`,
      element: createPlayer({ ...drill, phase: "feedback", answer }),
      expectedMarkdown: `${verdict}\n${grade.explanation}`,
      // Feedback on a played card turns every hand face up.
      illustration: item.kind === "play" ? {} : item,
    };
  });
  return [questionView, ...feedbackViews];
}

beforeEach(async () => {
  jest.useFakeTimers();
  setWindowMetrics();
  const services = createDevServices(createSeededRandom(1));
  render(<View />, {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitUntilInteractive();
});

test.each(QUIZZES)("$packId renders in full, without raw markup or a concealed card", (quiz) => {
  const { items, coachingCards = [] } = quiz.loadPack();
  const coachingViews = coachingCards.map((card, index) => ({
    name: `coaching card ${index + 1}`,
    element: <CoachingCardView card={card} />,
    expectedMarkdown: [card.markdown, ...(card.captions ?? [])].join("\n"),
    illustration: card,
  }));

  const problems = [...coachingViews, ...items.flatMap(listItemViews)].flatMap((view) => {
    screen.rerender(<View key={view.name}>{view.element}</View>);
    return [
      ...listTextProblems(view.expectedMarkdown),
      ...listTableProblems(view.illustration),
    ].map((problem) => `${view.name} ${problem}`);
  });

  expect(problems).toEqual([]);
});

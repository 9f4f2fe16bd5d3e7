// Prints the pack files named on the command line as a learner sees them, for a blind review.
// With --answers it adds the concealed hands, the keys and the explanations.
import { parseArgs } from "node:util";
import { getDiagramPosition } from "../src/diagram";
import { removeInlineMarkup } from "../src/glossary";
import { type Item, type PlayItem, packSchema } from "../src/schema";
import { describeIllustration, describeTrick } from "./describeIllustration";
import { readPackArguments } from "./readPackArguments";

function describeSolution({
  diagram,
  solutionCards,
  alternativeAnswers,
  gradingBasis,
}: PlayItem): string[] {
  const earlierTrickCount = getDiagramPosition(diagram).completedTricks.length;
  const { completedTricks, currentTrick } = getDiagramPosition(diagram, [
    ...diagram.playedCards,
    ...solutionCards,
  ]);
  const tricks = [...completedTricks.slice(earlierTrickCount), currentTrick];
  return [
    `Also accepted: ${alternativeAnswers.join(" ") || "none"} (graded by ${gradingBasis})`,
    `Line: ${tricks.map(describeTrick).filter(Boolean).join(" | ")}`,
  ];
}

function describeAnswer(item: Item): string[] {
  const wrongAnswerExplanations = item.kind === "bid" ? {} : item.wrongAnswerExplanations;
  return [
    `Answer: ${item.answer}. ${item.explanation}`,
    ...(item.kind === "play" ? describeSolution(item) : []),
    ...Object.entries(wrongAnswerExplanations).map(([key, text]) => `If ${key}: ${text}`),
  ];
}

function printBlock(lines: readonly string[]): void {
  console.log(`${removeInlineMarkup(lines.join("\n  "))}\n`);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { answers: { type: "boolean", default: false } },
});

for (const { json } of readPackArguments(positionals)) {
  const pack = packSchema.parse(json);
  printBlock([`=== ${pack.title} ===`]);
  for (const card of pack.coachingCards ?? []) {
    printBlock([
      ...card.markdown.split(/\n+/),
      ...describeIllustration(card, false),
      ...(card.captions ?? []),
    ]);
  }
  for (const item of pack.items) {
    printBlock([
      `${item.id}: ${item.prompt}`,
      ...describeIllustration(item, values.answers),
      ...(item.kind === "mc" ? [`Options: ${item.options.join(" | ")}`] : []),
      ...(values.answers ? describeAnswer(item) : []),
    ]);
  }
}

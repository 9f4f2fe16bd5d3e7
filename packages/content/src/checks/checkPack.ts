import { type CoachingCard, type Item, type Pack, packSchema } from "../schema";
import { checkBidItem } from "./checkBidItem";
import { checkChoiceItem } from "./checkChoiceItem";
import { checkIllustration } from "./checkIllustration";
import { type AnalysisSource, checkPlayItem } from "./checkPlayItem";
import { checkCoachingMarkdown, checkInlineMarkdown, checkPlainText } from "./checkText";
import { checkCondition, type Problem } from "./problem";

function checkItemText(item: Item): Problem[] {
  const options = item.kind === "mc" ? item.options : [];
  const wrongAnswerExplanations = item.kind === "bid" ? {} : item.wrongAnswerExplanations;
  return [
    ...checkPlainText("prompt", item.prompt),
    ...options.flatMap((option) => checkPlainText("options", option)),
    ...checkInlineMarkdown("explanation", item.explanation),
    ...Object.entries(wrongAnswerExplanations).flatMap(([key, text]) =>
      checkInlineMarkdown(`wrongAnswerExplanations.${key}`, text),
    ),
  ];
}

function checkAnswerKey(item: Item, getAnalysis: AnalysisSource): Problem[] {
  if (item.kind === "mc") return checkChoiceItem(item);
  return item.kind === "bid" ? checkBidItem(item) : checkPlayItem(item, getAnalysis);
}

function checkItem(item: Item, getAnalysis: AnalysisSource): Problem[] {
  const illustrationProblems = checkIllustration(item);
  return [
    ...checkItemText(item),
    ...(illustrationProblems.length > 0 ? illustrationProblems : checkAnswerKey(item, getAnalysis)),
  ];
}

function checkItemId(item: Item, pack: Pack): Problem[] {
  return [
    ...checkCondition(
      new RegExp(`^${pack.id}-\\d\\d$`).test(item.id),
      "id",
      `Expected "${pack.id}-" and two digits`,
    ),
    ...checkCondition(
      pack.items.find(({ id }) => id === item.id) === item,
      "id",
      "The id is repeated",
    ),
  ];
}

function checkCoachingCard(card: CoachingCard): Problem[] {
  return [
    ...checkCoachingMarkdown(card.markdown),
    ...(card.captions ?? []).flatMap((caption) => checkPlainText("captions", caption)),
    ...checkIllustration(card),
  ];
}

/** Returns the item id and the field for a path within an item that has an id, else the path. */
function describeIssuePath(json: unknown, path: readonly PropertyKey[]): string[] {
  const [section, index, ...fieldPath] = path;
  const isItemPath = section === "items" && typeof index === "number";
  const itemId = isItemPath ? (json as Pack).items[index]?.id : undefined;
  return itemId ? [itemId, fieldPath.join(".")] : [path.join(".")];
}

/** Returns one line for each failure, naming the file, the item or coaching card, and the field. */
export function checkPack(fileName: string, json: unknown, getAnalysis: AnalysisSource): string[] {
  const { data: pack, error } = packSchema.safeParse(json);
  if (error) {
    return error.issues.map(({ path, message }) =>
      [fileName, ...describeIssuePath(json, path), message].filter(Boolean).join(": "),
    );
  }

  const formatProblems = (subject: string, problems: Problem[]): string[] =>
    problems.map(({ field, message }) => `${fileName}: ${subject}: ${field}: ${message}`);
  return [
    ...(pack.coachingCards ?? []).flatMap((card, index) =>
      formatProblems(`coachingCards.${index}`, checkCoachingCard(card)),
    ),
    ...pack.items.flatMap((item) =>
      formatProblems(item.id, [...checkItemId(item, pack), ...checkItem(item, getAnalysis)]),
    ),
  ];
}

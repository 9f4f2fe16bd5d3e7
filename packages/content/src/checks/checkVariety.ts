import { formatHand, parsePartialHand, SEATS } from "@tenace/bridge-engine";
import type { ChoiceItem, Item, Pack } from "../schema";

export interface PackFile {
  readonly fileName: string;
  readonly pack: Pack;
}

/** How far, in standard deviations, a guessing strategy may beat chance. */
const MAX_GUESSING_Z_SCORE = 2.5;

function findOptionByLength(
  options: readonly string[],
  selectLength: (...lengths: number[]) => number,
): string | undefined {
  const length = selectLength(...options.map((option) => option.length));
  const matchingOptions = options.filter((option) => option.length === length);
  return matchingOptions.length === 1 ? matchingOptions[0] : undefined;
}

/** Each strategy picks an option without reading the question, or abstains. */
const GUESSING_STRATEGIES: Record<string, (options: readonly string[]) => string | undefined> = {
  first: (options) => options[0],
  second: (options) => options[1],
  third: (options) => options[2],
  last: (options) => options.at(-1),
  longest: (options) => findOptionByLength(options, Math.max),
  shortest: (options) => findOptionByLength(options, Math.min),
};

/** Reports each strategy that finds the keys of `items` significantly more often than chance. */
export function checkPredictability(scopeName: string, items: readonly Item[]): string[] {
  const choiceItems = items.filter((item): item is ChoiceItem => item.kind === "mc");
  return Object.entries(GUESSING_STRATEGIES).flatMap(([strategyName, pickOption]) => {
    const guessedItems = choiceItems.filter((item) => pickOption(item.options) !== undefined);
    const hitCount = guessedItems.filter((item) => pickOption(item.options) === item.answer).length;
    const chances = guessedItems.map((item) => 1 / item.options.length);
    const expectedHitCount = chances.reduce((sum, chance) => sum + chance, 0);
    const variance = chances.reduce((sum, chance) => sum + chance * (1 - chance), 0);
    if (hitCount <= expectedHitCount + MAX_GUESSING_Z_SCORE * Math.sqrt(variance)) return [];
    return [
      `${scopeName}: options: The ${strategyName} option is right in ${hitCount} of ${guessedItems.length} items`,
    ];
  });
}

function normalizeHand(text: string): string {
  return formatHand(parsePartialHand(text));
}

/** Returns, by field, the values that no two items may share. */
function getUniqueValues(item: Item): Record<string, string | undefined> {
  const diagram = item.kind === "bid" ? undefined : item.diagram;
  const hand = item.kind === "play" ? undefined : item.hand;
  return {
    explanation: item.explanation,
    hand: hand && normalizeHand(hand),
    diagram:
      diagram &&
      [...SEATS.map((seat) => normalizeHand(diagram.deal[seat])), ...diagram.playedCards].join(),
    trick: item.kind === "mc" && !hand ? JSON.stringify(item.trick) : undefined,
  };
}

export function checkRepetition(packFiles: readonly PackFile[]): string[] {
  const firstItemIdsByValue = new Map<string, string>();
  const failures: string[] = [];
  for (const { fileName, pack } of packFiles) {
    for (const item of pack.items) {
      for (const [field, value] of Object.entries(getUniqueValues(item))) {
        if (!value) continue;
        const firstItemId = firstItemIdsByValue.get(value);
        if (firstItemId) failures.push(`${fileName}: ${item.id}: ${field}: Repeats ${firstItemId}`);
        else firstItemIdsByValue.set(value, item.id);
      }
    }
  }
  return failures;
}

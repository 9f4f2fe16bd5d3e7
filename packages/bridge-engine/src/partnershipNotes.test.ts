import { parseHand } from "./hands";
import { getOpeningBid } from "./openingRules";
import { getPartnershipNote } from "./partnershipNotes";

describe.each([
  ["six spades with two top honors", "S:KQ9752 H:84 D:K73 C:62", "Pass", /2♠, a weak two/],
  ["six diamonds with three honors", "S:84 H:K73 D:QJT752 C:62", "Pass", /2♦, a weak two/],
  ["six good clubs", "S:84 H:K73 D:62 C:KQJ752", "Pass", /3♣, a preempt/],
  ["a weak seven-card suit", "S:8 H:KQJ9752 D:73 C:642", "Pass", /seven hearts.*preempt/],
  ["11 HCP and 5-4 shape", "S:AQ852 H:KQ74 D:73 C:62", "Pass", /Rule of 20/],
  ["20 HCP and 4-3-3-3", "S:AKQ H:AJ2 D:K98 C:K954", "1C", /2NT/],
  ["21 HCP and 4-4-3-2", "S:AKQ2 H:AJ D:KJ8 C:K954", "1C", /2NT/],
  ["20 HCP and 5-3-3-2 with a major", "S:AKQ52 H:AJ2 D:K98 C:K9", "1S", /2NT/],
  ["16 HCP and 5-3-3-2 with a major", "S:KQ7 H:KQ832 D:A2 C:Q54", "1H", /1NT/],
  ["a minor longer than the major", "S:Q9742 H:4 D:AKQJ65 C:K", "1S", /longer minor/],
])("a hand with %s", (_, hand, call, note) => {
  test("has a partnership note", () => {
    expect(getPartnershipNote(parseHand(hand))).toMatch(note);
  });

  test(`is still graded ${call}`, () => {
    expect(getOpeningBid(parseHand(hand)).call).toBe(call);
  });
});

test.each([
  ["a poor six-card suit", "S:J97532 H:A4 D:K73 C:62"],
  ["a Rule of 20 total of 19", "S:AKJ52 H:K4 D:873 C:962"],
  ["opening values and a good six-card suit", "S:4 H:AKJ952 D:KQ3 C:962"],
  ["14 HCP and 5-3-3-2 with a major", "S:KQ7 H:KQ832 D:A2 C:954"],
  ["18 HCP and 5-3-3-2 with a major", "S:KQ7 H:KQ832 D:A2 C:A54"],
  ["a standard 1NT", "S:KQ7 H:A2 D:KQ832 C:Q54"],
  ["a balanced 19", "S:AKQ H:A32 D:K98 C:K954"],
  ["an unbalanced 20", "S:AKQ52 H:AJ32 D:K98 C:K"],
  ["a minor as long as the major", "S:4 H:Q9742 D:K3 C:AKJ65"],
])("a hand with %s has no note", (_, hand) => {
  expect(getPartnershipNote(parseHand(hand))).toBeNull();
});

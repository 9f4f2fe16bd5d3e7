import { createAuction, createBidItem } from "../../test/builders";
import { matchProblem } from "../../test/problems";
import type { BidItem } from "../schema";
import { checkBidItem } from "./checkBidItem";

test("accepts the call that the opening rules give", () => {
  expect(checkBidItem(createBidItem())).toEqual([]);
});

test("accepts passes before South's turn", () => {
  expect(checkBidItem(createBidItem({ auction: createAuction("Pass Pass") }))).toEqual([]);
});

test.each<[string, Partial<BidItem>, string, string]>([
  ["a wrong key", { answer: "1NT" }, "answer", "give 1S; the key is 1NT"],
  ["a disputed hand", { hand: "S:KQ832 H:KQ7 D:A2 C:Q54" }, "hand", "Partnerships differ"],
  ["a hand of 22 HCP", { hand: "S:AKQ H:AJ2 D:KQ8 C:K954" }, "hand", "received 22"],
  ["an earlier bid", { auction: createAuction("1C Pass") }, "auction", "only passes"],
  ["another seat's turn", { auction: createAuction("Pass") }, "auction", "S to call"],
])("rejects %s", (_, overrides, field, text) => {
  expect(checkBidItem(createBidItem(overrides))).toEqual([matchProblem(field, text)]);
});

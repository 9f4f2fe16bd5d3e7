import { parseAuction } from "../test/notation";
import {
  formatCall,
  getAceReply,
  getAuctionResult,
  getSeatToCall,
  isAuctionComplete,
  isLegalCall,
  listSeatedCalls,
  validateAuction,
} from "./auction";

test.each([
  ["1S", "1♠"],
  ["3NT", "3NT"],
  ["Pass", "Pass"],
  ["X", "Double"],
  ["XX", "Redouble"],
] as const)("the call %s is shown as %s", (call, text) => {
  expect(formatCall(call)).toBe(text);
});

test("calls go clockwise from the dealer", () => {
  expect(listSeatedCalls(parseAuction("1C Pass 1H", "W")).map(({ seat }) => seat)).toEqual([
    "W",
    "N",
    "E",
  ]);
});

test.each([
  ["", "E"],
  ["1C", "S"],
  ["1C Pass 1H Pass", "E"],
])("after East deals and %p, %s is to call", (calls, seat) => {
  expect(getSeatToCall(parseAuction(calls, "E"))).toBe(seat);
});

describe("isAuctionComplete", () => {
  test.each(["Pass Pass Pass Pass", "1S Pass Pass Pass", "1S X Pass Pass Pass"])(
    "is true after %p",
    (calls) => {
      expect(isAuctionComplete(parseAuction(calls))).toBe(true);
    },
  );

  test.each(["", "Pass Pass Pass", "Pass 1S Pass Pass", "1S Pass Pass X Pass Pass"])(
    "is false after %p",
    (calls) => {
      expect(isAuctionComplete(parseAuction(calls))).toBe(false);
    },
  );
});

describe("isLegalCall", () => {
  test.each([
    ["the lowest opening bid", "", "1C"],
    ["a higher suit at the same level", "1H", "1S"],
    ["notrump over spades", "1S", "1NT"],
    ["a lower suit at a higher level", "1NT", "2C"],
    ["a bid over a redouble", "1H X XX", "1S"],
    ["a double of an opponent's bid", "1H", "X"],
    ["a double after two passes", "1H Pass Pass", "X"],
    ["a redouble of an opponent's double", "1H X", "XX"],
    ["a redouble after two passes", "1H X Pass Pass", "XX"],
    ["a pass over the highest bid", "7NT", "Pass"],
  ] as const)("accepts %s", (_, calls, call) => {
    expect(isLegalCall(parseAuction(calls), call)).toBe(true);
  });

  test.each([
    ["an insufficient bid", "1S", "1H"],
    ["a repeated bid", "1S X", "1S"],
    ["a double before any bid", "Pass", "X"],
    ["a double of partner's bid", "1H Pass", "X"],
    ["a second double", "1H X Pass", "X"],
    ["a double of a redouble", "1H X XX", "X"],
    ["a redouble without a double", "1H", "XX"],
    ["a redouble of partner's double", "1H X Pass", "XX"],
    ["a call after the final pass", "1H Pass Pass Pass", "Pass"],
  ] as const)("rejects %s", (_, calls, call) => {
    expect(isLegalCall(parseAuction(calls), call)).toBe(false);
  });
});

test("validateAuction names the first illegal call and its index", () => {
  expect(() => validateAuction(parseAuction("1S Pass 1H 1C"))).toThrow('"1H" at index 2');
});

describe("getAuctionResult with North dealing", () => {
  test.each([
    ["the only bidder", "Pass 1NT", "E"],
    ["the first partner to name the strain", "1H Pass 4H", "N"],
    ["responder when opener raises", "1C Pass 1S Pass 4S", "S"],
    ["never the opponent who named the strain first", "1H 2H Pass 4H", "E"],
    ["opener after a transfer", "1NT Pass 2H Pass 2S Pass 4S", "N"],
  ])("declarer is %s", (_, calls, declarer) => {
    expect(getAuctionResult(parseAuction(`${calls} Pass Pass Pass`))?.declarer).toBe(declarer);
  });

  test.each([
    ["1NT Pass 3NT", "3NT"],
    ["4S X", "4SX"],
    ["1C X XX", "1CXX"],
    ["1H X 2H", "2H"],
  ])("%s ends in %s", (calls, contract) => {
    expect(getAuctionResult(parseAuction(`${calls} Pass Pass Pass`))?.contract).toBe(contract);
  });

  test("a passed-out deal has no result", () => {
    expect(getAuctionResult(parseAuction("Pass Pass Pass Pass"))).toBeNull();
  });

  test("an unfinished auction is rejected and named", () => {
    expect(() => getAuctionResult(parseAuction("1S Pass"))).toThrow('"1S Pass" is not complete');
  });
});

describe("getAceReply", () => {
  test.each([
    ["4NT", "5C 5D 5H 5S 5C"],
    ["4C", "4D 4H 4S 4NT 4D"],
  ] as const)("answers %s with %s for 0 to 4 aces", (askingBid, replies) => {
    expect([0, 1, 2, 3, 4].map((aceCount) => getAceReply(askingBid, aceCount)).join(" ")).toBe(
      replies,
    );
  });

  test.each([-1, 5, 1.5])("rejects the aceCount %d and names it", (aceCount) => {
    expect(() => getAceReply("4NT", aceCount)).toThrow(`received ${aceCount}`);
  });
});

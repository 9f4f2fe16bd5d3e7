import { getOpeningLeader, getPartner, isSameSide, mapSeats, rotateSeat, SEATS } from "./seats";

test.each([
  ["N", 0, "N"],
  ["N", 1, "E"],
  ["W", 1, "N"],
  ["E", 7, "N"],
] as const)("%s rotated %i steps clockwise is %s", (seat, stepCount, expectedSeat) => {
  expect(rotateSeat(seat, stepCount)).toBe(expectedSeat);
});

test("partners sit opposite each other", () => {
  expect(mapSeats(getPartner)).toEqual({ N: "S", E: "W", S: "N", W: "E" });
});

test("the opening leader is on declarer's left", () => {
  expect(mapSeats(getOpeningLeader)).toEqual({ N: "E", E: "S", S: "W", W: "N" });
});

test("a side is a seat and its partner", () => {
  expect(SEATS.filter((seat) => isSameSide(seat, "E"))).toEqual(["E", "W"]);
});

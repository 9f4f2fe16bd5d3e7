/** Clockwise order. */
export const SEATS = ["N", "E", "S", "W"] as const;
export type Seat = (typeof SEATS)[number];

/** Returns the seat `stepCount` (0 or more) positions clockwise from `seat`. */
export function rotateSeat(seat: Seat, stepCount: number): Seat {
  return SEATS[(SEATS.indexOf(seat) + stepCount) % SEATS.length] as Seat;
}

export function getPartner(seat: Seat): Seat {
  return rotateSeat(seat, 2);
}

export function getOpeningLeader(declarer: Seat): Seat {
  return rotateSeat(declarer, 1);
}

export function isSameSide(first: Seat, second: Seat): boolean {
  return first === second || first === getPartner(second);
}

export function mapSeats<Value>(getValue: (seat: Seat) => Value): Record<Seat, Value> {
  return { N: getValue("N"), E: getValue("E"), S: getValue("S"), W: getValue("W") };
}

import { QUIZZES } from "@tenace/content";

declare function setTimeZone(timeZone: string): void;

/** Daylight saving starts within the next weeks in New York and London, and ends in Santiago. */
const START_TIME = "2027-03-10T12:00:00.000Z";

const BUNDLED_PACKS = QUIZZES.map(({ loadPack }) => ({
  pack: loadPack(),
  items: loadPack().items,
}));

/** The clock, time zone and installed packs, which the app and the reference model both read. */
export class Device {
  nowMs = Date.parse(START_TIME);
  timeZone = "UTC";
  private packVersion = 0;

  constructor(timeZone: string) {
    this.changeTimeZone(timeZone);
    this.updatePacks();
  }

  /** Changes the time zone of the process. */
  changeTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
    setTimeZone(timeZone);
  }

  /**
   * Gives each pack two items, so that a short sequence can exhaust a room. Every version keeps the
   * first item and replaces the second.
   */
  updatePacks(): void {
    this.packVersion += 1;
    for (const { pack, items } of BUNDLED_PACKS) {
      pack.items = items.filter((_, index) => index === 0 || index === this.packVersion);
    }
  }
}

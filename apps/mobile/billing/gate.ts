import { findLesson, findRoom } from "@tenace/content";
import type { Entitlement } from "./billing";

const OFFLINE_TRUST_MS = 7 * 24 * 60 * 60 * 1000;
const PLUS_PATHS = ["/endless", "/review", "/timed", "/advanced"];
const CONTENT_PATH_PATTERN = /^\/(room|lesson)\/([^?]+)/;

/** Ignores `expiresAt`, which is already past during a store's billing grace period. */
export function isEntitled({ active, product, checkedAt }: Entitlement, now: Date): boolean {
  if (!active) return false;
  return (
    product === "lifetime" || Math.abs(now.getTime() - Date.parse(checkedAt)) <= OFFLINE_TRUST_MS
  );
}

export function requiresPlus(path: string): boolean {
  const [, section, id = ""] = CONTENT_PATH_PATTERN.exec(path) ?? [];
  if (section === "room") return findRoom(id)?.tier === "plus";
  if (section === "lesson") return findLesson(id)?.tier === "plus";
  return PLUS_PATHS.includes(path);
}

/** Returns `path` when the learner may open it, and otherwise the Paywall that leads to it. */
export function resolveGatedPath(path: string, hasPlus: boolean): string {
  return hasPlus || !requiresPlus(path) ? path : `/paywall?next=${encodeURIComponent(path)}`;
}

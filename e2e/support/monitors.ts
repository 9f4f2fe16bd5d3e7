import { statSync } from "node:fs";
import path from "node:path";
import type { Page, Request } from "@playwright/test";
import { PREVIEW_DIRECTORY, PREVIEW_URL } from "./preview";

/** Returns an array that collects the page's warnings, errors and uncaught exceptions. */
export function recordConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on("console", (message) => {
    if (["warning", "error"].includes(message.type())) problems.push(message.text());
  });
  page.on("pageerror", (error) => problems.push(error.message));
  return problems;
}

function isAppFileRequest(request: Request): boolean {
  const { origin, pathname } = new URL(request.url());
  if (origin !== PREVIEW_URL.origin || request.method() !== "GET") return false;
  // Every route is served by index.html.
  if (request.isNavigationRequest()) return true;
  const filePath = path.join(PREVIEW_DIRECTORY, decodeURIComponent(pathname));
  return statSync(filePath, { throwIfNoEntry: false })?.isFile() ?? false;
}

/** Returns an array that collects the URL of each request that is not for a file of the export. */
export function recordUnexpectedRequests(page: Page): string[] {
  const urls: string[] = [];
  page.context().on("request", (request) => {
    if (!isAppFileRequest(request)) urls.push(request.url());
  });
  page.on("websocket", (socket) => urls.push(socket.url()));
  return urls;
}

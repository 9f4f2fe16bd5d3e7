import path from "node:path";

export const PREVIEW_DIRECTORY = path.join(__dirname, "../../dev/dist");
export const PREVIEW_URL = new URL(`http://127.0.0.1:${process.env.PREVIEW_PORT ?? 4310}`);

import { writeFile } from "node:fs/promises";
import { buildSuitFont } from "./suit-font.mjs";

await writeFile(new URL("../fonts/TenaceSuits.ttf", import.meta.url), buildSuitFont());

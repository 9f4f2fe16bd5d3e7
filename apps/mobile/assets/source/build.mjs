// Regenerates the suit font and the PNG images from the SVG files in this directory.
import { writeFile } from "node:fs/promises";
import { IMAGES, renderImage } from "./images.mjs";
import { buildSuitFont } from "./suit-font.mjs";

async function writeAsset(assetPath, data) {
  await writeFile(new URL(`../${assetPath}`, import.meta.url), data);
  console.log(`${assetPath}: ${data.length} bytes`);
}

await writeAsset("fonts/TenaceSuits.ttf", buildSuitFont());
for (const image of IMAGES) {
  await writeAsset(`images/${image.fileName}`, await renderImage(image));
}

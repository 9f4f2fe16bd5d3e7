import { fileURLToPath } from "node:url";
import sharp from "sharp";

// Keeps the card corners inside Android's safe zone: a circle of 66 dp in a layer of 108 dp.
const ADAPTIVE_ICON_SCALE = 0.58;
// Android clips the splash image to a circle, so the corners stay inside the inscribed circle.
const SPLASH_SCALE = 0.96;

/** Each PNG is a square of `size` pixels. Its layers are centered and listed back to front. */
export const IMAGES = [
  {
    fileName: "icon.png",
    size: 1024,
    isOpaque: true,
    layers: [{ source: "felt.svg" }, { source: "cards.svg" }],
  },
  {
    fileName: "adaptive-icon-background.png",
    size: 432,
    isOpaque: true,
    layers: [{ source: "felt.svg" }],
  },
  {
    fileName: "adaptive-icon-foreground.png",
    size: 432,
    layers: [{ source: "cards.svg", scale: ADAPTIVE_ICON_SCALE }],
  },
  {
    fileName: "adaptive-icon-monochrome.png",
    size: 432,
    layers: [{ source: "cards-monochrome.svg", scale: ADAPTIVE_ICON_SCALE }],
  },
  {
    fileName: "splash-icon.png",
    size: 768,
    layers: [{ source: "cards.svg", scale: SPLASH_SCALE }],
  },
  { fileName: "favicon.png", size: 48, layers: [{ source: "favicon.svg" }] },
];

/** Returns the PNG data for an entry of IMAGES. */
export async function renderImage({ size, layers, isOpaque = false }) {
  const overlays = await Promise.all(layers.map((layer) => renderLayer(layer, size)));
  const image = sharp({
    create: { width: size, height: size, channels: 4, background: "transparent" },
  }).composite(overlays);
  if (isOpaque) {
    // The App Store rejects an icon that has an alpha channel.
    image.removeAlpha();
  }
  return image.png({ compressionLevel: 9, adaptiveFiltering: true }).toBuffer();
}

async function renderLayer({ source, scale = 1 }, imageSize) {
  const sourcePath = fileURLToPath(new URL(source, import.meta.url));
  const layerSize = Math.round(imageSize * scale);
  return { input: await sharp(sourcePath).resize(layerSize).png().toBuffer() };
}

import { readFileSync } from "node:fs";
import svg2ttf from "svg2ttf";
import svgpath from "svgpath";

const FAMILY_NAME = "TenaceSuits";
const SUIT_CHARACTERS = { spade: "♠", heart: "♥", diamond: "♦", club: "♣" };

// The vertical metrics equal League Spartan's, so an inline suit does not change the line height.
const UNITS_PER_EM = 1000;
const ASCENT = 700;
const DESCENT = 220;
const ADVANCE_WIDTH = 760;

// A fixed creation time makes the output reproducible.
const CREATED_AT_SECONDS = Date.UTC(2027, 0, 1) / 1000;

// Byte offsets and sizes from the OpenType specification.
const FILE_HEADER = { size: 12, numTables: 4 };
const TABLE_RECORD = { size: 16, checksum: 4, offset: 8, length: 12 };
const OS2_TABLE = { sTypoLineGap: 72, usWinAscent: 74 };
const HEAD_TABLE = { checksumAdjustment: 8 };
const FILE_CHECKSUM = 0xb1b0afba;

/** Returns the TrueType font compiled from the outlines in `suits/`. */
export function buildSuitFont() {
  const glyphs = Object.entries(SUIT_CHARACTERS).map(
    ([name, character]) =>
      `<glyph glyph-name="${name}" unicode="${character}" d="${readOutline(name)}"/>`,
  );
  const svgFont = `<svg xmlns="http://www.w3.org/2000/svg">
    <font id="${FAMILY_NAME}" horiz-adv-x="${ADVANCE_WIDTH}">
      <font-face font-family="${FAMILY_NAME}" units-per-em="${UNITS_PER_EM}"
        ascent="${ASCENT}" descent="${-DESCENT}"/>
      <missing-glyph/>
      ${glyphs.join("")}
    </font>
  </svg>`;
  const { buffer } = svg2ttf(svgFont, {
    description: "Suit symbols for Tenace.",
    ts: CREATED_AT_SECONDS,
  });
  const font = Buffer.from(buffer);
  removeLineGap(font);
  return font;
}

/**
 * Returns a suit's path in font coordinates (y up, baseline at 0). The source file holds one
 * clockwise path in font units, with its baseline at y = ASCENT.
 */
function readOutline(suitName) {
  const svg = readFileSync(new URL(`suits/${suitName}.svg`, import.meta.url), "utf8");
  const [, pathData] = svg.match(/\sd="([^"]+)"/);
  return svgpath(pathData).scale(1, -1).translate(0, ASCENT).toString();
}

/** Clears, in place, the 9% line gap that svg2ttf writes to the OS/2 table and has no option for. */
function removeLineGap(font) {
  const os2 = findTable(font, "OS/2");
  os2.data.writeInt16BE(0, OS2_TABLE.sTypoLineGap);
  os2.data.writeUInt16BE(ASCENT, OS2_TABLE.usWinAscent);
  os2.record.writeUInt32BE(computeChecksum(os2.data), TABLE_RECORD.checksum);

  const head = findTable(font, "head");
  head.data.writeUInt32BE(0, HEAD_TABLE.checksumAdjustment);
  const adjustment = (FILE_CHECKSUM - computeChecksum(font)) >>> 0;
  head.data.writeUInt32BE(adjustment, HEAD_TABLE.checksumAdjustment);
}

/** Returns writable views of the directory record and the data of the table named `tag`. */
function findTable(font, tag) {
  const tableCount = font.readUInt16BE(FILE_HEADER.numTables);
  for (let index = 0; index < tableCount; index++) {
    const record = font.subarray(FILE_HEADER.size + index * TABLE_RECORD.size);
    if (record.toString("ascii", 0, tag.length) === tag) {
      const offset = record.readUInt32BE(TABLE_RECORD.offset);
      const length = record.readUInt32BE(TABLE_RECORD.length);
      return { record, data: font.subarray(offset, offset + length) };
    }
  }
  throw new Error(`The font has no table with tag "${tag}".`);
}

function computeChecksum(bytes) {
  let checksum = 0;
  for (let offset = 0; offset < bytes.length; offset += 4) {
    checksum = (checksum + bytes.readUInt32BE(offset)) >>> 0;
  }
  return checksum;
}

// Usage: node check-swift-syntax.mjs <file.swift>...
import { readFileSync } from "node:fs";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

/**
 * The parser recovers from an error with an ERROR node, or with an empty node for a missing token.
 *
 * @param {import("@ast-grep/napi").SgNode} node
 * @returns {import("@ast-grep/napi").SgNode[]}
 */
function findSyntaxErrors(node) {
  const isError = node.kind() === "ERROR" || node.text() === "";
  return isError ? [node] : node.children().flatMap(findSyntaxErrors);
}

registerDynamicLanguage({ swift });

const filePaths = process.argv.slice(2);
const errorMessages = filePaths.flatMap((filePath) => {
  const root = parse("swift", readFileSync(filePath, "utf8")).root();
  return findSyntaxErrors(root).map((node) => {
    const { line, column } = node.range().start;
    return `${filePath}:${line + 1}:${column + 1}: Swift syntax error`;
  });
});

if (errorMessages.length > 0) {
  console.error(errorMessages.join("\n"));
  process.exit(1);
}
console.log(`Swift syntax: OK (${filePaths.length} files)`);

export { findPlayAnalysis } from "./analysis";
export * from "./catalog";
export * from "./diagram";
export * from "./glossary";
export * from "./glossarySearch";
export * from "./rooms";
export type * from "./schema";

import type { Pack } from "./schema";

/** Maps pack ids, in lesson order, to loaders. A pack is evaluated on first use, not at launch. */
type PackLoaders = Readonly<Record<string, () => Pack>>;

export interface PackIndex {
  readonly topics: PackLoaders;
  readonly extraSets: PackLoaders;
}

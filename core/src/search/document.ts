/** Raise it when analysis changes, the food vocabulary included: stored documents are then remade. */
export const SEARCH_DOCUMENT_VERSION = 3;

export type DocumentKind = 'video' | 'recipe' | 'creator';

/** All that search needs of one thing, worked out when it is written and stored as JSON. */
export type SearchDocument = {
  v: number;
  kind: DocumentKind;
  /** A recipe with a video is one document, which is listed under both. */
  filmed?: boolean;
  id: string;
  /** A creator is their own author. */
  authorId: string;
  /** As written. A video has none; a creator has their display name. */
  title: string;
  titleWords: number;
  createdAt: number;
  /** Saves, or a creator's followers. It may be replaced without a new analysis. */
  popularity: number;
  /** The owner's own, in a cookbook. It too may simply be replaced. */
  rating?: number;
  minutes: number | null;
  /** Packed by place: see `packTerms`. */
  terms: string;
  /** How many of the first ingredient places a pantry must cover; null with no ingredients. */
  needs: number | null;
  /** The names of the needs outside the food vocabulary, which come first. */
  otherNeeds?: string[];
};

export function isCurrentDocument(document: Pick<SearchDocument, 'v'>): boolean {
  return document.v === SEARCH_DOCUMENT_VERSION;
}

import type { SearchLink, SearchQuery } from '@cooking/core/search';

export type CurrentSearch = {
  link: SearchLink;
  /** The link's query with my language, my avoid list and, if it asks for that, my pantry. */
  query: SearchQuery;
  change: (changes: Partial<SearchLink>) => void;
  /** Shows another search and keeps it among the recent ones. */
  submit: (link: SearchLink) => void;
  /** Opens a result, and keeps the search that found it. */
  open: (route: string) => void;
};

export type SearchProps = { search: CurrentSearch };

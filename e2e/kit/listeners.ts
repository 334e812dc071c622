import type { Page } from '@playwright/test';

type Target = {
  targetId: number;
  documents?: { documents: string[] };
  query?: { structuredQuery: { from: { collectionId: string }[] } };
};

export type Listens = {
  /** The collection of everything that the app has asked Firestore for, by the SDK's number. */
  asked: Map<number, string>;
  /** The collections that it is still listening to, in order. */
  open: () => string[];
};

function collectionOf({ documents, query }: Target): string {
  const path = documents?.documents[0];
  return path?.split('/').at(-2) ?? query?.structuredQuery.from[0]?.collectionId ?? '';
}

/** Follows the messages that start and end Firestore listeners. A single read is a brief one. */
export function watchListens(page: Page): Listens {
  const asked = new Map<number, string>();
  const open = new Set<number>();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) [asked, open].forEach((list) => list.clear());
    if (!request.url().includes('/Listen/')) return;
    for (const [name, text] of new URLSearchParams(request.postData() ?? '')) {
      if (!name.endsWith('__data__')) continue;
      const { addTarget, removeTarget } = JSON.parse(text);
      open.delete(removeTarget);
      if (!addTarget) continue;
      asked.set(addTarget.targetId, collectionOf(addTarget));
      open.add(addTarget.targetId);
    }
  });
  return { asked, open: () => [...open].flatMap((id) => asked.get(id) ?? []).sort() };
}

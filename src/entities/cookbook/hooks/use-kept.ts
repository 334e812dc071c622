import type { Content } from '@cooking/core/cookbook';
import type { RecipeView } from '@cooking/core/recipe';
import { useEffect, useMemo, useReducer, useState } from 'react';
import { useMyId } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { deviceMediaStore } from '@/modules/media-store';
import { readContent } from '../store/contents';
import { useCookbookStore } from '../store/cookbook-store';
import { keptPathOf } from '../store/pictures';
import { useFromCookbook } from './use-cookbook';

export function useKeptContent(id: string): Content | undefined {
  const uid = useMyId();
  const item = useFromCookbook(({ items }) => items.get(id));
  const [read, setRead] = useState<{ id: string; content: Content | undefined }>();

  useEffect(() => {
    if (!item) return;
    let wanted = true;
    readContent(uid, item).then(
      (content) => wanted && setRead({ id: item.id, content }),
      reportFault,
    );
    return () => {
      wanted = false;
    };
  }, [uid, item]);

  return item?.face && read?.id === id ? read.content : undefined;
}

/** The device's copy of a recipe in my cookbook. It takes a moment to read. */
export function useKeptRecipe(id: string): RecipeView | undefined {
  const content = useKeptContent(id);
  return useMemo(() => {
    if (!content?.recipe) return undefined;
    const { recipe, post, author, conflicts } = content;
    return { recipe, post, author, conflicts };
  }, [content]);
}

/** Finding a file takes a moment, and a card that comes back should not wait for it again. */
const urisByPath = new Map<string, string>();

useCookbookStore.subscribe(({ keptPictures }, before) => {
  if (keptPictures === before.keptPictures) return;
  for (const path of urisByPath.keys()) if (!keptPictures.has(path)) urisByPath.delete(path);
});

/** Props for `Picture` that use the cookbook's own copy of a file, where it has one. */
export function useKeptPicture(path: string | null): { path: string | null; uri?: string } {
  const uid = useMyId();
  const kept = useFromCookbook(({ keptPictures }) => path !== null && keptPictures.has(path));
  const [, redraw] = useReducer((times: number) => times + 1, 0);
  const uri = path === null ? undefined : urisByPath.get(path);

  useEffect(() => {
    if (path === null || !kept || uri) return;
    deviceMediaStore.getUrl(keptPathOf(uid, path)).then((found) => {
      if (useCookbookStore.getState().keptPictures.has(path)) urisByPath.set(path, found);
      redraw();
    }, reportFault);
  }, [uid, path, kept, uri]);

  return { path, uri };
}

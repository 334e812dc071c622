import { faceOfRecipe, newCollection, orderedCollections, saving } from '@cooking/core/cookbook';
import type { Change, Collection, EntryEdit, Face, Undoable } from '@cooking/core/cookbook';
import type { RecipeView } from '@cooking/core/recipe';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useMyId } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { translate } from '@/shared/i18n';
import { showToast } from '@/shared/store/toast-store';
import { wishChanges } from '../api/change-api';
import { useCookbookStore } from '../store/cookbook-store';
import { contentsOf } from '../store/replica';

/** A whole recipe opens offline as soon as it is saved; a face, once the server has answered. */
export type Savable = Face | RecipeView;

export function faceOfSavable(subject: Savable): Face {
  return 'recipe' in subject ? faceOfRecipe(subject) : subject;
}

export type CookbookActions = {
  change: (...changes: Change[]) => void;
  /** Says what was done in a toast that offers Undo. */
  changeWithUndo: (undoable: Undoable, message: string) => void;
  /** Saves it if it is not saved yet, and then makes the edit. */
  save: (subject: Savable, edit?: EntryEdit) => void;
  createCollection: (fields: Pick<Collection, 'name' | 'visibility'>) => Collection;
};

function actionsOf(uid: string): CookbookActions {
  const change = (...changes: Change[]): void => void wishChanges(uid, changes);
  return {
    change,
    changeWithUndo: ({ changes, undo }, message) => {
      change(...changes);
      showToast(message, { label: translate('common.undo'), onPress: () => change(...undo) });
    },
    save: (subject, edit) => {
      const face = faceOfSavable(subject);
      const edits = edit ? [{ ...edit, ids: [face.id] }] : [];
      if (useCookbookStore.getState().items.get(face.id)?.saved) return change(...edits);
      if ('recipe' in subject) {
        const { recipe, post, author } = subject;
        const content = { recipe, post, author, before: null };
        contentsOf(uid)
          .write([[face.id, content]])
          .catch(reportFault);
      }
      const seen = 'recipe' in subject ? subject.recipe : undefined;
      change({ ...saving(face, Date.now()), seen }, ...edits);
    },
    createCollection: (fields) => {
      const others = orderedCollections(useCookbookStore.getState().collections.values());
      const collection = newCollection({ ...fields, id: randomUUID(), ownerId: uid }, others);
      change({ edits: [collection] });
      return collection;
    },
  };
}

export function useCookbookActions(): CookbookActions {
  const uid = useMyId();
  return useMemo(() => actionsOf(uid), [uid]);
}

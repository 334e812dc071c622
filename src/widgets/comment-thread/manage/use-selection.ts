import xor from 'lodash/xor';
import { useCallback, useState } from 'react';

/** With `all`, the ids are those that are left out, so comments that load later are taken too. */
export type Selection = { all: boolean; toggledIds: string[] };

export const NONE_SELECTED: Selection = { all: false, toggledIds: [] };
export const ALL_SELECTED: Selection = { all: true, toggledIds: [] };

export function isSelected({ all, toggledIds }: Selection, id: string): boolean {
  return all !== toggledIds.includes(id);
}

type Selecting = {
  /** Null unless comments are being selected. */
  selection: Selection | null;
  select: (selection: Selection | null) => void;
  toggle: (comment: { id: string }) => void;
};

export function useSelection(listName: string): Selecting {
  const [selection, select] = useState<Selection | null>(null);
  // All of a search's results must not become all of the thread when the search is closed.
  const [selectedIn, setSelectedIn] = useState(listName);
  if (selectedIn !== listName) {
    setSelectedIn(listName);
    if (selection?.all) select(NONE_SELECTED);
  }
  const toggle = useCallback<Selecting['toggle']>(
    ({ id }) =>
      select((before) => before && { ...before, toggledIds: xor(before.toggledIds, [id]) }),
    [],
  );
  return { selection, select, toggle };
}

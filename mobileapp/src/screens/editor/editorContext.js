// Each part of the editor subscribes to its own piece of the draft, so a keystroke redraws one field.
import { partAt } from '@coachplan/domain';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** What `createEditor` gives. It never changes. */
export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);

export const useDraftState = (select) => useStore(useEditor().draft.store, select);

export const useViewState = (select) => useStore(useEditor().view, select);

export const usePart = (path) => useDraftState(({ plan }) => partAt(plan, path));

export const usePartIds = (listPath) =>
  useDraftState(useShallow(({ plan }) => partAt(plan, listPath)?.map(({ id }) => id) ?? []));

export const useIsOpen = (path) => useViewState(({ openPath }) => openPath?.startsWith(path) ?? false);

export function useShownDayTypeId() {
  const ids = usePartIds('dayTypes');
  const chosen = useViewState(({ dayTypeId }) => dayTypeId);
  return ids.includes(chosen) ? chosen : ids[0];
}

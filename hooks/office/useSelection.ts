import { useRef, useState } from 'react';
import { useUnsavedChangesGuard } from '@/hooks/forms/useUnsavedChangesGuard';
import { useGoBack } from '@/hooks/useGoBack';

export type Selection = {
  readonly selectedIds: ReadonlySet<string>;
  readonly setSelected: (ids: readonly string[], isSelected: boolean) => void;
  /** Leaves the screen without asking. Call it once the selection has been saved. */
  readonly finishSelection: () => void;
};

/** The checked rows of a screen. They stay checked when its search changes, and Back asks first. */
export function useSelection(): Selection {
  const goBack = useGoBack();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const isFinishedRef = useRef(false);
  useUnsavedChangesGuard(selectedIds.size > 0, () => isFinishedRef.current);

  function setSelected(ids: readonly string[], isSelected: boolean): void {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      ids.forEach((id) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
      return nextIds;
    });
  }

  function finishSelection(): void {
    isFinishedRef.current = true;
    setSelectedIds(new Set());
    goBack();
  }

  return { selectedIds, setSelected, finishSelection };
}

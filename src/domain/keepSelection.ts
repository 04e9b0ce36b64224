import type { KeepGroup, KeepSelection } from '@/network/generated';

/** The ids that the user chose in `group`, or else those that the server keeps now. */
export function getKeptIds({ kind, items }: KeepGroup, selection: KeepSelection): string[] {
  return items
    .filter(({ id, isKept }) => selection[kind]?.includes(id) ?? isKept)
    .map(({ id }) => id);
}

/** A group that keeps one item behaves like radio buttons, and any other like checkboxes. */
export function toggleKeptId(
  group: KeepGroup,
  selection: KeepSelection,
  id: string,
): KeepSelection {
  const keptIds = group.limit === 1 ? [] : getKeptIds(group, selection);
  return {
    ...selection,
    [group.kind]: keptIds.includes(id)
      ? keptIds.filter((keptId) => keptId !== id)
      : [...keptIds, id],
  };
}

/** The first group in which the user chose too few or too many items. */
export function findIncompleteGroup(
  groups: KeepGroup[],
  selection: KeepSelection,
): KeepGroup | undefined {
  return groups.find((group) => getKeptIds(group, selection).length !== group.limit);
}

export function isSelectionChanged(groups: KeepGroup[], selection: KeepSelection): boolean {
  return groups.some((group) => {
    const keptIds = getKeptIds(group, selection);
    return group.items.some(({ id, isKept }) => keptIds.includes(id) !== isKept);
  });
}

/** Covers every group, and drops the ids of items that were deleted after the user chose them. */
export function resolveSelection(groups: KeepGroup[], selection: KeepSelection): KeepSelection {
  return Object.fromEntries(groups.map((group) => [group.kind, getKeptIds(group, selection)]));
}

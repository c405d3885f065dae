export function getSelectedItem<Item>(
  items: readonly Item[],
  selectedIndex: number | null,
): Item | undefined {
  return selectedIndex === null ? undefined : items[selectedIndex];
}

import { create } from 'zustand';

/** How many sheets are on screen. iOS presents no sheet beside another, so a late one must wait. */
export const useOpenSheetCount = create(() => 0);

/** Counts a sheet as open, and returns the function that counts it as closed. */
export function countOpenSheet() {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

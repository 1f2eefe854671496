export function useHasCall(): boolean {
  return false;
}

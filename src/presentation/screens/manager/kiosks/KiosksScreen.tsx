export function KiosksScreen() {
  return null;
}

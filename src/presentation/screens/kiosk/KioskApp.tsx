export function KioskApp() {
  return null;
}

export function ManagerNavigator() {
  return null;
}

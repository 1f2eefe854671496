export function PermissionsSection() {
  return null;
}

export function NotificationsDeniedBanner() {
  return null;
}

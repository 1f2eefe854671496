export function CallReadinessCard() {
  return null;
}

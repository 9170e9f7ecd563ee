export function MedicationsScreen() {
  return null;
}

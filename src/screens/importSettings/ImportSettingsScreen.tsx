// SKELETON
export function ImportSettingsScreen() {
  return null;
}

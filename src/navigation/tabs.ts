export const TABS = [
  {
    name: 'LibraryTab',
    root: 'Library',
    label: 'common.tabs.library',
    icon: 'folder-table-outline',
    activeIcon: 'folder-table',
    tone: 'primary',
  },
  {
    name: 'AskTab',
    root: 'AskHome',
    label: 'common.tabs.ask',
    icon: 'creation-outline',
    activeIcon: 'creation',
    tone: 'ask',
  },
  {
    name: 'SettingsTab',
    root: 'Settings',
    label: 'common.tabs.settings',
    icon: 'cog-outline',
    activeIcon: 'cog',
    tone: 'primary',
  },
] as const;

/** A tab's first screen shows the tab bar; every other shows Back. */
export function isTabRoot(routeName: string): boolean {
  return TABS.some(tab => tab.root === routeName);
}

// Simulated system settings, stored in sessionStorage. A query parameter sets the one of the same
// name, as in /?notifications=denied.
const SETTING_NAMES = ['notifications', 'exactAlarms', 'location'] as const;

type SettingName = (typeof SETTING_NAMES)[number];

export function getSetting(name: SettingName): string | null {
  return sessionStorage.getItem(name);
}

export function setSetting(name: SettingName, value: string): void {
  sessionStorage.setItem(name, value);
}

export function loadSettingsFromQuery(): void {
  const query = new URLSearchParams(window.location.search);
  for (const name of SETTING_NAMES) {
    const value = query.get(name);
    if (value !== null) {
      setSetting(name, value);
    }
  }
}

import type { Settings, UserData } from '../../storage/records';

export function updateSettings(data: UserData, changes: Partial<Settings>): UserData {
  return { ...data, settings: { ...data.settings, ...changes } };
}

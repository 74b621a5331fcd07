import { useStore } from '../../contexts/StoreContext';
import { useUserData } from '../../contexts/useUserData';
import type { Settings } from '../../storage/records';
import { updateSettings } from './settings';

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const store = useStore();
  const settings = useUserData((data) => data.settings);
  return [settings, (changes) => store.update((data) => updateSettings(data, changes))];
}

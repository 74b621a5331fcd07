import { FEED_SCENES } from './feedScenes';
import { HISTORY_SCENES } from './historyScenes';
import { SETTINGS_SCENES } from './settingsScenes';

export const SCENES = { ...FEED_SCENES, ...HISTORY_SCENES, ...SETTINGS_SCENES };

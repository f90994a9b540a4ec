import { BIOGRAPHY_SCENARIOS } from './biographyScenarios';
import { MORE_SCENARIOS } from './moreScenarios';
import { MOSQUE_SCENARIOS } from './mosqueScenarios';
import { PRAYER_SCENARIOS } from './prayerScenarios';

export const ALL_SCENARIOS = [
  ...BIOGRAPHY_SCENARIOS,
  ...MOSQUE_SCENARIOS,
  ...PRAYER_SCENARIOS,
  ...MORE_SCENARIOS,
];

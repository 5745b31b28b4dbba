import { exitOnSettingsError } from '@gareichi/server/settingsError';
import { runDevMarket } from './runDevMarket';

await runDevMarket().catch(exitOnSettingsError);

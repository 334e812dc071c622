import { buildWeb } from './bundles/web';
import { runCommand } from './run-command';

// Builds the tests' web app ahead of a run. `npm run release` builds what is deployed.
runCommand(() => buildWeb('test'));

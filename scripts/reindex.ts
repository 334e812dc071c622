import { parseArgs } from 'node:util';
import { withLocalEmulators } from './local/local-emulators';
import { runCommand } from './run-command';

async function rebuild(): Promise<void> {
  // Loading the server's code connects to Firebase, so it waits until the project is known.
  const { rebuildCatalogue } = await import('../functions/src/catalogue/rebuild');
  await rebuildCatalogue();
  console.log('The search index was rebuilt from the posts, recipes and profiles.');
}

runCommand(async (args) => {
  const { project } = parseArgs({ args, options: { project: { type: 'string' } } }).values;
  if (project === undefined || project.startsWith('demo-')) return withLocalEmulators(rebuild);
  process.env.GCLOUD_PROJECT = process.env.GOOGLE_CLOUD_PROJECT = project;
  await rebuild();
});

import { runCommand } from './run-command';

type Verb = { run: (args: string[]) => Promise<void> };

const VERBS = new Map<string, () => Promise<Verb>>([
  ['parse', () => import('./recipe-verbs/parse')],
  ['read', () => import('./recipe-verbs/read')],
  ['search', () => import('./recipe-verbs/search')],
  ['shop', () => import('./recipe-verbs/shop')],
]);

// As in `… | head`, where the reader has seen enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

runCommand(async ([name = '', ...args]) => {
  const verb = await VERBS.get(name)?.();
  if (!verb) throw new Error(`Usage: npm run recipes -- ${[...VERBS.keys()].join('|')} ...`);
  await verb.run(args);
});

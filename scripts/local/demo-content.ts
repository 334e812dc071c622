import path from 'node:path';
import { run } from './processes';

/** Seeds in a process of its own, which Ctrl-C can end at any point. */
export async function addDemoContent(): Promise<void> {
  console.error('Adding the demo cooks and recipes…');
  const script = path.join(__dirname, 'demo-content-process.ts');
  if (await run([process.execPath, '--import', 'tsx', script])) return;
  throw new Error('The demo content could not be added.');
}

import { runCommand } from '../run-command';
import { seedDemo } from '../seed/index';

runCommand(async () => {
  await seedDemo();
  // Firestore's open connections would keep the process waiting.
  process.exit();
});

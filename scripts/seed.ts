import path from 'node:path';
import { withLocalEmulators } from './local/local-emulators';
import { runCommand } from './run-command';
import { fileContent } from './seed/file-content';
import { publishContent } from './seed/index';

runCommand(async ([file, ...others]) => {
  if (!file || others.length > 0) throw new Error('Usage: npm run seed -- FILE');
  // npm runs scripts in the project's root, and keeps where it was called in INIT_CWD.
  const content = await fileContent(path.resolve(process.env.INIT_CWD ?? '', file));
  for (const warning of content.warnings) console.error(warning);

  await withLocalEmulators(async () => {
    console.error('Publishing the recipes…');
    const { posts, clips, cooks } = await publishContent(content);
    console.log(`Recipes published: ${posts} (${clips} with clips). New cooks: ${cooks}.`);
    if (posts < content.posts.length)
      console.log(`Already there: ${content.posts.length - posts}.`);
  });
  // Firestore's open connections would keep the process waiting.
  process.exit();
});

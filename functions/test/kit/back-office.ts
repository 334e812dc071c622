import { readCommand, runBackOffice } from '../../../scripts/backoffice/command';
import * as operator from '../../../scripts/backoffice/operator';
import { inBuild } from '../../../scripts/local/paths';
import { makeUser, uniqueId } from './make';

/** A terminal of its own: runs a line as `npm run backoffice` does, and answers with what it printed. */
export function openTerminal(ask = async () => '') {
  const sessionFile = inBuild('back-office', uniqueId());
  return async (line: string) => {
    const printed: string[] = [];
    await runBackOffice(readCommand(line.split(' ')), {
      ask,
      sessionFile,
      loadOperator: async () => operator,
      print: (text) => printed.push(text),
    });
    return printed.join('\n');
  };
}

export async function makeModerator() {
  const [moderator, run] = [await makeUser(), openTerminal()];
  await run(`grant ${moderator.handle}`);
  await run(`sign-in ${moderator.handle}`);
  return { ...moderator, run };
}

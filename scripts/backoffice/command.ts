import { isRefusal, type Page } from '@cooking/core/contract';
import {
  listModerationLog,
  listOpenReports,
  listRunningBoosts,
  moderate,
} from '@cooking/core/moderation';
import { handleSchema } from '@cooking/core/profile';
import { REPORT_REASONS } from '@cooking/core/report';
import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { connect, mediaUrl, sendLink, signInLocally, signInWithLink } from './client';
import type * as operator from './operator';
import { boostLines, inert, logLine, reportLines } from './printing';

const USAGE = `Usage: npm run backoffice -- VERB [--project ID]

For a moderator:
  sign-in EMAIL                 On the local data, a handle works too
  sign-out
  reports | boosts | log        Open reports, running boosts, the audit log
  dismiss REPORT
  remove REPORT [--reason R]    Removes what was reported
  end-live LIVE --reason R
  reject-boost BOOST --reason R
  suspend HANDLE --reason R
  reinstate HANDLE
  remove-file URL --reason R    Deletes a suspended person's file, and its post

For the project's operator:
  grant HANDLE | revoke HANDLE

Reasons: ${REPORT_REASONS.join(', ')}`;

const REFUSALS: Record<string, string> = {
  'signed-out': 'Sign in first: npm run backoffice -- sign-in EMAIL',
  'not-allowed': 'Only a moderator may do this. The operator grants the role.',
  'report-closed': 'A moderator has already acted on that report.',
  'not-suspended': 'The owner of that file is not suspended.',
  unavailable: 'There is no such report, live, boost, file or handle.',
};

const verbSchema = z.discriminatedUnion('action', [
  ...moderate.input.options,
  z.object({ action: z.enum(['sign-out', 'reports', 'boosts', 'log']), target: z.undefined() }),
  z.object({ action: z.enum(['grant', 'revoke']), target: handleSchema }),
  z.object({ action: z.literal('sign-in'), target: z.email().or(handleSchema) }),
]);

export type Command = z.infer<typeof verbSchema> & { project?: string };

export type Desk = {
  print: (line: string) => void;
  ask: (question: string) => Promise<string>;
  /** Holds the moderator's sign-in between commands. */
  sessionFile: string;
  loadOperator: () => Promise<typeof operator>;
};

/** A media path is the last two parts of a file's address. */
function targetOf(action: string, typed: string): string {
  return action === 'remove-file' ? typed.split('/').slice(-2).join('/') : typed.replace(/^@/, '');
}

export function readCommand(args: string[]): Command {
  const text = { type: 'string' } as const;
  const options = { project: text, reason: text, help: { type: 'boolean' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const [action, target, ...extra] = positionals;
  if (!action || values.help || extra.length > 0) throw new Error(USAGE);
  const { data, error } = verbSchema.safeParse({
    action,
    target: target && targetOf(action, target),
    reason: values.reason,
  });
  if (data) return { ...data, project: values.project };
  throw new Error(`The ${String(error.issues[0]?.path[0])} is missing or wrong.\n\n${USAGE}`);
}

async function* itemsOf<Item>(
  pageAt: (cursor: string | null) => Promise<Page<Item>>,
): AsyncIterable<Item> {
  for (let page = await pageAt(null); ; page = await pageAt(page.next)) {
    yield* page.items;
    if (page.next === null) return;
  }
}

async function signIn(who: string, { ask, sessionFile, loadOperator }: Desk): Promise<void> {
  if (!who.includes('@')) {
    return signInLocally(sessionFile, async () => (await loadOperator()).tokenOf(who));
  }
  await sendLink(who);
  await signInWithLink(sessionFile, who, (await ask('Paste the link from the e-mail: ')).trim());
}

async function* listed(name: 'reports' | 'boosts' | 'log', desk: Desk): AsyncIterable<string> {
  const call = await connect(desk.sessionFile);
  if (name === 'boosts') {
    for (const boost of await call(listRunningBoosts, null)) yield* boostLines(boost, mediaUrl());
  } else if (name === 'log') {
    const entries = itemsOf((cursor) => call(listModerationLog, { cursor }));
    for await (const entry of entries) yield logLine(entry);
  } else {
    const reports = itemsOf((cursor) => call(listOpenReports, { cursor }));
    for await (const report of reports) yield* reportLines(report, mediaUrl());
  }
}

async function* answerTo(command: Command, desk: Desk): AsyncIterable<string> {
  switch (command.action) {
    case 'reports':
    case 'boosts':
    case 'log':
      return yield* listed(command.action, desk);
    case 'grant':
    case 'revoke':
      await (await desk.loadOperator()).changeRole(command.action, command.target);
      break;
    case 'sign-in':
      await signIn(command.target, desk);
      break;
    case 'sign-out':
      await rm(desk.sessionFile, { force: true });
      break;
    default:
      await (
        await connect(desk.sessionFile)
      )(moderate, command);
  }
  yield 'Done.';
}

export async function runBackOffice(command: Command, desk: Desk): Promise<void> {
  let isEmpty = true;
  try {
    for await (const line of answerTo(command, desk)) {
      desk.print(inert(line));
      isEmpty = false;
    }
  } catch (error) {
    throw isRefusal(error) ? new Error(REFUSALS[error.code] ?? `Refused: ${error.code}.`) : error;
  }
  if (isEmpty) desk.print('None.');
}

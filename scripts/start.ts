import { parseArgs } from 'node:util';
import { buildWeb } from './bundles/web';
import { requireEmulatorsCanStart } from './local/emulators';
import { runLocalEmulators, shareLocalEmulators } from './local/local-emulators';
import { ALL_INTERFACES, appPorts, LOOPBACK, PORTS, requireFreePorts } from './local/ports';
import { run, tool } from './local/processes';
import { keepTicking } from './local/tick';
import { warmUpFunctions } from './local/warm-up';
import { withWebServer } from './local/web-server';
import { runCommand } from './run-command';

const HOW_TO_STOP = 'Ctrl-C stops it and keeps your data.';

function serveBuild(): Promise<never> {
  return withWebServer('local', (url) => {
    console.log(`\nThe app is running at ${url}\n${HOW_TO_STOP}`);
    return new Promise<never>(() => undefined);
  });
}

async function serveWithMetro(lan: boolean): Promise<void> {
  const port = String(PORTS.local.metro);
  console.log(`\nStarting Metro at http://localhost:${port}\n${HOW_TO_STOP}`);
  if (lan) console.log('While it runs, anyone on this network can read and change that data.');
  const metro = tool(
    'expo',
    'start',
    '--dev-client',
    '--port',
    port,
    lan ? '--lan' : '--localhost',
  );
  const env = {
    EXPO_PUBLIC_EMULATOR_PORTS: appPorts('local'),
    // Otherwise Expo announces itself on the network and downloads a debugger for phones.
    ...(!lan && { EXPO_UNSTABLE_HEADLESS: '1' }),
  };
  if (!(await run(metro, { env }))) throw new Error('Metro stopped with an error.');
}

runCommand(async (args) => {
  const flag = { type: 'boolean', default: false } as const;
  const { dev, lan } = parseArgs({ args, options: { dev: flag, lan: flag } }).values;
  const host = lan ? ALL_INTERFACES : LOOPBACK;
  const usesMetro = dev || lan;

  await requireEmulatorsCanStart('local', host);
  await requireFreePorts([usesMetro ? PORTS.local.metro : PORTS.local.web], host);
  if (!usesMetro) await buildWeb('local');
  await runLocalEmulators(host, async () => {
    await shareLocalEmulators();
    await warmUpFunctions();
    keepTicking();
    await (usesMetro ? serveWithMetro(lan) : serveBuild());
  });
});

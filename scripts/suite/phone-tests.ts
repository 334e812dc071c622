import { addDemoContent } from '../local/demo-content';
import { appPorts } from '../local/ports';
import { withTestEmulators } from '../local/test-emulators';
import { runJest } from './runners';
import type { Tally } from './tally';

export function runPhoneTests(): Promise<Tally> {
  return withTestEmulators(async () => {
    await addDemoContent();
    return runJest({ EXPO_PUBLIC_EMULATOR_PORTS: appPorts('test') });
  });
}

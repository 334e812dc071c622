import type { Ice } from '@cooking/core/live';
import { providers } from '../providers';
import type { Caller } from '../shared/serve';
import { refusal } from './store';

export function iceFor(caller: Caller): Ice {
  const ice = providers().ice(caller);
  if (!ice) throw refusal('no-relay');
  return ice;
}

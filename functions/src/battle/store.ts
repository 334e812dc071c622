import { battleSchema, type Battle } from '@cooking/core/battle';
import { parsed, type Reader } from '../shared/documents';
import { db } from '../shared/firebase';

export const battles = db.collection('battles');

export async function loadBattle(id: string | null, reader: Reader = db): Promise<Battle | null> {
  const [snapshot] = id === null ? [] : await reader.getAll(battles.doc(id));
  return snapshot ? parsed(battleSchema, snapshot) : null;
}

import { boostSchema, type Boost } from '@cooking/core/boost';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { parsed } from '../shared/documents';
import { db } from '../shared/firebase';

const REMEMBERED_MS = 15_000;
const SAMPLE_SIZE = 50;

export const boosts = db.collection('boosts');

const active = boosts.where('state', '==', 'active');

async function loadAll(query: Query): Promise<Boost[]> {
  return (await query.get()).docs.flatMap((boost) => parsed(boostSchema, boost) ?? []);
}

export function loadActiveBoosts(): Promise<Boost[]> {
  return loadAll(active);
}

/** Ids are random, so those that follow a random one, round the end, are a fair sample. */
export async function sampleActiveBoosts(size = SAMPLE_SIZE): Promise<Boost[]> {
  const byId = active.orderBy(FieldPath.documentId());
  const start = randomUUID();
  const after = await loadAll(byId.startAt(start).limit(size));
  if (after.length === size) return after;
  return [...after, ...(await loadAll(byId.endBefore(start).limit(size - after.length)))];
}

let remembered: { sample: Promise<Boost[]>; until: number } | null = null;

/** Boosts that were running a moment ago. They propose, and fresh documents decide. */
export function likelyActiveBoosts(): Promise<Boost[]> {
  if (!remembered || remembered.until <= Date.now()) {
    remembered = { sample: sampleActiveBoosts(), until: Date.now() + REMEMBERED_MS };
    remembered.sample.catch(forgetActiveBoosts);
  }
  return remembered.sample;
}

export function forgetActiveBoosts(): void {
  remembered = null;
}

import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  where,
  writeBatch,
} from 'firebase/firestore';
import { posix } from 'node:path';
import { expect, it } from 'vitest';
import { arrange, clientOf, expectDenied, isAllowed } from '../clients';
import { AUDIENCES, CAST, ROLES, type Role } from './roles';
import { closedRow, OPERATIONS, ROWS, SUBJECTS, type Operation, type Row } from './rows';

const clients = new Map(ROLES.map((role) => [role, clientOf(role === 'signedOut' ? null : role)]));

function write(client, { path, fields, beside }: Row) {
  const batch = writeBatch(client);
  for (const [at, written] of Object.entries({ [path]: { v: 1, ...fields }, ...beside })) {
    batch.set(doc(client, at), written);
  }
  return batch.commit();
}

const REQUESTS: Record<Operation, (client, row: Row) => Promise<unknown>> = {
  get: (client, { path }) => getDoc(doc(client, path)),
  list(client, { path, fields, listedBy = [] }) {
    const filters = listedBy.map((field) => where(field, '==', fields[field]));
    return getDocs(query(collection(client, posix.dirname(path)), ...filters, limit(10)));
  },
  create: write,
  update: write,
  delete: (client, { path }) => deleteDoc(doc(client, path)),
};

const without = ({ path, beside = {} }: Row) =>
  Object.fromEntries([path, ...Object.keys(beside)].map((at) => [at, null]));

/** For each operation, those of the roles whom the rules let through. */
async function admitted(row: Row, roles: readonly Role[], more = {}) {
  const answers = {};
  for (const operation of OPERATIONS) {
    // Slow mode's gate opens only if it was last passed a while ago.
    const stored = { v: 1, ...row.fields, ...('at' in row.fields && { at: new Date(0) }) };
    const own = operation === 'create' ? {} : { [row.path]: stored };
    await arrange({ ...without(row), ...own, ...more });
    const allowed = await Promise.all(
      roles.map((role) => isAllowed(REQUESTS[operation](clients.get(role), row))),
    );
    answers[operation] = roles.filter((_, index) => allowed[index]);
  }
  return answers;
}

const byOperation = (rolesFor: (operation: Operation) => Role[]) =>
  Object.fromEntries(OPERATIONS.map((operation) => [operation, rolesFor(operation)]));

it.for([...ROWS, ['any other collection', closedRow('unheardOf')]] as const)(
  'admits the right roles to each operation on %s',
  async ([, row], { onTestFinished }) => {
    await arrange({ ...CAST, ...SUBJECTS });
    onTestFinished(() => arrange({ ...without(row), 'lockouts/owner': null }));
    const rolesFor = (operation: Operation): Role[] => AUDIENCES[row.may[operation]] ?? [];
    expect(await admitted(row, ROLES)).toEqual(byOperation(rolesFor));

    const { despiteSuspension = ['owner'] } = row;
    const readersFor = (operation: Operation): Role[] =>
      ['get', 'list'].includes(operation)
        ? rolesFor(operation).filter((role) => despiteSuspension.includes(role))
        : [];
    const whileSuspended = await admitted(row, ['partner', 'owner'], { 'lockouts/owner': {} });
    expect(whileSuspended).toEqual(byOperation(readersFor));
  },
);

it.for([...ROWS].filter(([, { listedBy, may }]) => listedBy && may.list))(
  'lists %s only through a filter',
  ([, row]) => expectDenied(REQUESTS.list(clients.get('owner'), { ...row, listedBy: [] })),
);

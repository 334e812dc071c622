import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LIST_NAMES } from '../recipe';
import { blankRecipe, savedRecipe } from '../recipe-edit';
import { applyEdit, editOf, versionAt, withOtherVersion } from '.';

const lineOf = (list, id, text) => ({
  id,
  heading: false,
  text,
  ...(list === 'steps' && { timerSec: null, videoSec: null }),
});

const START = {
  content: {
    ...blankRecipe('en'),
    title: 'Soup',
    ...Object.fromEntries(
      LIST_NAMES.map((list) => [
        list,
        [0, 1, 2].map((at) => lineOf(list, list + at, `first ${at}`)),
      ]),
    ),
  },
  conflicts: [],
};

const actionOf = (...types) =>
  fc.record({
    type: fc.constantFrom(...types),
    device: fc.constantFrom(0, 1),
    list: fc.constantFrom(...LIST_NAMES),
    at: fc.nat(20),
    to: fc.nat(20),
  });

/** Each writes `text`, which no other action writes, or takes something away. */
const CHANGES = {
  title: (content, _, text) => ({ ...content, title: text }),
  description: (content, _, text) => ({ ...content, description: text }),
  reword: inList((lines, { at }, text) =>
    lines.map((line, index) => (index === at % lines.length ? { ...line, text } : line)),
  ),
  add: inList((lines, { list, at }, text) => {
    lines.splice(at % (lines.length + 1), 0, lineOf(list, text.replaceAll(' ', '-'), text));
    return lines;
  }),
  remove: inList((lines, { at }) => lines.filter((_, index) => index !== at % lines.length)),
  move: inList((lines, { at, to }) => {
    const moved = lines.splice(at % lines.length, 1);
    lines.splice(to % (lines.length + 1), 0, ...moved);
    return lines;
  }),
};

function inList(change) {
  return (content, action, text) => ({
    ...content,
    [action.list]: change([...content[action.list]], action, text),
  });
}

const textsIn = (value) => new Set(JSON.stringify(value).match(/typed \d+ times/g));
const idsIn = ({ ingredients, steps }) => [...ingredients, ...steps].map(({ id }) => id);

/** Two devices with outboxes, and a server that applies each edit once. */
function play(actions) {
  let server = START;
  const applied = new Set();
  const devices = [0, 1].map(() => ({ shown: START, waiting: [] }));
  const [typed, discarded, removedIds] = [new Set(), new Set(), new Set()];

  function deliver({ waiting }) {
    const fresh = waiting.filter(({ id }) => !applied.has(id));
    server = savedRecipe(server, fresh, 'cook');
    for (const { id } of fresh) applied.add(id);
  }
  function sync(device) {
    deliver(device);
    Object.assign(device, { shown: server, waiting: [] });
  }
  function save(device, id, content, decidedIds = []) {
    const before = device.shown.content;
    const edit = { ...editOf(id, before, content), decidedIds };
    device.shown = applyEdit(device.shown, edit);
    device.waiting.push(edit);
    expect(device.shown.content).toEqual(content);
    for (const text of textsIn(content)) typed.add(text);
    for (const text of textsIn(before)) if (!textsIn(content).has(text)) discarded.add(text);
    for (const line of idsIn(before)) if (!idsIn(content).includes(line)) removedIds.add(line);
  }

  for (const [turn, action] of actions.entries()) {
    const device = devices[action.device];
    const { content, conflicts } = device.shown;
    const conflict = conflicts[action.at % conflicts.length];
    if (action.type === 'sync') sync(device);
    else if (action.type === 'lose the answer') deliver(device);
    else if (action.type !== 'choose') {
      save(device, `edit-${turn}`, CHANGES[action.type](content, action, `typed ${turn} times`));
    } else if (conflict) {
      const other = action.to % 2 === 0;
      if (!other) for (const text of textsIn(conflict.other)) discarded.add(text);
      save(device, `edit-${turn}`, other ? withOtherVersion(content, conflict) : content, [
        conflict.id,
      ]);
    }
  }
  devices.forEach(sync);
  return { server, typed, discarded, removedIds };
}

const SEEDED = { seed: 15, numRuns: 500 };
const sessions = (...types) => fc.array(actionOf(...types), { maxLength: 40, size: 'max' });

it('loses no words but those that a cook saw and replaced, and no line that nobody removed', () => {
  const everything = sessions(
    ...Object.keys(CHANGES),
    'reword',
    'sync',
    'lose the answer',
    'choose',
  );
  let conflicts = 0;
  fc.assert(
    fc.property(everything, (actions) => {
      const { server, typed, discarded, removedIds } = play(actions);
      const kept = textsIn(server);
      expect([...typed].filter((text) => !kept.has(text) && !discarded.has(text))).toEqual([]);
      const ids = idsIn(server.content);
      expect(new Set(ids).size).toBe(ids.length);
      expect(idsIn(START.content).filter((id) => !ids.includes(id) && !removedIds.has(id))).toEqual(
        [],
      );
      for (const conflict of server.conflicts) {
        expect(versionAt(server.content, conflict)).not.toEqual(conflict.other);
      }
      conflicts += server.conflicts.length;
    }),
    SEEDED,
  );
  expect(conflicts).toBeGreaterThan(SEEDED.numRuns / 2);
});

it('removes a removed line, or asks', () => {
  fc.assert(
    fc.property(sessions(...Object.keys(CHANGES), 'lose the answer'), (actions) => {
      const { server, removedIds } = play(actions);
      const asked = server.conflicts.map(({ lineId }) => lineId);
      const left = idsIn(server.content).filter((id) => removedIds.has(id));
      expect(left.filter((id) => !asked.includes(id))).toEqual([]);
    }),
    SEEDED,
  );
});

it('asks nothing, and keeps each device’s order, while they edit different lists', () => {
  fc.assert(
    fc.property(sessions('reword', 'add', 'remove', 'move', 'sync', 'lose the answer'), (all) => {
      const actions = all.map((action) => ({ ...action, list: LIST_NAMES[action.device] }));
      const { server } = play(actions);
      expect(server.conflicts).toEqual([]);
      for (const [device, list] of LIST_NAMES.entries()) {
        const alone = actions.map((one) =>
          one.device === device ? one : { ...one, type: 'sync' },
        );
        expect(server.content[list]).toEqual(play(alone).server.content[list]);
      }
    }),
    { ...SEEDED, numRuns: 200 },
  );
});

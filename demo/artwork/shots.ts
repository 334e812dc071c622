import { stepsOf, type WrittenPost } from '../kitchen';
import { drawDish, type Dish } from './dish';
import { disc, emoji, placed, ring, shadowed } from './drawing';

/** A drawing that circles its place: `sway` is how far each way, and `beats` how often in a shot. */
export type Layer = {
  body: string;
  size: number;
  at: readonly [number, number];
  sway: readonly [number, number];
  beats: number;
  phase: number;
};

/** `still` lies on the table, and the layers move over it. */
export type Shot = { still: string; layers: Layer[] };

type Scene = { names: string[]; dish: Dish; glaze: string };

/** Above the middle, clear of the caption, yet whole in a square crop. */
const DISH_Y = -40;

/** Place, size and tilt, clear of the tabs at the top and of the caption. */
const PROP_PLACES = [
  [-140, -282, 124, -14],
  [146, -268, 112, 16],
  [92, 206, 108, 10],
  [8, -312, 80, 8],
  [-52, 226, 84, -18],
] as const;

function prop(name: string, size: number, motion: Partial<Layer>, tilt = 0): Layer {
  const body = shadowed(placed(emoji(name, size), 0, 0, tilt));
  return { body, size: size + 80, at: [0, DISH_Y], sway: [0, 14], beats: 1, phase: 0, ...motion };
}

function propsAround(names: string[]): Layer[] {
  return PROP_PLACES.flatMap(([x, y, size, tilt], place) => {
    const name = names[place];
    return name ? prop(name, size, { at: [x, y], phase: place * 2 }, tilt) : [];
  });
}

function stirred(names: string[]): Layer[] {
  const pieces = names.length === 1 ? [...names, ...names, ...names] : names;
  return pieces.map((name, place) =>
    prop(name, 116, { sway: [76, 76], phase: (place * 2 * Math.PI) / pieces.length }),
  );
}

function inRow(names: string[], place: number): [number, number] {
  return [(place - (names.length - 1) / 2) * 98, DISH_Y + (place % 2 ? -44 : 24)];
}

function laid(dish: Dish, glaze: string, contents = ''): string {
  return placed(drawDish(dish, glaze) + contents, 0, DISH_Y);
}

function inPot(liquid: string): (scene: Scene) => Shot {
  const bubbles = ring(136, '#FFFFFF77', 12, '0 47 0 29') + ring(30, '#FFFFFF77', 10, '0 38');
  return ({ names, glaze }) => ({
    still: laid({ vessel: 'pot' }, glaze, disc(154, liquid) + bubbles),
    layers: stirred(names),
  });
}

function onPlate(tool: string): (scene: Scene) => Shot {
  return ({ names: [main = tool, ...sides], glaze }) => ({
    still: laid({ vessel: 'plate' }, glaze),
    layers: [prop(main, 240, { beats: 2 }), ...propsAround([tool, ...sides])],
  });
}

const BATTER: Dish = { vessel: 'bowl', food: ['butter sauce', 'cream swirl'] };
const TIMER = prop('timer-clock', 132, { at: [-120, -250], sway: [12, 0], beats: 4 }, -10);

const ACTIONS: Record<string, (scene: Scene) => Shot> = {
  chop: ({ names, glaze }) => ({
    still:
      laid({ vessel: 'board' }, glaze) +
      shadowed(
        names
          .map((name, place) =>
            placed(emoji(name, 210 - names.length * 28), ...inRow(names, place)),
          )
          .join(''),
      ),
    layers: [prop('kitchen-knife', 200, { at: [84, -170], sway: [0, 34], beats: 4 }, 100)],
  }),
  mix: ({ names, glaze }) => ({ still: laid(BATTER, glaze), layers: stirred([...names, 'spoon']) }),
  fry: ({ names, glaze }) => ({
    still: laid({ vessel: 'skillet', food: ['golden spread', 'butter rings'] }, glaze),
    layers: names.map((name, place) =>
      prop(name, 200 - names.length * 28, {
        at: inRow(names, place),
        sway: [0, 26],
        beats: 3,
        phase: place * 2,
      }),
    ),
  }),
  boil: inPot('#A9DCEB'),
  simmer: inPot('#EFB45A'),
  wait: ({ names, glaze }) => ({
    still: laid(
      { vessel: 'bowl' },
      glaze,
      shadowed(names.map((name) => emoji(name, 200)).join('')),
    ),
    layers: [TIMER],
  }),
  bake: ({ dish, glaze }) => ({
    still: laid(dish, glaze),
    layers: [
      TIMER,
      ...[-100, 0, 100].map((x) => prop('fire', 100, { at: [x, 180], beats: 2, phase: x / 50 })),
    ],
  }),
  serve: ({ names, dish, glaze }) => ({
    still: laid(dish, glaze),
    layers: propsAround(['sparkles', ...names]),
  }),
  taste: onPlate('fork-and-knife'),
  listen: onPlate('studio-microphone'),
  rate: ({ dish, glaze }) => ({
    still: laid(dish, glaze),
    layers: [-144, -48, 48, 144].map((x) => prop('star', 88, { at: [x, -290], phase: x / 96 })),
  }),
};

/** The finished dish among its ingredients, and then a shot for each step. */
export function shotsOf(post: WrittenPost, glaze: string): Shot[] {
  const { dish } = post;
  const steps = stepsOf(post);
  const ingredients = [...new Set(steps.flatMap((step) => step.emoji))];
  return [
    { still: laid(dish, glaze), layers: propsAround(ingredients) },
    ...steps.map(({ action, emoji: names }) => {
      const shoot = ACTIONS[action];
      if (!shoot) throw new Error(`${post.key} has a step with the unknown action "${action}".`);
      return shoot({ names, dish, glaze });
    }),
  ];
}

export function firstFrameOf({ still, layers }: Shot): string {
  const props = layers.map(({ body, at, sway, phase }) =>
    placed(body, at[0] + sway[0] * Math.cos(phase), at[1] + sway[1] * Math.sin(phase)),
  );
  return still + props.join('');
}

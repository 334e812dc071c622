import { chanceFor, disc, emoji, line, placed, repeat, ring, shadowed, slab } from './drawing';
import { drawFood, type Food } from './food';

const IRON = '#2C2A31';
const CHINA = '#FFFBF3';
const WOOD = '#B9783F';

function handles(colour: string): string {
  return placed(line('M-170-46q-52 0-52 46t52 46M170-46q52 0 52 46t-52 46', colour, 15), 0, 0, -38);
}

function grip(colour: string): string {
  const bar = slab(130, 46, 23, colour) + disc(9, '#00000055', 42);
  return placed(placed(bar, 215, 0), 0, 0, 128);
}

/** Each takes the colour of the table's glazed pieces. */
const VESSELS = {
  plate: (glaze) =>
    disc(196, CHINA) + ring(187, glaze, 5) + ring(175, glaze, 5, '0 15.27') + disc(160, '#F1E9DB'),
  bowl: (glaze) =>
    disc(190, glaze) +
    ring(179, '#FFFFFFAA', 6, '0 18.74') +
    disc(167, CHINA) +
    disc(152, '#EBE1D0'),
  skillet: () => grip(IRON) + disc(184, IRON) + ring(177, '#55525E', 4) + disc(156, '#3D3A44'),
  pan: () => handles('#D9A24E') + disc(182, IRON) + ring(175, '#67636F', 5) + disc(156, '#3D3A44'),
  pot: (glaze) => handles(glaze) + disc(184, glaze) + ring(177, '#FFFFFF55', 3) + disc(168, CHINA),
  board: () =>
    grip(WOOD) +
    disc(196, WOOD) +
    repeat(7, (place) => line(`M-130 ${place * 40 - 120}q70-14 130 0t130 0`, '#FFFFFF18', 5)) +
    ring(182, '#00000022', 5),
} satisfies Record<string, (glaze: string) => string>;

/** The size of each piece, and its distance from the middle. */
const PIECE_LAYOUTS = { 1: [270, 0], 3: [150, 78], 5: [88, 96] } as const;
const GARNISH_SIZE = 104;

export type Dish = {
  vessel: keyof typeof VESSELS;
  /** From the bottom up. */
  food?: Food[];
  /** How many of which emoji lie on top. */
  pieces?: [keyof typeof PIECE_LAYOUTS, string];
};

function drawPieces({ food = [], pieces }: Dish): string {
  if (!pieces) return '';
  const [count, name] = pieces;
  const isGarnish = count === 1 && food.length > 2;
  if (isGarnish) return shadowed(placed(emoji(name, GARNISH_SIZE), 66, -66));
  const [size, distance] = PIECE_LAYOUTS[count];
  return shadowed(
    repeat(count, (place) => {
      const angle = (place * 2 * Math.PI) / count;
      return placed(emoji(name, size), distance * Math.sin(angle), -distance * Math.cos(angle) - 6);
    }),
  );
}

export function drawDish(dish: Dish, glaze: string): string {
  const chance = chanceFor(JSON.stringify(dish));
  const layers = (dish.food ?? []).map((food) => drawFood(food, chance));
  return shadowed(VESSELS[dish.vessel](glaze)) + layers.join('') + drawPieces(dish);
}

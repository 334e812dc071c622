import { disc, line, placed, repeat, ring, slab, type Chance } from './drawing';

const COLOURS = {
  berry: '#D92B4F',
  brown: '#86451F',
  butter: '#FADF8E',
  cocoa: '#54291A',
  coral: '#F0703F',
  cream: '#FFF3D9',
  dark: '#33222A',
  golden: '#EDAE49',
  ham: '#C9564B',
  herb: '#3C8D36',
  lime: '#A4C955',
  orange: '#F7942A',
  pasta: '#F4CB6E',
  purple: '#743274',
  rust: '#BF4520',
  sand: '#E8CE9C',
  toast: '#CC8637',
  tomato: '#DD3826',
  white: '#FFFEFA',
  yellow: '#FCCB35',
};
const SHADE = '#4A1A0030';
const SHINE = '#FFFFFF55';
const GOLDEN_ANGLE = 2.39996;

/** Spreads pieces evenly but not regularly, as the seeds of a sunflower lie. */
function strewn(count: number, reach: number, piece: string, chance: Chance): string {
  const turn = chance() * 2 * Math.PI;
  return repeat(count, (place) => {
    const distance = reach * Math.sqrt((count - place - 0.5) / count);
    const angle = turn + place * GOLDEN_ANGLE + chance() * 0.3;
    return placed(piece, distance * Math.cos(angle), distance * Math.sin(angle), chance() * 360);
  });
}

function around(count: number, distance: number, piece: string, turn = 0): string {
  return repeat(count, (place) =>
    placed(placed(piece, 0, -distance), 0, 0, turn + (place * 360) / count),
  );
}

function blob(radius: number, fill: string, chance: Chance): string {
  const phase = chance() * 6;
  const points = repeat(90, (place) => {
    const angle = (place * Math.PI) / 45;
    const reach = radius * (1 + 0.035 * Math.sin(5 * angle + phase) + 0.03 * Math.sin(3 * angle));
    return `${reach * Math.cos(angle)},${reach * Math.sin(angle)} `;
  });
  return edged(`<polygon points="${points}" fill="${fill}"/>`);
}

function edged(body: string): string {
  return `<g stroke="${SHADE}" stroke-width="4" paint-order="stroke">${body}</g>`;
}

function strand(path: string, colour: string, width: number): string {
  return line(path, SHADE, width + 4) + line(path, colour, width);
}

function cube(size: number, colour: string): string {
  const gleam = line(`M${-size / 4} ${-size / 4}h${size / 3}`, SHINE, size / 8);
  return edged(slab(size, size * 0.88, size / 4, colour)) + gleam;
}

function leaf(half: number, colour: string): string {
  const outline = `M${-half} 0C${-half} ${-half * 0.8} ${half / 3} ${-half * 0.8} ${half} 0
    C${half / 3} ${half * 0.8} ${-half} ${half * 0.8} ${-half} 0`;
  const veins = `M${-half + 3} 0H${half * 0.6}M0 ${-half / 3}L${-half / 3} 0 0 ${half / 3}`;
  return edged(`<path d="${outline}" fill="${colour}"/>`) + line(veins, SHINE, 2);
}

function egg(white: string, chance: Chance): string {
  return blob(46, white, chance) + disc(20, '#FFAE1A', 3, 2) + disc(5, SHINE, -3, -5);
}

const SHAPES = {
  sauce: (colour) => disc(152, colour) + ring(147, SHADE, 10),
  round: (colour, chance) =>
    blob(160, colour, chance) + ring(147, '#8A3D0022', 9, '10 37 24 51') + ring(134, SHADE, 2),
  spread: (colour, chance) => blob(134, colour, chance),
  dollop: (colour, chance) => blob(66, colour, chance) + line('M-44-14q8-26 34-32', SHINE, 7),
  melts: (colour, chance) => strewn(8, 108, blob(26, colour, chance), chance),
  patties: (colour, chance) => {
    const cracks = line('M-26-8l16 5 12-14M-12 22l12-12 24 4M14-6l12-8', SHADE, 3);
    const patty = blob(47, colour, chance) + cracks;
    return around(6, 98, patty, 12) + patty;
  },
  noodles: (colour, chance) =>
    around(22, 108, strand('M-58 14Q0-52 62 2', colour, 8)) +
    strewn(64, 96, strand('M-44 16C-36-30 36-30 44 16', colour, 8), chance),
  grains: (colour, chance) => strewn(190, 134, strand('M-6 0H6', colour, 7), chance),
  chunks: (colour, chance) => strewn(13, 116, cube(44, colour), chance),
  dice: (colour, chance) => strewn(15, 120, cube(21, colour), chance),
  beads: (colour, chance) =>
    strewn(24, 126, edged(disc(10, colour)) + disc(3, SHINE, -3, -3), chance),
  slices: (colour, chance) => {
    const flesh = disc(25, '#FFF6C880') + around(7, 14, slab(4, 9, 2, '#FFFBE6'));
    return strewn(7, 116, edged(disc(31, colour)) + flesh, chance);
  },
  rings: (colour, chance) => strewn(13, 124, ring(9, colour, 5), chance),
  strips: (colour, chance) => strewn(15, 112, strand('M-25 0Q0-12 25 0', colour, 11), chance),
  leaves: (colour, chance) => strewn(5, 92, leaf(25, colour), chance),
  greens: (colour, chance) => strewn(22, 116, leaf(48, colour), chance),
  flakes: (colour, chance) => strewn(34, 124, slab(8, 4, 2, colour), chance),
  swirl: (colour) =>
    line('M0 0a18 18 0 0 1 36 0a42 42 0 0 1-84 0a64 64 0 0 1 128 0a92 92 0 0 1-150 70', colour, 9),
  rosette: (colour) => {
    const petal = `<ellipse rx="22" ry="36" fill="${colour}" stroke="${COLOURS.rust}" stroke-width="3"/>`;
    return around(22, 104, petal) + around(13, 62, petal) + around(6, 22, petal);
  },
  egg,
  eggs: (colour, chance) => around(4, 78, egg(colour, chance), 25),
} satisfies Record<string, (colour: string, chance: Chance) => string>;

type Colour = keyof typeof COLOURS;
type Shape = keyof typeof SHAPES;

/** One layer of a dish seen from above, such as "tomato sauce" or "herb leaves". */
export type Food = `${Colour} ${Shape}`;

export function drawFood(food: Food, chance: Chance): string {
  const [colour, shape] = food.split(' ') as [Colour, Shape];
  return SHAPES[shape](COLOURS[colour], chance);
}

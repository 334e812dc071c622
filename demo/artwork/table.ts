import { disc, FRAME, line, placed, repeat, shadowed, slab } from './drawing';

const LIGHT = '#FFFFFF1C';
const DARK = '#00000018';

/** The table, the napkin and the glaze. Tables are deep enough for white text to lie on them. */
const PALETTES = [
  ['#1F6F6B', '#F6E7CB', '#D9573B'],
  ['#C4532F', '#FBE3C0', '#1F5F74'],
  ['#27488F', '#F7D774', '#3F7FD0'],
  ['#CF8A1B', '#FFF4DF', '#22635B'],
  ['#6A2C54', '#F5C9C0', '#C9566F'],
  ['#4C7A3D', '#FBF0D2', '#E0A12E'],
  ['#25303F', '#D9674A', '#5E9EA8'],
  ['#C9566A', '#FFE9DC', '#34508F'],
  ['#2B86A8', '#FFF6E4', '#EE8A3C'],
  ['#7A4526', '#DCE6D0', '#3E7B62'],
  ['#9E2B2B', '#F7E6CE', '#28394F'],
] as const;

/** Tiles of 90 by 90. There are 7 of them and 11 palettes, so 77 tables differ. */
const PATTERNS = [
  `<path d="M0 0h45v90H0z" fill="${LIGHT}"/><path d="M0 0h90v45H0z" fill="${LIGHT}"/>`,
  line('M0 2H90M2 0V90', LIGHT, 4) +
    `<path d="M47 22q4 21 25 25q-21 4-25 25q-4-21-25-25q21-4 25-25" fill="${LIGHT}"/>`,
  line('M2 0V90', DARK, 4) + line('M34 0q6 22 0 45t0 45M64 0q-5 22 0 45t0 45', '#FFFFFF0E', 3),
  disc(10, LIGHT, 22, 22) + disc(10, LIGHT, 67, 67),
  line('M0 0a45 45 0 0 0 90 0M-45 45a45 45 0 0 0 90 0a45 45 0 0 0 90 0', LIGHT, 4),
  line('M22 0V90', LIGHT, 28) + line('M67 0V90', LIGHT, 5),
  `<path d="M45 0 90 45 45 90 0 45z" fill="${DARK}"/>`,
];

export type Table = { backdrop: string; colour: string; glaze: string };

export function tableNumber(number: number): Table {
  const [colour, cloth, glaze] = PALETTES[number % PALETTES.length] ?? PALETTES[0];
  const side = number % 2 ? 1 : -1;
  const stripes = repeat(2, (place) => {
    const y = 160 + place * 14;
    return line(`M-178 ${y}H178M-178 ${-y}H178`, glaze, 6 - place * 3);
  });
  const whole = (fill: string) => slab(FRAME.width, FRAME.height, 0, fill);
  const backdrop = `
    <pattern id="cloth" width="90" height="90" patternUnits="userSpaceOnUse"
      patternTransform="rotate(${side * 9})">${PATTERNS[number % PATTERNS.length]}</pattern>
    <radialGradient id="lamp" cx=".42" cy=".42" r=".75">
      <stop stop-color="#FFF2D0" stop-opacity=".22"/>
      <stop offset=".5" stop-color="#805040" stop-opacity="0"/>
      <stop offset="1" stop-color="#14060A" stop-opacity=".45"/>
    </radialGradient>
    ${whole(colour)}${whole('url(#cloth)')}${whole('url(#lamp)')}
    ${shadowed(placed(slab(360, 400, 8, cloth) + stripes, side * 22, -22, side * 17))}`;
  return { backdrop, colour, glaze };
}

import { AND, OF as PLAIN_OF, OR, PLAIN_SIZES, wordSet } from '../words';

export { AND, isArabic, OR } from '../words';

// The small words of an ingredient line in the four languages, folded. They are pooled, since a
// French line may stand in an English recipe.

export const PLUS = wordSet('plus + mas');
export const MINUS = wordSet('minus less menos moins الا');
export const BETWEEN = wordSet('between entre بين');
export const OF = wordSet('from من', PLAIN_OF);
export const LINKS: ReadonlySet<string> = new Set([...AND, ...OR, ...PLUS, ...OF]);
export const ARTICLES = wordSet('a an un una une');
export const EACH = wordSet(
  'each apiece ea chacun chacune chaque cada piece للحبه للقطعه الواحده كل',
);
export const TOTAL = wordSet('total altogether combined tout اجمالا');

export const ROUGHLY = wordSet(`
  ~ about around approx approximately roughly circa ca nearly almost scant generous good heaping
  up to at least another additional extra just over under maybe preferably ideally
  between entre unos unas aprox aproximadamente hasta environ env soit حوالي تقريبا نحو`);

/** Words that may stand between a number and its unit. */
export const SIZES = wordSet(
  `
  little tiny huge lg sm med size extra very thin thick fat long short heaping rounded scant generous
  good full lightly loosely firmly tightly whole fresh metric us thumb healthy hefty plump nice
  standard regular more additional further gran buen buena
  grand grands bon bonne bons bonnes beau belle beaux belles fine fines`,
  PLAIN_SIZES,
);

/** What is taken from a counted fruit: "juice of 1 lemon". */
export const PARTS = wordSet(`
  juice zest rind rinds peel peels seeds leaves kernels flesh pulp yolk yolks whites segments
  zumo jugo ralladura piel cascara jus zeste zestes عصير بشر قشر برش صفار بياض`);

/** A number before one of these is part of a name: "five spice", "demi-sel". */
export const NUMBERED_NAMES = wordSet(`
  spice spices up grain alarm especias leches quesos epices fromages baies ecreme ecremee sel glace
  sec moons island islas بهارات`);

/** A number after one of these is a label: "type 55", "step 2". */
export const LABELS = wordSet(`
  # ° no nº number numero size type tipo taille calibre grade step steps note notes tip page p see
  paso etape omega رقم نمره`);

/** Cuts that are bought by the piece, each of a stated weight. */
export const PORTIONS = wordSet(
  'fillets filets steaks breasts chops cutlets thighs legs shanks halves filetes pechugas paves escalopes',
);

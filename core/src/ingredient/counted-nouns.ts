import { fold } from '../text';
import { keyAt, wordSet, type Token } from './tokens';
import { formsIn, type Forms } from './unit-spelling';
import { AND, LINKS, OR, SIZES } from './words';

// Only these words change with their number. Any other is left as typed: a missing plural is
// easier to read than an invented one.
const ENGLISH = `egg+s,yolk+s,white+s,onion+s,shallot+s,scallion+s,leek+s,carrot+s,potato+es,
  tomato+es,pepper+s,chilli+es,chili+es,chile+s,jalapeño+s,lemon+s,lime+s,orange+s,apple+s,pear+s,
  banana+s,peach+es,plum+s,apricot+s,mango+es,avocado+s,cucumber+s,courgette+s,aubergine+s,
  eggplant+s,mushroom+s,beet+s,turnip+s,parsnip+s,radish+es,cabbage+s,cauliflower+s,pumpkin+s,
  melon+s,pineapple+s,pomegranate+s,grapefruit+s,clementine+s,fig+s,date+s,olive+s,cherry/cherries,
  strawberry/strawberries,berry/berries,leaf/leaves,clove+s,pod+s,bean+s,stick+s,cube+s,sheet+s,
  chicken+s,duck+s,turkey+s,breast+s,thigh+s,leg+s,wing+s,drumstick+s,fillet+s,steak+s,chop+s,
  cutlet+s,shank+s,rib+s,bone+s,sausage+s,rasher+s,anchovy/anchovies,prawn+s,lobster+s,tortilla+s,
  bun+s,roll+s,baguette+s,pita+s,wrap+s,crust+s,loaf/loaves,biscuit+s,cookie+s,cracker+s,muffin+s,
  cake+s,pie+s,pizza+s,pancake+s,waffle+s,patty/patties,pretzel+s,omelet+s,bowl+s,serving+s,
  portion+s,person/people,batch+es,recipe+s,wedge+s,strip+s,half/halves,pickle+s,plantain+s,bag+s`;
const SPANISH = `huevo+s,yema+s,clara+s,cebolla+s,cebolleta+s,puerro+s,zanahoria+s,patata+s,papa+s,
  tomate+s,pimiento+s,limón/limones,lima+s,naranja+s,manzana+s,pera+s,plátano+s,aguacate+s,pepino+s,
  calabacín/calabacines,berenjena+s,guindilla+s,ajo+s,pollo+s,pechuga+s,muslo+s,filete+s,yogur+es,
  persona+s,ración/raciones,porción/porciones,galleta+s,tarta+s`;
const FRENCH = `œuf+s,jaune+s,blanc+s,oignon+s,échalote+s,poireau+x,carotte+s,pomme+s,poivron+s,
  citron+s,poire+s,banane+s,avocat+s,concombre+s,navet+s,piment+s,champignon+s,poulet+s,cuisse+s,
  filet+s,escalope+s,pavé+s,yaourt+s,pâte+s,clou+s,personne+s,part+s,gâteau+x,crêpe+s,tarte+s,
  pain+s,tomate+s,orange+s,courgette+s,aubergine+s,baguette+s,olive+s,melon+s,portion+s`;
const SPANISH_ADJECTIVES = `grande+s,mediano+s,mediana+s,pequeño+s,pequeña+s,rojo+s,roja+s,verde+s,
  blanca+s,morada+s,maduro+s,madura+s,picado+s,picada+s,rallado+s,rallada+s,batido+s,cocido+s,
  cocida+s,duro+s,entero+s,entera+s,fresco+s,fresca+s,pelado+s,pelada+s,cortado+s,cortada+s,natural+es`;
const FRENCH_ADJECTIVES = `gros,grosse+s,petit+s,petite+s,grand+s,beau+x,belle+s,moyen+s,moyenne+s,
  rouge+s,vert+s,verte+s,mûr+s,mûre+s,entier+s,entière+s,battu+s,dur+s,haché+s,hachée+s,émincé+s,
  émincée+s,râpé+s,râpée+s,coupé+s,coupée+s,ciselé+s,ciselée+s,frais,bio,feuilletée+s,brisée+s`;

const PHRASE_ENDS = wordSet(
  'for to in into with at per cut such like about as if en a al au con avec pour para',
  LINKS,
);
const LONGEST_PHRASE = 10;

type CountedWord = Forms & { noun: boolean };
export type Agreement = { index: number; forms: Forms };

let countedWords: Map<string, CountedWord> | undefined;

function buildWords(): Map<string, CountedWord> {
  const words = new Map<string, CountedWord>();
  const nouns = [...formsIn(ENGLISH, 'en'), ...formsIn(SPANISH, 'es'), ...formsIn(FRENCH, 'fr')];
  const adjectives = [...formsIn(SPANISH_ADJECTIVES, 'es'), ...formsIn(FRENCH_ADJECTIVES, 'fr')];
  [...nouns, ...adjectives].forEach((forms, place) => {
    const language = words.has(fold(forms.one)) ? null : forms.language;
    const word = { ...forms, language, noun: place < nouns.length };
    words.set(fold(forms.one), word).set(fold(forms.many), word);
  });
  return words;
}

function countedWord(key: string): CountedWord | undefined {
  return (countedWords ??= buildWords()).get(key);
}

export function isDescriptive(key: string): boolean {
  return (
    SIZES.has(key) || /(?:[^e]ed|less|[^l]ly|^ripe|^firm|^raw|^cold|^green|^yellow)$/.test(key)
  );
}

/** One past the last word of the noun phrase that starts here. */
export function phraseEnd(tokens: readonly Token[], first: number): number {
  let next = first;
  for (; next < first + LONGEST_PHRASE; next += 1) {
    const key = keyAt(tokens, next);
    const before = keyAt(tokens, next - 1);
    const hyphenated = key === '-' && tokens[next]?.end === tokens[next + 1]?.start;
    if (
      hyphenated ||
      (before === '-' && key) ||
      ((OR.has(key) || key === ',') && isDescriptive(before))
    )
      continue;
    if (tokens[next]?.kind !== 'word' || PHRASE_ENDS.has(key)) break;
  }
  // "2 onions finely chopped"
  while (
    next > first + 1 &&
    !countedWord(keyAt(tokens, next - 1)) &&
    (isDescriptive(keyAt(tokens, next - 1)) || keyAt(tokens, next - 1) === ',')
  )
    next -= 1;
  return next;
}

/** The words after a count that change with it, or none when that cannot be done safely. */
export function agreeingWords(tokens: readonly Token[], first: number): Agreement[] {
  const next = phraseEnd(tokens, first);
  const last = next > first ? countedWord(keyAt(tokens, next - 1)) : undefined;
  if (!last) return [];
  const words: { index: number; forms: CountedWord }[] = [];
  for (let index = first; index < first + LONGEST_PHRASE; index += 1) {
    const key = keyAt(tokens, index);
    const forms = countedWord(key);
    if (index >= next && (key === ',' || AND.has(key))) continue;
    if (!forms || forms.language === 'en' || (index >= next && forms.noun)) break;
    words.push({ index, forms });
  }
  // Spanish and French change every word of the phrase, English only the last.
  if (words.length >= next - first) return words.some(({ forms }) => forms.noun) ? words : [];
  return last.noun && last.language !== 'es' && last.language !== 'fr'
    ? [{ index: next - 1, forms: last }]
    : [];
}

import { lazy } from '../food/lazy';
import type { Pattern } from './pattern';
import { wordsIn, type Span, type Word } from './words';

// Model-labelled. Each row is one dish whose names do not translate word by word.
const DISHES = `french toast, eggy bread, pain perdu, torrijas, tostadas francesas, توست فرنسي
mulled wine, glühwein, vin chaud, vino caliente, vino especiado, نبيذ ساخن
hot chocolate, hot cocoa, chocolat chaud, chocolate caliente, شوكولاتة ساخنة
shepherd's pie, shepherds pie, cottage pie, hachis parmentier, pâté chinois, pastel de papa, فطيرة الراعي
spanish tortilla, spanish omelette, spanish omelet, tortilla de patatas, tortilla de papas, tortilla española, omelette espagnole
rice pudding, arroz con leche, riz au lait, أرز بالحليب, رز بحليب, أرز باللبن
scrambled eggs, huevos revueltos, œufs brouillés, بيض مخفوق
fried eggs, huevos fritos, œufs au plat, بيض عيون
mac and cheese, mac n cheese, macaroni cheese, macarrones con queso, gratin de macaronis
bolognese, spag bol, bolognaise, boloñesa, بولونيز
meatloaf, meat loaf, pain de viande, pastel de carne, رغيف اللحم
meatballs, meat balls, كرات اللحم
pot roast, pot-au-feu, carne mechada
pulled pork, porc effiloché, cerdo desmechado
coleslaw, cole slaw, ensalada de col, salade de chou, كول سلو, سلطة الملفوف
cheesecake, cheese cake, tarta de queso, pastel de queso, gâteau au fromage, تشيز كيك
lava cake, lavacake, molten cake, coulant, fondant au chocolat, volcán de chocolate, مولتن كيك
pound cake, quatre-quarts, panqué
sponge cake, génoise, كيكة إسفنجية
crème caramel, caramel custard, flan de huevo, كريم كراميل
crème brûlée, burnt cream, crema catalana, كريم بروليه
cinnamon rolls, cinnamon buns, rollos de canela, roulés à la cannelle, سينابون
shortbread, short bread, sablés, mantecados, غريبة
flatbread, flat bread, pan plano, pain plat, خبز مسطح
garlic bread, garlic toast, pan de ajo, pain à l'ail, خبز بالثوم
sourdough, masa madre, au levain, عجين مخمر
thousand island, thousand islands, 1000 island, 1000 islands, mil islas, mille-îles, ألف جزيرة
tom yum, tom yam, توم يام
kung pao, kung po, gong bao, كونغ باو
pad thai, phad thai, باد تاي
chow mein, chao mian, chaumín, تشاو مين
dal, dahl, dhal, daal, دال
borscht, borsch, borshch, bortsch, بورش
pilaf, pilau, pulao, plov, بيلاف
stroganoff, stroganov, strogonoff, ستروجانوف
goulash, gulash, goulasch, غولاش
baba ganoush, baba ghanoush, moutabal, mutabal, caviar d'aubergine, بابا غنوج, متبل
dolma, dolmades, stuffed vine leaves, stuffed grape leaves, دولمة, يبرق
mujadara, mujaddara, mejadra, مجدرة
koshari, koshary, kushari, كشري
kabsa, kabseh, machboos, كبسة, مكبوس
maqluba, maqlooba, makloubeh, مقلوبة
fattoush, fatoush, fattouche, فتوش
kibbeh, kibbe, kebbé, كبة
kunafa, knafeh, kanafeh, كنافة
basbousa, basboussa, بسبوسة
baklava, baklawa, بقلاوة
ful medames, foul medames, فول مدمس
manakish, manakeesh, manouché, مناقيش
samosa, samosas, samoussa, samoussas, sambousek, سمبوسة, سمبوسك
moussaka, musaka, مسقعة
dumplings, empanadillas, دمبلنغ
doughnut, doughnuts, donut, donuts, rosquillas, beignets, دونات
muffin, muffins, magdalenas, مافن
crêpe, crêpes, crepas, كريب
brownie, brownies, براونيز
taco, tacos, تاكو
fajita, fajitas, فاهيتا
burrito, burritos, بوريتو
quesadilla, quesadillas, كاساديا
milkshake, milk shake, malteada, ميلك شيك
schnitzel, milanesa, escalope panée, شنيتزل, اسكالوب
tiramisu, تيراميسو
carbonara, كاربونارا
alfredo, ألفريدو
tikka masala, تكا ماسالا
teriyaki, ترياكي
sushi, سوشي
paella, باييلا
quiche, كيش
ratatouille, pisto, راتاتوي
flammkuchen, flammekueche, tarte flambée
pierogi, pierogies, vareniki, varenyky
hash browns, rösti, galettes de pommes de terre
buckwheat crêpes, breton crêpes, breton galettes, galettes de sarrasin, galettes bretonnes
spring rolls, egg rolls, rollitos de primavera, rouleaux de printemps, nems, سبرينغ رول
bread pudding, budín de pan, pudín de pan, pudding de pain
eggs benedict, huevos benedictinos, œufs bénédicte, بيض بنديكت
deviled eggs, devilled eggs, huevos rellenos, œufs mimosa
fried rice, arroz frito, arroz chaufa, arroz tres delicias, riz cantonais
caesar, césar, سيزر`;

// The same for ways of cooking.
const METHODS = `sweet and sour, agridulce, aigre-doux, aigre-douce, حامض حلو
stir fry, stir fried, stirfry, salteado, salteada, salteados, salteadas, sauté, sautée, sautés, sautées, سوتيه
baked, oven, au four
gratin, bake, gratinado, gratinada, gratinados, gratinadas, صينية, غراتان
slow cooker, slow cooked, crockpot, crock pot, cocción lenta, olla lenta, mijoteuse, طهي بطيء
air fryer, air fried, airfryer, airfried, freidora de aire, friteuse à air, قلاية هوائية
pressure cooker, instant pot, olla a presión, olla exprés, cocotte-minute, autocuiseur, قدر الضغط`;

export const DISH_NAMES = `${DISHES}\n${METHODS}`;

type Meaning = { otherNames: Pattern[]; isMethod: boolean };
type DishName = { words: string[]; meaning: Meaning };

/** By their first word, longest first. */
const dishNames = lazy(() => {
  const byFirstWord = new Map<string, DishName[]>();
  const methods = METHODS.split('\n');
  for (const row of DISH_NAMES.split('\n')) {
    const names = row.split(', ').map((name) => wordsIn(name).map(({ text }) => text));
    for (const words of names) {
      const others = names.filter((other) => other !== words);
      const alike = byFirstWord.get(words[0] ?? '') ?? [];
      const otherNames = others.map((other) => other.map((word) => [word]));
      alike.push({ words, meaning: { otherNames, isMethod: methods.includes(row) } });
      alike.sort((first, second) => second.words.length - first.words.length);
      byFirstWord.set(words[0] ?? '', alike);
    }
  }
  return byFirstWord;
});

export type NamedDish = Span & Meaning;

export function findDishNames(typed: readonly Word[]): NamedDish[] {
  const found: NamedDish[] = [];
  typed.forEach(({ text, start }, first) => {
    const name = dishNames()
      .get(text)
      ?.find(({ words }) => words.every((word, at) => typed[first + at]?.text === word));
    const last = name && typed[first + name.words.length - 1];
    if (name && last) found.push({ start, end: last.end, ...name.meaning });
  });
  return found;
}

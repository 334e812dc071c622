import { lazy } from '../food/lazy';
import { indexedWords } from './words';

// Model-labelled. Each row is one kind of dish in English, Spanish, French and Arabic.
// The food vocabulary does the same for ingredients.
const KINDS = `soup soups sopa sopas soupe soupes potage velouté شوربة حساء
salad salads ensalada ensaladas salade salades سلطة سلطات
stew stews guiso guisos estofado estofada guisado guisada potaje ragoût يخنة
cake cakes pastel pasteles bizcocho gâteau gâteaux كيك كيكة كعكة
pie pies tart tarts tarta tartas tarte tartes tourte فطيرة فطائر
cookie cookies galleta galletas كوكيز بسكويت
pancake pancakes tortitas panqueque panqueques بانكيك
waffle waffles gofre gofres gaufre gaufres وافل
sauce sauces salsa salsas صلصة صوص
dressing dressings aderezo aliño vinaigrette تتبيلة
sandwich sandwiches bocadillo bocata emparedado ساندويتش سندويش شطيرة
burger burgers hamburger hamburgers hamburguesa hamburguesas برغر برجر
meatball meatballs albóndiga albóndigas boulette boulettes كفتة
omelet omelets omelette omelettes عجة أومليت
pizza pizzas بيتزا
curry curries كاري
pudding puddings pudín budín بودينغ
dessert desserts postre postres حلويات
breakfast desayuno فطور إفطار
lunch almuerzo غداء
dinner supper cena dîner عشاء
drink drinks bebida bebidas boisson boissons مشروب مشروبات
smoothie smoothies batido batidos سموذي
cocktail cocktails cóctel cócteles كوكتيل
casserole casseroles traybake cazuela cassolette
skewer skewers brocheta brochetas pincho pinchos brochette brochettes أسياخ
fritter fritters buñuelo buñuelos beignet beignets
porridge gachas bouillie عصيدة
snack snacks merienda botana goûter
appetizer appetizers appetiser entrante entrantes aperitivo aperitivos apéritif مقبلات`;

// The same for single dishes.
const DISHES = `risotto ريزوتو
tagine tajine tajín طاجن طاجين
shakshuka shakshouka chakchouka شكشوكة
tabbouleh tabouleh tabouli tabulé taboulé تبولة
biryani biriyani برياني
falafel فلافل طعمية
kebab kebabs kabob كباب
shawarma chawarma شاورما
lasagna lasagne lasagnes lasaña لازانيا`;

// The same for ways of cooking.
const MANNERS = `fried frito frita fritos fritas frit frite frits مقلي مقلية
grilled parrilla plancha grillé grillée grillés grillées مشوي مشوية
roast roasted asado asada asados asadas rôti rôtie rôtis rôties
baked horneado horneada horneados horneadas horno فرن
stuffed relleno rellena rellenos rellenas farci farcie farcis farcies محشي محشية
smoked ahumado ahumada ahumados ahumadas fumé fumée fumés fumées مدخن مدخنة
steamed vapor vapeur بخار
mashed mash puré purée مهروس مهروسة
pickled encurtido encurtida encurtidos encurtidas مخلل مخللة
spicy picante picantes épicé épicée épicés épicées حار حارة
creamy cremoso cremosa cremosos cremosas crémeux crémeuse crémeuses كريمي
crispy crujiente crujientes croustillant croustillante croustillants croustillantes مقرمش مقرمشة
barbecue bbq barbacoa شواء
boiled hervido hervida hervidos hervidas cocido cocida cocidos cocidas bouilli مسلوق مسلوقة
braised braseado braseada braisé braisée braisés braisées
poached escalfado escalfados poché pochée pochés pochées
seared sellado sellada poêlé poêlée poêlés poêlées
marinated marinado marinada marinados marinadas adobado adobada mariné marinée marinés marinées
glazed glaseado glaseada glaseados glaseadas laqué laquée
caramelized caramelised caramelizado caramelizada caramélisé caramélisée caramélisés مكرمل
breaded empanado empanizado empanizada pané panée panés panées بانيه
spiced especiado especiada especiados especiadas متبلة
cold chilled frío fría fríos frías froid froide froids froides بارد باردة`;

const SAME_MEANING = [KINDS, DISHES, MANNERS].join('\n');

// Model-labelled. Kitchen words that lie one slip away from others, and so must not pass for typos
// in a small cookbook that happens to lack them.
const OTHER_WORDS = `bake bakes baker baste batch batter beat beaten bitter blanch bland blend boil
boiled bowl braise braised brew brine broil brown brunch burnt candy canned char chill chilled chop
chunk coat cold cook cooked cool core crisp crumb crust cube cure cured dice diet dried dust fast
feast fill filling fire flake flat fold fork fresh frost frozen glaze glazed grain grate green grill
grind heat healthy knead layer lean light loaf marinade meal melt mild mince moist mold mould oven
party paste patty peel plain plate poach poached pour pulled puff rich rinse ripe rise roll salty
sear seared shake sheet sift simmer skillet slice slow smash snack soak soft sour spread steam
sticky stir stuffing sweet tangy taste tasty thick thin toast toss tray treat warm whip whisk wrap
asar batir blando cocer cocido cocina crudo dulce freír fresco frío hervir masa merienda mesa olla
picado plato rallado salado sartén seco tapa tapas tostada
amer bouilli chaud cuire cuisson cuit doux farce four frais froid goûter gratin mijoté moelleux plat
poêle salé sucré tartine
بارد حامض حلو ساخن صينية طازج طبخ مالح مسلوق`;
const OTHER_DISHES = `bagel bisque brownie burrito casserole chowder churro cobbler crêpe crumble dumpling empanada
enchilada fajita flan fondue frittata fritter fudge gazpacho goulash gumbo katsu korma mochi mousse
moussaka muffin paella pilaf poke quesadilla quiche ramen ratatouille samosa satay scone sorbet
soufflé sushi taco tamale tempura tiramisu trifle`;

let meanings: Map<string, string[]> | undefined;

/** Other words for the same dish or way of cooking. */
export function dishSynonyms(word: string): string[] {
  meanings ??= new Map(
    SAME_MEANING.split('\n')
      .map(indexedWords)
      .flatMap((row) => row.map((member) => [member, row.filter((other) => other !== member)])),
  );
  return meanings.get(word) ?? [];
}

export const KITCHEN_WORDS = [SAME_MEANING, OTHER_WORDS, OTHER_DISHES].join('\n');

type KitchenRole = 'name' | 'kind' | 'detail';

const roles = lazy(() => {
  const each = (role: KitchenRole, ...lists: string[]): [string, KitchenRole][] =>
    lists.flatMap(indexedWords).map((word) => [word, role]);
  return new Map([
    ...each('detail', MANNERS, OTHER_WORDS),
    ...each('kind', KINDS),
    ...each('name', DISHES, OTHER_DISHES),
  ]);
});

/** Whether a word names one dish, names a kind of dish, or only describes one. */
export function kitchenRole(word: string): KitchenRole | undefined {
  return roles().get(word);
}

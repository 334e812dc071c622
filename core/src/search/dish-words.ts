import { indexedWords } from './words';

// Model-labelled. Each row is one dish or way of cooking in English, Spanish, French and Arabic.
// The food vocabulary does the same for ingredients.
const SAME_MEANING = `soup soups sopa sopas soupe soupes potage velouté شوربة حساء
salad salads ensalada ensaladas salade salades سلطة سلطات
stew stews guiso guisos estofado ragoût يخنة
cake cakes pastel pasteles bizcocho gâteau gâteaux كيك كيكة كعكة
pie pies tart tarts tarta tartas tarte tartes tourte فطيرة فطائر
cookie cookies galleta galletas كوكيز بسكويت
pancake pancakes tortitas panqueque panqueques بانكيك
waffle waffles gofre gofres gaufre gaufres وافل
sauce sauces salsa salsas صلصة صوص
dressing dressings aderezo aliño vinaigrette تتبيلة
sandwich sandwiches bocadillo ساندويتش شطيرة
burger burgers hamburger hamburgers hamburguesa hamburguesas برغر برجر
meatball meatballs albóndiga albóndigas boulette boulettes كفتة
omelet omelets omelette omelettes عجة أومليت
pizza pizzas بيتزا
curry curries كاري
risotto ريزوتو
tagine tajine tajín طاجن طاجين
shakshuka shakshouka chakchouka شكشوكة
tabbouleh tabouleh tabouli tabulé taboulé تبولة
biryani biriyani برياني
falafel فلافل طعمية
kebab kebabs kabob كباب
shawarma chawarma شاورما
lasagna lasagne lasagnes lasaña لازانيا
pudding puddings pudín budín بودينغ
dessert desserts postre postres حلويات
breakfast desayuno فطور إفطار
lunch almuerzo غداء
dinner supper cena dîner عشاء
drink drinks bebida bebidas boisson boissons مشروب مشروبات
smoothie smoothies batido batidos سموذي
fried frito frita fritos fritas frit frite frits مقلي مقلية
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
barbecue bbq barbacoa شواء`;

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
بارد حامض حلو ساخن صينية طازج طبخ مالح مسلوق
bagel bisque brownie burrito casserole chowder churro cobbler crêpe crumble dumpling empanada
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

export const KITCHEN_WORDS = `${SAME_MEANING}\n${OTHER_WORDS}`;

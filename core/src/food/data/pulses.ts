export const PULSES = `
legume, pulses | legumbre | légumineuse, légume sec | بقوليات | any:soybean,lupin
bean, bean mix, bean medley | alubia, frijol, judía, poroto, habichuela, frijolito | haricot | فاصوليا, فاصولياء | is:legume
white bean, cannellini, navy bean, haricot bean, great northern bean, Tarbais, gigantes, gigante bean, cannelini, cannellini bean, cannelloni bean, white kidney bean | alubia blanca, judía blanca, frijol blanco, fabe, faba | haricot blanc, lingot, mogette, coco de Paimpol | فاصوليا بيضاء | is:bean
kidney bean, red bean, rajma | alubia roja, judía roja, frijol rojo | haricot rouge | فاصوليا حمراء | is:bean
black bean, turtle bean | frijol negro, alubia negra, caraota | haricot noir | فاصوليا سوداء | is:bean
pinto bean, pinto, mayocoba, pink bean, Peruano bean | alubia pinta, frijol pinto, frijol bayo | haricot pinto | فاصوليا بينتو | is:bean
borlotti bean, borlotti, cranberry bean | alubia borlotti | haricot borlotti, haricot coco | فاصوليا بورلوتي | is:bean
butter bean, butterbean, lima bean | judión, garrofón | haricot de Lima | فاصوليا ليما | is:bean
flageolet | verdina | flageolet | فلاجوليه | is:bean
adzuki bean, adzuki, azuki | azuki | azuki | أزوكي | is:bean
mung bean, mung, moong, moong dal, green gram, mung dal | judía mungo | haricot mungo | ماش | is:bean
black-eyed pea, black-eyed bean, cowpea, lobia, blackeye pea, field pea | carilla, caupí | niébé, cornille | لوبيا | is:bean
fava bean, broad bean, fava, ful medames, foul medames, ful | haba | fève, gourgane | فول, فول مدمس, باقلاء | is:bean
refried beans | frijoles refritos | haricots frits | فاصوليا مقلية | is:bean may:lard
baked beans | alubias con tomate | haricots à la tomate | فاصوليا مخبوزة | is:bean of:tomato may:pork,wheat,mustard-seed
pigeon pea, toor dal, tuvar dal, arhar dal, toovar dal, tur dal, toor, gungo pea | gandul | pois d'Angole | بسلة هندية | is:legume
chickpea, chick pea, garbanzo, garbanzo bean, chana, chana dal, kabuli chana, chole, ceci, Bengal gram, channa, dalia dal, roasted gram, kala chana | garbanzo | pois chiche | حمص | is:legume
lentil, dal, dhal, lentil flour, daal, dahl | lenteja | lentille | عدس | is:legume
red lentil, masoor | lenteja roja | lentille corail, lentille rouge | عدس أحمر, عدس أصفر | is:lentil
green lentil, Puy lentil, brown lentil, French lentil | lenteja verde, lenteja pardina | lentille verte, lentille du Puy | عدس أخضر, عدس بني | is:lentil
black lentil, beluga lentil, urad, urad dal, black gram, urid | lenteja negra, lenteja beluga | lentille noire, lentille beluga | عدس أسود | is:lentil
split pea, marrowfat pea, mushy pea | guisante partido | pois cassé | بازلاء مجروشة | is:legume of:pea
lupin, lupini, lupin flour | altramuz | lupin, farine de lupin | ترمس | is:legume has:lupin
soybean, soy, soya, soy bean, soya bean | soja, soya | soja | صويا, فول الصويا | is:legume has:soy
edamame, edamame bean | edamame | edamame | إدامامي | is:soybean
horse gram, moth bean, matki, kulthi | frijol de caballo | kulthi | كولثي | is:legume
locust bean, iru, dawadawa | néré | soumbala, néré | دوادوا | is:legume may:soybean
tofu, bean curd, beancurd, yuba | tofu | tofu | توفو | of:soybean
silken tofu | tofu sedoso | tofu soyeux | توفو حريري | is:tofu
smoked tofu, marinated tofu, baked tofu | tofu ahumado | tofu fumé | توفو مدخن | is:tofu may:soy-sauce,sesame
fried tofu, tofu puff, aburaage, inari | tofu frito | tofu frit | توفو مقلي | is:tofu may:soy-sauce
tempeh | tempeh | tempeh | تمبيه | of:soybean may:barley
soy protein, TVP, textured vegetable protein, textured soy protein, soy mince, soy curl, soy chunk, soya mince, soya curl, soya chunk, soya granules, meal maker, soyrizo, soy chorizo, soy crumbles, soya nugget, soy nugget | soja texturizada, carne de soja, carne de soya | protéine de soja | بروتين الصويا | of:soybean may:wheat
meat substitute, Quorn, Quorn mince, veggie burger, veggie sausage, veggie mince, vegetable burger, vegetable sausage, vegetable mince, MorningStar, Boca burger, Boca crumbles, Linda McCartney sausage, veggie ham, veggie meatball, veggie ground, veggie ground round, veggie chicken, veggie chorizo, veggie pepperoni, veggie nugget, faux meat, fake meat, faux chicken, fake chicken, chicken substitute, chicken alternative, meat alternative, beef substitute, ground beef substitute, ground meat substitute | carne vegetal | steak végétal, haché végétal | بديل اللحم | may:soybean,wheat any:egg,milk,nut
plant mince, Beyond Meat, Beyond Beef, Beyond Burger, Beyond Sausage, Impossible Burger, Impossible Beef, Impossible meat, Gardein, Tofurky, Field Roast, mock meat, mock duck, mock chicken, veggie crumbles, meatless crumbles, veggie dog, facon, Lightlife, Oumph, Vivera, Daring chicken, seitan chicken, soy chicken, plant chicken, tempeh sausage, soy sausage, tofu sausage, seitan sausage, lentil meat, mock tuna | carne vegana, Heura | simili-carne, viande végétale | لحم نباتي خالص | is:meat-substitute
mycoprotein | micoproteína | mycoprotéine | بروتين فطري | is:meat-substitute may:egg,milk
bean burger, black bean burger, lentil burger | hamburguesa de legumbres | galette végétale | برغر البقول | is:meat-substitute of:legume may:egg,nut
plant bacon, tempeh bacon, coconut bacon, mushroom bacon, tofu bacon, eggplant bacon, veggie bacon, shiitake bacon, rice paper bacon, seitan bacon, carrot bacon, Bac-Os, imitation bacon, imitation bacon bits, fake bacon, faux bacon | beicon vegetal | lardon végétal, lardons végétaux | بيكون نباتي خالص | is:meat-substitute may:mushroom,coconut,eggplant,tofu
aquafaba, chickpea water, chickpea liquid, chickpea brine | aquafaba | aquafaba | ماء الحمص | of:chickpea
hummus, houmous, hommus, humus, hoummos | hummus, humus | houmous, hoummous, hummus | حمص بالطحينة | of:chickpea,tahini may:garlic
falafel, falafel mix | falafel | falafel | فلافل, طعمية | may:chickpea,fava-bean,wheat,sesame
red bean paste, anko | anko | pâte de haricot rouge | معجون الفاصوليا الحمراء | of:adzuki-bean may:lard
pork and beans | alubias con cerdo, fabada | fèves au lard, cassoulet | فاصوليا مع لحم الخنزير | of:bean,pork may:wheat
natto | natto | natto | ناتو | of:soybean may:soy-sauce,fish,mustard
fermented tofu, fermented bean curd | tofu fermentado | tofu fermenté | توفو مخمر | of:tofu may:wheat,alcohol,sesame
okara | okara | okara | أوكارا | of:soybean
nut roast, nut loaf | pastel de frutos secos | rôti aux noix | رغيف المكسرات | of:nut may:breadcrumbs,egg,milk
`;

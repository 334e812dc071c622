export const PULSES = `
legume, pulses | legumbre | légumineuse, légume sec | بقوليات | any:soybean,lupin
bean | alubia, frijol, judía, poroto, habichuela | haricot | فاصوليا, فاصولياء | is:legume
white bean, cannellini, navy bean, haricot bean, great northern bean | alubia blanca, judía blanca, frijol blanco, fabe | haricot blanc, lingot | فاصوليا بيضاء | is:bean
kidney bean, red bean, rajma | alubia roja, judía roja, frijol rojo | haricot rouge | فاصوليا حمراء | is:bean
black bean, turtle bean | frijol negro, alubia negra, caraota | haricot noir | فاصوليا سوداء | is:bean
pinto bean, pinto | alubia pinta, frijol pinto | haricot pinto | فاصوليا بينتو | is:bean
borlotti bean, borlotti, cranberry bean | alubia borlotti | haricot borlotti, haricot coco | فاصوليا بورلوتي | is:bean
butter bean, butterbean, lima bean | judión, garrofón | haricot de Lima | فاصوليا ليما | is:bean
flageolet | verdina | flageolet | فلاجوليه | is:bean
adzuki bean, adzuki, azuki | azuki | azuki | أزوكي | is:bean
mung bean, mung, moong, moong dal | judía mungo | haricot mungo | ماش | is:bean
black-eyed pea, black-eyed bean, cowpea | carilla, caupí | niébé, cornille | لوبيا | is:bean
fava bean, broad bean, fava | haba | fève | فول, فول مدمس, باقلاء | is:bean
refried beans | frijoles refritos | haricots frits | فاصوليا مقلية | is:bean may:lard
baked beans | alubias con tomate | haricots à la tomate | فاصوليا مخبوزة | is:bean of:tomato may:pork,wheat,mustard-seed
pigeon pea, toor dal | gandul | pois d'Angole | بسلة هندية | is:legume
chickpea, chick pea, garbanzo, garbanzo bean, chana, chana dal | garbanzo | pois chiche | حمص | is:legume
lentil, dal, dhal, lentil flour | lenteja | lentille | عدس | is:legume
red lentil, masoor | lenteja roja | lentille corail, lentille rouge | عدس أحمر, عدس أصفر | is:lentil
green lentil, Puy lentil, brown lentil, French lentil | lenteja verde, lenteja pardina | lentille verte, lentille du Puy | عدس أخضر, عدس بني | is:lentil
black lentil, beluga lentil, urad | lenteja negra, lenteja beluga | lentille noire, lentille beluga | عدس أسود | is:lentil
split pea | guisante partido | pois cassé | بازلاء مجروشة | is:legume of:pea
lupin, lupini, lupin flour | altramuz | lupin, farine de lupin | ترمس | is:legume has:lupin
soybean, soy, soya, soy bean, soya bean | soja, soya | soja | صويا, فول الصويا | is:legume has:soy
edamame, edamame bean | edamame | edamame | إدامامي | is:soybean
tofu, bean curd, beancurd, yuba | tofu | tofu | توفو | of:soybean
silken tofu | tofu sedoso | tofu soyeux | توفو حريري | is:tofu
smoked tofu, marinated tofu, baked tofu | tofu ahumado | tofu fumé | توفو مدخن | is:tofu may:soy-sauce,sesame
tempeh | tempeh | tempeh | تمبيه | of:soybean may:barley
soy protein, TVP, textured vegetable protein, textured soy protein, soy mince, soy curl, soy chunk, soya mince, soya curl, soya chunk | soja texturizada, carne de soja | protéine de soja | بروتين الصويا | of:soybean may:wheat
meat substitute, Quorn, Quorn mince, veggie burger, veggie sausage, veggie mince, vegetable burger, vegetable sausage, vegetable mince | carne vegetal | steak végétal, haché végétal | بديل اللحم | may:soybean,wheat any:egg,milk,nut
aquafaba | aquafaba | aquafaba | ماء الحمص | of:chickpea
hummus, houmous | hummus | houmous | حمص بطحينة, حمص بالطحينة | of:chickpea,tahini may:garlic
falafel | falafel | falafel | فلافل, طعمية | may:chickpea,fava-bean,wheat,sesame
red bean paste, anko | anko | pâte de haricot rouge | معجون الفاصوليا الحمراء | of:adzuki-bean may:lard
`;

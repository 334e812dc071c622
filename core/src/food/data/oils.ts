export const OILS = `
oil | aceite | huile | زيت | staple
olive oil, extra-virgin olive oil, EVOO, pomace oil, olive oil spray | aceite de oliva, AOVE, aceite de orujo | huile d'olive | زيت زيتون | is:oil of:olive staple
vegetable oil, cooking oil, neutral oil, salad oil, frying oil, veg oil, veggie oil, Wesson, Mazola, refined oil | aceite vegetal, aceite de semillas | huile végétale, huile neutre, huile de friture | زيت نباتي | is:oil staple
sunflower oil | aceite de girasol | huile de tournesol | زيت دوار الشمس, زيت عباد الشمس | is:oil staple
canola oil, rapeseed oil, canola, rapeseed | aceite de colza, aceite de canola | huile de colza, huile de canola | زيت كانولا | is:oil staple
corn oil | aceite de maíz | huile de maïs | زيت ذرة | is:oil of:corn
grapeseed oil, grape seed oil, grapeseed | aceite de pepita de uva | huile de pépins de raisin | زيت بذور العنب | is:oil
safflower oil | aceite de cártamo | huile de carthame | زيت القرطم | is:oil
soybean oil, soy oil, soya oil | aceite de soja | huile de soja | زيت الصويا | is:oil of:soybean
peanut oil, groundnut oil, arachis oil | aceite de cacahuete, aceite de maní | huile d'arachide | زيت الفول السوداني | is:oil of:peanut
sesame oil, sesame seed oil, gingelly oil, til oil | aceite de sésamo, aceite de ajonjolí | huile de sésame | زيت سمسم, سيرج | is:oil of:sesame
coconut oil, coconut butter, coconut manna | aceite de coco | huile de coco, huile de noix de coco | زيت جوز الهند | is:oil of:coconut
avocado oil | aceite de aguacate | huile d'avocat | زيت أفوكادو | is:oil of:avocado
walnut oil | aceite de nuez | huile de noix | زيت الجوز | is:oil of:walnut
hazelnut oil | aceite de avellana | huile de noisette | زيت البندق | is:oil of:hazelnut
almond oil | aceite de almendra | huile d'amande | زيت اللوز | is:oil of:almond
argan oil | aceite de argán | huile d'argan | زيت أركان | is:oil may:nut
mustard oil | aceite de mostaza | huile de moutarde | زيت الخردل | is:oil of:mustard-seed
palm oil, dendê, dende oil | aceite de palma | huile de palme | زيت النخيل | is:oil
rice bran oil | aceite de arroz | huile de riz | زيت نخالة الأرز | is:oil of:rice
truffle oil | aceite de trufa | huile de truffe | زيت الكمأة | is:oil may:truffle
chilli oil | aceite de chile, aceite picante | huile pimentée | زيت الفلفل الحار | is:oil of:chilli may:sesame
chilli crisp, chilli crunch, crispy chilli oil, Lao Gan Ma, salsa macha | aceite de chile crujiente, salsa macha | huile pimentée croustillante | زيت الفلفل المقرمش | is:chilli-oil may:soy-sauce,peanut,shrimp
cooking spray, nonstick spray, non-stick spray, oil spray, vegetable spray, vegetable oil spray, Pam, Frylight, spray oil, nonstick cooking spray, non-stick cooking spray, pan spray | aceite en aerosol, spray antiadherente | spray de cuisson, enduit végétal | بخاخ زيت | is:oil
nut oil, macadamia oil, pistachio oil, pecan oil, macadamia nut oil | aceite de macadamia | huile de macadamia, huile de pistache | زيت المكسرات | is:oil of:nut
flaxseed oil, flax oil, linseed oil | aceite de linaza | huile de lin | زيت الكتان | is:oil of:flaxseed
hemp oil, hemp seed oil | aceite de cáñamo | huile de chanvre | زيت القنب | is:oil of:hemp-seed
pumpkin seed oil | aceite de pipa de calabaza | huile de pépins de courge | زيت بذور اليقطين | is:oil of:pumpkin-seed
cottonseed oil | aceite de algodón | huile de coton | زيت بذرة القطن | is:oil
MCT oil, MCT | aceite MCT | huile TCM | زيت الدهون المتوسطة | is:oil may:coconut
garlic oil, garlic infused oil | aceite de ajo | huile à l'ail | زيت الثوم | is:oil of:garlic
baking spray, Baker's Joy, cake release | espray desmoldante | spray de démoulage | بخاخ القوالب | may:flour,soybean
shortening | grasa para repostería | graisse à pâtisserie | دهن الخبز | may:soybean
vegetable shortening, Crisco, vegetable fat, vegetable ghee, Trex, Copha, vanaspati, dalda, butter flavored Crisco, butter flavored shortening | manteca vegetal, grasa vegetal | graisse végétale, Végétaline | سمن نباتي | is:shortening
lard, pork fat, pork dripping, pork grease, bacon fat, bacon dripping, bacon grease | manteca de cerdo, unto | saindoux | شحم خنزير, دهن خنزير | of:pork
animal fat | manteca | graisse animale | دهن حيواني | may:lard,butter,beef
suet, tallow, beef dripping, beef fat, beef suet, beef tallow | sebo | suif, graisse de bœuf | شحم | of:beef may:wheat
vegetable suet | sebo vegetal | suif végétal | شحم نباتي | may:wheat
duck fat | grasa de pato | graisse de canard | دهن البط | of:duck
goose fat | grasa de oca | graisse d'oie | دهن الإوز | of:goose
chicken fat, schmaltz | grasa de pollo | graisse de poulet | دهن الدجاج | of:chicken
lamb fat, tail fat | grasa de cordero | graisse d'agneau | لية, لية خروف | of:lamb
vinegar | vinagre | vinaigre | خل | any:sulphite
white vinegar, distilled vinegar, spirit vinegar | vinagre blanco | vinaigre blanc, vinaigre d'alcool | خل أبيض | is:vinegar
wine vinegar, champagne vinegar, Banyuls vinegar | vinagre de vino | vinaigre de vin | خل العنب, خل النبيذ | is:vinegar of:grape may:sulphite
red wine vinegar | vinagre de vino tinto | vinaigre de vin rouge | خل أحمر | is:wine-vinegar
white wine vinegar | vinagre de vino blanco | vinaigre de vin blanc | خل العنب الأبيض | is:wine-vinegar
sherry vinegar, sherry wine vinegar | vinagre de Jerez | vinaigre de Xérès | خل الشيري | is:wine-vinegar
herb vinegar, tarragon vinegar | vinagre de estragón | vinaigre à l'estragon | خل الطرخون | is:wine-vinegar
balsamic vinegar, balsamic, balsamic glaze, balsamic reduction, aceto balsamico, saba, vincotto | vinagre balsámico, vinagre de Módena, aceto balsámico, reducción de balsámico, aceto | vinaigre balsamique, balsamique, crème de balsamique, crème balsamique | خل بلسمي, بلسميك | is:vinegar of:grape may:sulphite
cider vinegar, apple cider vinegar, apple vinegar, ACV | vinagre de manzana, vinagre de sidra | vinaigre de cidre | خل تفاح | is:vinegar of:apple may:sulphite
rice vinegar, rice wine vinegar, sushi vinegar | vinagre de arroz | vinaigre de riz | خل أرز | is:vinegar of:rice
malt vinegar | vinagre de malta | vinaigre de malt | خل الشعير | is:vinegar of:barley
black vinegar, Chinkiang vinegar | vinagre negro | vinaigre noir | خل أسود | is:vinegar of:rice may:wheat
fruit vinegar, raspberry vinegar, ume vinegar, plum vinegar, date vinegar | vinagre de frambuesa | vinaigre de framboise | خل الفاكهة | is:vinegar may:fruit,sulphite
coconut vinegar, cane vinegar, palm vinegar | vinagre de coco, vinagre de caña | vinaigre de coco | خل جوز الهند | is:vinegar
verjuice, verjus | agraz | verjus | حصرم | of:grape may:sulphite
meat dripping, drippings, pan dripping | pringue | graisse de rôti | دهن الشواء | of:meat
cooking fat, fat of choice | grasa para cocinar | corps gras | دهن الطبخ | any:butter,lard
`;

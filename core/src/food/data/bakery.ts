export const BAKERY = `
bread, loaf, loaves, toast, sliced bread, bloomer, batard, cob loaf, crostini, bruschetta, toastie | pan, tostada, hogaza, pan de barra, pan francés, rebanada de pan, pan duro | pain, toast, tartine, miche, pain rassis, mouillette | خبز, عيش, رغيف, أرغفة | of:flour
white bread, sandwich bread, sandwich loaf, Texas toast, Pullman loaf, Wonder Bread | pan de molde, pan blanco, pan Bimbo, pan de caja, pan lactal | pain de mie, pain blanc, pain tranché | توست, خبز أبيض | is:bread may:milk,soybean
wholemeal bread, whole wheat bread, brown bread, wholegrain bread, whole grain bread | pan integral | pain complet | خبز أسمر, خبز بر | is:bread
multigrain bread, granary bread, seeded bread, seed bread, Ezekiel bread, sprouted bread | pan de semillas, pan multicereales | pain aux céréales, pain aux graines | خبز الحبوب | is:wholemeal-bread may:honey,nut,sesame,soybean
sourdough bread, sourdough, country bread | pan de masa madre, pan de pueblo, pan rústico | pain au levain, pain de campagne | خبز العجين المخمر, ساوردو | is:bread
rye bread, pumpernickel | pan de centeno | pain de seigle | خبز الجاودار | is:bread of:rye
baguette, French bread, French stick | baguette, barra de pan | baguette | باغيت, خبز فرنسي | is:bread
ciabatta | chapata | ciabatta | شاباتا | is:bread
focaccia | focaccia | focaccia, fougasse | فوكاتشيا | is:bread
brioche | brioche | brioche | بريوش | is:bread of:butter,egg
challah | jalá | hallah | خبز الشالة | is:bread of:egg may:honey
panettone | panettone, pan dulce | panettone | بانيتوني | is:bread of:butter,egg,raisin may:nut,honey
bun, roll, bread roll, dinner roll, bap, hoagie, Kaiser roll, sub roll, hoagie roll, slider bun, sandwich roll, barm, pav, telera, bolillo, hero roll, sandwich thin | panecillo, bollo, bolillo, telera, mollete, marraqueta | petit pain, pain à sous-marin | صمون, صامولي, خبز فينو, كايزر | is:bread may:milk,egg,sesame,soybean
burger bun, hamburger bun, hamburger roll | pan de hamburguesa | pain à burger, pain burger, pain à hamburger | خبز برغر, خبز برجر | is:bun
hot dog bun, hotdog bun, hot dog roll | pan de perrito | pain à hot-dog | خبز هوت دوغ | is:bun
bagel, bialy | bagel | bagel | بيغل | is:bread may:sesame,egg
English muffin, crumpet | muffin inglés | muffin anglais | مافن إنجليزي | is:bread may:milk,soybean
flatbread, flat bread, lavash, piadina, markook, yufka, Flatout | pan plano | pain plat | خبز صاج, خبز مرقوق, خبز شراك, خبز تنور, مرقوق | is:bread
pita, pitta, pide bread, Lebanese bread, khubz, pocket bread | pita, pan árabe | pita, pain libanais | خبز عربي, خبز شامي, خبز لبناني, عيش بلدي | is:flatbread
naan | naan | naan | نان | is:flatbread of:yogurt may:egg
chapati, roti, paratha, chapatti, phulka, parotta, rotis | chapati | chapati | شباتي, براتا | is:flatbread may:ghee
pide, Turkish bread, barbari, sangak, taftoon | pan turco | pain turc | خبز تركي, خبز بربري | is:flatbread may:sesame,milk,egg
msemen, rghaif, baghrir | msemen | msemen | مسمن, بغرير | is:flatbread may:butter
puri, poori, bhatura, papdi, pani puri | puri | puri | خبز بوري | is:flatbread may:milk
kulcha | kulcha | kulcha | كولتشا | is:flatbread may:yogurt
matzo, matzoh, matzah, matzo meal, matzoh meal, matza, matzah meal, matzo cake meal | matzá | pain azyme | ماتزو | is:bread
Hawaiian roll, potato roll, potato bun, milk bun, milk bread, shokupan, Parker House roll | pan de leche | pain au lait, pain viennois | خبز الحليب | is:bread of:milk may:egg,soybean,potato
bao, bao bun, steamed bun, mantou | pan bao | pain bao | خبز باو | is:bread may:milk,lard
garlic bread | pan de ajo | pain à l'ail | خبز الثوم | is:bread of:garlic may:butter,cheese
soda bread, bannock | pan de soda | pain irlandais, bannique | خبز الصودا | is:bread may:buttermilk
raisin bread, fruit loaf, hot cross bun, teacake, malt loaf | pan de pasas | pain aux raisins | خبز الزبيب | is:bread of:raisin may:butter,egg
stollen, kugelhopf, babka, pandoro | roscón, roscón de Reyes | kouglof | شتولن | is:bread of:butter may:egg,nut
simit, kaak | simit | simit | سميط | is:bread of:sesame
tortilla, wrap | tortilla | tortilla, wrap | تورتيلا, تورتيا, خبز تورتيلا | any:flour,corn
flour tortilla, wheat tortilla, tortilla wrap, burrito wrap | tortilla de harina, tortilla de trigo | tortilla de blé | تورتيلا القمح | is:tortilla of:flour
corn tortilla, taco shell, tostada, hard taco shell, tostada shell | tortilla de maíz | tortilla de maïs | تورتيلا الذرة | is:tortilla of:corn
grain-free tortilla, almond flour tortilla, cassava tortilla, cassava flour tortilla, coconut wrap, Siete tortilla, paleo tortilla | tortilla de yuca | tortilla de manioc | تورتيلا الكسافا | is:tortilla may:almond,coconut,cassava
cloud bread, oopsie bread, chaffle | pan nube | pain nuage | خبز السحاب | of:egg,cheese may:almond
keto bread, paleo bread, grain-free bread, low-carb bread, keto bun, keto tortilla, keto wrap, fathead dough | pan keto | pain keto | خبز كيتو | may:nut,egg,cheese,wheat,soybean
injera | injera | injera | إنجيرا | of:teff may:wheat
cornbread, corn bread | pan de maíz | pain de maïs | خبز الذرة | of:cornmeal may:flour,egg,milk,honey
breadcrumbs, breadcrumb, bread crumb, breaded, crumbed, breading, cracker meal, coating mix, fish fry mix, pangrattato | pan rallado, pan molido, pan rayado, empanizador, empanado | chapelure, panure | بقسماط, فتات الخبز, قرشلة | of:bread
panko | panko | panko | بانكو | is:breadcrumbs
seasoned breadcrumbs, seasoned bread crumb, Italian breadcrumb, Italian bread crumb, Italian style breadcrumb, Italian style bread crumb, Italian seasoned breadcrumb, Italian seasoned bread crumb, Shake n Bake | pan rallado sazonado | chapelure assaisonnée | بقسماط متبل | is:breadcrumbs may:cheese,soybean,sesame
crouton | picatoste, crutón | croûton | كروتون | of:bread may:milk
rusk, crispbread, Melba toast | biscote | biscotte | شابورة | of:bread may:milk,egg,sesame
breadstick, grissini, taralli | colín | gressin | أصابع الخبز | of:bread may:sesame
stuffing, stuffing mix, Stove Top stuffing, Paxo | relleno | farce | حشوة | may:bread,meat,nut,celery,seafood
croissant | cruasán, medialuna | croissant | كرواسون | of:flour,butter may:egg
dough | masa | pâte, pâton | عجينة, عجين | of:flour any:butter,egg
pizza dough, pizza base, pizza crust | masa de pizza, masa para pizza, base de pizza, base para pizza | pâte à pizza | عجينة بيتزا | is:dough
pastry, pastry dough | masa para tarta | pâte à tarte | عجينة فطائر, عجينة تارت | is:dough any:butter,egg,lard
puff pastry | hojaldre | pâte feuilletée | بف باستري, عجينة مورقة, عجينة ميلفاي | is:pastry may:butter
butter puff pastry, all-butter puff pastry | hojaldre de mantequilla | pâte feuilletée pur beurre | عجينة مورقة بالزبدة | is:puff-pastry of:butter
shortcrust pastry, shortcrust, pie crust, pie dough, pie shell, pie pastry, piecrust, tart shell, tart case, pastry shell, pastry case, tartlet shell, tartlet case | masa quebrada, masa brisa, pasta brisa | pâte brisée, fond de tarte, pâte sablée | عجينة هشة | is:pastry may:butter,egg,lard
sweet pastry, sweet shortcrust pastry, pâte sucrée | masa sablé | pâte sucrée | عجينة سابليه | is:shortcrust-pastry may:almond
filo pastry, filo, phyllo, fillo, strudel dough, strudel pastry | masa filo, pasta filo | pâte filo, pâte phyllo, filo | جلاش, عجينة فيلو, عجينة بقلاوة, رقائق البقلاوة | is:pastry
brik pastry, spring roll wrapper, spring roll pastry, egg roll wrapper | pasta brick, masa brick | feuille de brick | عجينة سمبوسة, عجينة سمبوسك, رقائق سمبوسة, رقائق سمبوسك, ورقة بسطيلة, ملسوقة | is:pastry may:egg
kataifi, kadaif | kataifi | kadaïf | كنافة | is:pastry
choux pastry, profiterole, éclair, cream puff | pasta choux, profiterol | pâte à choux, chouquette, profiterole, éclair | عجينة الشو | is:pastry of:egg,butter
dumpling wrapper, wonton wrapper, wonton skin, won ton wrapper, won ton skin, gyoza wrapper, gyoza skin, dumpling skin, empanada dough, empanada disc, empanada wrapper, potsticker wrapper | oblea, masa de empanadilla, tapa de empanada | pâte à raviolis, feuille à raviolis | عجينة ونتون | is:dough may:egg
crescent roll, crescent dough, crescent roll dough, Pillsbury Grands | masa de cruasán | pâte à croissant | عجينة كرواسون | is:dough may:milk,soybean
cookie dough | masa de galleta | pâte à biscuit, pâte à cookie | عجينة بسكويت | is:dough may:butter,egg,soybean,nut
bread dough | masa de pan | pâte à pain | عجينة خبز | is:dough
dumpling, wonton, gyoza, pierogi, potsticker, pot sticker, dim sum, momo, mandu, pelmeni, perogy, perogies, empanada, won ton | empanadilla, empanada | gyoza | دمبلنغ, شيش برك | of:flour may:meat,shrimp,egg,milk,soybean,sesame
batter, tempura, tenkasu, tempura flakes | rebozado, tempura | pâte à frire, pâte à beignet | خليط القلي | of:flour may:egg,milk,beer
pancake, crêpe, blini, pancake mix, pancake batter, pikelet, hotcake, crepe | tortita, crepe, panqueque, crepa, hot cake, filloa | crêpe, pancake, blini, pâte à crêpe | بان كيك, كريب | of:flour may:egg,milk
waffle, waffle mix | gofre | gaufre | وافل | of:flour may:egg,milk
cake, sponge cake, cupcake, muffin, shortcake, parkin | bizcocho, pastel, tarta, magdalena | gâteau, génoise, cake | كيك, كعكة, كعك | of:flour may:egg,butter,soybean
brownie, blondie | brownie | brownie | براوني, براونيز | is:cake of:chocolate may:nut
gingerbread | pan de jengibre | pain d'épices, pain d'épice | خبز الزنجبيل | is:cake may:honey
angel food cake, angel cake, chiffon cake, angel food cake mix | pastel de ángel | gâteau des anges | كيكة الملاك | is:cake of:egg
pound cake, Madeira cake, poundcake, madeleine, butter cake | panqué, sobao | quatre-quarts, madeleine | باوند كيك | is:cake of:egg,butter
Swiss roll, jelly roll, Twinkie, lamington, trifle sponge | brazo de gitano | gâteau roulé | سويس رول | is:cake of:egg may:suet
fruitcake, fruit cake, Christmas cake, Christmas pudding, mince pie | pastel de frutas | cake aux fruits | كيكة الفواكه | is:cake of:dried-fruit may:nut,alcohol,suet
carrot cake | tarta de zanahoria | gâteau aux carottes | كيكة الجزر | is:cake of:carrot may:nut
banana bread | pan de plátano | pain aux bananes | خبز الموز | is:cake of:banana may:nut
doughnut, donut, zeppole, youtiao, cruller, beignet | dónut, rosquilla | beignet, donut | دونات | of:flour may:egg,milk,soybean
roux | roux | roux blanc, roux brun | خليط الرو | of:flour may:butter
streusel, crumble topping, streusel topping, crumb topping, crumble mix | streusel | streusel, pâte à crumble | كرامبل | of:flour may:butter,nut
dosa, idli, dosa batter, idli batter, uttapam, appam | dosa | dosa | دوسا | of:rice may:lentil,wheat
arepa, pupusa, gordita, sope | arepa, gordita, sope, pupusa | arepa | أريبا | of:cornmeal may:cheese,lard
scone, buttermilk biscuit, biscuit dough, refrigerated biscuit, canned biscuit, Grands biscuit | scone | scone | سكون | of:flour may:butter,egg,soybean
Yorkshire pudding, popover | pudin de Yorkshire | Yorkshire pudding | بودينغ يوركشاير | of:flour,egg,milk may:suet
crumb crust, graham cracker crust, graham crust, cookie crust, Oreo crust, biscuit base | base de galleta | fond biscuité | قاعدة بسكويت | of:flour may:butter,soybean,honey
vol-au-vent | volován | vol-au-vent | فولوفان | of:puff-pastry
Danish pastry, pain au chocolat, cinnamon roll, cinnamon bun | napolitana, rollo de canela | pain au chocolat, viennoiserie, chocolatine | سينابون | of:flour may:butter,egg,nut,soybean,chocolate,cinnamon
bear claw, almond croissant | cruasán de almendra | croissant aux amandes | كرواسون باللوز | of:flour,almond,butter may:egg
churro | churro | chichi | تشورو | of:flour may:egg,butter
Bakewell, Bakewell tart, Battenberg, financier, friand, dacquoise | tarta de Santiago | galette des rois, dacquoise, amandine | تارت بيكويل | of:almond,egg may:flour,butter
cheesecake | tarta de queso | gâteau au fromage | تشيز كيك | of:cream-cheese may:egg,flour,gelatine,nut
pie, Cornish pasty | pay | tourte | فطيرة | of:flour may:butter,egg,lard any:meat,nut
quiche | quiche | quiche | كيش | of:shortcrust-pastry,egg,milk may:bacon
pizza, calzone | pizza | pizza | بيتزا | of:flour may:cheese,tomato,meat
samosa, sambousek, kachori | samosa | samoussa | سمبوسة, سمبوسك | of:flour may:meat,milk,cashew,mustard-seed
spring roll, egg roll, lumpia | rollito de primavera | nem, rouleau de printemps, pâté impérial | سبرينغ رول | may:flour,meat,shrimp,egg,soy-sauce,sesame,fish
tamale | tamal | tamal | تامالي | of:cornmeal may:lard,meat,cheese
pakora, bhaji, onion bhaji, bhajia | pakora | pakora | باكورا | of:chickpea-flour may:wheat,onion
croquette, arancini | croqueta | croquette | كروكيت | of:breadcrumbs may:milk,egg,meat,fish
cauliflower crust, cauliflower pizza crust, cauliflower pizza base | masa de coliflor | pâte de chou-fleur | عجينة القرنبيط | of:cauliflower may:cheese,egg,almond
almond cracker, almond flour cracker, Simple Mills cracker | galleta salada de almendra | cracker aux amandes | مقرمشات اللوز | of:almond
almond flour crust, almond flour pie crust, almond flour pizza crust | base de almendra | pâte aux amandes | عجينة دقيق اللوز | of:almond may:butter,egg
buckwheat galette, galette de sarrasin | crepe de sarraceno | galette de sarrasin, galette de blé noir | كريب الحنطة السوداء | of:buckwheat may:wheat,egg,milk
strudel, apple turnover | strudel | chausson aux pommes, strudel | شترودل | of:flour may:butter,nut,egg
cannoli, cannoli shell | cannoli | cannoli | كانولي | of:flour may:ricotta,egg,lard,pistachio
Linzer, Linzer torte, Linzer cookie, lebkuchen, rugelach | tarta Linzer | tarte de Linz | لينزر | of:flour may:nut,butter,egg,honey
palmier, crostata, Eccles cake, kolache | palmerita | palmier | بالمييه | of:flour may:butter,egg
borek, spanakopita, knish, fatayer, manakish, manaeesh | börek | börek | بوريك, مناقيش | of:flour may:cheese,egg,meat,sesame,pine-nut
mooncake | pastel de luna | gâteau de lune | كعكة القمر | of:flour may:egg,nut,lard,sesame
gougère | gougère | gougère | غوجير | of:cheese,egg,flour
latke, potato pancake, potato cake, aloo tikki, tikki | tortita de patata | galette de pomme de terre | أقراص البطاطس | of:potato may:egg,wheat,milk
hush puppy | buñuelo de maíz | beignet de maïs | هاش بابي | of:cornmeal may:flour,egg,milk
matzo ball, kneidlach | bola de matzá | kneidler | كرات الماتزو | of:matzo may:egg,chicken
vada, medu vada, dhokla | vada | vada | فادا | may:lentil,chickpea,wheat,yogurt,mustard-seed
`;

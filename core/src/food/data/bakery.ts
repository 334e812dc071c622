export const BAKERY = `
bread, loaf, loaves, toast | pan, tostada, hogaza | pain, toast, tartine | خبز, عيش, رغيف, أرغفة | of:flour
white bread, sandwich bread, sandwich loaf | pan de molde, pan blanco | pain de mie, pain blanc | توست, خبز أبيض | is:bread may:milk,soybean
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
bun, roll, bread roll, dinner roll, bap, hoagie | panecillo, bollo, bolillo | petit pain | صمون, صامولي, خبز فينو, كايزر | is:bread may:milk,egg,sesame,soybean
burger bun, hamburger bun, hamburger roll | pan de hamburguesa | pain à burger, pain burger, pain à hamburger | خبز برغر, خبز برجر | is:bun
hot dog bun, hotdog bun, hot dog roll | pan de perrito | pain à hot-dog | خبز هوت دوغ | is:bun
bagel | bagel | bagel | بيغل | is:bread may:sesame,egg
English muffin, crumpet | muffin inglés | muffin anglais | مافن إنجليزي | is:bread may:milk,soybean
flatbread, flat bread, lavash | pan plano | pain plat | خبز صاج, خبز مرقوق, خبز شراك, خبز تنور, مرقوق | is:bread
pita, pitta | pita, pan árabe | pita, pain libanais | خبز عربي, خبز شامي, خبز لبناني, عيش بلدي | is:flatbread
naan | naan | naan | نان | is:flatbread of:yogurt may:egg
chapati, roti, paratha | chapati | chapati | شباتي, براتا | is:flatbread may:ghee
matzo, matzoh, matzah, matzo meal, matzoh meal | matzá | pain azyme | ماتزو | is:bread
tortilla, wrap | tortilla | tortilla, wrap | تورتيلا, تورتيا, خبز تورتيلا | any:flour,corn
flour tortilla, wheat tortilla | tortilla de harina, tortilla de trigo | tortilla de blé | تورتيلا القمح | is:tortilla of:flour
corn tortilla, taco shell, tostada | tortilla de maíz | tortilla de maïs | تورتيلا الذرة | is:tortilla of:corn
injera | injera | injera | إنجيرا | of:teff may:wheat
cornbread, corn bread | pan de maíz | pain de maïs | خبز الذرة | of:cornmeal may:flour,egg,milk,honey
breadcrumbs, breadcrumb, bread crumb, breaded | pan rallado, pan molido | chapelure | بقسماط, فتات الخبز, قرشلة | of:bread
panko | panko | panko | بانكو | is:breadcrumbs
seasoned breadcrumbs, seasoned bread crumb, Italian breadcrumb, Italian bread crumb, Italian style breadcrumb, Italian style bread crumb, Italian seasoned breadcrumb, Italian seasoned bread crumb, Shake n Bake | pan rallado sazonado | chapelure assaisonnée | بقسماط متبل | is:breadcrumbs may:cheese,soybean,sesame
crouton | picatoste, crutón | croûton | كروتون | of:bread may:milk
rusk, crispbread, Melba toast | biscote | biscotte | شابورة | of:bread may:milk,egg,sesame
breadstick, grissini | colín | gressin | أصابع الخبز | of:bread may:sesame
stuffing, stuffing mix | relleno | farce | حشوة | may:bread,meat,nut,celery,seafood
croissant | cruasán, medialuna | croissant | كرواسون | of:flour,butter may:egg
dough | masa | pâte, pâton | عجينة, عجين | of:flour any:butter,egg
pizza dough, pizza base, pizza crust | masa de pizza, masa para pizza, base de pizza, base para pizza | pâte à pizza | عجينة بيتزا | is:dough
pastry, pastry dough | masa para tarta | pâte à tarte | عجينة فطائر, عجينة تارت | is:dough any:butter,egg,lard
puff pastry | hojaldre | pâte feuilletée | بف باستري, عجينة مورقة, عجينة ميلفاي | is:pastry may:butter
butter puff pastry, all-butter puff pastry | hojaldre de mantequilla | pâte feuilletée pur beurre | عجينة مورقة بالزبدة | is:puff-pastry of:butter
shortcrust pastry, shortcrust, pie crust, pie dough, pie shell, pie pastry, piecrust, tart shell, tart case, pastry shell, pastry case | masa quebrada, masa brisa, pasta brisa | pâte brisée, fond de tarte | عجينة هشة | is:pastry may:butter,egg,lard
sweet pastry, sweet shortcrust pastry, pâte sucrée, pâte sablée | masa sablé | pâte sablée, pâte sucrée | عجينة سابليه | is:shortcrust-pastry may:almond
filo pastry, filo, phyllo, fillo | masa filo, pasta filo | pâte filo, pâte phyllo, filo | جلاش, عجينة فيلو, عجينة بقلاوة, رقائق البقلاوة | is:pastry
brik pastry, spring roll wrapper, spring roll pastry, egg roll wrapper | pasta brick, masa brick | feuille de brick | عجينة سمبوسة, عجينة سمبوسك, رقائق سمبوسة, رقائق سمبوسك, ورقة بسطيلة, ملسوقة | is:pastry may:egg
kataifi, kadaif | kataifi | kadaïf | كنافة | is:pastry
dumpling wrapper, wonton wrapper, wonton skin, won ton wrapper, won ton skin, gyoza wrapper, gyoza skin, dumpling skin | oblea, masa de empanadilla | pâte à raviolis, feuille à raviolis | عجينة ونتون | is:dough may:egg
dumpling, wonton, gyoza, pierogi | empanadilla, empanada | gyoza | دمبلنغ, شيش برك | of:flour may:meat,shrimp,egg,milk,soybean,sesame
batter, tempura | rebozado, tempura | pâte à frire, pâte à beignet | خليط القلي | of:flour may:egg,milk,beer
pancake, crêpe, blini, pancake mix, pancake batter | tortita, crepe, panqueque | crêpe, pancake, blini, pâte à crêpe | بان كيك, كريب | of:flour may:egg,milk
waffle | gofre | gaufre | وافل | of:flour may:egg,milk
cake, sponge cake, cake mix, cupcake, muffin | bizcocho, pastel, tarta, magdalena | gâteau, génoise, cake | كيك, كعكة, كعك | of:flour may:egg,butter,soybean
brownie | brownie | brownie | براوني, براونيز | is:cake of:chocolate may:nut
gingerbread | pan de jengibre | pain d'épices, pain d'épice | خبز الزنجبيل | is:cake may:honey
doughnut, donut | dónut, rosquilla | beignet, donut | دونات | of:flour may:egg,milk,soybean
roux | roux | roux blanc, roux brun | خليط الرو | of:flour may:butter
streusel, crumble topping | streusel | streusel, pâte à crumble | كرامبل | of:flour may:butter,nut
`;

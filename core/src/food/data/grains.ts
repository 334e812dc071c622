export const GRAINS = `
wheat, wheat berry, durum, wholewheat | trigo | blé, froment | قمح, حنطة | has:gluten
spelt | espelta | épeautre | حنطة رومية, علس | is:wheat
farro, emmer, einkorn, kamut | farro | petit épeautre | فارو | is:wheat
bulgur, bulghur, bulgar, cracked wheat | bulgur | boulgour, boulghour | برغل, جريش | is:wheat
freekeh | freekeh | frikeh | فريكة, فريك | is:wheat
semolina, semolina flour, semola, sooji, rava, farina, Cream of Wheat | sémola | semoule, semoule de blé | سميد, دقيق سميد | of:wheat
couscous | cuscús | couscous | كسكس, كسكسي | of:wheat
pearl couscous, Israeli couscous, giant couscous, fregola | cuscús perlado | couscous perlé | مفتول, مغربية | is:couscous
wheat germ, wheatgerm | germen de trigo | germe de blé | جنين القمح | of:wheat
bran, wheat bran | salvado | son de blé | نخالة, ردة | of:wheat
seitan, wheat gluten, vital wheat gluten | seitán, gluten de trigo | seitan, gluten de blé | سيتان, غلوتين القمح, جلوتين القمح | of:wheat may:soybean
barley, pearl barley | cebada | orge | شعير | has:gluten
rye, rye berry | centeno | seigle | جاودار | has:gluten
oats, oat, oatmeal, porridge oats, rolled oats, steel-cut oats | avena | avoine, flocons d'avoine | شوفان | may:wheat
oat bran | salvado de avena | son d'avoine | نخالة الشوفان | of:oats
granola, muesli | granola, muesli | granola, muesli | غرانولا, جرانولا | of:oats may:nut,honey,milk,sesame,dried-fruit
cereal, breakfast cereal | cereal | céréale | حبوب الإفطار | may:wheat,barley any:nut,milk,honey
cornflakes, corn flakes, cornflake | copos de maíz | corn flakes | كورن فليكس | is:cereal of:corn
puffed rice, Rice Krispies, rice cereal | arroz inflado | riz soufflé | أرز منفوش | is:cereal of:rice
buckwheat, kasha | trigo sarraceno, alforfón | sarrasin, blé noir | حنطة سوداء
quinoa, quinoa flour | quinoa, quinua, harina de quinoa | quinoa, farine de quinoa | كينوا
millet | mijo | millet | دخن
amaranth, amaranth flour | amaranto | amarante | قطيفة
sorghum, sorghum flour | sorgo | sorgho | ذرة رفيعة
teff, teff flour | teff | teff | تيف
cornmeal, corn meal, maize flour, maize meal | harina de maíz | farine de maïs, semoule de maïs | دقيق ذرة, طحين ذرة | of:corn
polenta, grits | polenta, sémola de maíz | polenta | بولينتا | is:cornmeal
masa harina, masa, masarepa | masa de maíz, masa harina | masa harina | ماسا هارينا | is:cornmeal
hominy, posole | maíz pozolero, mote | hominy | هوميني | of:corn
rice | arroz | riz | أرز, رز
basmati rice, basmati | basmati | basmati | بسمتي | is:rice
jasmine rice | arroz jazmín | riz jasmin, riz thaï | أرز الياسمين | is:rice
brown rice | arroz integral | riz complet | أرز بني, أرز أسمر | is:rice
risotto rice, arborio, carnaroli | arborio, carnaroli | riz à risotto, riz pour risotto, arborio | أرز ريزوتو, أرز أربوريو | is:rice
short-grain rice, paella rice, pudding rice, bomba rice | arroz bomba, arroz redondo | riz rond | أرز مصري, أرز قصير الحبة | is:rice
sushi rice | arroz para sushi, arroz de sushi | riz à sushi | أرز سوشي | is:rice
sticky rice, glutinous rice, sweet rice | arroz glutinoso | riz gluant | أرز لزج | is:rice
wild rice | arroz salvaje | riz sauvage | أرز بري | is:rice
rice paper, rice paper wrapper | papel de arroz | galette de riz, feuille de riz | ورق أرز | of:rice
rice cake, tteok, mochi | tortita de arroz | mochi | كعك الأرز | of:rice may:wheat
pasta, pasta shape | pasta | pâtes | معكرونة, مكرونة, باستا, مقرونة | of:wheat
spaghetti, spaghettini | espagueti | spaghetti | سباغيتي, سباجيتي, اسباجتي | is:pasta
linguine, linguini | linguine | linguine | لينغويني | is:pasta
bucatini | bucatini | bucatini | بوكاتيني | is:pasta
tagliatelle | tallarín, tagliatelle | tagliatelle | تالياتيلي | is:pasta may:egg
fettuccine, fettuccini, fettucine | fettuccine | fettuccine | فيتوتشيني, فوتشيني | is:pasta
pappardelle | pappardelle | pappardelle | بابارديل | is:pasta may:egg
angel hair, capellini | capellini | cheveux d'ange | كابيليني | is:pasta
vermicelli | fideo fino | vermicelle | شعيرية, شعرية | is:pasta
penne, ziti, penne rigate, mostaccioli | penne | penne | بيني | is:pasta
rigatoni, paccheri | rigatoni | rigatoni | ريغاتوني | is:pasta
macaroni, elbow macaroni, ditalini | macarrón, codito | macaroni, coquillette | معكرونة أكواع | is:pasta
fusilli, rotini, gemelli, cavatappi | fusilli | fusilli, torsade | فوسيلي | is:pasta
farfalle, bow tie | farfalle | farfalle | فارفالي | is:pasta
orecchiette, cavatelli | orecchiette | orecchiette | أوريكيتي | is:pasta
conchiglie, pasta shell | conchiglie | conchiglie | معكرونة صدف | is:pasta
orzo, risoni, pastina | orzo | orzo | لسان عصفور | is:pasta
lasagne, lasagna, lasagne noodle, lasagna noodle | lasaña | lasagne | لازانيا | is:pasta may:egg
cannelloni, manicotti | canelón | cannelloni | كانيلوني | is:pasta may:egg
egg pasta | pasta al huevo | pâtes aux œufs | معكرونة البيض | is:pasta of:egg
ravioli, tortellini, tortelloni | ravioli, tortellini | ravioli, raviole, tortellini | رافيولي | is:pasta may:egg,cheese,meat any:nut,seafood
gnocchi | ñoqui | gnocchi | نيوكي | is:pasta of:potato may:milk,egg
legume pasta, lentil pasta, chickpea pasta | pasta de lentejas | pâtes de lentilles | معكرونة العدس | is:pasta may:lentil,chickpea not:gluten
fresh pasta, fresh lasagne, fresh lasagna, fresh spaghetti, fresh linguine | pasta fresca | pâtes fraîches | معكرونة طازجة | is:pasta may:egg
noodle | fideo | nouille | نودلز | any:wheat
egg noodle, lo mein noodle, chow mein noodle | fideo de huevo, fideo al huevo | nouille aux œufs | نودلز البيض | is:noodle of:wheat,egg
ramen, instant noodle | ramen | ramen | رامن, إندومي | is:noodle of:wheat may:egg
udon, somen | udon | udon | أودون | is:noodle of:wheat
soba, buckwheat noodle | soba | soba | سوبا | is:noodle of:buckwheat may:wheat
rice noodle, rice vermicelli, rice stick | fideo de arroz | nouille de riz, vermicelle de riz | نودلز الأرز, شعيرية الأرز | is:noodle of:rice
glass noodle, cellophane noodle, bean thread noodle, mung bean noodle, sweet potato noodle | fideo de cristal | vermicelle de soja | نودلز زجاجية | is:noodle
shirataki, konjac | shirataki, konjac | konjac | شيراتاكي | is:noodle may:soybean
`;

export const GRAINS = `
wheat, wheat berry, durum, wholewheat, khorasan, wheatberry, wheatberries | trigo | blé, froment, Ebly | قمح, حنطة | has:gluten
spelt | espelta | épeautre | حنطة رومية, علس | is:wheat
farro, emmer, einkorn, kamut | farro | petit épeautre | فارو | is:wheat
bulgur, bulghur, bulgar, cracked wheat, burghul, dalia, burgul | bulgur | boulgour, boulghour | برغل, جريش | is:wheat
freekeh | freekeh | frikeh | فريكة, فريك | is:wheat
triticale | triticale | triticale | تريتيكال | is:wheat
semolina, semolina flour, semola, sooji, rava, farina, Cream of Wheat, suji, rawa, semolina rimacinata, Malt-O-Meal | sémola | semoule, semoule de blé | سميد, دقيق سميد | of:wheat
couscous | cuscús | couscous | كسكس, كسكسي | of:wheat
pearl couscous, Israeli couscous, giant couscous, fregola | cuscús perlado | couscous perlé | مفتول, مغربية | is:couscous
wheat germ, wheatgerm | germen de trigo | germe de blé | جنين القمح | of:wheat
bran, wheat bran | salvado | son de blé | نخالة, ردة | of:wheat
seitan, wheat gluten, vital wheat gluten, vital gluten | seitán, gluten de trigo | seitan, gluten de blé | سيتان, غلوتين القمح, جلوتين القمح | of:wheat may:soybean
barley, pearl barley | cebada | orge | شعير | has:gluten
rye, rye berry | centeno | seigle | جاودار | has:gluten
oats, oat, oatmeal, porridge oats, rolled oats, steel-cut oats, oat groats, steel cut oats, Irish oats, porridge, quick oats, oat flakes | avena, copos de avena, hojuelas de avena | avoine, flocons d'avoine, gruau | شوفان | may:wheat
oat bran | salvado de avena | son d'avoine | نخالة الشوفان | of:oats
granola, muesli | granola, muesli | granola, muesli | غرانولا, جرانولا | of:oats may:nut,honey,milk,sesame,dried-fruit
cereal, breakfast cereal, Special K, Froot Loops, Fruity Pebbles, Cap'n Crunch, Chex | cereal | céréale | حبوب الإفطار | may:wheat,barley any:nut,milk,honey
cornflakes, corn flakes, cornflake, Frosties, Frosted Flakes, Corn Chex | copos de maíz, hojuelas de maíz | corn flakes, pétales de maïs | كورن فليكس | is:cereal of:corn
puffed rice, Rice Krispies, rice cereal, Rice Bubbles, Rice Krispie, Rice Chex, crispy rice cereal, Coco Pops, Cocoa Krispies, murmura, Rice Crispies | arroz inflado | riz soufflé | أرز منفوش | is:cereal of:rice
wheat cereal, Weetabix, Weet-Bix, Shredded Wheat, Shreddies, bran flakes, All-Bran, Raisin Bran, Grape-Nuts, Wheat Chex, Golden Grahams, Cinnamon Toast Crunch, Wheaties, puffed wheat | cereal de trigo | céréales de blé | حبوب القمح المنفوش | is:cereal of:wheat may:milk,honey,soybean
oat cereal, Cheerios | Cheerios | Cheerios | تشيريوس | is:cereal of:oats may:honey
nut cereal, Honey Nut Cheerios, Banana Nut Crunch | cereales con frutos secos | céréales aux noix | حبوب بالمكسرات | is:cereal of:nut may:honey,milk
cluster cereal, Honey Bunches of Oats | cereales crujientes | céréales en pépites | حبوب مقرمشة | is:cereal may:nut,honey,milk
peanut cereal, Crunchy Nut, Reese's Puffs, peanut butter cereal | cereales con cacahuete | céréales à la cacahuète | حبوب بالفول السوداني | is:cereal of:peanut may:honey,milk
Lucky Charms, Rice Krispie treat | Lucky Charms | Lucky Charms | لاكي تشارمز | is:cereal of:marshmallow may:butter
buckwheat, kasha, buckwheat groats, kuttu | trigo sarraceno, alforfón | sarrasin, blé noir | حنطة سوداء
quinoa, quinoa flour | quinoa, quinua, harina de quinoa | quinoa, farine de quinoa | كينوا
millet, ragi, bajra, foxtail millet, fonio, samak, varagu, thinai | mijo | millet | دخن
amaranth, amaranth flour, rajgira | amaranto | amarante | قطيفة
sorghum, sorghum flour, jowar, jowar atta | sorgo | sorgho | ذرة رفيعة
teff, teff flour | teff | teff | تيف
cornmeal, corn meal, maize flour, maize meal, mealie meal, makki atta, masa de arepa, ugali, corn semolina, maize semolina | harina de maíz, harina PAN, Maseca | farine de maïs, semoule de maïs | دقيق ذرة, طحين ذرة | of:corn
polenta, grits | polenta, sémola de maíz | polenta | بولينتا | is:cornmeal
masa harina, masa, masarepa, Maseca | masa de maíz, masa harina | masa harina | ماسا هارينا | is:cornmeal
hominy, posole | maíz pozolero, mote | hominy | هوميني | of:corn
rice, cream of rice, rice blend | arroz | riz | أرز, رز
basmati rice, basmati | basmati | basmati | بسمتي | is:rice
jasmine rice | arroz jazmín | riz jasmin, riz thaï | أرز الياسمين | is:rice
brown rice | arroz integral | riz complet | أرز بني, أرز أسمر | is:rice
risotto rice, arborio, carnaroli, vialone nano | arborio, carnaroli | riz à risotto, riz pour risotto, arborio | أرز ريزوتو, أرز أربوريو | is:rice
short-grain rice, paella rice, pudding rice, bomba rice, Calrose, Calasparra | arroz bomba, arroz redondo | riz rond | أرز مصري, أرز قصير الحبة | is:rice
sushi rice | arroz para sushi, arroz de sushi | riz à sushi | أرز سوشي | is:rice
sticky rice, glutinous rice, sweet rice | arroz glutinoso | riz gluant | أرز لزج | is:rice
wild rice | arroz salvaje | riz sauvage | أرز بري | is:rice
black rice, forbidden rice, red rice, Camargue rice | arroz negro, arroz rojo, arroz venere | riz noir, riz rouge | أرز أسود | is:rice
parboiled rice, converted rice, Minute Rice, sona masoori, idli rice, sella rice | arroz vaporizado | riz étuvé | أرز مزة | is:rice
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
vermicelli, seviyan, semiya | fideo fino | vermicelle | شعيرية, شعرية | is:pasta
penne, ziti, penne rigate, mostaccioli | penne | penne | بيني | is:pasta
rigatoni, paccheri | rigatoni | rigatoni | ريغاتوني | is:pasta
macaroni, elbow macaroni, ditalini, maccheroni, elbow pasta, elbows | macarrón, codito | macaroni, coquillette | معكرونة أكواع | is:pasta
fusilli, rotini, gemelli, cavatappi | fusilli | fusilli, torsade | فوسيلي | is:pasta
farfalle, bow tie, bowtie, bowtie pasta | farfalle | farfalle | فارفالي | is:pasta
orecchiette, cavatelli | orecchiette | orecchiette | أوريكيتي | is:pasta
conchiglie, pasta shell, conchiglioni, jumbo shells, shell pasta | conchiglie | conchiglie | معكرونة صدف | is:pasta
orzo, risoni, pastina | orzo | orzo | لسان عصفور | is:pasta
lasagne, lasagna, lasagne noodle, lasagna noodle | lasaña | lasagne | لازانيا | is:pasta may:egg
cannelloni, manicotti | canelón | cannelloni | كانيلوني | is:pasta may:egg
egg pasta | pasta al huevo | pâtes aux œufs | معكرونة البيض | is:pasta of:egg
ravioli, tortellini, tortelloni, agnolotti, cappelletti, mezzelune | ravioli, tortellini | ravioli, raviole, tortellini | رافيولي | is:pasta may:egg,cheese,meat any:nut,seafood
gnocchi | ñoqui | gnocchi | نيوكي | is:pasta of:potato may:milk,egg
legume pasta, lentil pasta, chickpea pasta, chickpea rotini, chickpea penne, chickpea spaghetti, lentil penne, lentil rotini, lentil spaghetti, edamame pasta, edamame spaghetti, edamame fettuccine, black bean spaghetti, black bean pasta, Banza pasta, Banza rotini, Banza penne, Banza spaghetti, Banza shells | pasta de lentejas | pâtes de lentilles | معكرونة العدس | is:pasta not:gluten may:lentil,chickpea,soybean
fresh pasta, fresh lasagne, fresh lasagna, fresh spaghetti, fresh linguine | pasta fresca | pâtes fraîches | معكرونة طازجة | is:pasta may:egg
campanelle, casarecce, trofie, strozzapreti, radiatori, garganelli, gigli, malloreddus, pipe rigate, lumache, rotelle, wagon wheel pasta, cellentani, tortiglioni, mezze maniche | pasta corta, tiburones, lacitos | pâtes courtes, papillons | معكرونة قصيرة | is:pasta
mafaldine, mafalde, pici, bigoli, perciatelli, tonnarelli, trenette | pasta larga | pâtes longues | معكرونة طويلة | is:pasta
tagliolini, taglierini, tajarin | tagliolini | tagliolini | تاليوليني | is:pasta may:egg
soup pasta, stelline, acini di pepe, anelli, tubetti, tubettini, ditali, alphabet pasta, fideo, fideos | pasta para sopa, estrellitas, fideuá | pâtes à potage, crozet | معكرونة الشوربة | is:pasta
spaetzle, spätzle, nokedli, galuska | spaetzle | spaetzle | شبيتزل | is:pasta of:egg may:milk
rice pasta, brown rice pasta, corn pasta, quinoa pasta, rice spaghetti, brown rice spaghetti, brown rice penne, corn spaghetti, cassava pasta, Jovial pasta, Tinkyada, Tinkyada pasta, rice lasagna, brown rice lasagna, brown rice lasagna noodle, rice macaroni, brown rice macaroni, quinoa macaroni, quinoa spaghetti, rice penne, brown rice fusilli, brown rice rotini, brown rice fettuccine | pasta de arroz, pasta de maíz | pâtes de riz, pâtes de maïs | معكرونة الأرز | is:pasta may:rice,corn not:gluten
noodle | fideo | nouille | نودلز | any:wheat
egg noodle, lo mein noodle, chow mein noodle, Hokkien noodle, wonton noodle, chow mein, lo mein, Hakka noodle | fideo de huevo, fideo al huevo | nouille aux œufs | نودلز البيض | is:noodle of:wheat,egg
ramen, instant noodle, Maggi noodle, ramyun, ramyeon, Indomie | ramen | ramen | رامن, إندومي | is:noodle of:wheat may:egg
udon, somen | udon | udon | أودون | is:noodle of:wheat
soba, buckwheat noodle | soba | soba | سوبا | is:noodle of:buckwheat may:wheat
rice noodle, rice vermicelli, rice stick, pad Thai noodle, pho noodle, banh pho, mai fun, bee hoon, ho fun, vermicelli rice noodle, bihon, idiyappam, rice ramen, brown rice ramen, rice ramen noodle, brown rice ramen noodle, millet ramen | fideo de arroz | nouille de riz, vermicelle de riz | نودلز الأرز, شعيرية الأرز | is:noodle of:rice
glass noodle, cellophane noodle, bean thread noodle, mung bean noodle, sweet potato noodle, dangmyeon, bean thread, mung bean vermicelli, bean vermicelli | fideo de cristal | vermicelle de soja | نودلز زجاجية | is:noodle
shirataki, konjac | shirataki, konjac | konjac | شيراتاكي | is:noodle may:soybean
wheat noodle, yakisoba, Shanghai noodle, somyeon, kalguksu, pancit canton, misua | fideo de trigo | nouille de blé, nouille chinoise | نودلز القمح | is:noodle of:wheat may:egg
kelp noodle | fideo de alga | nouille d'algue | نودلز الأعشاب البحرية | is:noodle of:kombu
flattened rice, poha, rice flakes, beaten rice, aval | copos de arroz | flocons de riz | رقائق الأرز | of:rice
fried rice, egg fried rice | arroz frito, arroz chaufa | riz cantonais, riz frit | أرز مقلي | of:rice may:egg,soy-sauce,sesame,meat,shrimp
pilaf, pilau, pulao, Rice-A-Roni, rice mix, biryani | arroz pilaf | riz pilaf | برياني, بيلاف | of:rice may:stock,butter,wheat,nut
risotto | risotto | risotto | ريزوتو | of:rice may:parmesan,butter,stock,wine
garri, gari flour, farofa, attiéké, fufu | gari | attiéké, foufou | غاري | of:cassava
trahana, tarhana | trahana | trahana | ترخانة | of:wheat,yogurt
tabbouleh, tabouli, tabouleh | tabulé | taboulé | تبولة | of:wheat,parsley
macaroni cheese, mac and cheese, macaroni and cheese, mac n cheese, Kraft Dinner | macarrones con queso | macaroni au fromage | معكرونة بالجبن | of:macaroni,cheese
sushi, maki | sushi | sushi | سوشي | may:fish,shellfish,soy-sauce,sesame,egg,rice
rice bran, corn bran | salvado de arroz | son de riz | نخالة الأرز | may:rice,corn
boxed dinner, Hamburger Helper, Pasta Roni | pasta instantánea | pâtes instantanées | معكرونة سريعة التحضير | of:pasta may:milk,soybean,egg,meat
jollof, jollof rice, jambalaya, paella, khichdi | paella | paella | جولوف, باييلا | of:rice may:stock,seafood
`;

export const SWEETS = `
honey, honeycomb, clover honey, wildflower honey, acacia honey, orange blossom honey, manuka, manuka honey, hot honey | miel, miel de abeja | miel | عسل, عسل نحل | has:honey
bee pollen, beeswax, royal jelly | polen, jalea real | pollen, gelée royale | حبوب اللقاح, شمع العسل | has:honey
biscuit, cookie | galleta, galletita | biscuit, cookie | بسكويت, بسكوت, كوكيز | of:flour may:soybean any:butter,egg,nut
digestive biscuit, digestive, graham cracker, Marie biscuit, graham, graham wafer, graham crumb, Rich Tea, Maria cookie, Maria biscuit, arrowroot biscuit, Parle-G, Nice biscuit | galleta María, galleta digestive | petit-beurre, biscuit Graham, petit Lu | بسكويت دايجستف, بسكويت شاي, بسكويت ماري | is:biscuit may:milk,honey
shortbread | galleta de mantequilla | sablé, palet breton | غريبة | is:biscuit of:butter may:egg
ladyfinger, lady finger, sponge finger, savoiardi, boudoir biscuit, lady's finger biscuit | bizcocho de soletilla, soletilla, vainillas | boudoir, biscuit à la cuillère, biscuit cuillère, biscuit rose, biscuit de Reims, doigt de dame | ليدي فنجر, أصابع الست | is:biscuit of:egg
gingersnap, ginger snap, ginger nut, ginger biscuit | galleta de jengibre | biscuit au gingembre | بسكويت الزنجبيل | is:biscuit of:ginger may:butter,egg
speculoos, Biscoff, Lotus biscuit, Lotus Biscoff, speculaas, Lotus cookie | speculoos, galleta Lotus | spéculoos | بسكويت لوتس, لوتس | is:biscuit of:cinnamon
sandwich cookie, Oreo | Oreo | Oreo | أوريو | is:biscuit of:cocoa may:milk
wafer, ice cream cone, waffle cone, sugar cone, wafer roll, feuilletine | barquillo, cucurucho | gaufrette, cornet, crêpe dentelle, gavotte | ويفر | is:biscuit may:milk,egg any:hazelnut
Tim Tam, TimTam, Penguin biscuit, chocolate biscuit, chocolate cookie, chocolate wafer, bourbon biscuit, Choc Ripple, Thin Mints, Pocky, chocolate finger | galleta de chocolate | biscuit au chocolat, Mikado, Pépito | بسكويت شوكولاتة, تيم تام | is:biscuit of:chocolate may:milk,egg,carmine
chocolate chip cookie, Chips Ahoy | galleta con chispas de chocolate | cookie aux pépites de chocolat | كوكيز الشوكولاتة | is:biscuit of:chocolate may:butter,egg,nut
peanut butter cookie, Nutter Butter | galleta de cacahuete | biscuit à la cacahuète | بسكويت الفول السوداني | is:biscuit of:peanut may:butter,egg
vanilla wafer, Nilla wafer, Nilla | galleta de vainilla | gaufrette à la vanille | ويفر فانيليا | is:biscuit may:milk,egg
sugar cookie, butter cookie, butter biscuit, Chessmen, custard cream, animal cracker, Teddy Grahams, Scotch Finger, Butternut Snap, snickerdoodle, pizzelle, alfajor, alfajores, tuile | pasta de té | galette bretonne, langue de chat | بسكويت الزبدة | is:biscuit may:butter,egg
Hobnob, oat biscuit, oatmeal cookie, Anzac biscuit, oatcake, flapjack | galleta de avena | biscuit à l'avoine | بسكويت الشوفان | is:biscuit of:oats may:butter,egg
Jaffa cake | Jaffa cake | Pim's | كيك جافا | is:biscuit of:egg,chocolate,orange
biscotti, cantucci, cantuccini | carquiñol | croquant aux amandes | بيسكوتي | is:biscuit of:egg may:nut,butter
stroopwafel | stroopwafel | gaufre hollandaise | ستروب وافل | is:biscuit may:butter,egg
fortune cookie | galleta de la fortuna | biscuit chinois | بسكويت الحظ | is:biscuit may:egg
maamoul, mamoul | maamoul | maamoul | معمول | is:biscuit of:butter may:nut,date
amaretti, macaron | amaretti, macaron | macaron, amaretti | ماكارون | of:almond,egg may:wheat,milk
macaroon | cocada | congolais | حلوى جوز الهند | of:egg may:coconut,almond,milk,wheat
meringue | merengue | meringue | مرنغ, ميرانغ | of:egg-white,sugar
pavlova, meringue nest, meringue powder | pavlova | pavlova | بافلوفا | is:meringue
cracker, saltine, Ritz, oyster cracker, water cracker, cream cracker, soda cracker, Triscuit, Wheat Thins, club cracker, Ritz cracker, butter cracker, Jatz, Sao, Ryvita, Tuc | galleta salada, galleta de soda, galletita de agua, galleta de agua | cracker, craquelin, biscuit soda, Tuc | بسكويت مالح | of:flour any:milk,sesame,soybean
cheese cracker, Cheez-It, Goldfish cracker, Mini Cheddars | galleta de queso | biscuit au fromage | بسكويت الجبن | is:cracker of:cheese
pretzel, pretzel twist, pretzel crisp | pretzel | bretzel | بريتزل | of:flour may:milk,sesame
potato chips, potato chip, crisps, chips, Pringles, Ruffles, kettle chip, potato crisp | patatas chips, papitas, papas fritas de bolsa | chips, croustilles | رقائق البطاطس, شيبس, شيبسي | of:potato any:milk,wheat
tortilla chip, corn chip, nacho, Fritos, Tostitos, nacho chip | totopo, nacho, tostitos | nacho, chips de maïs | ناتشوز | of:corn
prawn cracker, shrimp chip, krupuk | pan de gambas | chips de crevette | رقائق الروبيان | of:shrimp may:wheat
poppadom, papad, papadum, pappadam, poppadum, pappadum, papadam | papadum | papadum | بابادام | of:lentil may:wheat
popcorn | palomitas, palomitas de maíz | pop-corn | فشار, بوشار | of:corn may:butter
Cracker Jack, caramel corn, caramel popcorn | palomitas de caramelo | pop-corn caramélisé | فشار بالكراميل | is:popcorn may:peanut,soybean
cheese straw, cheese stick, mozzarella stick | palito de queso | bâtonnet au fromage | أصابع الجبن, أصابع الموزاريلا | of:cheese may:breadcrumbs
cheese crisp, Whisps, parmesan crisp | crujiente de queso | tuile de fromage | رقائق الجبن | of:cheese may:rennet
sesame stick | palito de sésamo | bâtonnet au sésame | أصابع السمسم | of:sesame may:flour,soybean
peanut butter cup, Reese's, Reeses, Reese's cup, Reese's peanut butter cup, PB cup, Reese's Pieces | bombón de cacahuete, Reese's | bouchée à la cacahuète, Reese's | حلوى الفول السوداني, ريسيز | of:peanut,milk-chocolate
candy, sweets, candies, lollies, sweeties, candy bar, fun size bar | golosina, chuche | bonbon, friandise, confiserie | حلوى, سكاكر | of:sugar any:gelatine,carmine,milk,nut,wheat,soybean,egg
gummy candy, gummies, gummy bear, gummy worm, gumdrop, jelly baby, wine gum, Haribo, fruit pastille, Starburst | gominola, gomita | bonbon gélifié, fraise Tagada | حلوى جيلاتينية, هاريبو | is:candy may:gelatine,carmine,wheat
jelly bean, jellybean, Skittles, Sour Patch Kids, Swedish Fish | caramelo de goma | dragibus | جيلي بينز, سكيتلز | is:candy may:carmine,gelatine
hard candy, boiled sweet, lollipop, Jolly Rancher, Life Savers, Red Hots, Pop Rocks, rock candy, Minties | caramelo duro, piruleta | sucette, berlingot | مصاصة | is:candy
candy cane, peppermint candy, peppermint stick, starlight mint | bastón de caramelo | sucre d'orge | عصا الحلوى | is:candy of:mint
candy corn | caramelo de maíz | bonbon maïs | حلوى الذرة | is:candy may:gelatine,honey,egg,sesame
candy floss, cotton candy, fairy floss, candyfloss | algodón de azúcar | barbe à papa | غزل البنات | is:candy
marshmallow, mallow candy, marshmallow Peeps | malvavisco, nube, bombón de azúcar, masmelo | guimauve, chamallow | مارشميلو, مارشملو | of:sugar,gelatine may:egg
jelly, Jell-O, jello, jelly crystals, gelatin dessert | jalea, gelatina de sabor | gelée | جيلي, جلي | may:gelatine,carmine,fruit
liquorice, licorice, Twizzlers, Red Vines | regaliz | réglisse | حلوى عرق السوس | may:wheat,gelatine
caramel, caramel sauce | caramelo | caramel | كراميل, صوص كراميل | of:sugar may:butter,cream
soft caramel, caramel candy, caramel candies, caramel bits, Werther's, Carambar, Tootsie Roll | caramelo blando | Carambar, caramel mou | حلوى الكراميل | is:caramel of:milk may:soybean
salted caramel, salted caramel sauce, caramel topping | caramelo salado | caramel beurre salé, caramel au beurre salé | كراميل مملح | is:caramel of:cream
toffee, fudge, toffee sauce | tofe | caramel au beurre | توفي | of:sugar,butter may:nut,soybean
buttercrunch, English toffee | tofe inglés | toffee anglais | توفي إنجليزي | is:toffee may:almond
dulce de leche, cajeta, Carnation caramel | dulce de leche, cajeta, arequipe, manjar, leche quemada | confiture de lait | دولسي دي ليتشي | of:milk,sugar
chocolate spread, Nutella, hazelnut spread, chocolate hazelnut spread, Nocciolata, chocolate hazelnut butter | crema de cacao, crema de avellanas, Nutella, Nocilla | pâte à tartiner, Nutella | نوتيلا | of:hazelnut,cocoa,milk may:soybean
chocolate sauce, chocolate syrup, chocolate topping, chocolate shell, Magic Shell, ice cream topping | sirope de chocolate, salsa de chocolate | sauce au chocolat, sauce chocolat | صوص شوكولاتة, صلصة شوكولاتة | of:chocolate
praline, gianduja, praline paste, gianduia, pralinoise, gianduiotti | praliné | praliné, pralin, Pralinoise, pâte de praliné | برالين | of:nut,sugar may:milk,soybean
nougat, turrón, torrone, panforte | turrón, turrón de Jijona, turrón de Alicante | nougat | نوغا | of:almond may:egg,honey,wheat,milk,nut,gelatine
halva, halvah | halva | halva | حلاوة طحينية, حلاوة | of:tahini,sugar may:nut,egg,wheat
Turkish delight, lokum | delicia turca | loukoum | راحة الحلقوم, حلقوم, ملبن | of:sugar may:nut,gelatine,carmine
ice cream, gelato, icecream | helado | glace, crème glacée | آيس كريم, بوظة, مثلجات | of:milk may:egg
vanilla ice cream | helado de vainilla | glace vanille, glace à la vanille | آيس كريم فانيليا | is:ice-cream of:vanilla
kulfi | kulfi | kulfi | كولفي | is:ice-cream may:nut
nut ice cream, butter pecan ice cream, Chunky Monkey, spumoni | helado de turrón | glace au praliné | آيس كريم بالمكسرات | is:ice-cream of:nut
chocolate ice cream | helado de chocolate | glace au chocolat | آيس كريم شوكولاتة | is:ice-cream of:chocolate
sorbet | sorbete | sorbet | سوربيه | may:fruit,egg
pudding, flan | flan, pudin | flan | بودينغ, مهلبية | may:milk,egg any:wheat
instant pudding, instant pudding mix, vanilla pudding, chocolate pudding, Angel Delight, vanilla pudding mix, chocolate pudding mix | pudin instantáneo | crème dessert, pouding | بودينغ سريع | is:pudding may:chocolate
Doritos, cheese puff, Cheetos, Wotsits, Twisties, Takis, Bugles, Funyuns, Cheezels | Doritos, gusanitos | Doritos | دوريتوس | of:corn may:cheese,wheat,soybean
sherbet | sorbete de leche | sorbet au lait | شربات مثلج | may:milk,egg,fruit,gelatine
butterscotch, butterscotch chip, butterscotch sauce, butterscotch morsel | butterscotch | butterscotch | باترسكوتش | of:sugar,butter may:soybean,barley
peanut butter chip, peanut butter morsel, PB chip | chispa de cacahuete | pépite de cacahuète | رقائق زبدة الفول السوداني | of:peanut may:milk,soybean
chocolate bar | chocolatina | barre chocolatée | لوح شوكولاتة | is:chocolate
chocolate button, Hershey's Kiss, Hershey's Kisses, Hershey Kiss, chocolate kiss, Hershey bar, Hershey's bar, Cadbury Flake, Flake bar, Twirl bar, Aero bar, Galaxy bar, Milka, Freddo, Cadbury Dairy Milk, Dairy Milk bar, Wispa, Minstrels, Jaffas, Raisinets | botón de chocolate, Milka | palet de chocolat, Milka | أزرار الشوكولاتة, جالكسي | is:chocolate may:milk,wheat
Snickers, Snickers bar | Snickers | Snickers | سنيكرز | of:milk-chocolate,peanut,caramel may:egg
Mars bar, Milky Way, Three Musketeers, Musketeers | barrita Mars, Milky Way | barre Mars, Milky Way | ميلكي واي, شوكولاتة مارس | of:milk-chocolate may:egg,barley
Twix | Twix | Twix | تويكس | of:milk-chocolate,flour,caramel
KitKat, Kit Kat | KitKat | KitKat | كيت كات | of:milk-chocolate,flour
Bounty bar, Mounds bar, Cherry Ripe | Bounty | Bounty | باونتي | of:chocolate,coconut,milk
Almond Joy | Almond Joy | Almond Joy | ألموند جوي | of:milk-chocolate,coconut,almond
Butterfinger, Baby Ruth, Mr Goodbar, Picnic bar, Oh Henry, Nutty Buddy, PayDay bar, Nutty Bar | Butterfinger | Butterfinger | باترفينغر | of:peanut,sugar,milk may:chocolate,wheat,egg
Heath bar, Skor, Daim, Almond Roca, toffee bits, Heath bits, Heath toffee | Daim | Daim | دايم | of:toffee,almond may:milk-chocolate
Toblerone | Toblerone | Toblerone | توبليرون | of:milk-chocolate,almond,honey,egg
Ferrero Rocher, Ferrero, Baci | Ferrero Rocher | Ferrero Rocher | فيريرو روشيه, فيريرو | of:milk-chocolate,hazelnut,flour
Raffaello | Raffaello | Raffaello | رافايلو | of:coconut,almond,milk,flour may:soybean
Kinder Bueno, Hanuta, Happy Hippo | Kinder Bueno | Kinder Bueno | كيندر بوينو | of:milk-chocolate,hazelnut,flour
Kinder chocolate, Kinder egg, Kinder bar, Kinder Surprise | Kinder | Kinder | كيندر | of:milk-chocolate may:hazelnut,wheat
chocolate lentil, MnM, Smarties, candy coated chocolate, M and M, M and Ms | Lacasitos | Smarties | سمارتيز, إم أند إمز | of:milk-chocolate may:peanut,wheat,carmine
chocolate peanut, chocolate covered peanut, Goobers | Conguitos | cacahuète enrobée | فول سوداني بالشوكولاتة | of:peanut,chocolate
Maltesers, Malteser, Whoppers, malt ball, malted milk ball | Maltesers | Maltesers | مالتيزرز | of:milk-chocolate,barley,wheat
Rolo, Milk Duds, Caramello, Caramilk, Curly Wurly | Rolo | Rolo | رولو | of:milk-chocolate,caramel
chocolate egg, Easter egg, Cadbury Mini Egg, Cadbury egg, Creme Egg | huevo de chocolate, huevo de Pascua | œuf en chocolat, œuf de Pâques | بيض الشوكولاتة | of:milk-chocolate may:egg,carmine
Crunchie, Violet Crumble, honeycomb toffee, cinder toffee, hokey pokey | caramelo de panal | tire-éponge | كرانشي | of:sugar may:milk-chocolate,gelatine
Crunch bar, Nestlé Crunch, Krackel | barrita Crunch | barre Crunch | شوكولاتة كرانش | of:milk-chocolate,rice,barley
chocolate mint, After Eight, Andes mint, peppermint patty, peppermint patties, Junior Mints, Peppermint Crisp, peppermint bark | After Eight | After Eight | أفتر إيت | of:chocolate,mint may:egg
chocolate truffle, Lindor, bonbon | trufa de chocolate, bombón | truffe au chocolat | ترافل الشوكولاتة | of:chocolate may:cream,nut,alcohol
assorted chocolates, box of chocolates, chocolate assortment | bombones surtidos | assortiment de chocolats | شوكولاتة مشكلة | of:chocolate may:nut,wheat,alcohol
candy melt, candy coating, melting wafer, compound chocolate, candy wafer, CandiQuik | cobertura de colores | pistole colorée | شوكولاتة تغليف | of:sugar may:milk,soybean
almond bark, vanilla almond bark | corteza de almendra | écorce aux amandes | ألواح التغليف | is:candy-melt may:almond
candy eye, candy eyeball, edible eye, sugar pearl, edible glitter, lustre dust, luster dust, nonpareils | perla de azúcar | perle de sucre | لؤلؤ السكر | is:sprinkles
hot fudge, fudge sauce, hot fudge sauce, fudge topping | salsa de fudge | sauce fudge | صوص فدج | of:chocolate,milk
sugared almond, Jordan almond, dragée | peladilla, almendra garrapiñada, garrapiñada | dragée, praline rose | ملبس | of:almond,sugar
peanut brittle, chikki | palanqueta, Mantecol | croquant aux cacahuètes | فولية | of:peanut,sugar may:butter
nut brittle, nougatine | guirlache, crocanti | nougatine | كروكان | of:nut,sugar may:butter,sesame
sesame snap, sesame brittle | barrita de sésamo | barre au sésame | سمسمية | of:sesame,sugar may:honey
marshmallow fluff, marshmallow creme, marshmallow cream, marshmallow topping | crema de malvavisco | crème de guimauve | كريمة المارشميلو | of:sugar,egg-white
cookie butter, Biscoff spread, speculoos spread, Lotus spread, Biscoff cookie butter, cookie spread, biscuit spread | crema de galleta, crema Lotus | pâte de spéculoos | زبدة اللوتس | of:speculoos
florentine biscuit, florentines, pecan sandies, pecan sandy, almond biscuit, almond cookie, polvorón | polvorón, almendrado | florentin, tuile aux amandes | فلورنتين | of:nut may:flour,butter,egg,lard
rice cracker, senbei | galleta de arroz | craquelin de riz | مقرمشات الأرز | of:rice may:soy-sauce,sesame
pita chip, bagel chip | chip de pita | chips de pita | رقائق الخبز | of:bread
plantain chip, banana chip | chifle, platanito | chips de banane | رقائق الموز | of:banana
popcorn kernel, popping corn, unpopped popcorn | maíz para palomitas, maíz palomero | maïs à éclater | ذرة الفشار | is:popcorn not:milk,dairy
trail mix, snack mix, Chex Mix, party mix, scroggin | cóctel de frutos secos | mélange montagnard, mélange étudiant | خليط المكسرات | may:nut,dried-fruit,chocolate,wheat,sesame
Bombay mix, chevda, chivda, namkeen, farsan, bhel, bhel puri, chakli, murukku, mathri, gathiya | mezcla Bombay | mélange Bombay | خلطة بومباي | of:chickpea may:nut,wheat,sesame,mustard-seed
sev, boondi, bhujia | sev | sev | سيف هندي | of:chickpea-flour
cereal bar, granola bar, muesli bar, protein bar, energy bar, Larabar, Clif bar, RXBAR, Nakd bar, energy bite, energy ball, bliss ball | barrita de cereales | barre de céréales, barre tendre | لوح الحبوب | may:granola,soybean,egg
Pop-Tart, toaster pastry | Pop-Tart | Pop-Tart | بوب تارت | of:flour may:gelatine,milk,soybean,egg
baklava, baklawa | baklava | baklava | بقلاوة | of:filo-pastry,nut may:butter,honey
sellou | sellou | sellou, sfouf | سلو | of:flour,almond,sesame may:butter,honey
barfi, burfi, peda, kalakand, laddu, ladoo | barfi | barfi | برفي, لدو | of:sugar may:milk,nut,wheat
kaju katli | kaju katli | kaju katli | كاجو كاتلي | of:cashew,sugar may:ghee
gulab jamun, rasgulla, rasmalai, jalebi | gulab jamun | gulab jamun | جلاب جامون | of:milk,sugar may:flour,nut
rocky road | rocky road | rocky road | روكي رود | of:chocolate,marshmallow may:nut,biscuit
frozen yogurt, frozen yoghurt, froyo | yogur helado | yaourt glacé | زبادي مثلج | of:yogurt
ice lolly, popsicle, ice pop, granita | polo helado, granizado | granité | مصاصة مثلجة | of:sugar may:fruit,milk
rice pudding, kheer | arroz con leche | riz au lait | أرز بالحليب | of:rice,milk may:egg,nut
mousse | mousse | mousse | موس | may:egg,cream,gelatine,chocolate
panna cotta | panna cotta | panna cotta | بانا كوتا | of:cream may:gelatine
tiramisu | tiramisu | tiramisu | تيراميسو | of:mascarpone,ladyfinger,coffee may:alcohol
calisson | calisson | calisson | كاليسون | of:almond,candied-fruit may:egg
corn nut, toasted corn snack | kikos, maíz tostado | maïs soufflé grillé | ذرة محمصة | of:corn
peanut puff, Bamba | gusanitos de cacahuete | Curly | بامبا | of:peanut,corn
nut chocolate, Turtles, Whatchamacallit, Quality Street, Fruit and Nut bar, Whole Nut, Topic bar, Nutrageous, Mozartkugel | chocolate con almendras, chocolate con avellanas | chocolat aux noisettes, chocolat aux amandes, mendiant | شوكولاتة بالمكسرات | of:nut,chocolate
Lion bar, Boost bar, Double Decker, Coffee Crisp, Chokito | barrita Lion | barre Lion | لايون | of:milk-chocolate may:wheat,peanut,egg
coconut ice cream, nice cream, banana nice cream, coconut milk ice cream | helado vegetal | glace végétale | آيس كريم جوز الهند | may:coconut,banana,milk,nut,soybean
s'more, s'mores, smore | s'more | s'more | سمورز | of:marshmallow,chocolate,digestive-biscuit
halwa, payasam, rabri, shrikhand, basundi | halwa | halwa | حلوى هندية | of:sugar may:milk,nut,wheat
basbousa, namoura, revani | basbousa | basbousa | بسبوسة, نمورة | of:semolina,sugar may:almond,yogurt,butter,egg
kunafa, knafeh, kunefe, qatayef | kunafa | kunafa | قطايف | of:flour may:cheese,nut,butter
crème brûlée, crème caramel, zabaglione, sabayon | crema catalana, tocino de cielo | crème brûlée, crème caramel, sabayon | كريم بروليه, كريم كراميل | of:egg,sugar may:cream
trifle, sundae | copa de helado | coupe glacée | ترايفل | may:cream,egg,wheat,gelatine,nut
lotus paste, lotus seed paste | pasta de loto | pâte de lotus | معجون بذور اللوتس | of:lotus-seed may:peanut,lard
`;

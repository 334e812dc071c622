export const VEGETABLES = `
vegetable, veg, veggie, crudités, mixed veg, sabzi, stir-fry mix, vegetable blend, vegetable medley, vegetable mix, veggie mix, veggie blend, California blend, Normandy blend, stir-fry blend, soup greens | verdura, hortaliza, vegetales, menestra | légume, crudités, macédoine | خضار, خضروات, خضراوات | any:celery
onion, yellow onion, white onion, brown onion, Spanish onion, sweet onion, Vidalia onion, pyaz, pyaaz, Vidalia, Walla Walla, kanda | cebolla | oignon, ognon | بصل | is:vegetable
red onion, purple onion | cebolla morada, cebolla roja | oignon rouge | بصل أحمر, بصلة حمراء | is:onion
pearl onion, baby onion, button onion, pickling onion, cocktail onion, cipollini | cebollita, cebolla perla | oignon grelot | بصل قاورما | is:onion
spring onion, scallion, green onion, salad onion, Welsh onion, negi | cebolleta, cebolla de verdeo, cebolla verde, cebolla larga, cebolla china, cebolla tierna, cebollín, cebolla cambray, cebolla de cambray, cebollita china, calçot | oignon nouveau, oignon vert, cébette, ciboule, échalote verte, oignon frais | بصل أخضر | is:onion
shallot, eschalot, banana shallot, eschallot, echalion, French shallot | chalota, chalote, echalote, escalonia | échalote, échalotte, échalote française, échalion | شالوت, كراث أندلسي | is:onion
garlic, garlic clove, lehsun, lahsun | ajo, ajito | ail | ثوم, توم | is:vegetable
black garlic | ajo negro | ail noir | ثوم أسود | is:garlic
wild garlic, ramp, ramson | ajo silvestre, ajo de oso | ail des ours | ثوم بري | is:garlic
green garlic, garlic scape | ajete, ajo tierno | aillet | ثوم أخضر | is:garlic
leek | puerro, poro, ajo porro | poireau | كراث, كرات أخضر | is:vegetable
ginger, ginger root, gingerroot, adrak | jengibre, kion | gingembre | زنجبيل, جنزبيل, سكنجبير | is:vegetable
galangal | galanga | galanga | خولنجان | is:vegetable
tomato, plum tomato, Roma tomato, beefsteak tomato, beef tomato, vine tomato, San Marzano tomato, tamatar, San Marzano, Campari tomato, truss tomato, Roma, steak tomato, egg tomato | tomate, jitomate, tomate pera, tomate de pera, tomate perita | tomate, tomate cœur de bœuf, tomate grappe | طماطم, بندورة, طماطة, مطيشة, قوطة | is:vegetable
cherry tomato, grape tomato, Sungold, baby plum tomato | tomate cherry, tomate cereza, tomatito | tomate cerise | طماطم كرزية, طماطم شيري, بندورة كرزية | is:tomato
canned tomato, tinned tomato | tomate en lata, tomate en conserva, tomate triturado | tomate en conserve, tomate en boîte, tomate concassée | طماطم معلبة | is:tomato
sun-dried tomato, sundried tomato, sun-blushed tomato, sunblush tomato, dried tomato | tomate seco, tomate deshidratado | tomate séchée, tomate confite | طماطم مجففة | is:tomato may:sulphite
tomatillo | tomatillo, miltomate | tomatille | توماتيو | is:vegetable
potato, spud, russet, Yukon Gold, Maris Piper, King Edward, aloo, tater, tattie, Desiree, Kipfler, Sebago, Idaho potato, Charlotte potato, Rooster potato, butter potato, butter gold potato | patata, papa | pomme de terre, patate, bintje, ratte, pdt, pomme de terre amandine, pommes noisettes, pomme noisette | بطاطس, بطاطا | is:vegetable
new potato, baby potato, salad potato, fingerling, Jersey Royal, creamer potato, chat potato | patata nueva, papa criolla, papita cambray | pomme de terre nouvelle, pomme de terre grenaille, grelot | بطاطس بيبي | is:potato
sweet potato, kumara, sweetpotato, shakarkandi | boniato, batata, camote | patate douce | بطاطا حلوة, بطاطس حلوة | is:vegetable
yam, nagaimo, suran | ñame | igname | يام | is:vegetable
ube, purple yam | ñame morado | igname violette | يام بنفسجي | is:yam
cassava, yuca, manioc | yuca, mandioca | manioc | كسافا | is:vegetable
taro, eddoe, arbi, dasheen, cocoyam, malanga, yautia | taro, malanga, yautía | taro | قلقاس | is:vegetable
carrot, gajar | zanahoria | carotte | جزر, خيزو | is:vegetable
parsnip | chirivía | panais | جزر أبيض | is:vegetable
turnip, shalgam | nabo | navet | لفت, شلغم | is:vegetable
swede, rutabaga, neep | colinabo | rutabaga | لفت سويدي | is:vegetable
beetroot, beet, Chioggia | remolacha, betabel, betarraga | betterave | شمندر, بنجر, شوندر | is:vegetable
radish, watermelon radish | rábano, rabanito | radis | فجل | is:vegetable
daikon, mooli | daikon | daïkon | دايكون, فجل أبيض | is:radish
horseradish | rábano picante | raifort | فجل حار | is:vegetable
celery, celery rib, celery stalk, celery stick, celery heart | apio | céleri, céleri branche | كرفس, كرافس | is:vegetable has:celery
celeriac, celery root | apionabo | céleri-rave | جذر الكرفس | is:vegetable of:celery
fennel, fennel bulb | hinojo | fenouil | شمر, شومر, بسباس | is:vegetable
kohlrabi | colirrábano | chou-rave | كرنب ساقي | is:vegetable
Jerusalem artichoke, sunchoke | tupinambo | topinambour | طرطوفة | is:vegetable
salsify | salsifí | salsifis | لحية التيس | is:vegetable
jicama | jícama | jicama | جيكاما | is:vegetable
lotus root | raíz de loto | racine de lotus | جذر اللوتس | is:vegetable
burdock, gobo | bardana | bardane | أرقطيون | is:vegetable
water chestnut, water chestnut flour, singhara atta | castaña de agua | châtaigne d'eau | كستناء الماء | is:vegetable
bamboo shoot, menma | brote de bambú | pousse de bambou | براعم الخيزران | is:vegetable
heart of palm, palm heart, Palmini, hearts of palm pasta, heart of palm noodle | palmito | cœur de palmier | قلب النخيل, جمار | is:vegetable
artichoke, globe artichoke | alcachofa, alcaucil | artichaut | خرشوف, أرضي شوكي | is:vegetable
cardoon | cardo | cardon | خرشوف بري | is:vegetable
asparagus | espárrago | asperge | هليون | is:vegetable
eggplant, aubergine, brinjal, baingan, egg plant, garden egg | berenjena | aubergine | باذنجان, بتنجان, بادنجان | is:vegetable
zucchini, courgette, summer squash, yellow squash, zucchini noodle, zoodle, courgetti, marrow squash, vegetable marrow, pattypan, patty pan squash, crookneck, zuke, zuchini, zucchinis, kousa, zucchini spaghetti, zucchini pasta, courgette spaghetti | calabacín, calabacita, zapallito, zucchini, calabacín redondo | courgette, pâtisson, zucchini | كوسا, كوسة | is:vegetable
squash, winter squash, gourd | zapallo, ayote | courge | قرع | is:vegetable
pumpkin, pumpkin purée, pie pumpkin, sugar pumpkin, kaddu, Kent pumpkin | calabaza, auyama | potiron, citrouille | يقطين, قرع عسلي | is:squash
butternut squash, butternut, butternut pumpkin | calabaza moscada, calabaza cacahuete, calabaza violín | courge butternut, butternut, doubeurre, courge musquée | قرع الجوز | is:squash
acorn squash | calabaza bellota | courge poivrée | قرع البلوط | is:squash
kabocha, kuri squash, Hokkaido pumpkin | kabocha | potimarron | قرع ياباني | is:squash
spaghetti squash | calabaza espagueti | courge spaghetti | قرع السباغيتي | is:squash
delicata, delicata squash, honeynut squash, Hubbard squash, buttercup squash, calabaza squash | calabaza delicata | courge delicata | قرع ديليكاتا | is:squash
chayote, choko, mirliton, christophene | chayote | chayote, christophine | شايوت | is:vegetable
bitter melon, bitter gourd, karela | melón amargo | margose | قرع مر | is:vegetable
cucumber, Kirby, cuke, kheera | pepino | concombre | خيار | is:vegetable
okra, bhindi, lady's finger okra, bamia | okra, quimbombó, quingombó | gombo | بامية | is:vegetable
bell pepper, peppers, sweet pepper, capsicum, shimla mirch, Romano pepper, cubanelle, bellpepper | pimiento, morrón, pimiento morrón, chile morrón, ají dulce, chile dulce | poivron | فلفل رومي, فلفل حلو, فلفل بارد, فلفل ألوان, فليفلة | is:vegetable
red pepper, red bell pepper, red capsicum, red sweet pepper, pimento, pimiento, tatashe | pimiento rojo | poivron rouge | فلفل رومي أحمر, فلفل أحمر حلو, فليفلة حمراء | is:bell-pepper
green pepper, green bell pepper, green capsicum | pimiento verde | poivron vert | فلفل أخضر, فليفلة خضراء | is:bell-pepper
yellow pepper, orange pepper, yellow bell pepper, orange bell pepper | pimiento amarillo | poivron jaune | فلفل أصفر, فليفلة صفراء | is:bell-pepper
piquillo pepper, piquillo, Peppadew | pimiento del piquillo, piquillo | piquillo | فلفل بيكيو | is:bell-pepper
chilli, chilli pepper, hot pepper, hot red pepper, hot green pepper, Fresno pepper, Fresno, hari mirch, mirchi, mirch, chilly, chillie, chilie, finger chilli, cherry pepper, Hatch chilli, Hatch, wax pepper, fish pepper | chile, guindilla, ají, pimiento picante, ají picante | piment, piment fort | فلفل حار, فلفل حريف, فلفل أخضر حار, فلفل أحمر حار, فليفلة حارة | is:vegetable
jalapeño, jalepeno, jalapeno pepper, halapeno | jalapeño, cuaresmeño | jalapeño | هالبينو, هالابينو | is:chilli
serrano chilli, serrano | chile serrano | piment serrano | فلفل سيرانو | is:chilli
habanero, Scotch bonnet, goat pepper | habanero | habanero, piment antillais | هابانيرو | is:chilli
poblano, Anaheim | poblano | poblano | بوبلانو | is:chilli
bird's eye chilli, bird chilli, bird eye chilli, Thai chilli | chile ojo de pájaro | piment oiseau | فلفل تايلندي | is:chilli
Padrón pepper, shishito | pimiento de Padrón | piment de Padrón | فلفل بادرون | is:chilli
pepperoncini, peperoncini, peperoncino, banana pepper | piparra | peperoncino | بيبرونشيني | is:chilli
ají amarillo, rocoto, ají limo | ají amarillo, rocoto, ají limo | ají amarillo | فلفل أماريو | is:chilli
ghost pepper, Carolina Reaper, bhut jolokia | chile fantasma | piment fantôme | فلفل الشبح | is:chilli
corn, sweetcorn, sweet corn, maize, corn on the cob, corncob, baby corn, makai, creamed corn, cream style corn, mealie | maíz, elote, choclo, mazorca, jojoto | maïs, blé d'Inde | ذرة | is:vegetable
pea, green pea, garden pea, petits pois, matar, mutter | guisante, arveja, chícharo | petit pois, pois | بازلاء, بسلة, بازيلا, جلبانة | is:vegetable
snow pea, mangetout, mange tout | tirabeque | pois gourmand, mange-tout | بازلاء الثلج | is:pea
sugar snap pea, snap pea, sugar snap, sugarsnap | guisante dulce | pois sucré | بازلاء سكرية | is:pea
green bean, French bean, string bean, runner bean, wax bean, long bean, snap bean, haricot vert, snake bean, yardlong bean, flat bean, Romano bean, cluster bean | judía verde, ejote, chaucha, vainita, poroto verde, bajoqueta, habichuela verde | haricot vert, haricot beurre, fève verte | فاصوليا خضراء, لوبيا خضراء | is:vegetable
bean sprout, beansprout, mung bean sprout | brote de soja | pousse de soja, germe de soja | براعم الفاصوليا | is:vegetable
alfalfa, alfalfa sprout | alfalfa | luzerne | برسيم | is:vegetable
sprout, microgreen, micro herb, micro green | germinado | graine germée | براعم | is:vegetable
pea shoot, pea tendril, pea sprout | brote de guisante | pousse de pois | براعم البازلاء | is:vegetable of:pea
cabbage, hispi, sweetheart cabbage, patta gobi | col, repollo | chou | ملفوف, كرنب, لهانة | is:vegetable
red cabbage, purple cabbage | lombarda, col lombarda, col morada | chou rouge | ملفوف أحمر, كرنب أحمر | is:cabbage
Savoy cabbage | col de Milán | chou de Milan, chou frisé | ملفوف سافوي | is:cabbage
napa cabbage, Chinese cabbage, Chinese leaf, wombok, napa, Chinese leaves | col china | chou chinois | ملفوف صيني | is:cabbage
coleslaw mix, slaw mix, broccoli slaw, cole slaw mix, coleslaw blend | mezcla de col | mélange à salade de chou | خليط الملفوف | is:cabbage may:carrot
bok choy, pak choi, bok choi, pak choy, choy sum, bokchoy, tatsoi, yu choy, buk choy | pak choi | pak-choï | بوك تشوي | is:vegetable
Brussels sprout, Brussel sprout | col de Bruselas | chou de Bruxelles | كرنب بروكسل, ملفوف بروكسل | is:vegetable
kale, cavolo nero, lacinato, dinosaur kale, kalette | kale, col rizada | chou kale, kale | كيل, كرنب أجعد | is:vegetable
collard greens, collard, spring greens | berza | chou cavalier | كرنب ورقي | is:vegetable
broccoli, calabrese | brócoli, brécol | brocoli | بروكلي, بروكولي | is:vegetable
broccolini, Tenderstem, gai lan | bimi | broccolini | بروكليني | is:broccoli
broccoli rabe, broccoli raab, rapini, turnip greens | grelo | brocoli-rave | أوراق اللفت | is:vegetable
cauliflower, cauliflower rice, gobi, phool gobi, cauli, riced cauliflower, cauli rice, cauliflower couscous | coliflor | chou-fleur | قرنبيط, قنبيط, زهرة | is:vegetable
romanesco | romanesco | romanesco, chou romanesco | رومانيسكو | is:cauliflower
spinach, palak, saag | espinaca | épinard | سبانخ | is:vegetable
chard, Swiss chard, rainbow chard, silverbeet | acelga | blette, bette | سلق | is:vegetable
mustard greens, mustard leaf, mizuna | hoja de mostaza | feuille de moutarde | أوراق الخردل | is:vegetable has:mustard
salad leaves, salad leaf, salad greens, salad mix, green salad, mixed salad, leaf salad, greens, mesclun, spring mix, salad blend, power greens | mezclum, ensalada verde | salade verte, salade, mesclun | خضار ورقية, سلطة خضراء | is:vegetable
lettuce, iceberg, butter lettuce, Bibb lettuce, Boston lettuce, butterhead, oak leaf lettuce, lollo rosso, butter leaf lettuce, butter leaf, lettuce wrap, lettuce cup | lechuga | laitue, batavia, feuille de chêne | خس | is:salad-leaves
romaine, cos, Little Gem, gem lettuce, Baby Gem | lechuga romana, cogollo | romaine, sucrine | خس روماني | is:lettuce
arugula, rocket, rucola, roquette | rúcula, arúgula, rúgula | roquette | جرجير, روكا | is:salad-leaves
watercress, cress | berro | cresson | جرجير الماء, رشاد | is:salad-leaves
lamb's lettuce, mâche, corn salad, lamb lettuce | canónigo | mâche | خس النعجة | is:salad-leaves
endive, chicory, Belgian endive, witloof, witlof | endibia, endivia | endive, chicon | أنديف | is:vegetable
escarole, frisée | escarola | scarole, frisée | هندباء مجعدة | is:salad-leaves
radicchio, Treviso, tardivo, puntarelle | radicchio, achicoria | trévise | راديكيو | is:salad-leaves
dandelion, dandelion greens | diente de león | pissenlit | هندباء | is:vegetable
purslane | verdolaga | pourpier | بقلة, رجلة | is:vegetable
sorrel, gongura | acedera | oseille | حميض | is:vegetable
nettle | ortiga | ortie | قراص | is:vegetable
molokhia, mulukhiyah, jute leaf | molokhia | corète | ملوخية | is:vegetable
mallow | malva | mauve | خبيزة | is:vegetable
vine leaf, grape leaf | hoja de parra | feuille de vigne | ورق عنب, ورق دوالي, أوراق العنب | is:vegetable
nopal, nopales, cactus | nopal, nopalito | nopal | ألواح الصبار | is:vegetable
samphire, sea bean | salicornia | salicorne | ساليكورنيا | is:vegetable
rhubarb | ruibarbo | rhubarbe | راوند | is:vegetable
mirepoix, soffritto, mirepoix mix | mirepoix | mirepoix | ميربوا | is:vegetable of:onion,carrot,celery
mushroom, shroom, duxelles | champiñón, seta, hongo | champignon | فطر, مشروم, عيش الغراب | is:vegetable
button mushroom, white mushroom, chestnut mushroom, cremini, crimini, baby bella, Swiss brown mushroom, closed cup mushroom | champiñón blanco, champiñón de París | champignon de Paris | فطر أبيض | is:mushroom
portobello, portabella, portobella, portobello steak, portobello mushroom steak | portobello | portobello | بورتوبيلو | is:mushroom
shiitake, shitake | shiitake | shiitaké | شيتاكي | is:mushroom
porcini, cep, cèpe | boletus | cèpe, bolet | بورشيني | is:mushroom
oyster mushroom, king oyster mushroom, king trumpet mushroom | seta de ostra, seta de cardo, gírgola | pleurote | فطر محاري, فطر المحار | is:mushroom
chanterelle, girolle | rebozuelo | girolle, chanterelle | شانتريل | is:mushroom
morel | colmenilla | morille | فطر الموريل | is:mushroom
enoki | enoki | énoki | إينوكي | is:mushroom
maitake, hen of the woods | maitake | maïtaké | مايتاكي | is:mushroom
shimeji, beech mushroom | shimeji | shimeji | شيميجي | is:mushroom
truffle | trufa | truffe | كمأة, فقع, ترفاس | is:mushroom
wood ear, wood ear mushroom, cloud ear, black fungus, kikurage | oreja de Judas | champignon noir | فطر أذن الخشب | is:mushroom
lion's mane, lion's mane mushroom, reishi, chaga | melena de león | hydne hérisson | فطر عرف الأسد | is:mushroom
matsutake, nameko, straw mushroom, hedgehog mushroom, black trumpet, lobster mushroom, chicken of the woods | níscalo, trompeta de la muerte | trompette de la mort, pied-de-mouton, mousseron | ماتسوتاكي | is:mushroom
huitlacoche, cuitlacoche | huitlacoche | huitlacoche | ويتلاكوتشي | is:mushroom of:corn
seaweed, dulse, hijiki, arame, laver, aonori, sea lettuce | alga, cochayuyo | algue | أعشاب بحرية, طحالب
nori | nori | nori | نوري | is:seaweed
kombu, kelp | kombu | kombu | كومبو | is:seaweed
wakame | wakame | wakamé | واكامي | is:seaweed
salad, kachumber | ensalada | salade composée | سلطة | any:vegetable
coleslaw, slaw, cole slaw | ensalada de col | coleslaw, salade de chou | كول سلو | of:cabbage may:mayonnaise,milk
mashed potato, potato mash, leftover mash | puré de patata, puré de papa | purée de pomme de terre | بطاطس بوريه | of:potato may:butter
French fries, fries, oven chips, hash brown, tater tot, hashbrown, potato gem, waffle fries, rösti, steak fries, tots, sweet potato fries, potato puff | patata frita, papa frita | frites | بطاطس مقلية, بطاطا مقلية | of:potato may:wheat
fried onion, crispy onion, French fried onion, fried shallot, crispy shallot, birista | cebolla frita, cebolla crujiente | oignon frit | بصل مقلي, بصل مقرمش | of:onion may:wheat
banana leaf | hoja de plátano | feuille de bananier | ورق الموز
onion ring | aro de cebolla | beignet d'oignon | حلقات البصل | is:onion may:batter
fiddlehead, fiddlehead fern | brote de helecho | crosse de fougère | براعم السرخس | is:vegetable
fingerroot, krachai, kencur | fingerroot | fingerroot | كراشاي | is:vegetable
parsley root | raíz de perejil | persil tubéreux | جذر البقدونس | is:vegetable
olluco, yacon, arracacha | olluco, arracacha, yacón | oca du Pérou, crosne | أوكا | is:vegetable
zucchini flower, courgette flower, squash blossom, zucchini blossom | flor de calabaza, flor de calabacín | fleur de courgette | زهر الكوسا | is:vegetable
bottle gourd, lauki, doodhi, dudhi, calabash, opo squash | calabaza de peregrino | calebasse | قرع القنينة | is:vegetable
ridge gourd, luffa, loofah, turai, snake gourd | lufa | luffa | لوف | is:vegetable
ivy gourd, tindora, tinda, parwal, pointed gourd, kundru | tindora | tindora | تندورا | is:vegetable
winter melon, ash gourd, wax gourd | calabaza china | courge cireuse | قرع شمعي | is:vegetable
moringa, moringa leaf, drumstick leaf, drumstick pod, malunggay | moringa | moringa | مورينغا | is:vegetable
water spinach, kangkong, morning glory, ong choy | espinaca de agua | liseron d'eau | سبانخ الماء | is:vegetable
callaloo, amaranth leaf, lambsquarters, quelites, bathua | quelite, bledo | brèdes | أوراق القطيفة | is:vegetable
bitter leaf, ugu, waterleaf, cassava leaf, ndolé | hoja de yuca | ndolé, feuille de manioc | أوراق الكسافا | is:vegetable
chrysanthemum greens, shungiku, tong ho | hoja de crisantemo | chrysanthème comestible | أوراق الأقحوان | is:vegetable
beet greens, beetroot leaf, beet top | hoja de remolacha | fane de betterave | أوراق الشمندر | is:vegetable of:beetroot
banana blossom, banana flower | flor de plátano | fleur de bananier | زهرة الموز | is:vegetable
vegetable noodle, veggie noodle, squash noodle, carrot noodle, cucumber noodle, veggie spiral | espirales de verdura | nouille de légume | نودلز الخضار | is:vegetable may:carrot,cucumber,squash
corn husk | hoja de maíz, hoja de tamal | feuille de maïs | قشر الذرة
aloe vera | aloe vera, sábila | aloe vera | ألوفيرا
potato salad | ensaladilla, ensaladilla rusa, ensalada de patata | salade de pommes de terre, salade piémontaise | سلطة بطاطس | of:potato may:mayonnaise,milk,celery,bacon,tuna
Caesar salad | ensalada César | salade César | سلطة سيزر | of:romaine,caesar-dressing may:crouton
Waldorf salad | ensalada Waldorf | salade Waldorf | سلطة والدورف | of:walnut,apple,celery may:mayonnaise,milk
Greek salad | ensalada griega | salade grecque | سلطة يونانية | of:feta,tomato,cucumber,olive
fattoush | fattoush | fattoush | فتوش | of:pita,tomato,cucumber
dolma, dolmades, stuffed vine leaf, stuffed grape leaf | dolma | dolma, feuille de vigne farcie | دولمة, يبرق | of:vine-leaf,rice may:meat,pine-nut
instant mashed potato, potato flake, instant potato | copos de patata | flocons de pomme de terre, purée Mousline | رقائق البطاطس المجففة | of:potato may:milk,sulphite
vegetable crisp, vegetable chip, veggie chip, kale chip, sweet potato chip, beet chip, veggie straw | chip de verdura | chips de légume | رقائق الخضار | of:vegetable
salad kit, Caesar kit, salad topper | ensalada preparada | salade en kit | سلطة جاهزة | may:salad-leaves,dressing,crouton,nut,bacon
`;

export const VEGETABLES = `
vegetable, veg, veggie, crudités | verdura, hortaliza, vegetales | légume, crudités | خضار, خضروات, خضراوات | any:celery
onion, yellow onion, white onion, brown onion, Spanish onion, sweet onion, Vidalia onion | cebolla | oignon, ognon | بصل | is:vegetable
red onion, purple onion | cebolla morada, cebolla roja | oignon rouge | بصل أحمر, بصلة حمراء | is:onion
pearl onion, baby onion, button onion, pickling onion, cocktail onion, cipollini | cebollita, cebolla perla | oignon grelot | بصل قاورما | is:onion
spring onion, scallion, green onion, salad onion | cebolleta, cebolla de verdeo, cebolla verde, cebolla larga, cebolla china, cebolla tierna, cebollín | oignon nouveau, oignon vert, cébette, ciboule | بصل أخضر | is:onion
shallot, eschalot, banana shallot | chalota, chalote, echalote, escalonia | échalote, échalotte | شالوت, كراث أندلسي | is:onion
garlic, garlic clove | ajo | ail | ثوم, توم | is:vegetable
black garlic | ajo negro | ail noir | ثوم أسود | is:garlic
wild garlic, ramp, ramson | ajo silvestre, ajo de oso | ail des ours | ثوم بري | is:garlic
green garlic, garlic scape | ajete, ajo tierno | aillet | ثوم أخضر | is:garlic
leek | puerro, poro, ajo porro | poireau | كراث, كرات أخضر | is:vegetable
ginger, ginger root, gingerroot | jengibre, kion | gingembre | زنجبيل, جنزبيل, سكنجبير | is:vegetable
galangal | galanga | galanga | خولنجان | is:vegetable
tomato, plum tomato, Roma tomato, beefsteak tomato, beef tomato, vine tomato, San Marzano tomato | tomate, jitomate, tomate pera, tomate de pera | tomate, tomate cœur de bœuf | طماطم, بندورة, طماطة, مطيشة, قوطة | is:vegetable
cherry tomato, grape tomato | tomate cherry, tomate cereza, tomatito | tomate cerise | طماطم كرزية, طماطم شيري, بندورة كرزية | is:tomato
canned tomato, tinned tomato | tomate en lata, tomate en conserva, tomate triturado | tomate en conserve, tomate en boîte, tomate concassée | طماطم معلبة | is:tomato
sun-dried tomato, sundried tomato, sun-blushed tomato, sunblush tomato, dried tomato | tomate seco, tomate deshidratado | tomate séchée, tomate confite | طماطم مجففة | is:tomato may:sulphite
tomatillo | tomatillo, miltomate | tomatille | توماتيو | is:vegetable
potato, spud, russet, Yukon Gold, Maris Piper, King Edward | patata, papa | pomme de terre, patate | بطاطس, بطاطا | is:vegetable
new potato, baby potato, salad potato, fingerling, Jersey Royal | patata nueva, papa criolla | pomme de terre nouvelle, pomme de terre grenaille | بطاطس بيبي | is:potato
sweet potato, kumara | boniato, batata, camote | patate douce | بطاطا حلوة, بطاطس حلوة | is:vegetable
yam | ñame | igname | يام | is:vegetable
cassava, yuca, manioc | yuca, mandioca | manioc | كسافا | is:vegetable
taro, eddoe | taro, malanga | taro | قلقاس | is:vegetable
carrot | zanahoria | carotte | جزر, خيزو | is:vegetable
parsnip | chirivía | panais | جزر أبيض | is:vegetable
turnip | nabo | navet | لفت, شلغم | is:vegetable
swede, rutabaga | colinabo | rutabaga | لفت سويدي | is:vegetable
beetroot, beet | remolacha, betabel, betarraga | betterave | شمندر, بنجر, شوندر | is:vegetable
radish | rábano, rabanito | radis | فجل | is:vegetable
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
water chestnut | castaña de agua | châtaigne d'eau | كستناء الماء | is:vegetable
bamboo shoot | brote de bambú | pousse de bambou | براعم الخيزران | is:vegetable
heart of palm, palm heart | palmito | cœur de palmier | قلب النخيل, جمار | is:vegetable
artichoke, globe artichoke | alcachofa, alcaucil | artichaut | خرشوف, أرضي شوكي | is:vegetable
cardoon | cardo | cardon | خرشوف بري | is:vegetable
asparagus | espárrago | asperge | هليون | is:vegetable
eggplant, aubergine, brinjal | berenjena | aubergine | باذنجان, بتنجان, بادنجان | is:vegetable
zucchini, courgette, summer squash, yellow squash, zucchini noodle, zoodle, courgetti | calabacín, calabacita, zapallito | courgette | كوسا, كوسة | is:vegetable
squash, winter squash, gourd | zapallo, ayote | courge | قرع | is:vegetable
pumpkin, pumpkin purée | calabaza, auyama | potiron, citrouille | يقطين, قرع عسلي | is:squash
butternut squash, butternut | calabaza moscada, calabaza cacahuete, calabaza violín | courge butternut, butternut, doubeurre | قرع الجوز | is:squash
acorn squash | calabaza bellota | courge poivrée | قرع البلوط | is:squash
kabocha, kuri squash, Hokkaido pumpkin | kabocha | potimarron | قرع ياباني | is:squash
spaghetti squash | calabaza espagueti | courge spaghetti | قرع السباغيتي | is:squash
chayote | chayote | chayote, christophine | شايوت | is:vegetable
bitter melon, bitter gourd, karela | melón amargo | margose | قرع مر | is:vegetable
cucumber, Kirby | pepino | concombre | خيار | is:vegetable
okra, bhindi | okra, quimbombó | gombo | بامية | is:vegetable
bell pepper, peppers, sweet pepper, capsicum | pimiento, morrón, pimiento morrón, chile morrón | poivron | فلفل رومي, فلفل حلو, فلفل بارد, فلفل ألوان, فليفلة | is:vegetable
red pepper, red bell pepper, red capsicum, red sweet pepper, pimento, pimiento | pimiento rojo | poivron rouge | فلفل رومي أحمر, فلفل أحمر حلو, فليفلة حمراء | is:bell-pepper
green pepper, green bell pepper, green capsicum | pimiento verde | poivron vert | فلفل أخضر, فليفلة خضراء | is:bell-pepper
yellow pepper, orange pepper, yellow bell pepper, orange bell pepper | pimiento amarillo | poivron jaune | فلفل أصفر, فليفلة صفراء | is:bell-pepper
piquillo pepper, piquillo, Peppadew | pimiento del piquillo, piquillo | piquillo | فلفل بيكيو | is:bell-pepper
chilli, chilli pepper, hot pepper, hot red pepper, hot green pepper, Fresno pepper, Fresno | chile, guindilla, ají, pimiento picante | piment | فلفل حار, فلفل حريف, فلفل أخضر حار, فلفل أحمر حار, فليفلة حارة | is:vegetable
jalapeño | jalapeño | jalapeño | هالبينو, هالابينو | is:chilli
serrano chilli, serrano | chile serrano | piment serrano | فلفل سيرانو | is:chilli
habanero, Scotch bonnet | habanero | habanero, piment antillais | هابانيرو | is:chilli
poblano, Anaheim | poblano | poblano | بوبلانو | is:chilli
bird's eye chilli, bird chilli, bird eye chilli, Thai chilli | chile ojo de pájaro | piment oiseau | فلفل تايلندي | is:chilli
Padrón pepper, shishito | pimiento de Padrón | piment de Padrón | فلفل بادرون | is:chilli
pepperoncini, peperoncini, peperoncino, banana pepper | piparra | peperoncino | بيبرونشيني | is:chilli
corn, sweetcorn, sweet corn, maize, corn on the cob, corncob | maíz, elote, choclo, mazorca | maïs | ذرة | is:vegetable
pea, green pea, garden pea, petits pois | guisante, arveja, chícharo | petit pois, pois | بازلاء, بسلة, بازيلا, جلبانة | is:vegetable
snow pea, mangetout, mange tout | tirabeque | pois gourmand, mange-tout | بازلاء الثلج | is:pea
sugar snap pea, snap pea, sugar snap, sugarsnap | guisante dulce | pois sucré | بازلاء سكرية | is:pea
green bean, French bean, string bean, runner bean, wax bean, long bean, snap bean, haricot vert | judía verde, ejote, chaucha, vainita, poroto verde | haricot vert, haricot beurre | فاصوليا خضراء, لوبيا خضراء | is:vegetable
bean sprout, beansprout, mung bean sprout | brote de soja | pousse de soja, germe de soja | براعم الفاصوليا | is:vegetable
alfalfa, alfalfa sprout | alfalfa | luzerne | برسيم | is:vegetable
sprout, microgreen, micro herb, micro green | germinado | graine germée | براعم | is:vegetable
pea shoot, pea tendril, pea sprout | brote de guisante | pousse de pois | براعم البازلاء | is:vegetable of:pea
cabbage | col, repollo | chou | ملفوف, كرنب, لهانة | is:vegetable
red cabbage, purple cabbage | lombarda, col lombarda, col morada | chou rouge | ملفوف أحمر, كرنب أحمر | is:cabbage
Savoy cabbage | col de Milán | chou de Milan, chou frisé | ملفوف سافوي | is:cabbage
napa cabbage, Chinese cabbage, Chinese leaf | col china | chou chinois | ملفوف صيني | is:cabbage
bok choy, pak choi, bok choi, pak choy, choy sum | pak choi | pak-choï | بوك تشوي | is:vegetable
Brussels sprout, Brussel sprout | col de Bruselas | chou de Bruxelles | كرنب بروكسل, ملفوف بروكسل | is:vegetable
kale, cavolo nero, lacinato | kale, col rizada | chou kale, kale | كيل, كرنب أجعد | is:vegetable
collard greens, collard, spring greens | berza | chou cavalier | كرنب ورقي | is:vegetable
broccoli, calabrese | brócoli, brécol | brocoli | بروكلي, بروكولي | is:vegetable
broccolini, Tenderstem, gai lan | bimi | broccolini | بروكليني | is:broccoli
broccoli rabe, broccoli raab, rapini, turnip greens | grelo | brocoli-rave | أوراق اللفت | is:vegetable
cauliflower, cauliflower rice | coliflor | chou-fleur | قرنبيط, قنبيط, زهرة | is:vegetable
romanesco | romanesco | romanesco, chou romanesco | رومانيسكو | is:cauliflower
spinach | espinaca | épinard | سبانخ | is:vegetable
chard, Swiss chard, rainbow chard, silverbeet | acelga | blette, bette | سلق | is:vegetable
mustard greens, mustard leaf, mizuna | hoja de mostaza | feuille de moutarde | أوراق الخردل | is:vegetable has:mustard
salad leaves, salad leaf, salad greens, salad mix, green salad, mixed salad, leaf salad, greens, mesclun, spring mix | mezclum, ensalada verde | salade verte, salade, mesclun | خضار ورقية, سلطة خضراء | is:vegetable
lettuce, iceberg, butter lettuce, Bibb lettuce, Boston lettuce | lechuga | laitue, batavia | خس | is:salad-leaves
romaine, cos, Little Gem, gem lettuce, Baby Gem | lechuga romana, cogollo | romaine, sucrine | خس روماني | is:lettuce
arugula, rocket | rúcula | roquette | جرجير, روكا | is:salad-leaves
watercress, cress | berro | cresson | جرجير الماء, رشاد | is:salad-leaves
lamb's lettuce, mâche, corn salad | canónigo | mâche | خس النعجة | is:salad-leaves
endive, chicory, Belgian endive | endibia, endivia | endive, chicon | أنديف | is:vegetable
escarole, frisée | escarola | scarole, frisée | هندباء مجعدة | is:salad-leaves
radicchio, Treviso | radicchio, achicoria | trévise | راديكيو | is:salad-leaves
dandelion, dandelion greens | diente de león | pissenlit | هندباء | is:vegetable
purslane | verdolaga | pourpier | بقلة, رجلة | is:vegetable
sorrel | acedera | oseille | حميض | is:vegetable
nettle | ortiga | ortie | قراص | is:vegetable
molokhia, mulukhiyah, jute leaf | molokhia | corète | ملوخية | is:vegetable
mallow | malva | mauve | خبيزة | is:vegetable
vine leaf, grape leaf | hoja de parra | feuille de vigne | ورق عنب, ورق دوالي, أوراق العنب | is:vegetable
nopal, nopales, cactus | nopal | nopal | ألواح الصبار | is:vegetable
samphire, sea bean | salicornia | salicorne | ساليكورنيا | is:vegetable
rhubarb | ruibarbo | rhubarbe | راوند | is:vegetable
mirepoix, soffritto | mirepoix | mirepoix | ميربوا | is:vegetable of:onion,carrot,celery
mushroom | seta, hongo | champignon | فطر, مشروم, عيش الغراب | is:vegetable
button mushroom, white mushroom, chestnut mushroom, cremini, crimini | champiñón | champignon de Paris | فطر أبيض | is:mushroom
portobello, portabella, portobella | portobello | portobello | بورتوبيلو | is:mushroom
shiitake, shitake | shiitake | shiitaké | شيتاكي | is:mushroom
porcini, cep, cèpe | boletus | cèpe, bolet | بورشيني | is:mushroom
oyster mushroom, king oyster mushroom, king trumpet mushroom | seta de ostra, seta de cardo, gírgola | pleurote | فطر محاري, فطر المحار | is:mushroom
chanterelle, girolle | rebozuelo | girolle, chanterelle | شانتريل | is:mushroom
morel | colmenilla | morille | فطر الموريل | is:mushroom
enoki | enoki | énoki | إينوكي | is:mushroom
maitake, hen of the woods | maitake | maïtaké | مايتاكي | is:mushroom
shimeji, beech mushroom | shimeji | shimeji | شيميجي | is:mushroom
truffle | trufa | truffe | كمأة, فقع, ترفاس | is:mushroom
seaweed, dulse, hijiki | alga | algue | أعشاب بحرية, طحالب
nori | nori | nori | نوري | is:seaweed
kombu, kelp | kombu | kombu | كومبو | is:seaweed
wakame | wakame | wakamé | واكامي | is:seaweed
salad | ensalada | salade composée | سلطة | any:vegetable
coleslaw, slaw | ensalada de col | coleslaw | كول سلو | of:cabbage may:mayonnaise,milk
mashed potato, mash | puré de patata, puré de papa | purée de pomme de terre | بطاطس بوريه | of:potato may:butter
French fries, fries, oven chips, hash brown, tater tot | patata frita, papa frita | frites | بطاطس مقلية, بطاطا مقلية | of:potato may:wheat
fried onion, crispy onion, French fried onion, fried shallot, crispy shallot | cebolla frita, cebolla crujiente | oignon frit | بصل مقلي, بصل مقرمش | of:onion may:wheat
banana leaf | hoja de plátano | feuille de bananier | ورق الموز
onion ring | aro de cebolla | beignet d'oignon | حلقات البصل | is:onion may:batter
fiddlehead, fiddlehead fern | brote de helecho | crosse de fougère | براعم السرخس | is:vegetable
`;

export const FRUIT = `
fruit, smoothie mix | fruta | fruit | فاكهة, فواكه
apple, Granny Smith, Bramley, Golden Delicious, Honeycrisp, Braeburn, Pink Lady, McIntosh, Jonagold, Cox apple, pippin, Cortland, crab apple, crabapple, honey crisp apple, apple chip | manzana | pomme, reinette | تفاح | is:fruit
pear, Bosc, Bartlett, Anjou, Comice, nashi, Asian pear | pera | poire | كمثرى, إجاص, إنجاص | is:fruit
quince | membrillo | coing | سفرجل | is:fruit
citrus | cítrico | agrume | حمضيات | is:fruit
lemon, Meyer lemon, nimbu | limón | citron | ليمون, ليمون حامض | is:citrus
lemon juice, Jif lemon, ReaLemon | zumo de limón, jugo de limón | jus de citron | عصير ليمون, عصير حامض | is:lemon
lemon zest, lemon peel, lemon rind | ralladura de limón, piel de limón, cáscara de limón | zeste de citron | قشر ليمون, بشر ليمون, برش ليمون | is:lemon
preserved lemon | limón en conserva | citron confit | ليمون مخلل, ليمون معصفر, حامض مصير | is:fruit of:lemon
lime, key lime, kaffir lime, makrut lime, finger lime | lima, limón verde, limón sutil | citron vert, lime, limette | ليمون أخضر, لايم | is:citrus
lime juice | zumo de lima, jugo de lima | jus de citron vert, jus de lime | عصير ليمون أخضر | is:lime
lime zest, lime peel, lime rind | ralladura de lima | zeste de citron vert | قشر ليمون أخضر | is:lime
orange, navel orange, Seville orange, Cara Cara, Valencia orange | naranja | orange | برتقال | is:citrus
orange juice, OJ, orange juice concentrate | zumo de naranja, jugo de naranja | jus d'orange | عصير برتقال | is:orange
orange zest, orange peel, orange rind | ralladura de naranja, piel de naranja, cáscara de naranja | zeste d'orange, écorce d'orange | قشر برتقال, بشر برتقال, برش برتقال | is:orange
blood orange | naranja sanguina | orange sanguine | برتقال أحمر, برتقال دموي | is:orange
mandarin, mandarin orange, tangerine, clementine, satsuma, tangelo | mandarina, clementina | mandarine, clémentine | يوسفي, مندرين, كلمنتينا | is:citrus
grapefruit | pomelo, toronja | pamplemousse | جريب فروت, ليمون هندي | is:citrus
pomelo | pomelo chino | pomélo | بوملي | is:citrus
kumquat | kumquat, quinoto | kumquat | كمكوات | is:citrus
yuzu | yuzu | yuzu | يوزو | is:citrus
citron | cidra | cédrat | أترج | is:citrus
bergamot | bergamota | bergamote | برغموت | is:citrus
calamansi, calamondin, kalamansi | calamansi | calamansi | كالامانسي | is:citrus
berry, berry mix, berry medley, berry blend | baya, fruto rojo, fruto del bosque | baie, fruit rouge, fruit des bois | توت | is:fruit
strawberry | fresa, frutilla, fresón | fraise | فراولة, فريز | is:berry
raspberry | frambuesa | framboise | توت العليق, توت أحمر | is:berry
blueberry, bilberry, huckleberry | arándano | myrtille, bleuet | توت أزرق, بلوبيري | is:berry
blackberry | mora, zarzamora | mûre | توت أسود | is:berry
cranberry | arándano rojo | canneberge, cranberry, atoca | توت بري, كرانبيري | is:berry
redcurrant, red currant | grosella | groseille | كشمش أحمر | is:berry
blackcurrant, black currant | grosella negra | cassis | كشمش أسود | is:berry
gooseberry | grosella espinosa | groseille à maquereau | عنب الثعلب | is:berry
lingonberry | arándano encarnado | airelle | عنب الثور | is:berry
elderberry | baya de saúco | baie de sureau | توت البيلسان | is:berry
mulberry | mora de morera | mûre blanche | توت شامي | is:berry
goji berry, goji | goji | goji | غوجي | is:berry
açaí | açaí | açaï | أساي | is:berry
barberry, zereshk | agracejo | épine-vinette | زرشك, برباريس | is:berry
boysenberry, loganberry, marionberry, tayberry | mora de Boysen | mûre de Boysen | توت بويزن | is:berry
cloudberry | mora de los pantanos | chicouté | توت السحاب | is:berry
sea buckthorn, aronia, chokeberry, saskatoon berry, haskap | espino amarillo | argousier, camerise | نبق البحر | is:berry
white currant, whitecurrant | grosella blanca | groseille blanche | كشمش أبيض | is:berry
grape | uva | raisin | عنب | is:fruit
cherry, Bing cherry | cereza, picota | cerise | كرز | is:fruit
sour cherry, morello | guinda | griotte | كرز حامض, وشنة | is:cherry
glacé cherry, maraschino cherry, candied cherry, cocktail cherry, amarena, Luxardo cherry | cereza confitada | cerise confite, bigarreau confit | كرز مسكر | is:fruit of:cherry may:sulphite
peach | melocotón, durazno | pêche | خوخ, دراق | is:fruit
nectarine | nectarina | nectarine, brugnon | نكتارين | is:fruit
apricot | albaricoque, damasco, chabacano | abricot | مشمش | is:fruit
plum, damson, greengage, pluot, blood plum | ciruela | prune, mirabelle, quetsche, reine-claude | برقوق | is:fruit
fig | higo, breva | figue | تين | is:fruit
pomegranate, pomegranate seed, pomegranate aril | granada | grenade | رمان | is:fruit
persimmon | caqui | kaki | كاكا, كاكي | is:fruit
loquat | níspero | nèfle | أكي دنيا, بشملة | is:fruit
banana | plátano, banana, banano, guineo, cambur | banane | موز | is:fruit
plantain, tostones | plátano macho, plátano verde, tostón, patacón | banane plantain, plantain | موز الجنة | is:fruit
pineapple | piña, ananá | ananas | أناناس | is:fruit
mango, Alphonso, Ataulfo, aamras | mango | mangue | مانجو, مانجا, مانغو | is:fruit
papaya, pawpaw | papaya, lechosa | papaye | بابايا | is:fruit
passion fruit, passionfruit, lilikoi, granadilla | maracuyá, fruta de la pasión, parchita, chinola | fruit de la passion | باشن فروت | is:fruit
guava | guayaba | goyave | جوافة | is:fruit
kiwi, kiwifruit | kiwi | kiwi | كيوي | is:fruit
lychee, litchi | lichi | litchi | ليتشي | is:fruit
dragon fruit, pitaya | pitahaya | fruit du dragon | فاكهة التنين | is:fruit
jackfruit | yaca | jacquier | جاك فروت | is:fruit
star fruit, carambola | carambola | carambole | فاكهة النجمة | is:fruit
cherimoya, custard apple, soursop | chirimoya, guanábana | corossol | فاكهة القشطة | is:fruit
prickly pear | higo chumbo | figue de Barbarie | تين شوكي | is:fruit
physalis, cape gooseberry, ground cherry, goldenberry | uchuva, aguaymanto | physalis, cerise de terre | حرنكش | is:fruit
melon, melon ball | melón | melon | شمام, بطيخ أصفر | is:fruit
cantaloupe, rockmelon, muskmelon, cantelope | cantalupo | cantaloup | كنتالوب | is:melon
honeydew | melón verde | melon miel | كوز العسل | is:melon
watermelon | sandía | pastèque | بطيخ, حبحب, دلاح | is:fruit
avocado, Hass, avo | aguacate, palta | avocat | أفوكادو | is:fruit
coconut, cocoa-nut, cocoanut, nariyal | coco | noix de coco, coco | جوز الهند | is:fruit
tamarind, tamarind paste, tamarind concentrate, imli | tamarindo, pasta de tamarindo | tamarin, pâte de tamarin | تمر هندي | is:fruit
date, Medjool, date paste, Deglet Noor, khajur, Medjoul | dátil, pasta de dátil | datte, pâte de datte | تمر, تمور, بلح, رطب, عجوة, معجون تمر, عجينة تمر | is:fruit
dried fruit, dried fruit mix | fruta deshidratada, fruta seca | fruit séché | فواكه مجففة | is:fruit may:sulphite
raisin, sultana, golden raisin, kishmish | pasa, uva pasa, pasa de uva, pasita | raisin sec | زبيب | is:dried-fruit of:grape
currant | pasa de Corinto | raisin de Corinthe | كشمش | is:dried-fruit of:grape
prune | ciruela pasa, ciruela seca | pruneau | قراصيا, برقوق مجفف | is:dried-fruit of:plum
dried apricot | orejón | abricot sec | مشمش مجفف, قمر الدين | is:dried-fruit,apricot
dried fig | higo seco | figue sèche, figue séchée | تين مجفف | is:dried-fruit,fig
dried cranberry, craisin | arándano seco, arándano deshidratado | canneberge séchée | توت بري مجفف | is:dried-fruit,cranberry
candied fruit, candied peel, mixed peel, candied orange peel, candied lemon peel, candied citrus peel, tutti frutti, glacé fruit | fruta confitada, fruta escarchada | fruit confit | فواكه مسكرة | is:fruit may:sulphite,citrus
applesauce, apple sauce, apple purée, apple butter | compota de manzana, puré de manzana | compote de pomme | هريس التفاح | is:fruit of:apple
compote, coulis | compota | compote | كومبوت | is:fruit any:fruit
rosehip, rose hip | escaramujo | cynorhodon | ثمر الورد | is:fruit
sloe | endrina | prunelle | برقوق السياج | is:fruit
amla, Indian gooseberry | amla | amla | أملج | is:fruit
jujube, red date | azufaifa | jujube | عناب | is:fruit
longan, rambutan | longan, rambután | longane, ramboutan | رامبوتان | is:fruit
mangosteen | mangostán | mangoustan | مانغوستين | is:fruit
durian | durián | durian | دوريان | is:fruit
breadfruit | fruta del pan | fruit à pain | فاكهة الخبز | is:fruit
ackee | ackee | aki | آكي | is:fruit
feijoa | feijoa | feijoa | فيجوا | is:fruit
tamarillo | tomate de árbol | tamarillo | تاماريلو | is:fruit
sapodilla, chikoo, mamey, sapote | zapote, mamey | sapotille | سابوتا | is:fruit
naranjilla, lulo | naranjilla | naranjilla | لولو | is:fruit
medlar | níspero europeo | nèfle commune | مشملة | is:fruit
fruit cocktail, fruit salad | macedonia de frutas, cóctel de frutas | salade de fruits | سلطة فواكه | is:fruit any:fruit
dry fruits, fruit and nut | mezcla de frutas y frutos secos | mélange de fruits secs | ياميش | may:nut,raisin
fruit butter, pumpkin butter, pear butter, plum butter, lekvar | cabello de ángel | beurre de fruit | زبدة الفاكهة | of:sugar may:pumpkin any:fruit
`;

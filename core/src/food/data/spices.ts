export const SPICES = `
salt, sea salt, kosher salt, table salt, rock salt, namak, pickling salt, canning salt, Celtic salt, sel gris, sendha namak, ice cream salt | sal, sal gorda | sel, gros sel | ملح | staple
flaky salt, flaky sea salt, fleur de sel, Maldon | flor de sal, sal en escamas | fleur de sel | رقائق الملح | is:salt staple
smoked salt | sal ahumada | sel fumé | ملح مدخن | is:salt
black salt, kala namak | sal negra | sel noir | ملح أسود
curing salt, Prague powder, saltpetre | sal de cura | sel nitrité | ملح البارود
celery salt | sal de apio | sel de céleri | ملح الكرفس | of:salt,celery
garlic salt | sal de ajo | sel à l'ail | ملح الثوم | of:salt,garlic
MSG, monosodium glutamate, Ajinomoto, Accent seasoning, Aromat | glutamato, glutamato monosódico | glutamate | غلوتامات
liquid smoke | humo líquido | fumée liquide | دخان سائل
spice | especia | épice | بهارات, توابل, بهار, بزار
seasoning, seasoning blend, seasoning rub, spice mix, spice blend, spice rub, rub, seasoned salt, seasoning salt, season salt | sazonador, condimento, sazón, mezcla de especias | assaisonnement, mélange d'épices | خلطة بهارات, خلطة توابل | any:celery,mustard-seed,onion,garlic
seasoning mix, seasoning packet, seasoning sachet, flavor packet, flavour sachet, sauce mix, spaghetti sauce mix, sloppy joe mix, gumbo mix | sobre de sazonador | sachet d'assaisonnement | كيس توابل | is:seasoning any:seasoning,wheat,milk,soybean,chicken
ranch seasoning, ranch mix, ranch dressing mix, ranch seasoning mix, ranch powder, ranch dip mix, ranch salad dressing mix | sazonador ranch | assaisonnement ranch | بهارات رانش | is:seasoning of:buttermilk,garlic,onion may:soybean
barbecue rub, BBQ rub, BBQ seasoning, barbecue seasoning, dry rub, steak rub, pork rub, chicken rub, rib rub, Montreal seasoning, Kinder's The Blend, Kinder's seasoning, Kinder's rub | sazonador para barbacoa | épices à barbecue, épices à steak | بهارات الشواء | is:seasoning may:paprika,garlic,onion,mustard-seed,celery
adobo seasoning, Sazón, sazon Goya, all-purpose seasoning, Mrs Dash, Lawry's, Herbamare, Greek seasoning, Cavender's | adobo en polvo, sazón completa | assaisonnement tout usage | بهارات متعددة الاستخدام | is:seasoning may:garlic,onion,celery
black pepper, pepper, peppercorn, black peppercorn, Tellicherry, kali mirch, blackpepper | pimienta, pimienta negra | poivre, poivre noir, poivre du moulin, mignonnette | فلفل أسود, فلفل, إبزار | is:spice staple
white pepper, white peppercorn | pimienta blanca | poivre blanc | فلفل أبيض | is:spice
green peppercorn | pimienta verde | poivre vert | حب فلفل أخضر | is:spice
pink peppercorn, pink pepper | pimienta rosa | baie rose, poivre rose | فلفل وردي | is:spice
Sichuan pepper, Sichuan peppercorn, Szechuan pepper, Szechuan peppercorn, Szechwan pepper, Szechwan peppercorn, sansho | pimienta de Sichuan | poivre de Sichuan, poivre du Sichuan | فلفل سيشوان | is:spice
allspice, allspice berry | pimienta de Jamaica, pimienta gorda | piment de la Jamaïque | بهار حلو, فلفل إفرنجي | is:spice
paprika | pimentón, páprika, pimentón dulce, paprika | paprika, piment doux | بابريكا, تحميرة | is:spice
smoked paprika, pimentón | pimentón ahumado, pimentón de la Vera | paprika fumé | بابريكا مدخنة | is:paprika
chilli powder, ground chilli, lal mirch, mirchi powder, deggi mirch, degi mirch, red chilli powder, Kashmiri chilli powder, merkén | chile en polvo, chile molido, ají en polvo, ají molido, merkén | piment en poudre, piment moulu | شطة, فلفل أحمر, فلفل أحمر مطحون | is:spice of:chilli
cayenne, cayenne pepper, ground red pepper | cayena, pimienta de cayena, pimienta cayena | piment de Cayenne, poivre de Cayenne, cayenne | فلفل كايين, كايين | is:chilli-powder
chilli flakes, chilli flake, pepper flake, red pepper flake, hot pepper flake, hot red pepper flake, chilli pepper flake, crushed red pepper, chilli crushed, red chilli flake, crushed chilli, crushed red pepper flake | copos de chile, hojuelas de chile, ají triturado, chile triturado | flocons de piment | رقائق الفلفل الحار, شطة مجروشة | is:spice of:chilli
Aleppo pepper, pul biber, Urfa biber, Urfa pepper, Marash pepper, Maras pepper, isot | pimienta de Alepo | piment d'Alep | فلفل حلبي | is:chilli-flakes
gochugaru | gochugaru | gochugaru | غوتشوغارو | is:chilli-flakes
Espelette pepper, Espelette | pimiento de Espelette | piment d'Espelette | فلفل إسبليت | is:chilli-powder
chipotle, morita | chipotle | chipotle | شيبوتلي | is:chilli
ancho, pasilla | chile ancho, pasilla | piment ancho | فلفل أنشو | is:chilli
guajillo, chile de árbol, árbol | guajillo, chile de árbol | guajillo | غواخيو | is:chilli
cascabel, mulato, chiltepin, pequín, piquin, puya chilli, New Mexico chilli, ají panca | chile cascabel, chile mulato, chile piquín, chiltepín, ají panca | piment cascabel | فلفل كاسكابيل | is:chilli
ñora | ñora, pimiento choricero, carne de pimiento choricero | ñora | فلفل نيورا | is:spice of:bell-pepper
cumin, jeera, zeera, jira, shahi jeera | comino | cumin | كمون | is:spice
coriander seed, ground coriander, coriander powder, dhania powder, dhaniya powder, dhana | semilla de cilantro, cilantro molido, coriandro | graine de coriandre, coriandre moulue, coriandre en poudre | كزبرة يابسة, كزبرة جافة, كزبرة ناشفة, كزبرة مطحونة, بذور الكزبرة | is:spice
fennel seed, ground fennel, fennel pollen, saunf | semilla de hinojo | graine de fenouil | بذور الشمر | is:spice
caraway | alcaravea | carvi | كراوية | is:spice
mustard seed, rai, sarson | semilla de mostaza, grano de mostaza | graine de moutarde | بذور الخردل, حب الخردل | is:spice has:mustard
mustard powder, dry mustard, ground mustard, dried mustard, powdered mustard | mostaza en polvo | moutarde en poudre | مسحوق الخردل | is:spice of:mustard-seed
celery seed | semilla de apio | graine de céleri | بذور الكرفس | is:spice of:celery
nigella, kalonji, black onion seed, black cumin, onion seed | neguilla, comino negro | nigelle | حبة البركة, حبة سوداء, قزحة, سانوج | is:spice
fenugreek, methi, kasuri methi, kasoori methi, kasturi methi, methi dana | fenogreco, alholva | fenugrec | حلبة | is:spice
ajwain, carom, carom seed, omam | ajowan | ajowan | نانخة | is:spice
anise, aniseed, anise seed | anís, matalahúva | anis | يانسون, ينسون | is:spice
star anise, chakra phool | anís estrellado | badiane, anis étoilé | يانسون نجمي, نجمة يانسون | is:spice
cardamom, cardamon, elaichi, elachi | cardamomo | cardamome | هيل, هال, حبهان | is:spice
cinnamon, cassia, dalchini, cinamon, cinammon, canela, cassia bark, cinnamon bark | canela | cannelle, canelle | قرفة, دارسين | is:spice
clove, laung, lavang | clavo, clavo de olor | clou de girofle, girofle | قرنفل, كبش قرنفل | is:spice
nutmeg, jaiphal | nuez moscada | noix de muscade, muscade, noix muscade | جوزة الطيب, جوز الطيب | is:spice
mace, javitri | macis | macis | قشرة جوزة الطيب | is:spice
turmeric, haldi, tumeric | cúrcuma | curcuma | كركم, خرقوم | is:spice
saffron, kesar | azafrán | safran | زعفران | is:spice
safflower | cártamo | carthame | عصفر | is:spice
sumac, sumach | zumaque | sumac | سماق | is:spice
juniper berry, juniper | enebro, baya de enebro | baie de genièvre, genièvre | عرعر | is:spice
ground ginger, ginger powder, powdered ginger, dried ginger, saunth, sonth | jengibre molido, jengibre en polvo | gingembre moulu, gingembre en poudre | زنجبيل مطحون, زنجبيل بودرة | is:spice of:ginger
garlic powder, granulated garlic, garlic granules | ajo en polvo, ajo granulado | ail en poudre, ail semoule | بودرة ثوم, مسحوق ثوم, ثوم بودرة | is:spice of:garlic
onion powder, granulated onion, onion granules | cebolla en polvo | oignon en poudre | بودرة بصل, مسحوق بصل, بصل بودرة | is:spice of:onion
asafoetida, asafetida, hing | asafétida | ase fétide | حلتيت | is:spice may:wheat
amchur, amchoor, mango powder | amchur | amchoor | أمشور | is:spice of:mango
dried lime, black lime, loomi, limoo amani, limoo omani | lima seca | citron noir | لومي, ليمون أسود, ليمون مجفف | is:spice of:lime
annatto, achiote, bijol, atsuete | achiote, onoto | roucou | أناتو | is:spice
mahlab, mahleb | mahaleb | mahaleb | محلب | is:spice may:almond
mastic | almáciga | mastic | مستكة, مستكى, مسكة | is:spice
grains of paradise | granos del paraíso | maniguette | حب الجنة | is:spice
tonka bean, tonka | haba tonka | fève tonka, fève de tonka | تونكا | is:spice
liquorice root, licorice root | raíz de regaliz | bâton de réglisse | عرق سوس, عرقسوس | is:spice
curry powder, Madras curry powder, curry blend, curry spice | curry en polvo, curry | curry en poudre, curry, cari | كاري | is:spice of:turmeric,cumin,coriander-seed may:mustard-seed,chilli,celery
vadouvan, Colombo powder | vadouvan | vadouvan, colombo | فادوفان | is:curry-powder
garam masala | garam masala | garam masala | غارام ماسالا, جرام ماسالا, جارام ماسالا | is:spice of:cumin,cardamom,cinnamon,clove
masala, chaat masala, tandoori masala, chana masala, tikka masala, sambar powder, pav bhaji masala, kitchen king masala, chat masala, tandoori spice, tandoori powder, tandoori seasoning, masala blend, masala powder | masala | masala, tandoori | ماسالا | is:spice may:mustard-seed,chilli
sambar masala, rasam powder, podi, gunpowder masala, goda masala | masala para sambar | masala pour sambar | سامبار ماسالا | is:masala may:asafoetida,sesame,peanut,lentil
five-spice powder, five spice, Chinese five spice | cinco especias | cinq-épices | بهارات صينية | is:spice of:star-anise,clove,cinnamon,fennel-seed
mixed spice, pumpkin spice, pumpkin pie spice, apple pie spice, gingerbread spice, speculaas spice, cake spice, pie spice, quatre épices, gingerbread spice mix | cuatro especias | quatre-épices, épices à pain d'épices | بهارات الحلويات | is:spice of:cinnamon,nutmeg,clove,ginger
ras el hanout, ras al hanout | ras el hanout | ras el hanout, raz el hanout | رأس الحانوت | is:spice of:cumin,cinnamon,ginger,coriander-seed
baharat, seven spice | baharat | baharat | سبع بهارات, بهارات مشكلة, بهارات سبعة | is:spice of:allspice,cinnamon,clove,cumin
kabsa spice, biryani spice, biryani masala | especias para kabsa | épices kabsa | بهارات كبسة, بهارات برياني, بهارات مندي, بهارات شاورما | is:spice of:cardamom,cinnamon,cumin
poultry seasoning, steak seasoning, fish seasoning, chicken seasoning, seafood seasoning, crab boil, sausage seasoning, Italian sausage seasoning, burger seasoning, hamburger seasoning, chicken style seasoning | especias para pollo | épices pour poulet | بهارات دجاج, بهارات لحم, بهارات سمك | is:spice may:celery,mustard-seed,onion,garlic
za'atar, zaatar, zatar | zaatar | zaatar | زعتر | is:spice of:thyme,sumac,sesame may:wheat
dukkah, dukka | dukkah | dukkah | دقة | is:spice of:sesame may:nut,wheat
berbere | berbere | berbéré | بربري | is:spice of:chilli,fenugreek
Cajun seasoning, Cajun spice, Creole seasoning, jerk seasoning, blackening seasoning, blackened seasoning, Tony Chachere's, Slap Ya Mama, jerk spice | especias cajún | épices cajun | بهارات كاجون | is:spice of:paprika,chilli,garlic may:celery,mustard-seed
taco seasoning, fajita seasoning, taco mix, fajita mix, taco seasoning mix, fajita seasoning mix | sazonador para tacos | épices mexicaines | بهارات تاكو, بهارات فاهيتا | is:spice of:chilli,cumin may:wheat,garlic,onion
chilli seasoning, chilli seasoning mix, Mexican seasoning, Tex-Mex seasoning, Southwest seasoning, burrito seasoning | sazonador para chili | épices à chili, épices tex-mex | بهارات مكسيكية | is:taco-seasoning
Old Bay, Old Bay seasoning, crab seasoning | Old Bay | Old Bay | أولد باي | is:spice of:celery,paprika may:mustard-seed
pickling spice, pickling mix, corned beef spice | especias para encurtir | épices à marinade | بهارات المخلل | is:spice of:mustard-seed,coriander-seed
shichimi togarashi, togarashi, shichimi | shichimi | shichimi | توغاراشي | is:spice of:chilli,sesame,nori
furikake | furikake | furikake | فوريكاكي | is:spice of:sesame,nori may:fish,egg,soy-sauce,milk,shrimp
Tajín | Tajín | Tajín | تاخين | is:spice of:chilli,lime
lemon pepper | pimienta con limón | poivre citronné | فلفل ليموني | is:spice of:black-pepper,lemon
long pepper, cubeb, pippali, timut pepper, grains of Selim, pepperberry, kabab chini | pimienta larga | poivre long, poivre de Timut | دار فلفل, كبابة | is:spice
dill seed | semilla de eneldo | graine d'aneth | بذور الشبت | is:spice
anardana | anardana | anardana | أناردانا | is:spice of:pomegranate
kokum, kudampuli, gamboge | kokum | kokum | كوكوم | is:spice
stone flower, dagad phool, kalpasi, marathi moggu, kapok bud, nagkesar, ratan jot | flor de piedra | fleur de pierre | شيبة | is:spice
filé powder, gumbo filé, sassafras | sasafrás | sassafras | ساسافراس | is:spice
wattleseed, lemon myrtle | semilla de acacia | graine d'acacia | بذور الأكاسيا | is:spice
panch phoron, panch phoran | panch phoron | panch phoron | بانش فورون | is:spice of:mustard-seed,cumin,fenugreek,fennel-seed,nigella
chai spice, chai masala, tea masala | especias chai | épices chaï | بهارات الشاي | is:spice of:cardamom,cinnamon,ginger,clove
advieh, hawaij, bzar, Lebanese spice, shawarma spice, shawarma seasoning, Moroccan spice, Moroccan seasoning | especias morunas, ras el hanut | épices à couscous, épices à tajine | حوائج, بهارات مغربية | is:spice of:cumin may:cinnamon,cardamom,turmeric
suya spice, suya, yaji | especias suya | épices suya, kankankan | بهارات سويا | is:spice of:peanut,chilli
mitmita | mitmita | mitmita | ميتميتا | is:spice of:chilli
khmeli suneli | khmeli suneli | khmeli suneli | خميلي سونيلي | is:spice of:fenugreek,coriander-seed may:celery
everything bagel seasoning, everything seasoning, everything but the bagel seasoning, bagel seasoning, everything bagel spice | sazonador para bagel | assaisonnement pour bagel | بهارات البيغل | is:spice of:sesame,poppy-seed,garlic,onion
tadka, tarka, chhonk | tadka | tadka | تادكا | is:spice may:ghee,mustard-seed,cumin,asafoetida
edible camphor | alcanfor comestible | camphre alimentaire | كافور | is:spice
onion salt | sal de cebolla | sel à l'oignon | ملح البصل | of:salt,onion
chicken salt | sal de pollo | sel de poulet | ملح الدجاج | of:salt may:chicken,wheat,onion,garlic
meat tenderizer, meat tenderiser, papain | ablandador de carne | attendrisseur | مطري اللحم
mushroom powder, umami seasoning, mushroom seasoning | setas en polvo | poudre de champignon | مسحوق الفطر | of:mushroom
`;

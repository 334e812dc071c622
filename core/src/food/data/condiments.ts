export const CONDIMENTS = `
stock, broth, bouillon, consommé, bullion, court bouillon, stock concentrate | caldo, consomé, fondo de cocción | bouillon, court-bouillon | مرق | may:celery,onion,carrot,garlic any:meat
chicken stock, chicken broth, chicken bone broth, chicken consommé | caldo de pollo, caldo de ave, caldo de gallina, consomé de pollo, consomé de ave, consomé de gallina, fondo de pollo | bouillon de poulet, bouillon de volaille, bouillon de poule, fond de poulet, fond de volaille, fond de poule, fond blanc | مرق دجاج, مرق فراخ, شوربة دجاج, شوربة فراخ | is:stock of:chicken
chicken stock cube, chicken bouillon, chicken base, chicken bouillon cube, chicken cube, chicken powder, chicken stock powder, chicken granules, chicken stock pot | pastilla de caldo de pollo, pastilla de pollo, cubito de pollo, cubito de caldo de pollo, Knorr Suiza | cube de bouillon de volaille, cube de volaille | مكعب مرق دجاج | is:chicken-stock,stock-cube may:milk,egg
beef stock, beef broth, beef consommé, beef bone broth, au jus | caldo de res, caldo de ternera | bouillon de bœuf, fond de bœuf | مرق بقري, مرق لحم بقري | is:stock of:beef
beef stock cube, beef bouillon, beef base, beef bouillon cube, beef stock powder, beef stock pot, Oxo, Bovril | pastilla de caldo de carne, cubito de carne | cube de bouillon de bœuf, Viandox | مكعب مرق لحم | is:beef-stock,stock-cube may:milk
meat stock, meat broth, bone broth, brown stock | caldo de carne, caldo de huesos, caldo de cocido | bouillon de viande, fond brun | مرق لحم, مرق عظام | is:stock of:meat
veal stock, veal broth, demi-glace, glace de viande | fondo de ternera | fond de veau, bouillon de veau, glace de viande, demi-glace | مرق عجل | is:stock of:veal
lamb stock, lamb broth | caldo de cordero | bouillon d'agneau, fond d'agneau | مرق ضأن | is:stock of:lamb
turkey stock, turkey broth | caldo de pavo | bouillon de dinde | مرق ديك رومي | is:stock of:turkey
fish stock, fish broth, seafood stock, seafood broth | caldo de pescado, fumet de pescado, fumet, pastilla de caldo de pescado | fumet de poisson, bouillon de poisson, fumet | مرق سمك | is:stock of:fish may:shellfish
vegetable stock, vegetable broth, veggie broth, veggie stock, veg broth, veg stock, no-chicken broth, no-chicken base, no-chicken bouillon, chicken style stock, chicken style broth, no-beef broth | caldo de verdura, caldo vegetal | bouillon de légume | مرق خضار, مرق خضروات | is:stock
vegetable stock cube, vegetable bouillon, vegetable bouillon cube, vegetable base, vegetable stock powder, vegetable stock pot, veggie bouillon, veggie stock cube, veggie bouillon cube, veg bouillon, veg stock cube, veg bouillon cube, vegetable cube, vegetable granules, Vegeta, Marigold bouillon, Marigold bouillon powder, Better Than Bouillon no-chicken base, Better Than Bouillon vegetable base, Better Than Bouillon no-beef base | pastilla de caldo de verdura, pastilla de verdura, cubito de verdura, cubito de caldo de verdura | cube de bouillon de légume, cube de légume | مكعب مرق خضار, مكعب خضار | is:vegetable-stock,stock-cube
mushroom stock, mushroom broth, mushroom bouillon | caldo de setas | bouillon de champignon | مرق الفطر | is:vegetable-stock of:mushroom
dashi, Hondashi, dashi powder | dashi | dashi | داشي | is:stock of:kombu,bonito-flakes
stock cube, bouillon cube, Maggi cube, stock powder, stock pot cube, bouillon powder, bouillon granules, bouillon paste, Better Than Bouillon, Knorr cube | pastilla de caldo, cubito de caldo, cubo de caldo, Avecrem, caldo en polvo, cubito Maggi | cube de bouillon, bouillon cube, Kub Or, cube Maggi, tablette de bouillon | مكعب مرق, مكعب ماجي, ماجي | is:stock may:wheat,soybean any:meat,milk
pork stock, pork broth, ham stock, ham broth, tonkotsu | caldo de jamón, caldo de cerdo | bouillon de porc | مرق خنزير | is:stock of:pork
shellfish stock, shrimp stock, prawn stock, lobster stock, crab stock, shrimp broth, bisque | caldo de marisco, caldo de gambas | bisque, fumet de crustacés | مرق الروبيان | is:stock of:crustacean may:fish,cream
kombu dashi, kombu stock, kelp stock, shiitake dashi | dashi de kombu | dashi de kombu | داشي الكومبو | is:stock of:kombu
clam juice, clam broth | jugo de almeja | jus de palourde | مرق البطلينوس | of:clam
soup | sopa | soupe, potage, velouté | شوربة, حساء | any:stock,cream,wheat
cream soup, condensed soup, cream of soup | sopa crema | soupe crème | شوربة كريمة | is:soup of:milk may:wheat,soybean any:chicken
cream of mushroom soup, cream of mushroom, mushroom soup | crema de champiñones | velouté de champignon, crème de champignon | شوربة الفطر | is:cream-soup of:mushroom
cream of chicken soup, cream of chicken | crema de pollo | crème de poulet | شوربة كريمة الدجاج | is:cream-soup of:chicken
cream of celery soup, cream of celery | crema de apio | crème de céleri | شوربة الكرفس | is:cream-soup of:celery
tomato soup, gazpacho | sopa de tomate, gazpacho, salmorejo | soupe de tomate, gaspacho | شوربة طماطم | is:soup of:tomato may:wheat,milk
onion soup, onion soup mix, French onion soup, French onion soup mix, soup mix, onion dip mix | sopa de cebolla | soupe à l'oignon | شوربة بصل | is:soup of:onion may:wheat,soybean,beef,milk
chowder, clam chowder | crema de almejas | chaudrée | شاودر | is:soup may:clam,fish,milk,wheat,bacon
sambar, rasam | sambar | sambar | سامبار | is:soup may:lentil,tamarind,mustard-seed,asafoetida
minestrone | minestrone | minestrone | مينستروني | is:soup of:vegetable may:pasta,parmesan,stock
sauce | salsa | sauce | صلصة, صوص | any:meat,fish,wheat,milk,egg,soybean,mustard-seed,sesame,tomato,chilli,onion,garlic
marinade | marinada, adobo | marinade | تتبيلة | may:sauce
gravy, gravy granules, Bisto, gravy mix, gravy powder, brown gravy, jus | salsa de carne, gravy | jus de viande, sauce au jus | صلصة اللحم, جريفي | may:stock,wheat,milk,soybean
tomato sauce | salsa de tomate, tomate frito, sofrito | sauce tomate | صلصة طماطم, صلصة بندورة, صوص طماطم, صوص بندورة | is:sauce of:tomato may:onion,garlic,celery
marinara, pasta sauce, pizza sauce, spaghetti sauce, arrabbiata, arrabiata, pomodoro sauce, Napoletana sauce, Prego, Dolmio, sugo, tomato basil sauce | salsa marinara, salsa para pizza, salsa napolitana | sauce marinara, sauce pizza, sauce napolitaine | صلصة بيتزا, صوص بيتزا | is:tomato-sauce
Bolognese, ragù, meat sauce | boloñesa | bolognaise | بولونيز | is:sauce of:meat,tomato may:celery,milk,wine,wheat
béchamel, white sauce | bechamel, besamel, salsa blanca | béchamel | بشاميل | is:sauce of:milk,flour,butter
cheese sauce, Alfredo, Mornay, Mornay sauce | salsa de queso, salsa Alfredo | sauce Mornay, sauce au fromage | صلصة جبن, صوص جبن | is:sauce of:cheese may:flour,egg
hollandaise, béarnaise | salsa holandesa | hollandaise, béarnaise | هولنديز | is:sauce of:egg,butter
pesto, basil pesto | pesto | pesto, pistou | بيستو | is:sauce of:basil,pine-nut,parmesan,garlic may:cashew,egg,peanut
romesco | romesco | romesco | روميسكو | is:sauce of:almond,red-pepper may:bread,hazelnut
chimichurri, chermoula, charmoula | chimichurri | chimichurri, chermoula | شرمولة | is:sauce of:parsley,garlic,vinegar
salsa verde | salsa verde | sauce verte | صلصة خضراء | is:sauce may:tomatillo,anchovy,mustard
salsa, pico de gallo, tomato salsa, salsa roja, salsa fresca | pico de gallo, salsa mexicana, salsa roja | salsa | سالسا | is:sauce of:tomato,onion,chilli
mole | mole | mole | صلصة مولي | is:sauce of:chilli may:nut,sesame,chocolate,bread,lard,chicken
adobo sauce, adobo | salsa de adobo | sauce adobo | صلصة أدوبو | is:sauce of:chilli may:wheat,tomato,garlic,onion
enchilada sauce | salsa para enchiladas | sauce enchilada | صلصة إنشيلادا | is:sauce of:chilli may:wheat,tomato
soy sauce, soya sauce, shoyu, light soy, dark soy, light soy sauce, dark soy sauce, soysauce, Kikkoman, ganjang, usukuchi, toyo | salsa de soja, salsa de soya, salsa soja, salsa soya, sillao, salsa china | sauce soja, sauce de soja, sauce soya | صلصة صويا, صوص صويا, صويا صوص | is:sauce of:soybean,wheat
kecap manis, sweet soy sauce, ketjap manis, ketjap, kecap | kecap manis | sauce soja sucrée | صلصة صويا حلوة | is:soy-sauce
mushroom soy sauce, vegetarian stir-fry sauce, Golden Mountain sauce | salsa de soja con setas | sauce soja aux champignons | صلصة صويا بالفطر | is:soy-sauce
tamari, tamari soy sauce, liquid aminos, Bragg's aminos, aminos | tamari | tamari | تماري | is:sauce of:soybean
coconut aminos, coco aminos | aminos de coco | aminos de coco | أمينو جوز الهند | is:sauce of:coconut
Maggi seasoning, Maggi, seasoning sauce | jugo Maggi | arôme Maggi | صلصة ماجي | is:sauce may:wheat,soybean
teriyaki | teriyaki | teriyaki | ترياكي | is:sauce of:soy-sauce may:mirin,sesame
ponzu, mentsuyu, tsuyu, tentsuyu | ponzu | ponzu | بونزو | is:sauce of:soy-sauce may:fish,mirin
hoisin | hoisin | hoisin | هويسن | is:sauce of:soybean may:wheat,sesame,peanut,garlic
oyster sauce | salsa de ostra, salsa de ostión | sauce d'huître, sauce huître, sauce aux huîtres | صلصة محار, صوص محار | is:sauce of:oyster may:wheat,soybean,fish
fish sauce, nam pla, nuoc mam, nuoc cham, patis, colatura, garum, Red Boat, anchovy sauce, aekjeot, prik nam pla | salsa de pescado | nuoc-mâm, sauce poisson, sauce de poisson, nuoc-mam | صلصة سمك, صوص سمك | is:sauce of:anchovy may:shellfish
XO sauce | salsa XO | sauce XO | صلصة إكس أو | is:sauce of:scallop,shrimp may:ham,soy-sauce,fish
black bean sauce, black bean paste, bean paste, fermented black bean, douchi | salsa de frijol negro | sauce aux haricots noirs | صلصة الفاصوليا السوداء | is:sauce of:soybean may:wheat,sesame
plum sauce, duck sauce, sweet and sour sauce | salsa agridulce, salsa de ciruela | sauce aigre-douce | صلصة البرقوق | is:sauce may:plum,soy-sauce
satay sauce, peanut sauce, satay, saté, peanut dressing, gado gado, bumbu kacang, pecel | salsa satay, salsa de cacahuete, satay, salsa de maní | sauce saté, sauce satay, sauce cacahuète, satay, sauce arachide, mafé | صلصة ساتاي | is:sauce of:peanut may:soy-sauce,fish-sauce
Worcestershire sauce, Worcestershire, Worcester sauce, Lea and Perrins, Worcester, Worchestershire, Worchestershire sauce | salsa inglesa, salsa Worcestershire, salsa Perrins, Perrins | sauce Worcestershire, sauce Worcester, sauce anglaise, Worcestershire | صلصة ورشستر, صلصة وسترشاير, صلصة إنجليزية, ورشستر | is:sauce of:anchovy,tamarind may:barley,soybean,onion,garlic
brown sauce, HP sauce, steak sauce, tonkatsu sauce, katsu sauce, okonomiyaki sauce, Bulldog sauce, Pickapeppa | salsa tonkatsu | sauce brune | صلصة بنية | is:sauce may:worcestershire-sauce,rye,tomato,oyster
barbecue sauce, BBQ sauce, barbeque sauce, Sweet Baby Ray's, bar-b-q sauce | salsa barbacoa, salsa BBQ, salsa de barbacoa | sauce barbecue, sauce BBQ | صلصة باربكيو, صوص باربكيو | is:sauce of:tomato may:worcestershire-sauce,mustard,honey,celery
hot sauce, hot pepper sauce, pepper sauce, red pepper sauce, hot red pepper sauce, piri-piri sauce, peri-peri sauce, Tabasco, Frank's RedHot, Frank's Red Hot, RedHot, Cholula, Tapatío, Valentina, Texas Pete, shatta, peri peri, piri piri, piripiri | salsa picante, tabasco, salsa Valentina | sauce piquante, tabasco, sauce forte | صلصة حارة, صوص حار, تاباسكو | is:sauce of:chilli may:garlic
sriracha, siracha, sriacha, rooster sauce | sriracha | sriracha | سريراتشا | is:hot-sauce of:garlic may:sulphite
buffalo sauce, wing sauce, buffalo wing sauce | salsa búfalo | sauce buffalo | صلصة بافلو | is:hot-sauce may:butter
chilli sauce, sweet chilli sauce, chilli garlic sauce, sweet chilli, Thai sweet chilli sauce, Mae Ploy, chipotle sauce, habanero sauce, jalapeño sauce | salsa de chile | sauce chili, sauce pimentée | صلصة الفلفل الحار, سويت تشيلي | is:sauce of:chilli may:garlic
cranberry sauce | salsa de arándanos | sauce aux canneberges | صلصة التوت البري | is:sauce of:cranberry
mint sauce | salsa de menta | sauce à la menthe | صلصة النعناع | is:sauce of:mint,vinegar may:barley,yogurt
horseradish sauce, prepared horseradish, creamed horseradish, horseradish cream | salsa de rábano picante | sauce au raifort | صلصة الفجل | is:sauce of:horseradish may:cream,egg,mustard
tartar sauce, tartare sauce, remoulade, gribiche | salsa tártara | sauce tartare, rémoulade, gribiche, sauce gribiche | صلصة تارتار | is:sauce of:mayonnaise may:anchovy,milk
tzatziki, raita, cacik, tsatsiki, gyro sauce | tzatziki | tzatziki | تزاتزيكي | is:sauce of:yogurt,cucumber
aioli, garlic sauce, toum | alioli | aïoli | ثومية | is:sauce of:garlic may:mayonnaise,milk
dipping sauce, gyoza sauce, dumpling sauce, spring roll sauce | salsa para mojar | trempette | تغميسة | is:sauce any:sauce,peanut
browning sauce, Kitchen Bouquet, Gravy Master, gravy browning | colorante de caramelo | arôme Patrelle | صلصة التحمير | is:sauce may:celery,barley
vodka sauce, rosa sauce | salsa al vodka | sauce rosée | صلصة وردية | is:sauce of:tomato,cream may:parmesan,vodka
carbonara | carbonara | carbonara | كاربونارا | is:sauce may:egg,pecorino,bacon,cream
sloppy joe sauce, Manwich | salsa sloppy joe | sauce sloppy joe | صلصة سلوبي جو | is:sauce of:tomato may:worcestershire-sauce
taco sauce, picante sauce, ranchero sauce | salsa para tacos, salsa ranchera, salsa taquera, salsa brava | sauce taco | صلصة تاكو | is:sauce of:tomato,chilli may:onion
pipián, pepián | pipián, pepián | pipián | بيبيان | is:sauce of:pumpkin-seed may:nut,sesame,chicken
chamoy | chamoy | chamoy | تشاموي | is:sauce of:chilli,fruit
mojo, mojo sauce, mojo criollo | mojo, mojo picón | mojo | موخو | is:sauce of:garlic
shacha sauce, sha cha sauce, sa cha sauce | salsa shacha | sauce shacha | صلصة شاتشا | is:sauce of:fish,shrimp may:soybean,peanut,sesame
char siu sauce, Chinese barbecue sauce, bulgogi sauce, Korean barbecue sauce, Korean BBQ sauce, yakitori sauce, yakiniku sauce, tare sauce | salsa char siu | sauce yakitori | صلصة بولغوغي | is:sauce of:soy-sauce may:sesame,honey,mirin
eel sauce, unagi sauce | salsa de anguila | sauce unagi | صلصة أوناغي | is:sauce of:soy-sauce may:fish,mirin
stir-fry sauce, stir fry sauce mix, General Tso sauce, General Tso's sauce, Szechuan sauce, Schezwan sauce, Manchurian sauce | salsa para saltear | sauce wok, sauce pour sauté | صلصة القلي السريع | is:sauce may:soy-sauce,oyster,sesame,chilli,garlic
kung pao sauce, kung pao | salsa kung pao | sauce kung pao | صلصة كونغ باو | is:sauce of:soy-sauce may:peanut,sesame,oyster
pad Thai sauce, pad Thai paste | salsa pad thai | sauce pad thaï | صلصة باد تاي | is:sauce may:fish-sauce,peanut,soy-sauce,tamarind
curry sauce, simmer sauce, katsu curry sauce | salsa de curry | sauce curry, sauce au curry | صلصة كاري | is:sauce of:curry-powder may:milk,wheat,nut,coconut
burger sauce, fry sauce, Thousand Island, Russian dressing, Marie Rose sauce, Big Mac sauce, special sauce, secret sauce | salsa rosa, salsa golf, salsa mil islas | sauce burger, sauce cocktail | صلصة البرغر, ألف جزيرة | is:sauce of:mayonnaise,tomato may:worcestershire-sauce
cocktail sauce, seafood sauce | salsa cóctel | sauce pour fruits de mer | صلصة كوكتيل | is:sauce of:tomato may:worcestershire-sauce,mayonnaise,horseradish
Henderson's Relish | salsa Henderson | sauce Henderson | صلصة هندرسون | is:sauce of:tamarind
tahini sauce, tahini dressing | salsa de tahini | sauce tahini | صلصة الطحينة | is:sauce of:tahini may:garlic,lemon
tarator, taratoor | tarator | tarator | طرطور | is:sauce may:tahini,walnut,yogurt,bread
rouille | rouille | rouille | صلصة روي | is:sauce of:garlic may:egg,bread,fish
beurre blanc, butter sauce | salsa de mantequilla | beurre blanc | صلصة الزبدة | is:sauce of:butter may:wine
peppercorn sauce, cream sauce, Diane sauce | salsa de pimienta | sauce à la crème | صلصة الكريمة | is:sauce of:cream may:stock,wheat,brandy
bread sauce | salsa de pan | sauce au pain | صلصة الخبز | is:sauce of:bread,milk
red pesto, pesto rosso, sun-dried tomato pesto, tomato pesto | pesto rojo | pesto rouge, pesto rosso | بيستو أحمر | is:sauce of:tomato may:nut,parmesan,egg,basil
zhoug, zhug, schug, skhug | zhoug | zhoug | سحاوق | is:sauce of:cilantro,chilli,garlic
jerk paste, jerk marinade, jerk sauce | salsa jerk | sauce jerk | صلصة جيرك | is:sauce of:chilli,allspice may:soy-sauce
fruit sauce, fruit topping, dessert sauce | salsa de fruta | sauce aux fruits | صلصة الفاكهة | is:sauce any:fruit
strawberry sauce, strawberry topping, strawberry glaze | salsa de fresa | sauce aux fraises | صلصة الفراولة | is:fruit-sauce of:strawberry
raspberry sauce | salsa de frambuesa | sauce aux framboises | صلصة توت العليق | is:fruit-sauce of:raspberry
yogurt sauce, yoghurt sauce, yogurt dressing, kadhi | salsa de yogur | sauce au yaourt | صلصة الزبادي | is:sauce of:yogurt
ketchup, catsup, tomato ketchup, banana ketchup | kétchup, cátsup | ketchup | كاتشب, كاتشاب | of:tomato may:celery,onion
mayonnaise, mayo, Kewpie, mayonaise, Hellmann's, Hellman's, Miracle Whip, salad cream, mayonnese, Best Foods mayo, sandwich spread | mayonesa, mahonesa | mayonnaise | مايونيز | of:egg may:mustard-seed
bang bang sauce, yum yum sauce, spicy mayo, boom boom sauce, sriracha mayo, chipotle mayo | mayonesa picante | sauce samouraï, sauce algérienne, sauce andalouse | مايونيز حار | is:mayonnaise of:chilli may:peanut
mustard, yellow mustard, American mustard, deli mustard, Creole mustard, kasundi, karashi, senf | mostaza | moutarde, Savora | خردل, مستردة, ماسترد | of:mustard-seed may:sulphite
Dijon mustard, Dijon, Grey Poupon | mostaza de Dijon, mostaza Dijon | moutarde de Dijon | خردل ديجون | is:mustard
wholegrain mustard, whole grain mustard, grain mustard, grainy mustard, seeded mustard, stone-ground mustard, coarse-grain mustard | mostaza antigua, mostaza a la antigua | moutarde à l'ancienne, moutarde en grains, moutarde de Meaux | خردل خشن | is:mustard
English mustard, Colman's mustard | mostaza inglesa | moutarde anglaise | خردل إنجليزي | is:mustard may:wheat
honey mustard, honey mustard dressing, honey mustard sauce | mostaza con miel | moutarde au miel | خردل بالعسل | is:mustard of:honey may:egg
dressing, salad dressing | aliño, aderezo | sauce salade | صلصة السلطة, تتبيلة السلطة, دريسنج | may:mustard any:egg,cheese,anchovy,soybean,honey,sesame
vinaigrette, French dressing, balsamic dressing | vinagreta | vinaigrette | فينيغريت | is:dressing of:vinegar
Italian dressing, Italian salad dressing, Greek dressing, Italian dressing mix, Italian salad dressing mix | aderezo italiano | vinaigrette italienne | تتبيلة إيطالية | is:vinaigrette may:cheese
ranch dressing, ranch | salsa ranch | sauce ranch | رانش | is:dressing of:buttermilk,mayonnaise
Caesar dressing | salsa César | sauce César | صلصة سيزر, صوص سيزر | is:dressing of:anchovy,egg,parmesan
blue cheese dressing, blue cheese dip | aderezo de queso azul | sauce au bleu | صلصة الجبن الأزرق | is:dressing of:blue-cheese may:mayonnaise
green goddess, green goddess dressing | aderezo green goddess | sauce green goddess | صلصة غرين غوديس | is:dressing may:mayonnaise,anchovy,milk
sesame dressing, goma dressing, Asian dressing | aderezo de sésamo | sauce sésame | صلصة السمسم | is:dressing of:sesame may:soy-sauce,egg,peanut
coleslaw dressing, slaw dressing, poppy seed dressing | aderezo para ensalada de col | sauce coleslaw | صلصة كول سلو | is:dressing may:mayonnaise,milk
tomato paste, tomato purée, tomato concentrate | concentrado de tomate, pasta de tomate, extracto de tomate, tomate concentrado | concentré de tomate, pâte de tomate | معجون طماطم, معجون بندورة, رب طماطم, رب بندورة, دبس طماطم, دبس بندورة | of:tomato
passata, tomato passata, passato, strained tomato | puré de tomate, passata, tomate tamizado | coulis de tomate, purée de tomate, passata, pulpe de tomate | باساتا, بيوريه طماطم | of:tomato
red pepper paste, pepper paste, ajvar, biber salçası | pasta de pimiento | pâte de poivron | دبس فليفلة, دبس فلفل, معجون فليفلة, معجون فلفل | of:red-pepper may:chilli
garlic paste | pasta de ajo | pâte d'ail | معجون ثوم | is:garlic
ginger paste | pasta de jengibre | pâte de gingembre | معجون زنجبيل | is:ginger
harissa, harissa paste, rose harissa, harissa sauce | harissa | harissa | هريسة حارة, هريسة | of:chilli,garlic
chilli paste, sambal | pasta de chile, pasta de ají, sambal | pâte de piment, purée de piment, sambal | معجون الشطة, معجون الفلفل الحار | of:chilli any:shrimp,soybean
sambal oelek, sambal ulek | sambal oelek | sambal oelek | سامبال أوليك | is:chilli-paste
ají amarillo paste, ají panca paste, chipotle paste, ancho paste, Calabrian chilli paste | pasta de ají amarillo, pasta de ají panca, pasta de chipotle | pâte de chipotle | معجون الشيبوتلي | is:chilli-paste
nam prik pao, Thai chilli paste, Thai chilli jam, tom yum paste, tom yum | pasta tom yum | pâte tom yum | معجون توم يام | is:chilli-paste may:shrimp,fish,soybean
gochujang, gochujang paste, kochujang, gochuchang, gochujang sauce | gochujang | gochujang | غوتشوجانغ | of:chilli,soybean may:wheat,barley
doubanjiang, chilli bean paste, chilli bean sauce, toban djan, douban, Pixian | doubanjiang | doubanjiang | دوبانجيانغ | of:chilli,fava-bean may:wheat,soybean
miso, miso paste, doenjang, soybean paste, shiro miso, aka miso, awase miso | miso, pasta de miso | miso, pâte miso, pâte de miso | ميسو | of:soybean may:barley
curry paste | pasta de curry | pâte de curry | معجون كاري | of:chilli may:garlic any:shrimp,fish,nut,mustard,soybean,milk
Thai curry paste, red curry paste, green curry paste, yellow curry paste, Thai red curry paste, Thai green curry paste, Thai yellow curry paste, red Thai curry paste, green Thai curry paste | pasta de curry tailandés, pasta de curry rojo, pasta de curry verde | pâte de curry thaï, pâte de curry rouge, pâte de curry vert | معجون كاري تايلندي, معجون كاري أحمر, معجون كاري أخضر | is:curry-paste may:shrimp,fish
massaman paste, massaman curry paste, massaman, panang curry paste, panang paste, panang | pasta massaman | pâte massaman | معجون ماسامان | is:curry-paste may:shrimp,fish,peanut
laksa paste, laksa, rendang paste, rendang | pasta laksa | pâte laksa | معجون لاكسا | is:curry-paste may:shrimp,fish,nut,soybean
korma paste, korma, korma curry paste, korma sauce, butter chicken sauce, tikka masala sauce, tikka sauce, pasanda, pasanda paste | pasta korma | pâte korma | معجون كورما | is:curry-paste may:nut,milk,coconut,mustard-seed
tikka paste, tandoori paste, tikka masala paste, tikka curry paste, Madras paste, Madras curry paste, balti paste, vindaloo paste, rogan josh paste, jalfrezi paste | pasta tandoori | pâte tandoori | معجون تندوري | is:curry-paste may:mustard-seed,milk
curry | guiso al curry | plat au curry | طبق كاري | may:curry-powder any:meat,shrimp,milk,nut
shrimp paste, belacan, terasi, bagoong, kapi, saeujeot, salted shrimp, balichão | pasta de gambas, pasta de camarón | pâte de crevette | معجون الروبيان | of:shrimp
achiote paste | pasta de achiote | pâte d'achiote | معجون أناتو | of:annatto may:wheat,garlic
wasabi, wasabi paste | wasabi | wasabi | واسابي | may:horseradish,mustard-seed
yeast extract, Marmite, Vegemite, Promite | extracto de levadura | extrait de levure | خلاصة الخميرة | of:yeast may:barley,celery
olive, Kalamata, Castelvetrano, Niçoise olive, Calamata, Kalamon, Picholine, Taggiasca, Gaeta olive, Cerignola, Manzanilla olive | aceituna, oliva, arbequina | olive | زيتون
black olive | aceituna negra, oliva negra | olive noire | زيتون أسود | is:olive
green olive | aceituna verde, oliva verde | olive verte | زيتون أخضر | is:olive
tapenade, olive spread | tapenade, olivada | tapenade | تابيناد | of:olive,caper may:anchovy
caper, caperberry, caper berry | alcaparra | câpre | قبار, كبر
pickle, gherkin, cornichon, dill pickle, pickled cucumber, bread and butter pickle, bread and butter chip, pickle chip, hamburger dill pickle, hamburger pickle | pepinillo, encurtido | cornichon | مخلل, خيار مخلل, مخلل خيار, طرشي, كبيس | may:cucumber,mustard-seed,sulphite
giardiniera, pickled vegetable, torshi, escabeche | encurtidos variados, escabeche | pickles de légumes | مخلل مشكل | is:pickle may:celery,cauliflower,carrot
relish, pickle relish, hot dog relish, chow chow | relish | relish | ريليش | may:pickle
piccalilli, Branston pickle, Branston, sweet pickle chutney | piccalilli | piccalilli | بيكاليلي | is:relish may:wheat,barley
chutney | chutney | chutney | تشاتني, عمبة | may:fruit,mustard-seed,sulphite any:peanut
mango chutney, Major Grey's chutney | chutney de mango | chutney de mangue | تشاتني المانجو | is:chutney of:mango
green chutney, mint chutney, coriander chutney, cilantro chutney | chutney verde | chutney vert | تشاتني أخضر | is:chutney of:herb,chilli may:peanut,yogurt
tamarind chutney, imli chutney, date chutney, sweet chutney, tamarind sauce | chutney de tamarindo | chutney de tamarin | تشاتني التمر الهندي | is:chutney of:tamarind
coconut chutney | chutney de coco | chutney de coco | تشاتني جوز الهند | is:chutney of:coconut may:peanut,yogurt
onion chutney, onion jam, onion marmalade, onion relish | mermelada de cebolla | confit d'oignon | مربى البصل | is:chutney of:onion
pickled ginger, gari | jengibre encurtido | gingembre mariné | زنجبيل مخلل | of:ginger
sauerkraut | chucrut | choucroute | ملفوف مخلل | of:cabbage
kimchi | kimchi | kimchi | كيمتشي | of:napa-cabbage,chilli,garlic may:fish-sauce,shrimp,soybean
umeboshi | umeboshi | umeboshi | أوميبوشي | of:plum
guacamole, guac | guacamole | guacamole | غواكامولي | of:avocado,lime may:onion,cilantro
baba ganoush, mutabbal, baba ghanoush, baba ghanouj, moutabal, babaganoush | baba ganoush | caviar d'aubergine | بابا غنوج | of:eggplant,tahini may:yogurt,walnut
pomegranate molasses, pomegranate syrup, nar eksisi | melaza de granada | mélasse de grenade | دبس رمان | of:pomegranate
jam, preserves, conserve, fruit spread, fruit preserve, fruit jelly | mermelada, confitura, jalea de fruta | confiture | مربى | any:fruit
apricot jam, apricot preserves, apricot glaze | mermelada de albaricoque | confiture d'abricot | مربى مشمش | is:jam of:apricot
strawberry jam, strawberry preserves, strawberry jelly | mermelada de fresa | confiture de fraise | مربى فراولة | is:jam of:strawberry
raspberry jam, raspberry preserves, raspberry jelly | mermelada de frambuesa | confiture de framboise | مربى توت | is:jam of:raspberry
marmalade, orange marmalade | mermelada de naranja | marmelade, marmelade d'orange, confiture d'orange | مربى برتقال | is:jam of:orange
redcurrant jelly, currant jelly, red currant jelly | jalea de grosella | gelée de groseille | مربى الكشمش | is:jam of:redcurrant
grape jelly | jalea de uva | gelée de raisin | مربى عنب | is:jam of:grape
quince paste, membrillo paste | dulce de membrillo, carne de membrillo | pâte de coing | مربى سفرجل | is:jam of:quince
chilli jam, pepper jelly, hot pepper jelly, jalapeño jelly, red pepper jelly | mermelada de chile | confiture de piment | مربى الفلفل | is:jam of:chilli
fig jam, fig preserves, fig spread | mermelada de higo | confiture de figue | مربى تين | is:jam of:fig
apple jelly, mint jelly, quince jelly, crab apple jelly | jalea de manzana | gelée de pomme, gelée de coing | جيلي التفاح | is:jam
guava paste, goiabada, guava jelly | pasta de guayaba, ate de guayaba | pâte de goyave | عجينة الجوافة | is:jam of:guava
gulkand, rose petal jam | mermelada de rosas | confiture de roses | مربى الورد | is:jam of:rose-petal
lemon curd, lime curd, orange curd, fruit curd, passion fruit curd, passionfruit curd, lemon filling, lemon pie filling | crema de limón | crème de citron, lemon curd | كريمة الليمون | of:lemon,egg,butter
mincemeat | picadillo de frutas | mincemeat | حشوة الفواكه المجففة | of:dried-fruit may:suet,nut,brandy,butter
chilli con carne, chilli bean, chilli with beans, canned chilli, can chilli, can of chilli, leftover chilli, prepared chilli, homemade chilli, ranch style beans | chili con carne | chili con carne | تشيلي كون كارني | may:beef,kidney-bean,chilli,wheat,soybean,tomato
ratatouille | pisto | ratatouille | راتاتوي | of:tomato,zucchini may:eggplant,onion,garlic,bell-pepper
tomato with chillies, Rotel, Ro-Tel | tomate con chile | tomate au piment | طماطم بالفلفل الحار | of:tomato,chilli
recaito, green seasoning | recaíto | épis haïtien | ريكايتو | of:cilantro,onion,garlic may:celery
ssamjang, chunjang, tianmianjiang, sweet bean sauce, yellow bean sauce, taucu | ssamjang | ssamjang | سامجانغ | of:soybean may:wheat,sesame
curry roux, Japanese curry roux, Golden Curry | roux de curry | roux de curry | مكعبات الكاري | of:curry-powder,flour may:milk,soybean,meat,peanut,honey
Vegenaise, veganaise, aquafaba mayo, aquafaba mayonnaise, tofu mayo, tofu mayonnaise, soy mayo | veganesa, mayonesa vegetal | véganaise, mayonnaise végétale | فيجانيز | may:soybean,mustard-seed
muhammara | muhammara | mouhammara | محمرة حلبية, محمرة الجوز | of:walnut,red-pepper may:breadcrumbs
makdous | makdous | makdous | مكدوس | of:eggplant,walnut,red-pepper
skordalia | skordalia | skordalia | سكورداليا | of:garlic may:almond,walnut,bread,potato
taramasalata, tarama | taramasalata | tarama | تاراما | of:roe may:bread,egg,milk
ajo blanco, picada sauce, nogada | ajoblanco, ajo blanco, nogada, pepitoria | ajoblanco | أخو بلانكو | of:nut may:bread,garlic,milk
bagna cauda, anchoïade | bagna cauda | anchoïade | بانيا كاودا | of:anchovy,garlic may:butter
gremolata, persillade | gremolata | persillade, gremolata | غريمولاتا | of:parsley,garlic
amba, mango pickle, lime pickle, achar, achaar | encurtido de mango | achard | أجار المانجو | may:mango,lime,mustard-seed,chilli,sesame,asafoetida
ginger garlic paste, garlic ginger paste, ginger and garlic paste | pasta de ajo y jengibre | pâte ail-gingembre | معجون الثوم والزنجبيل | of:ginger,garlic
lemongrass paste | pasta de hierba limón | pâte de citronnelle | معجون عشبة الليمون | is:lemongrass
yuzu kosho | yuzu kosho | yuzu kosho | يوزو كوشو | of:yuzu,chilli
shito | shito | shito | شيتو | of:chilli may:shrimp,fish
pickled onion, pickled red onion | cebolla encurtida | oignon mariné, pickles d'oignon | بصل مخلل | of:onion,vinegar
pickled mustard greens, zha cai, ya cai, yacai, suan cai, takuan, preserved radish | mostaza encurtida | moutarde marinée | خردل مخلل | may:mustard-greens,radish,soybean
caponata | caponata | caponata | كابوناتا | of:eggplant,tomato may:celery,pine-nut,anchovy
kaya, coconut jam | mermelada de coco | confiture de coco | مربى جوز الهند | of:coconut,egg
mostarda | mostarda | mostarda | موستاردا | of:fruit,mustard-seed
aspic | áspic | aspic | أسبيك | of:gelatine may:meat
chickpea miso | miso de garbanzo | miso de pois chiche | ميسو الحمص | of:chickpea,rice
creamy dip, French onion dip, onion dip, spinach dip, artichoke dip | dip cremoso | trempette crémeuse | تغميسة كريمية | of:milk may:mayonnaise,wheat,onion,spinach,artichoke
ceviche | ceviche, cebiche, leche de tigre | ceviche | سيفيتشي | may:seafood,lime
`;

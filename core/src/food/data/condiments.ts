export const CONDIMENTS = `
stock, broth, bouillon, consommé, bullion | caldo, consomé | bouillon | مرق | may:celery,onion,carrot,garlic any:meat
chicken stock, chicken broth | caldo de pollo, caldo de ave, caldo de gallina, consomé de pollo, consomé de ave, consomé de gallina | bouillon de poulet, bouillon de volaille, bouillon de poule, fond de poulet, fond de volaille, fond de poule | مرق دجاج, مرق فراخ, شوربة دجاج, شوربة فراخ | is:stock of:chicken
chicken stock cube, chicken bouillon, chicken base, chicken bouillon cube, chicken cube, chicken powder, chicken stock powder, chicken granules, chicken stock pot | pastilla de caldo de pollo, pastilla de pollo, cubito de pollo, cubito de caldo de pollo | cube de bouillon de volaille, cube de volaille | مكعب مرق دجاج | is:chicken-stock,stock-cube may:milk,egg
beef stock, beef broth, beef consommé | caldo de res, caldo de ternera | bouillon de bœuf, fond de bœuf | مرق بقري, مرق لحم بقري | is:stock of:beef
beef stock cube, beef bouillon, beef base, beef bouillon cube, beef cube stock, beef stock powder, beef stock pot, Oxo, Bovril | pastilla de caldo de carne, cubito de carne | cube de bouillon de bœuf | مكعب مرق لحم | is:beef-stock,stock-cube may:milk
meat stock, meat broth, bone broth, brown stock | caldo de carne, caldo de huesos, caldo de cocido | bouillon de viande, fond brun | مرق لحم, مرق عظام | is:stock of:meat
veal stock, veal broth, demi-glace | fondo de ternera | fond de veau, bouillon de veau | مرق عجل | is:stock of:veal
lamb stock, lamb broth | caldo de cordero | bouillon d'agneau, fond d'agneau | مرق ضأن | is:stock of:lamb
turkey stock, turkey broth | caldo de pavo | bouillon de dinde | مرق ديك رومي | is:stock of:turkey
fish stock, fish broth, seafood stock, seafood broth | caldo de pescado, fumet de pescado, fumet, pastilla de caldo de pescado | fumet de poisson, bouillon de poisson, fumet | مرق سمك | is:stock of:fish may:shellfish
vegetable stock, vegetable broth, veggie broth, veggie stock, veg broth, veg stock | caldo de verdura, caldo vegetal | bouillon de légume | مرق خضار, مرق خضروات | is:stock
vegetable stock cube, vegetable bouillon, vegetable bouillon cube, vegetable base, vegetable stock powder, vegetable stock pot, veggie bouillon, veggie stock cube, veggie bouillon cube, veg bouillon, veg stock cube, veg bouillon cube, vegetable cube, vegetable granules, Vegeta | pastilla de caldo de verdura, pastilla de verdura, cubito de verdura, cubito de caldo de verdura | cube de bouillon de légume, cube de légume | مكعب مرق خضار, مكعب خضار | is:vegetable-stock,stock-cube
dashi | dashi | dashi | داشي | is:stock of:kombu,bonito-flakes
stock cube, bouillon cube, Maggi cube | pastilla de caldo, cubito de caldo, cubo de caldo | cube de bouillon, bouillon cube | مكعب مرق, مكعب ماجي, ماجي | is:stock may:wheat,soybean any:meat,milk
clam juice, clam broth | jugo de almeja | jus de palourde | مرق البطلينوس | of:clam
soup | sopa | soupe, potage, velouté | شوربة, حساء | any:stock,cream,wheat
sauce | salsa | sauce | صلصة, صوص | any:meat,fish,wheat,milk,egg,soybean,mustard-seed,sesame,tomato,chilli,onion,garlic
marinade | marinada, adobo | marinade | تتبيلة | may:sauce
gravy, gravy granules | salsa de carne | jus de viande | صلصة اللحم, جريفي | may:stock,wheat,milk,soybean
tomato sauce | salsa de tomate, tomate frito, sofrito | sauce tomate | صلصة طماطم, صلصة بندورة, صوص طماطم, صوص بندورة | is:sauce of:tomato may:onion,garlic,celery
marinara, pasta sauce, pizza sauce, spaghetti sauce | salsa marinara, salsa para pizza | sauce marinara, sauce pizza | صلصة بيتزا, صوص بيتزا | is:tomato-sauce
Bolognese, ragù, meat sauce | boloñesa | bolognaise | بولونيز | is:sauce of:meat,tomato may:celery,milk,wine,wheat
béchamel, white sauce | bechamel, besamel, salsa blanca | béchamel | بشاميل | is:sauce of:milk,flour,butter
cheese sauce, Alfredo | salsa de queso | sauce Mornay, sauce au fromage | صلصة جبن, صوص جبن | is:sauce of:cheese may:flour,egg
hollandaise, béarnaise | salsa holandesa | hollandaise, béarnaise | هولنديز | is:sauce of:egg,butter
pesto, basil pesto | pesto | pesto, pistou | بيستو | is:sauce of:basil,pine-nut,parmesan,garlic may:cashew,egg,peanut
romesco | romesco | romesco | روميسكو | is:sauce of:almond,red-pepper may:bread,hazelnut
chimichurri, chermoula | chimichurri | chimichurri, chermoula | شرمولة | is:sauce of:parsley,garlic,vinegar
salsa verde | salsa verde | sauce verte | صلصة خضراء | is:sauce may:tomatillo,anchovy,mustard
salsa, pico de gallo, tomato salsa | pico de gallo, salsa mexicana, salsa roja | salsa | سالسا | is:sauce of:tomato,onion,chilli
mole | mole | mole | صلصة مولي | is:sauce of:chilli may:nut,sesame,chocolate,bread,lard,chicken
adobo sauce, adobo | salsa de adobo | sauce adobo | صلصة أدوبو | is:sauce of:chilli may:wheat,tomato,garlic,onion
enchilada sauce | salsa para enchiladas | sauce enchilada | صلصة إنشيلادا | is:sauce of:chilli may:wheat,tomato
soy sauce, soya sauce, shoyu, light soy, dark soy, light soy sauce, dark soy sauce | salsa de soja, salsa de soya, salsa soja, salsa soya, sillao | sauce soja, sauce de soja, sauce soya | صلصة صويا, صوص صويا, صويا صوص | is:sauce of:soybean,wheat
kecap manis, sweet soy sauce | kecap manis | sauce soja sucrée | صلصة صويا حلوة | is:soy-sauce
tamari, tamari soy sauce, liquid aminos | tamari | tamari | تماري | is:sauce of:soybean
coconut aminos | aminos de coco | aminos de coco | أمينو جوز الهند | is:sauce of:coconut
Maggi seasoning, Maggi | jugo Maggi | arôme Maggi, Viandox | صلصة ماجي | is:sauce may:wheat,soybean
teriyaki | teriyaki | teriyaki | ترياكي | is:sauce of:soy-sauce may:mirin,sesame
ponzu, mentsuyu | ponzu | ponzu | بونزو | is:sauce of:soy-sauce may:fish,mirin
hoisin | hoisin | hoisin | هويسن | is:sauce of:soybean may:wheat,sesame,peanut,garlic
oyster sauce | salsa de ostra, salsa de ostión | sauce d'huître, sauce huître, sauce aux huîtres | صلصة محار, صوص محار | is:sauce of:oyster may:wheat,soybean,fish
fish sauce, nam pla, nuoc mam, nuoc cham | salsa de pescado | nuoc-mâm, sauce poisson, sauce de poisson | صلصة سمك, صوص سمك | is:sauce of:anchovy may:shellfish
XO sauce | salsa XO | sauce XO | صلصة إكس أو | is:sauce of:scallop,shrimp may:ham,soy-sauce,fish
black bean sauce, black bean paste, bean paste, fermented black bean, douchi | salsa de frijol negro | sauce aux haricots noirs | صلصة الفاصوليا السوداء | is:sauce of:soybean may:wheat,sesame
plum sauce, duck sauce, sweet and sour sauce | salsa agridulce, salsa de ciruela | sauce aigre-douce | صلصة البرقوق | is:sauce may:plum,soy-sauce
satay sauce, peanut sauce | salsa satay, salsa de cacahuete | sauce saté, sauce satay | صلصة ساتاي | is:sauce of:peanut may:soy-sauce,fish-sauce
Worcestershire sauce, Worcestershire, Worcester sauce | salsa inglesa, salsa Worcestershire, salsa Perrins | sauce Worcestershire, sauce Worcester, sauce anglaise | صلصة ورشستر, صلصة وسترشاير, صلصة إنجليزية, ورشستر | is:sauce of:anchovy,tamarind may:barley,soybean,onion,garlic
brown sauce, HP sauce, steak sauce, tonkatsu sauce | salsa tonkatsu | sauce brune | صلصة بنية | is:sauce may:worcestershire-sauce,rye,tomato,oyster
barbecue sauce, BBQ sauce | salsa barbacoa, salsa BBQ | sauce barbecue | صلصة باربكيو, صوص باربكيو | is:sauce of:tomato may:worcestershire-sauce,mustard,honey,celery
hot sauce, hot pepper sauce, pepper sauce, red pepper sauce, hot red pepper sauce, piri-piri sauce, peri-peri sauce, Tabasco | salsa picante, tabasco | sauce piquante, tabasco | صلصة حارة, صوص حار, تاباسكو | is:sauce of:chilli may:garlic
sriracha | sriracha | sriracha | سريراتشا | is:hot-sauce of:garlic may:sulphite
chilli sauce, sweet chilli sauce, chilli garlic sauce | salsa de chile | sauce chili, sauce pimentée | صلصة الفلفل الحار, سويت تشيلي | is:sauce of:chilli may:garlic
cranberry sauce | salsa de arándanos | sauce aux canneberges | صلصة التوت البري | is:sauce of:cranberry
mint sauce | salsa de menta | sauce à la menthe | صلصة النعناع | is:sauce of:mint,vinegar may:barley,yogurt
horseradish sauce, prepared horseradish, creamed horseradish, horseradish cream | salsa de rábano picante | sauce au raifort | صلصة الفجل | is:sauce of:horseradish may:cream,egg,mustard
tartar sauce, tartare sauce, remoulade | salsa tártara | sauce tartare, rémoulade | صلصة تارتار | is:sauce of:mayonnaise may:anchovy,milk
tzatziki, raita | tzatziki | tzatziki | تزاتزيكي | is:sauce of:yogurt,cucumber
aioli, garlic sauce, toum | alioli | aïoli | ثومية | is:sauce of:garlic may:mayonnaise,milk
dipping sauce, dip | salsa para mojar | trempette | تغميسة | is:sauce any:sauce,peanut
ketchup, catsup, tomato ketchup | kétchup, cátsup | ketchup | كاتشب, كاتشاب | of:tomato may:celery,onion
mayonnaise, mayo, Kewpie, mayonaise | mayonesa, mahonesa | mayonnaise | مايونيز | of:egg may:mustard-seed
mustard | mostaza | moutarde | خردل, مستردة, ماسترد | of:mustard-seed may:sulphite
Dijon mustard, Dijon | mostaza de Dijon, mostaza Dijon | moutarde de Dijon | خردل ديجون | is:mustard
wholegrain mustard, whole grain mustard, grain mustard, grainy mustard | mostaza antigua, mostaza a la antigua | moutarde à l'ancienne | خردل خشن | is:mustard
English mustard | mostaza inglesa | moutarde anglaise | خردل إنجليزي | is:mustard may:wheat
dressing, salad dressing | aliño, aderezo | sauce salade | صلصة السلطة, تتبيلة السلطة, دريسنج | may:mustard any:egg,cheese,anchovy,soybean,honey,sesame
vinaigrette, French dressing | vinagreta | vinaigrette | فينيغريت | is:dressing of:vinegar
Italian dressing, Italian salad dressing, Greek dressing | aderezo italiano | vinaigrette italienne | تتبيلة إيطالية | is:vinaigrette may:cheese
ranch dressing, ranch | salsa ranch | sauce ranch | رانش | is:dressing of:buttermilk,mayonnaise
Caesar dressing | salsa César | sauce César | صلصة سيزر, صوص سيزر | is:dressing of:anchovy,egg,parmesan
tomato paste, tomato purée, tomato concentrate | concentrado de tomate, pasta de tomate, extracto de tomate, tomate concentrado | concentré de tomate, pâte de tomate | معجون طماطم, معجون بندورة, رب طماطم, رب بندورة, دبس طماطم, دبس بندورة | of:tomato
passata, tomato passata | puré de tomate, passata | coulis de tomate, purée de tomate, passata | باساتا, بيوريه طماطم | of:tomato
red pepper paste, pepper paste, ajvar, biber salçası | pasta de pimiento | pâte de poivron | دبس فليفلة, دبس فلفل, معجون فليفلة, معجون فلفل | of:red-pepper may:chilli
garlic paste | pasta de ajo | pâte d'ail | معجون ثوم | is:garlic
ginger paste | pasta de jengibre | pâte de gingembre | معجون زنجبيل | is:ginger
harissa, harissa paste, rose harissa | harissa | harissa | هريسة حارة, هريسة | of:chilli,garlic
chilli paste, sambal | pasta de chile, pasta de ají, sambal | pâte de piment, purée de piment, sambal | معجون الشطة, معجون الفلفل الحار | of:chilli any:shrimp,soybean
sambal oelek, sambal ulek | sambal oelek | sambal oelek | سامبال أوليك | is:chilli-paste
gochujang, gochujang paste | gochujang | gochujang | غوتشوجانغ | of:chilli,soybean may:wheat,barley
doubanjiang, chilli bean paste, chilli bean sauce | doubanjiang | doubanjiang | دوبانجيانغ | of:chilli,fava-bean may:wheat,soybean
miso, miso paste, doenjang, soybean paste | miso, pasta de miso | miso, pâte miso, pâte de miso | ميسو | of:soybean may:barley
curry paste | pasta de curry | pâte de curry | معجون كاري | of:chilli may:garlic any:shrimp,fish,nut,mustard,soybean,milk
Thai curry paste, red curry paste, green curry paste, yellow curry paste, Thai red curry paste, Thai green curry paste, Thai yellow curry paste, red Thai curry paste, green Thai curry paste | pasta de curry tailandés, pasta de curry rojo, pasta de curry verde | pâte de curry thaï, pâte de curry rouge, pâte de curry vert | معجون كاري تايلندي, معجون كاري أحمر, معجون كاري أخضر | is:curry-paste may:shrimp,fish
massaman paste, massaman curry paste, massaman, panang curry paste, panang paste, panang | pasta massaman | pâte massaman | معجون ماسامان | is:curry-paste may:shrimp,fish,peanut
laksa paste, laksa, rendang paste, rendang | pasta laksa | pâte laksa | معجون لاكسا | is:curry-paste may:shrimp,fish,nut,soybean
korma paste, korma, korma curry paste, korma sauce, butter chicken sauce, tikka masala sauce | pasta korma | pâte korma | معجون كورما | is:curry-paste may:nut,milk,coconut,mustard-seed
tikka paste, tandoori paste, tikka masala paste, tikka curry paste, Madras paste, Madras curry paste, balti paste, vindaloo paste, rogan josh paste, jalfrezi paste | pasta tandoori | pâte tandoori | معجون تندوري | is:curry-paste may:mustard-seed,milk
curry | guiso al curry | plat au curry | طبق كاري | may:curry-powder any:meat,shrimp,milk,nut
shrimp paste, belacan | pasta de gambas, pasta de camarón | pâte de crevette | معجون الروبيان | of:shrimp
achiote paste | pasta de achiote | pâte d'achiote | معجون أناتو | of:annatto may:wheat,garlic
wasabi, wasabi paste | wasabi | wasabi | واسابي | may:horseradish,mustard-seed
yeast extract, Marmite, Vegemite | extracto de levadura | extrait de levure | خلاصة الخميرة | of:yeast may:barley,celery
olive, Kalamata, Castelvetrano, Niçoise olive | aceituna, oliva | olive | زيتون
black olive | aceituna negra, oliva negra | olive noire | زيتون أسود | is:olive
green olive | aceituna verde, oliva verde | olive verte | زيتون أخضر | is:olive
tapenade | tapenade, olivada | tapenade | تابيناد | of:olive,caper may:anchovy
caper, caperberry, caper berry | alcaparra | câpre | قبار, كبر
pickle, gherkin, cornichon, dill pickle, pickled cucumber | pepinillo, encurtido | cornichon | مخلل, خيار مخلل, مخلل خيار, طرشي, كبيس | may:cucumber,mustard-seed,sulphite
relish, pickle relish | relish | relish | ريليش | may:pickle
piccalilli, Branston pickle, Branston, sweet pickle chutney | piccalilli | piccalilli | بيكاليلي | is:relish may:wheat,barley
chutney | chutney | chutney | تشاتني, عمبة | may:fruit,mustard-seed,sulphite any:peanut
mango chutney, Major Grey's chutney | chutney de mango | chutney de mangue | تشاتني المانجو | is:chutney of:mango
pickled ginger, gari | jengibre encurtido | gingembre mariné | زنجبيل مخلل | of:ginger
sauerkraut | chucrut | choucroute | ملفوف مخلل | of:cabbage
kimchi | kimchi | kimchi | كيمتشي | of:napa-cabbage,chilli,garlic may:fish-sauce,shrimp,soybean
umeboshi | umeboshi | umeboshi | أوميبوشي | of:plum
guacamole | guacamole | guacamole | غواكامولي | of:avocado,lime may:onion,cilantro
baba ganoush, mutabbal | baba ganoush | caviar d'aubergine | بابا غنوج | of:eggplant,tahini may:yogurt,walnut
pomegranate molasses, pomegranate syrup | melaza de granada | mélasse de grenade | دبس رمان | of:pomegranate
jam, preserves, conserve | mermelada, confitura | confiture | مربى | any:fruit
apricot jam, apricot preserves, apricot glaze | mermelada de albaricoque | confiture d'abricot | مربى مشمش | is:jam of:apricot
strawberry jam, strawberry preserves | mermelada de fresa | confiture de fraise | مربى فراولة | is:jam of:strawberry
raspberry jam, raspberry preserves | mermelada de frambuesa | confiture de framboise | مربى توت | is:jam of:raspberry
marmalade, orange marmalade | mermelada de naranja | marmelade, marmelade d'orange, confiture d'orange | مربى برتقال | is:jam of:orange
redcurrant jelly, currant jelly, red currant jelly | jalea de grosella | gelée de groseille | مربى الكشمش | is:jam of:redcurrant
grape jelly | jalea de uva | gelée de raisin | مربى عنب | is:jam of:grape
quince paste | dulce de membrillo, carne de membrillo | pâte de coing | مربى سفرجل | is:jam of:quince
lemon curd | crema de limón | crème de citron, lemon curd | كريمة الليمون | of:lemon,egg,butter
mincemeat | picadillo de frutas | mincemeat | حشوة الفواكه المجففة | of:dried-fruit may:suet,nut,brandy,butter
chilli con carne, chilli bean, chilli with beans, canned chilli, can chilli, can of chilli, leftover chilli, prepared chilli, homemade chilli | chili con carne | chili con carne | تشيلي كون كارني | may:beef,kidney-bean,chilli,wheat,soybean,tomato
ratatouille | pisto | ratatouille | راتاتوي | of:tomato,zucchini may:eggplant,onion,garlic,bell-pepper
`;

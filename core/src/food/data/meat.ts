export const MEAT = `
meat, gosht, stew meat, tenderloin, burnt ends, rib tips, stew cube, loin roast, crown roast, backstrap, loin chop, forequarter chop | carne, solomillo, pechuga, espinazo | viande, paupiette, jarret | لحم, لحوم | has:meat any:pork
ground meat, minced meat, mince, keema, qeema, kheema, meatloaf mix, taco filling | carne picada, carne molida | viande hachée | لحم مفروم | is:meat any:pork,beef
beef, Wagyu, Angus, Kobe beef | ternera, res, vacuno, buey, carne de vaca, carne de res, añojo | bœuf | لحم بقري, لحم بقر, بقري | is:meat
ground beef, minced beef, beef mince, ground chuck, hamburger meat, ground round, ground sirloin, hamburger mince, minced steak, steak mince | ternera picada, carne picada de ternera, carne molida de res | bœuf haché, steak haché | لحم بقري مفروم, لحم بقر مفروم | is:beef,ground-meat
steak, beefsteak, minute steak, cube steak, cubed steak, round steak, Swiss steak, carne asada | bistec, bife, bistek, churrasco, carne asada, milanesa de res | steak, bifteck, pavé de bœuf | ستيك, بفتيك | is:beef
sirloin, strip steak, rump steak, New York strip, NY strip, striploin, strip loin, picanha, tri-tip, top sirloin | lomo bajo, picaña, bife de chorizo | faux-filet, rumsteck, contre-filet, surlonge | سيرلوين | is:steak
ribeye, rib eye, prime rib, T-bone, porterhouse, Scotch fillet, tomahawk, Delmonico, standing rib roast, rib roast, côte de boeuf | entrecot, chuletón, ojo de bife, lomo alto | entrecôte, côte de bœuf | ريب آي, انتركوت | is:steak
flank steak, skirt steak, hanger steak, flat iron steak, flap steak, bavette, London broil, onglet | arrachera, entraña | bavette, onglet, hampe | ستيك الخاصرة | is:steak
beef tenderloin, beef fillet, fillet of beef, fillet steak, filet mignon, eye fillet, chateaubriand, tournedos | solomillo de ternera, lomo fino | filet de bœuf, tournedos, chateaubriand | فيليه بقري | is:beef
brisket | pecho de res | poitrine de bœuf | بريسكت | is:beef
chuck, chuck roast, stewing beef, stewing steak, braising beef, braising steak, beef stew meat, pot roast, gravy beef, blade roast, blade steak, stew beef, featherblade, oyster blade | aguja de ternera, morcillo, diezmillo | paleron, macreuse, rôti de palette, basse côte | كتف بقري | is:beef
short rib, flanken, galbi, kalbi, Jacob's ladder, beef rib | asado de tira, costilla de res, costilla de ternera | plat de côtes | ضلوع قصيرة | is:beef
oxtail | rabo de toro | queue de bœuf | عكاوي بقري, ذيل البقر | is:beef
corned beef, salt beef | carne en conserva | corned-beef | بلوبيف | is:beef
pastrami | pastrami | pastrami | باسترامي | is:beef may:mustard-seed
bresaola, basturma | cecina | bresaola, viande des Grisons | بسطرمة | is:beef
beef round, topside, silverside, top round, bottom round, eye of round, rump roast, round roast | redondo de ternera, peceto, cuete | rond de gîte, tende de tranche | فخذ بقري | is:beef
roast beef | rosbif | rosbif, rôti de bœuf | روست بيف | is:beef
beef shank, beef shin, shin of beef | jarrete de ternera, chamorro, chambarete | jarret de bœuf, gîte | موزة بقري | is:beef
beef cheek, ox cheek | carrillera de ternera, carrillada | joue de bœuf | خد البقر | is:beef
jerky, biltong | charqui, tasajo | viande séchée | قديد | is:meat may:beef,soy-sauce
veal, osso buco, calf, ossobuco, scaloppine | ternera lechal, ternera blanca, osobuco | veau, osso-buco | لحم عجل, عجل, بتلو | is:meat
lamb | cordero, lechazo | agneau | لحم ضأن, لحم غنم, لحم خروف, ضأن, ضاني, خروف, غنمي | is:meat
ground lamb, minced lamb, lamb mince | cordero picado | agneau haché | لحم ضأن مفروم, لحم غنم مفروم | is:lamb,ground-meat
mutton, hogget | carnero, borrego | mouton | لحم كبش | is:lamb
lamb chop, lamb cutlet, rack of lamb, lamb rack | chuleta de cordero, chuletilla | côtelette d'agneau, carré d'agneau | ريش ضأن, ريش غنم | is:lamb
leg of lamb, lamb leg | pierna de cordero | gigot, gigot d'agneau | فخذ خروف, فخذ ضأن | is:lamb
lamb shoulder, shoulder of lamb | paletilla de cordero | épaule d'agneau | كتف خروف, كتف ضأن | is:lamb
lamb shank | jarrete de cordero | souris d'agneau | موزة ضأن, موزات غنم | is:lamb
goat meat, goat, kid goat | cabrito, chivo | chevreau, cabri | لحم ماعز, لحم جدي, لحم تيس | is:meat
camel meat | carne de camello | viande de chameau | لحم جمل, لحم إبل, لحم حاشي | is:meat
horse meat | carne de caballo | viande de cheval | لحم حصان | is:meat
pork, pig, suckling pig, porchetta, lechon, porkchop | cerdo, puerco, chancho, cochinillo, lechón, secreto ibérico, presa ibérica, magro de cerdo, morro de cerdo, oreja de cerdo | porc, cochon, porcelet | لحم خنزير, خنزير | is:meat has:pork
ground pork, minced pork, pork mince | cerdo picado, carne picada de cerdo, carne molida de cerdo | porc haché | لحم خنزير مفروم | is:pork,ground-meat
pork belly, belly pork | panceta | poitrine de porc | بطن الخنزير | is:pork
pork chop | chuleta de cerdo | côte de porc | ريش الخنزير | is:pork
pork shoulder, pork butt, Boston butt, picnic shoulder, picnic roast, pork collar | paleta de cerdo, lacón, cabeza de lomo, bondiola | épaule de porc, échine de porc | كتف الخنزير | is:pork
pork loin, pork tenderloin, pork fillet | lomo de cerdo, solomillo de cerdo | filet mignon de porc, filet de porc | فيليه الخنزير | is:pork
spare rib, sparerib, pork rib, baby back rib, baby back, St Louis rib, country style rib, back rib, riblet | costilla de cerdo, costillar de cerdo | travers de porc, côte levée | ضلوع الخنزير | is:pork
pork rind, crackling, chicharron, pork scratching, pork panko, cracklin, pork rind breadcrumbs, pork rind panko | chicharrón, torrezno, corteza de cerdo | couenne | جلد الخنزير | is:pork
bacon, rasher, lardon, bacon bits, Canadian bacon, back bacon, peameal, bacon crumble | beicon, bacon, tocino, tocineta, bacón, panceta ahumada | lardon, lard, bacon, poitrine fumée, ventrèche, allumettes de lardons | لحم خنزير مقدد, بيكون | is:pork
pancetta | panceta curada | pancetta | بانشيتا | is:bacon
guanciale | guanciale | guanciale | غوانشالي | is:pork
salt pork, fatback, lardo | tocino salado | petit salé | دهن خنزير مملح | is:pork
ham, gammon, tasso, Black Forest ham, hamhock | jamón, jamón York, jamón de York, jamón cocido, jamón dulce | jambon, jambon blanc | هام, جامبون | is:pork
prosciutto, Parma ham, serrano ham, Iberico ham, prosciutto di Parma, speck, jamón ibérico, jamon serrano, culatello, proscuitto, proscuito, country ham | jamón serrano, jamón ibérico, paleta ibérica | jambon cru, jambon de Parme, jambon de Bayonne, jambon sec | بروشوتو | is:ham
ham hock | codillo | jambonneau | كراع الخنزير | is:ham
coppa, capicola, capocollo, gabagool, capicollo, lonza | cabecero de lomo, lomo embuchado | coppa | كابيكولا | is:pork
sausage, sausage meat, sausagemeat, breakfast link, breakfast sausage, wurst, salsiccia, boerewors, hot link, snags, bangers, sausage crumble | salchicha, embutido | saucisse, chair à saucisse | نقانق, سجق, مقانق | is:meat may:wheat,sulphite any:pork,milk,soybean,mustard-seed
pork sausage, Italian sausage, chipolata, bratwurst, Cumberland sausage, Toulouse sausage, weisswurst, knockwurst, cotechino, luganega, loukaniko, longanisa, longaniza, brats | longaniza, butifarra, botillo, compango | chipolata, saucisse de Toulouse, saucisse de Morteau, saucisse de Montbéliard, crépinette, diot | نقانق الخنزير | is:sausage of:pork
beef sausage, sujuk, sucuk, soujouk | salchicha de res | saucisse de bœuf | سجق بقري, نقانق بقري | is:sausage of:beef
chicken sausage | salchicha de pollo | saucisse de poulet, saucisse de volaille | نقانق دجاج | is:sausage of:chicken
chorizo, chouriço, linguiça | chorizo, chistorra, choricito | chorizo | تشوريزو | is:sausage of:pork,paprika may:milk
nduja | sobrasada | soubressade | ندويا | is:sausage of:pork,chilli
kielbasa, andouille, kabanos, kabana, cabanossi, kransky, rookworst, falukorv, Polish sausage | kielbasa | andouille, andouillette | كيلباسا | is:sausage of:pork
merguez | merguez | merguez | مرقاز | is:sausage may:lamb,beef
hot dog, hotdog, frankfurter, wiener, frank sausage, Vienna sausage, saveloy, weiner, Lil Smokies, little smokies, cocktail sausage, beef frank, smokies | perrito caliente, frankfurt, vienesa, pancho | knack, saucisse de Strasbourg, saucisse de Francfort, cervelas | هوت دوغ, هوت دوج | is:sausage may:pork,milk,soybean,mustard-seed
corn dog | banderilla de salchicha | pogo | كورن دوغ | is:hot-dog of:flour,cornmeal may:egg
salami, soppressata, Genoa salami, sopressata, sopressa, finocchiona, saucisson, summer sausage | salami, salchichón, fuet, salame | saucisson, salami, rosette de Lyon | سلامي | is:sausage may:pork,milk
pepperoni | pepperoni | pepperoni | بيبروني, ببروني | is:sausage may:pork
mortadella, bologna, luncheon meat, Spam, baloney, polony, devon sausage, cha lua | mortadela, chóped | mortadelle | مرتديلا, لانشون | is:sausage may:pork,pistachio,milk
black pudding, blood sausage, morcilla, boudin, blutwurst | morcilla | boudin, boudin noir | نقانق الدم | is:sausage of:pork
Chinese sausage, lap cheong, lap chong, lop chong | salchicha china | saucisse chinoise | نقانق صينية | is:sausage of:pork may:soy-sauce,alcohol
turkey sausage | salchicha de pavo | saucisse de dinde | نقانق ديك رومي | is:sausage of:turkey
white pudding, boudin blanc, haggis, scrapple | morcilla blanca | boudin blanc, haggis | هاغيس | is:sausage may:pork,lamb,oats,milk,egg
turkey bacon, turkey ham | jamón de pavo, beicon de pavo | jambon de dinde, bacon de dinde, lardon de dinde | بيكون ديك رومي | is:meat of:turkey
beef bacon | beicon de ternera | bacon de bœuf | بيكون بقري | is:meat of:beef
cold cuts, charcuterie, deli meat, lunch meat, lunchmeat, cured meat, salumi | fiambre | charcuterie | لحوم باردة | is:meat may:sausage
meatball, kofta, kofte, kefta, köfte, frikadelle, rissole, faggots | albóndiga | boulette de viande, kefta, fricadelle | كفتة, كرات اللحم | is:meat may:pork,beef,breadcrumbs,egg,milk
burger, hamburger, patty, burger patty | hamburguesa | burger, hamburger | برغر, برجر, همبرغر | is:meat may:beef,breadcrumbs,egg
pâté, terrine, liverwurst, rillettes, braunschweiger, head cheese, liver spread | paté | pâté, rillettes, cretons, mousse de foie | باتيه | is:meat may:pork,liver,milk,egg,wheat,nut,alcohol
poultry, fowl, whole bird | ave | volaille | دواجن | is:meat
chicken, hen, poussin, capon, Cornish hen, Cornish game hen, broiler chicken, fryer chicken, rotisserie chicken, chook, murgh, spatchcock chicken, cockerel, rooster | pollo, gallina, picantón, pularda | poulet, poule, coq, chapon, coquelet, poularde | دجاج, فراخ, فروج, فرخة | is:poultry
chicken breast, chicken tender, chicken cutlet, chicken tenderloin, chicken fillet, chicken supreme | pechuga de pollo, suprema de pollo | blanc de poulet, filet de poulet, escalope de poulet, aiguillette de poulet, poitrine de poulet, suprême de poulet | صدر دجاج, صدر فراخ, صدور دجاج, صدور فراخ | is:chicken
chicken thigh | contramuslo de pollo | haut de cuisse de poulet | فخذ دجاج, أفخاذ دجاج, أوراك دجاج | is:chicken
chicken leg, chicken drumstick, drumstick, chicken Maryland, leg quarter | muslo de pollo, pierna de pollo, jamoncito de pollo | cuisse de poulet, pilon de poulet | دبوس دجاج, دبابيس دجاج | is:chicken
chicken wing, wingette, drumette, buffalo wing | alita de pollo, ala de pollo | aile de poulet | أجنحة دجاج, جوانح دجاج | is:chicken
fried chicken, chicken nugget, popcorn chicken, crispy chicken, frozen chicken tender, frozen chicken strip, chicken finger, chicken goujon, karaage | pollo frito, nugget de pollo | poulet frit, nugget de poulet | دجاج مقلي, ناجتس | is:chicken may:breadcrumbs
ground chicken, minced chicken, chicken mince | pollo picado | poulet haché | دجاج مفروم | is:chicken,ground-meat
turkey, turducken | pavo, guajolote | dinde | ديك رومي, حبش | is:poultry
ground turkey, minced turkey, turkey mince | pavo picado | dinde hachée | ديك رومي مفروم | is:turkey,ground-meat
turkey breast, turkey cutlet, turkey escalope | pechuga de pavo | escalope de dinde, blanc de dinde | صدر ديك رومي | is:turkey
duck, duckling, mallard | pato | canard, magret | بط, بطة | is:poultry
duck breast | pechuga de pato, magret de pato | magret de canard | صدر بط | is:duck
duck confit, confit duck | confit de pato | confit de canard | بط كونفيه | is:duck
goose | ganso, oca | oie | إوز | is:poultry
quail | codorniz | caille | سمان | is:poultry
guinea fowl, guinea hen | pintada | pintade | دجاج غيني | is:poultry
pigeon, squab | pichón | pigeon | حمام | is:poultry
pheasant | faisán | faisan | تدرج | is:poultry
partridge, grouse, woodcock, snipe | perdiz | perdrix, bécasse | حجل | is:poultry
ostrich, emu | avestruz | autruche | نعام | is:poultry
rabbit, hare | conejo, liebre | lapin, lièvre | أرنب, أرانب | is:meat
venison, deer, elk, moose, caribou, antelope | venado, ciervo, corzo | chevreuil, cerf, gibier, orignal, biche | لحم غزال | is:meat
wild boar, boar | jabalí | sanglier | خنزير بري | is:pork
pulled pork, carnitas, char siu, chashu, al pastor | carnitas, cochinita, cochinita pibil | porc effiloché | لحم خنزير مسحب | is:pork may:soy-sauce
pork floss, rousong, meat floss | hebras de cerdo | coton de porc | خيوط اللحم | is:pork may:soy-sauce
bison, buffalo meat, ground buffalo | bisonte | bison | لحم جاموس | is:meat
frog, frog's legs | ancas de rana | grenouille | ضفادع | is:meat
offal, giblets, gizzard, chitterlings, chitlins, tendon | casquería, menudillos, sesos, asadura, criadillas | abats, gésier, cervelle | أحشاء, قوانص | is:meat
liver, calf's liver, calves liver | hígado | foie | كبدة, كبد | is:offal
meatloaf, meat loaf | pastel de carne | pain de viande | رغيف اللحم | is:meat may:beef,pork,breadcrumbs,egg,milk
kibbeh, kibbe | kibbe, quipe | kebbé | كبة | is:meat of:bulgur may:lamb,beef,pine-nut
doner, döner, gyro meat, shawarma meat, kebab meat | carne de kebab | viande à kebab | دونر | is:meat may:lamb,beef,chicken,wheat,milk
schnitzel, cordon bleu, chicken Kiev, chicken katsu, tonkatsu | milanesa, san jacobo, cachopo | cordon bleu, escalope panée | شنيتزل, إسكالوب بانيه | is:meat may:breadcrumbs,egg,milk,pork,chicken
kangaroo | canguro | kangourou | كنغر | is:meat
alligator, crocodile, gator | cocodrilo, caimán | crocodile | تمساح | is:meat
guinea pig | cuy | cochon d'Inde | كابياء | is:meat
game meat, wild game | carne de caza | viande de gibier | لحم الصيد | is:meat
soup bone, beef bone, knuckle bone | hueso de caña, hueso de ternera | os de bœuf | عظام بقري | is:meat
chicken liver | hígado de pollo, higadito de pollo | foie de volaille, foie de poulet | كبدة دجاج, كبد دجاج | is:liver of:chicken
foie gras | foie gras, foie | foie gras | فوا غرا | is:liver may:duck,goose
kidney | riñón | rognon | كلاوي | is:offal
tripe | callos, mondongo | tripes | كرشة | is:offal
sweetbread | molleja | ris de veau | حلويات العجل | is:offal
tongue, ox tongue | lengua | langue de bœuf | لسان | is:offal
trotter | manitas de cerdo | pied de porc, pied de veau | كوارع, مقادم | is:offal may:pork
bone marrow, marrow bone, marrowbone | tuétano | os à moelle, moelle | نخاع | is:offal
sausage casing, caul fat | tripa | boyau, crépine | ممبار, مصران | is:offal may:pork
blood, pig's blood, pork blood | sangre | sang | دم | is:offal may:pork
edible insect, cricket, mealworm, grasshopper, cricket flour, chapulines | chapulín | grillon | جراد | has:insect may:crustacean
sausage roll, pigs in blankets, Scotch egg, pork pie | hojaldre de salchicha | friand à la saucisse | لفائف النقانق | of:sausage may:flour,egg,milk
`;

export const MEAT = `
meat | carne | viande | لحم, لحوم | has:meat any:pork
ground meat, minced meat, mince | carne picada, carne molida | viande hachée | لحم مفروم | is:meat any:pork,beef
beef | ternera, res, vacuno, buey, carne de vaca | bœuf | لحم بقري, لحم بقر, بقري | is:meat
ground beef, minced beef, beef mince, ground chuck, hamburger meat | ternera picada, carne picada de ternera, carne molida de res | bœuf haché, steak haché | لحم بقري مفروم, لحم بقر مفروم | is:beef,ground-meat
steak, beefsteak | bistec, bife | steak, bifteck | ستيك, بفتيك | is:beef
sirloin, strip steak, rump steak | lomo bajo | faux-filet, rumsteck | سيرلوين | is:steak
ribeye, rib eye, prime rib, T-bone, porterhouse | entrecot, chuletón | entrecôte | ريب آي, انتركوت | is:steak
flank steak, skirt steak, hanger steak | arrachera, entraña | bavette, onglet | ستيك الخاصرة | is:steak
beef tenderloin, beef fillet, fillet of beef, fillet steak, filet mignon | solomillo de ternera | filet de bœuf, tournedos | فيليه بقري | is:beef
brisket | pecho de res | poitrine de bœuf | بريسكت | is:beef
chuck, chuck roast, stewing beef, stewing steak, braising beef, braising steak, beef stew meat | aguja de ternera, morcillo | paleron, macreuse | كتف بقري | is:beef
short rib | asado de tira | plat de côtes | ضلوع قصيرة | is:beef
oxtail | rabo de toro | queue de bœuf | عكاوي بقري, ذيل البقر | is:beef
corned beef, salt beef | carne en conserva | corned-beef | بلوبيف | is:beef
pastrami | pastrami | pastrami | باسترامي | is:beef may:mustard-seed
bresaola, basturma | cecina | bresaola, viande des Grisons | بسطرمة | is:beef
jerky, biltong | charqui, tasajo | viande séchée | قديد | is:meat may:beef,soy-sauce
veal, osso buco | ternera lechal, ternera blanca, osobuco | veau | لحم عجل, عجل, بتلو | is:meat
lamb | cordero, lechazo | agneau | لحم ضأن, لحم غنم, لحم خروف, ضأن, ضاني, خروف, غنمي | is:meat
ground lamb, minced lamb, lamb mince | cordero picado | agneau haché | لحم ضأن مفروم, لحم غنم مفروم | is:lamb,ground-meat
mutton, hogget | carnero, borrego | mouton | لحم كبش | is:lamb
goat meat, goat, kid goat | cabrito, chivo | chevreau, cabri | لحم ماعز, لحم جدي, لحم تيس | is:meat
camel meat | carne de camello | viande de chameau | لحم جمل, لحم إبل, لحم حاشي | is:meat
horse meat | carne de caballo | viande de cheval | لحم حصان | is:meat
pork, pig | cerdo, puerco, chancho, cochinillo | porc, cochon | لحم خنزير, خنزير | is:meat has:pork
ground pork, minced pork, pork mince | cerdo picado, carne picada de cerdo, carne molida de cerdo | porc haché | لحم خنزير مفروم | is:pork,ground-meat
pork belly, belly pork | panceta | poitrine de porc | بطن الخنزير | is:pork
pork chop | chuleta de cerdo | côte de porc | ريش الخنزير | is:pork
pork shoulder, pork butt, Boston butt | paleta de cerdo, lacón | épaule de porc, échine de porc | كتف الخنزير | is:pork
pork loin, pork tenderloin, pork fillet | lomo de cerdo, solomillo de cerdo | filet mignon de porc, filet de porc | فيليه الخنزير | is:pork
spare rib, sparerib, pork rib, baby back rib | costilla de cerdo | travers de porc | ضلوع الخنزير | is:pork
pork rind, crackling | chicharrón, torrezno | couenne | جلد الخنزير | is:pork
bacon, rasher, lardon | beicon, bacon, tocino, tocineta | lardon, lard, bacon, poitrine fumée | لحم خنزير مقدد, بيكون | is:pork
pancetta | panceta curada | pancetta | بانشيتا | is:bacon
guanciale | guanciale | guanciale | غوانشالي | is:pork
salt pork, fatback, lardo | tocino salado | petit salé | دهن خنزير مملح | is:pork
ham, gammon | jamón, jamón York, jamón de York | jambon | هام, جامبون | is:pork
prosciutto, Parma ham, serrano ham, Iberico ham, prosciutto di Parma, speck | jamón serrano, jamón ibérico | jambon cru, jambon de Parme, jambon de Bayonne | بروشوتو | is:ham
ham hock | codillo | jambonneau | كراع الخنزير | is:ham
coppa, capicola | cabecero de lomo | coppa | كابيكولا | is:pork
sausage, sausage meat, sausagemeat | salchicha, embutido | saucisse, chair à saucisse | نقانق, سجق, مقانق | is:meat may:wheat,sulphite any:pork,milk,soybean,mustard-seed
pork sausage, Italian sausage, chipolata, bratwurst | longaniza, butifarra | chipolata, saucisse de Toulouse, saucisse de Morteau | نقانق الخنزير | is:sausage of:pork
beef sausage, sujuk | salchicha de res | saucisse de bœuf | سجق بقري, نقانق بقري | is:sausage of:beef
chicken sausage | salchicha de pollo | saucisse de poulet, saucisse de volaille | نقانق دجاج | is:sausage of:chicken
chorizo, chouriço, linguiça | chorizo, chistorra | chorizo | تشوريزو | is:sausage of:pork,paprika may:milk
nduja | sobrasada | soubressade | ندويا | is:sausage of:pork,chilli
kielbasa, andouille | kielbasa | andouille, andouillette | كيلباسا | is:sausage of:pork
merguez | merguez | merguez | مرقاز | is:sausage may:lamb,beef
hot dog, hotdog, frankfurter, wiener | perrito caliente, frankfurt | knack, saucisse de Strasbourg, saucisse de Francfort | هوت دوغ, هوت دوج | is:sausage may:pork,milk,soybean,mustard-seed
salami, soppressata, Genoa salami | salami, salchichón, fuet | saucisson, salami | سلامي | is:sausage may:pork,milk
pepperoni | pepperoni | pepperoni | بيبروني, ببروني | is:sausage may:pork
mortadella, bologna, luncheon meat, Spam | mortadela | mortadelle | مرتديلا, لانشون | is:sausage may:pork,pistachio,milk
black pudding, blood sausage | morcilla | boudin, boudin noir | نقانق الدم | is:sausage of:pork
turkey bacon, turkey ham | jamón de pavo, beicon de pavo | jambon de dinde, bacon de dinde, lardon de dinde | بيكون ديك رومي | is:meat of:turkey
beef bacon | beicon de ternera | bacon de bœuf | بيكون بقري | is:meat of:beef
cold cuts, charcuterie, deli meat | fiambre | charcuterie | لحوم باردة | is:meat may:sausage
meatball, kofta | albóndiga | boulette de viande, kefta | كفتة, كرات اللحم | is:meat may:pork,beef,breadcrumbs,egg,milk
burger, hamburger, patty, burger patty | hamburguesa | burger, hamburger | برغر, برجر, همبرغر | is:meat may:beef,breadcrumbs,egg
pâté, terrine | paté | pâté, rillettes | باتيه | is:meat may:pork,liver,milk,egg,wheat,nut,alcohol
poultry, fowl | ave | volaille | دواجن | is:meat
chicken, hen, poussin, capon, Cornish hen, Cornish game hen | pollo, gallina | poulet, poule, coq, chapon, coquelet | دجاج, فراخ, فروج, فرخة | is:poultry
chicken breast, chicken tender, chicken cutlet | pechuga de pollo | blanc de poulet, filet de poulet, escalope de poulet | صدر دجاج, صدر فراخ, صدور دجاج, صدور فراخ | is:chicken
chicken thigh | contramuslo de pollo | haut de cuisse de poulet | فخذ دجاج, أفخاذ دجاج, أوراك دجاج | is:chicken
chicken leg, chicken drumstick, drumstick | muslo de pollo, pierna de pollo | cuisse de poulet, pilon de poulet | دبوس دجاج, دبابيس دجاج | is:chicken
chicken wing | alita de pollo, ala de pollo | aile de poulet | أجنحة دجاج, جوانح دجاج | is:chicken
fried chicken, chicken nugget, popcorn chicken, crispy chicken, frozen chicken tender, frozen chicken strip | pollo frito, nugget de pollo | poulet frit, nugget de poulet | دجاج مقلي, ناجتس | is:chicken may:breadcrumbs
ground chicken, minced chicken, chicken mince | pollo picado | poulet haché | دجاج مفروم | is:chicken,ground-meat
turkey | pavo, guajolote | dinde | ديك رومي, حبش | is:poultry
ground turkey, minced turkey, turkey mince | pavo picado | dinde hachée | ديك رومي مفروم | is:turkey,ground-meat
duck, duckling | pato | canard, magret | بط, بطة | is:poultry
goose | ganso, oca | oie | إوز | is:poultry
quail | codorniz | caille | سمان | is:poultry
guinea fowl, guinea hen | pintada | pintade | دجاج غيني | is:poultry
pigeon, squab | pichón | pigeon | حمام | is:poultry
pheasant | faisán | faisan | تدرج | is:poultry
partridge, grouse | perdiz | perdrix | حجل | is:poultry
rabbit, hare | conejo, liebre | lapin, lièvre | أرنب, أرانب | is:meat
venison, deer, elk | venado, ciervo | chevreuil, cerf, gibier | لحم غزال | is:meat
wild boar, boar | jabalí | sanglier | خنزير بري | is:pork
bison | bisonte | bison | لحم جاموس | is:meat
frog, frog's legs | ancas de rana | grenouille | ضفادع | is:meat
offal, giblets, gizzard | casquería, menudillos | abats, gésier | أحشاء, قوانص | is:meat
liver | hígado | foie | كبدة, كبد | is:offal
chicken liver | hígado de pollo, higadito de pollo | foie de volaille, foie de poulet | كبدة دجاج, كبد دجاج | is:liver of:chicken
foie gras | foie gras, foie | foie gras | فوا غرا | is:liver may:duck,goose
kidney | riñón | rognon | كلاوي | is:offal
tripe | callos, mondongo | tripes | كرشة | is:offal
sweetbread | molleja | ris de veau | حلويات العجل | is:offal
tongue, ox tongue | lengua | langue de bœuf | لسان | is:offal
trotter | manitas de cerdo | pied de porc, pied de veau | كوارع, مقادم | is:offal may:pork
bone marrow, marrow bone, marrowbone | tuétano | os à moelle, moelle | نخاع | is:offal
sausage casing, caul fat | tripa | boyau, crépine | ممبار, مصران | is:offal may:pork
edible insect, cricket, mealworm | chapulín | grillon | جراد | has:insect may:crustacean
`;

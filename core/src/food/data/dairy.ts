export const DAIRY = `
egg, hen's egg, chicken egg, egg wash, eggwash, hardboiled egg | huevo, blanquillo, huevo de gallina, huevito | œuf, œuf de poule | بيض | has:egg
egg yolk, yolk | yema, yema de huevo | jaune d'œuf | صفار, صفار بيض | is:egg
egg white, albumen, albumin | clara, clara de huevo | blanc d'œuf | بياض بيض, بياض | is:egg
quail egg, quail's egg | huevo de codorniz | œuf de caille | بيض سمان | is:egg
duck egg | huevo de pato | œuf de cane | بيض بط | is:egg
liquid egg, Egg Beaters, egg powder, powdered egg | huevo líquido, huevina | œuf liquide | بيض سائل | is:egg
century egg, salted egg, salted duck egg | huevo centenario | œuf de cent ans | بيض مملح | is:egg
ramen egg, soy egg, ajitama | huevo marinado | œuf mariné | بيض الرامن | is:egg of:soy-sauce
egg replacer, egg substitute | sustituto de huevo | substitut d'œuf | بديل البيض | may:egg,soybean,wheat,lupin
plant egg replacer, Ener-G, Ener-G egg replacer, powdered egg replacer, egg replacer powder, flegg | sustituto vegetal de huevo | substitut végétal d'œuf | بديل البيض النباتي | may:soybean,wheat,lupin
milk, cow's milk, cow milk, dairy milk, doodh, Lactaid, Fairlife | leche, leche de vaca | lait, lait de vache | حليب, لبن حليب, حليب بقري, حليب بقر | has:milk,dairy
whole milk, full cream milk | leche entera | lait entier | حليب كامل الدسم, لبن كامل الدسم | is:milk
skimmed milk, skim milk, semi-skimmed milk | leche desnatada, leche descremada, leche semidesnatada | lait écrémé, lait demi-écrémé | حليب خالي الدسم, حليب قليل الدسم | is:milk
goat's milk, goat milk | leche de cabra | lait de chèvre | حليب ماعز | is:milk
sheep's milk, sheep milk, ewe's milk | leche de oveja | lait de brebis | حليب غنم | is:milk
milk powder, powdered milk, dry milk, dried milk, milk solids | leche en polvo | lait en poudre | حليب بودرة, حليب مجفف, لبن بودرة | of:milk
condensed milk, Milkmaid, Eagle Brand | leche condensada, La Lechera, lechera | lait concentré sucré, lait condensé | حليب مكثف, حليب مركز | of:milk,sugar
evaporated milk, evap milk, Carnation milk | leche evaporada, leche ideal | lait concentré, lait évaporé | حليب مبخر | of:milk
malted milk, Ovaltine, Horlicks, Milo, malted milk powder | leche malteada | lait malté | حليب الشعير | of:milk,barley
buttermilk, butter milk, chaas, ayran, laban | suero de mantequilla, suero de leche, mazada | babeurre, lait ribot, lait fermenté, lait de beurre | لبن رائب, لبن رايب, مخيض, عيران | of:milk
kefir | kéfir | kéfir | كفير | of:milk
whey, whey protein, casein, whey isolate, caseinate | lactosuero | lactosérum, petit-lait | مصل اللبن, شرش | of:milk
butter, sweet cream butter, buttered, makhan, Lurpak, beurre noisette, beurre, buttering | mantequilla | beurre, beurrer, beurré | زبدة, زبد | of:milk
unsalted butter, sweet butter | mantequilla sin sal | beurre doux | زبدة غير مملحة | is:butter
salted butter | mantequilla salada, mantequilla con sal | beurre demi-sel, beurre salé | زبدة مملحة | is:butter
ghee, clarified butter, desi ghee, niter kibbeh, samneh, smen | ghee, mantequilla clarificada | ghee, beurre clarifié, smen | سمن, سمن بلدي, سمن بقري, سمن حيواني | of:butter
margarine, oleo, buttery spread, sunflower spread, olive oil spread, baking spread, marg, Stork, Flora spread, Nuttelex, Country Crock, butter substitute, butter spread, low-fat spread, vegetable spread, soft spread, buttery stick, baking block, vegetable oil spread, plant spread, Smart Balance, Becel, Blue Bonnet | margarina | margarine, beurre végétal | مارغرين, مارجرين, زبدة نباتية | may:milk,soybean
cream | nata, crema, crema de leche | crème | كريمة, قشدة | of:milk
heavy cream, double cream, whipping cream, heavy whipping cream, thickened cream, pure cream, whipping creme, heavy creme | nata para montar, crema para batir, crema espesa, nata de montar, crema doble | crème entière, crème fleurette, crème liquide, crème à fouetter, crème à battre | كريمة خفق | is:cream
single cream, light cream, cooking cream, half-and-half, pouring cream, table cream, half n half, media crema, Elmlea | nata para cocinar, nata de cocina, media crema, nata líquida | crème légère, crème à cuisson, crème de table | كريمة طبخ, كريمة طهي | is:cream
whipped cream, Chantilly, Cool Whip, whipped topping, Reddi-wip, Dream Whip, squirty cream, whip cream, Chantilly cream, whipped topping mix, dessert topping | nata montada, crema batida | chantilly, crème fouettée | كريمة مخفوقة, كريم شانتيه | is:cream
clotted cream, kaymak, malai, ashta, Devonshire cream | nata cuajada | crème caillée | قشطة, قيمر | is:cream
sour cream, soured cream, crema, smetana, Mexican crema, crema Mexicana, schmand | crema agria, nata agria, crema ácida | crème aigre, crème sure | كريمة حامضة, قشدة حامضة | of:cream
crème fraîche | nata fresca, crema fresca | crème fraîche, crème épaisse | كريم فريش | of:cream
yogurt, yoghurt, yogourt, curd, dahi, milk yogurt, milk yoghurt, whole milk yogurt, whole milk yoghurt, hung curd, Chobani, Fage, yoghourt | yogur, yogurt | yaourt, yogourt, yoghourt | زبادي, لبن, لبن زبادي, روب, ياغورت | of:milk
Greek yogurt, Greek yoghurt, Greek style yogurt, Greek style yoghurt, skyr | yogur griego | yaourt grec, yaourt à la grecque, skyr | زبادي يوناني, لبن يوناني | is:yogurt
labneh, labne | labneh | labné | لبنة | of:yogurt
jameed, kashk | jameed | jameed | جميد, إقط | of:yogurt
kishk | kishk | kishk | كشك | of:yogurt,bulgur
custard, pastry cream, crème anglaise, crème pâtissière | natillas, crema pastelera, crema inglesa | crème anglaise, crème pâtissière | كاسترد, كاستر | of:milk may:egg,wheat
cheese | queso | fromage | جبن, أجبان | of:milk
parmesan, Parmigiano, Parmigiano-Reggiano, parm, Reggiano, Parmesean, parmigiana cheese, parmigiano cheese | parmesano, queso parmesano, reggianito | parmesan, parmigiano | بارميزان, بارمزان, بارميجان | is:cheese of:rennet
Grana Padano, grana | grana padano | grana padano | غرانا بادانو | is:cheese of:rennet,egg
pecorino, pecorino Romano, Romano cheese, Romano, Locatelli, fiore sardo | pecorino | pecorino | بيكورينو | is:cheese of:rennet
cheddar, Red Leicester, Colby, tasty cheese, Double Gloucester, Cheshire cheese, Colby Jack, Dubliner, Longhorn cheese | cheddar | cheddar | شيدر, تشيدر | is:cheese
mozzarella, buffalo mozzarella, bocconcini, fior di latte, mozz, mozzerella, mozarella, string cheese, ciliegine, pizza cheese, mozzarella ball, mozzarella pearl | mozzarella, mozarela, muzzarella | mozzarella | موزاريلا, موتزاريلا, موزريلا | is:cheese
burrata, stracciatella | burrata | burrata | بوراتا | is:cheese
ricotta, ricotta salata | requesón, ricota | ricotta, brousse | ريكوتا | is:cheese
mascarpone | mascarpone | mascarpone | ماسكاربوني, ماسكربون | is:cheese
paneer, chenna, chhena, panir | paneer | paneer | بانير | is:cheese
cream cheese, Philadelphia, Boursin, Neufchâtel, soft cheese, Philly cheese, creamcheese, cream cheese spread, requeijão | queso crema, queso de untar, queso para untar, queso Philadelphia, queso untable | fromage à tartiner, fromage à la crème, Saint-Môret, Philadelphia, Kiri, Boursin, St Môret, Carré Frais | جبن كريمي, جبن كريم, كيري | is:cheese
cottage cheese, farmer cheese, curd cheese | queso cottage | cottage | جبن قريش, قريش | is:cheese
quark, fromage blanc, fromage frais | quark, queso batido | fromage blanc, fromage frais, séré, faisselle, petit-suisse | كوارك | is:cheese
feta | feta | feta | فيتا | is:cheese
halloumi | halloumi | halloumi | حلوم, حلومي | is:cheese
akkawi, Nabulsi | akkawi | akkawi | جبن عكاوي, جبن نابلسي, عكاوي | is:cheese
queso fresco, queso blanco | queso fresco, queso blanco, queso panela, queso de Burgos | queso fresco | جبن أبيض, جبن بيضاء | is:cheese
Cotija, cojita | cotija | cotija | كوتيخا | is:cheese
Oaxaca cheese | queso Oaxaca, quesillo | fromage Oaxaca | جبن واهاكا | is:cheese
goat's cheese, goat cheese, goat's milk cheese, goat milk cheese, chèvre, chevre, goats cheese | queso de cabra, rulo de cabra, queso de chiva | fromage de chèvre, chèvre, bûche de chèvre, crottin, chabichou, rocamadour | جبن ماعز | is:cheese
blue cheese, bleu cheese, Cambozola, Maytag, Danish blue, Cashel Blue, Saint Agur | queso azul, cabrales, valdeón | fromage bleu, bleu, fourme d'Ambert, bleu d'Auvergne | جبن أزرق, جبن زرقاء | is:cheese
Gorgonzola, dolcelatte | gorgonzola | gorgonzola | غورغونزولا | is:blue-cheese of:rennet
Roquefort | roquefort | roquefort | روكفور, ريكفورد | is:blue-cheese of:rennet
Stilton | stilton | stilton | ستيلتون | is:blue-cheese
Gruyère | gruyer | gruyère | غرويير | is:cheese of:rennet
Comté, Beaufort | comté | comté, beaufort | كونتيه | is:cheese of:rennet
Emmental, Emmenthal, Emmentaler, Swiss cheese, Jarlsberg | emmental | emmental | إيمنتال | is:cheese
Appenzeller | appenzeller | appenzell | أبنزلر | is:cheese of:rennet
raclette | raclette | raclette, fromage à raclette | راكليت | is:cheese
Reblochon | reblochon | reblochon | ريبلوشون | is:cheese of:rennet
Brie | brie | brie | جبن بري | is:cheese
Camembert | camembert | camembert | كاممبير | is:cheese
Gouda | gouda | gouda | غودا, جبن جودة | is:cheese
Edam | edam | édam, mimolette | إيدام | is:cheese
Manchego | manchego | manchego | مانشيغو | is:cheese may:egg,rennet
provolone, scamorza, caciocavallo | provolone | provolone | بروفولون | is:cheese
fontina | fontina | fontine | فونتينا | is:cheese of:rennet
Taleggio | taleggio | taleggio | تاليجيو | is:cheese of:rennet
Asiago | asiago | asiago | أسياغو | is:cheese
Monterey Jack, Jack cheese, pepper Jack | Monterey Jack | Monterey Jack | مونتيري جاك | is:cheese
Havarti | havarti | havarti | هافارتي | is:cheese
Munster, Muenster | munster | munster, maroilles | مونستر | is:cheese
Cantal, tomme | cantal | cantal, tomme, tome fraîche | كانتال | is:cheese
kashkaval, kasseri, kefalotyri | kashkaval | kachkaval | قشقوان, جبن رومي | is:cheese
processed cheese, American cheese, Velveeta, Kraft singles, Cheez Whiz, Laughing Cow, Dairylea, Amul cheese | quesito, queso fundido, tranchete, queso amarillo | fromage fondu, Vache qui rit, cancoillotte | جبن مطبوخ, جبن مثلثات | is:cheese
plant milk, plant-based milk, non-dairy milk, nondairy milk, vegan milk, dairy-free milk, milk alternative, milk substitute, mylk | leche vegetal, bebida vegetal | lait végétal, boisson végétale, lait végétal nature | حليب نباتي | any:soybean,nut,oats
soy milk, soya milk, soymilk | leche de soja, leche de soya, bebida de soja, bebida de soya | lait de soja | حليب صويا | is:plant-milk of:soybean
almond milk, almondmilk, Almond Breeze, almond creamer, almond cream, almond milk creamer, Almond Breeze milk, almond barista milk | leche de almendra, bebida de almendra | lait d'amande | حليب لوز | is:plant-milk of:almond
cashew milk, cashew cream, cashewmilk | leche de anacardo | lait de cajou | حليب كاجو | is:plant-milk of:cashew
nut milk, hazelnut milk, macadamia milk, walnut milk, Malk, Elmhurst, pistachio milk, pecan milk, macadamia nut milk | leche de avellana | lait de noisette | حليب مكسرات, حليب بندق | is:plant-milk of:nut
oat milk, oat cream, oatmilk, Oatly, oat creamer, oat milk creamer, Oatly cream, Oatly creamy oat, Oatly milk, oat crème fraîche, oat fraîche, oat barista milk | leche de avena, bebida de avena, nata de avena | lait d'avoine, crème d'avoine | حليب شوفان | is:plant-milk of:oats
rice milk | leche de arroz, bebida de arroz | lait de riz | حليب أرز | is:plant-milk of:rice
coconut milk, coconut evaporated milk, evaporated coconut milk | leche de coco | lait de coco, lait de noix de coco | حليب جوز الهند, لبن جوز الهند | is:plant-milk of:coconut
coconut cream, cream of coconut, creamed coconut, coconut whipped cream, whipped coconut cream, coconut whip, Coco Lopez, coconut whipping cream, coconut creamer, coconut milk creamer, Cocowhip | crema de coco, nata de coco | crème de coco, chantilly coco, chantilly de coco | كريمة جوز الهند | of:coconut
soy cream, soya cream, Tofutti, soy creamer, soy milk creamer | nata de soja | crème de soja, crème soja | كريمة الصويا | of:soybean
plant cream, Elmlea plant, Elmlea plant cream, Elmlea plant double cream, plant double cream, plant whipping cream | nata vegetal | crème végétale, chantilly végétale | كريمة نباتية | may:plant-milk,milk
soy yogurt, soya yogurt, soya yoghurt | yogur de soja | yaourt de soja, yaourt au soja | زبادي الصويا | of:soybean
coconut yogurt, coconut yoghurt, coconut milk yogurt, coconut milk yoghurt, coconut kefir, coconut milk kefir | yogur de coco | yaourt de coco, yaourt au lait de coco | زبادي جوز الهند | of:coconut
coconut milk powder | leche de coco en polvo | lait de coco en poudre | مسحوق حليب جوز الهند | of:coconut may:milk
hemp milk | leche de cáñamo | lait de chanvre | حليب القنب | is:plant-milk of:hemp-seed
pea milk, flax milk, quinoa milk, Ripple milk, NotMilk | leche de guisante | lait de pois | حليب البازلاء | is:plant-milk
seed milk, sunflower milk, sesame milk, tiger nut milk, banana milk | leche de semillas | lait de graines | حليب البذور | is:plant-milk may:sesame
nut cheese, cashew cheese, almond cheese, cashew parmesan, almond ricotta, cashew ricotta, cashew cream cheese, cashew sour cream, cashew queso, Treeline, Kite Hill ricotta, Kite Hill cream cheese, Miyoko's mozzarella, Miyoko's cheese, Miyoko's cream cheese, cashew mozzarella, almond feta, macadamia cheese, macadamia ricotta, cashew mayo, cashew mayonnaise | queso de anacardo | fromage de cajou | جبن الكاجو | of:nut may:soybean
sheep's cheese, sheep cheese, sheep's milk cheese, sheep milk cheese | queso de oveja | fromage de brebis | جبن غنم | is:cheese
Vacherin, Mont d'Or | vacherin | mont-d'or | فاشران | is:cheese of:rennet
Wensleydale, Lancashire cheese, Caerphilly | wensleydale | wensleydale | وينسليديل | is:cheese
Mexican cheese blend, Mexican blend, Mexican blend cheese, taco cheese, Italian cheese blend, Italian blend cheese, cheese blend, cheese mix, fiesta blend, fiesta blend cheese, pizza blend | mezcla de quesos | mélange de fromages | خليط أجبان | is:cheese
Chihuahua cheese, asadero, queso asadero, queso quesadilla, queso Chihuahua | queso Chihuahua, queso asadero | fromage Chihuahua | جبن تشيواوا | is:cheese
cheese curd, squeaky cheese | queso en grano | fromage en grains | خثارة الجبن | is:cheese
Idiazabal, Mahón, Tetilla, Zamorano, Roncal | idiazábal, mahón, tetilla, torta del Casar | idiazabal, ossau-iraty, etorki | إيديازابال | is:cheese may:rennet,egg
Morbier, Saint-Nectaire, Salers, Laguiole | Morbier | morbier, saint-nectaire, tomme de Savoie, fromage d'Abondance | موربييه | is:cheese of:rennet
Époisses, Pont-l'Évêque, Livarot, Langres, Limburger | Époisses | époisses, pont-l'évêque, livarot | إيبواس | is:cheese may:rennet
Chaource, Brillat-Savarin, Saint-André, Saint-Marcellin, Coulommiers, robiola | Chaource | chaource, saint-marcellin, saint-félicien, coulommiers | شاورس | is:cheese
Port Salut, Saint-Paulin, Oka cheese, Babybel, Bel Paese, Tilsit, Tilsiter, Leerdammer, Maasdam | Port Salut | port-salut, saint-paulin, Babybel | بور سالو | is:cheese
Piave, Montasio, Sbrinz | Piave | Piave | بيافي | is:cheese of:rennet
stracchino, crescenza | stracchino | stracchino | ستراكينو | is:cheese
mizithra, myzithra, manouri, anthotyro, graviera, kefalograviera | mizithra | mizithra | ميزيثرا | is:cheese
bryndza, sirene, twarog, tvorog, telemea | bryndza | bryndza | بريندزا | is:cheese
shanklish | shanklish | shanklish | شنكليش | is:cheese
brunost, gjetost | brunost | brunost | برونوست | is:cheese
omelette, omelet, Spanish tortilla, frittata, egg wrap, Egglife | tortilla francesa, tortilla de patata, tortilla española | omelette | أومليت, عجة | of:egg may:milk
mung bean egg, Just Egg | huevo vegetal | œuf végétal | بيض الماش | of:mung-bean may:soybean
eggnog, egg nog, advocaat | rompope, ponche de huevo | lait de poule | شراب البيض | of:egg may:milk,alcohol
plant butter, Earth Balance, Miyoko's, Naturli, Vitalite, vegan spread, dairy-free spread, plant-based spread, vegan block, Earth Balance butter, Earth Balance buttery stick, Earth Balance buttery spread, Earth Balance margarine, Miyoko's butter, Country Crock plant butter, Flora plant butter, vegan buttery stick, vegan buttery spread | mantequilla vegetal | beurre végane, margarine végétale | زبدة نباتية خالصة | may:soybean,nut
coffee creamer, creamer, Coffee-mate, coffee whitener, non-dairy creamer, non-dairy coffee creamer | crema para café | colorant à café | مبيض قهوة | may:milk,soybean,almond
khoya, khoa, mawa | khoya | khoya | خويا | of:milk
lassi | lassi | lassi | لاسي | of:yogurt
milkshake, milk shake | malteada | lait frappé | ميلك شيك | of:milk
pimento cheese, beer cheese, cheese spread, queso dip, cheese dip, nacho cheese | dip de queso | tartinade au fromage | تغميسة الجبن | of:cheese may:mayonnaise,wheat
plant cheese, Daiya, Violife, Chao, Sheese, cheeze, veggie cheese, Cheezly, Parmela, Daiya mozzarella, Daiya cheddar, Daiya cheese, Daiya shreds, Daiya cream cheese, Violife cheddar, Violife mozzarella, Violife parmesan, Violife feta, Violife cheese, Violife cream cheese, Violife shreds, Chao cheese, Chao shreds, Follow Your Heart parmesan, Follow Your Heart cheese, cheese alternative | queso vegetal, queso rallado vegetal, parmesano vegetal | fromage végétal, fauxmage, fromage râpé végétal, râpé végétal, parmesan végétal, mozzarella végétale | جبن نباتي خالص | may:nut,soybean
almond yogurt, almond yoghurt, almond milk yogurt, cashew yogurt, cashew yoghurt, Kite Hill | yogur de almendra | yaourt d'amande | زبادي اللوز | of:nut
oat yogurt, oat yoghurt, oatgurt | yogur de avena | yaourt d'avoine | زبادي الشوفان | of:oats
plant yogurt, Alpro yogurt, Silk yogurt, So Delicious yogurt, Forager yogurt, Kite Hill yogurt | yogur vegetal | yaourt végétal, yogourt végétal | زبادي نباتي, لبن نباتي | may:soybean,nut,coconut,oats
coconut condensed milk, condensed coconut milk | leche condensada de coco | lait de coco concentré | حليب جوز الهند المكثف | of:coconut,sugar
cheese fondue | fondue de queso | fondue au fromage | فوندو الجبن | of:cheese may:wine,wheat,rennet
tofu cheese, tofu ricotta, tofu feta, soy cheese, tofu cream cheese, tofu sour cream, Tofutti sour cream, Tofutti cream cheese | queso de tofu | fromage de soja | جبن الصويا | of:tofu may:nut
`;

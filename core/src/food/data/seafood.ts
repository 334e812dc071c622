export const SEAFOOD = `
seafood, marinara mix, seafood mix, frutti di mare, fish pie mix, seafood medley, seafood cocktail | productos del mar, frutos del mar | produits de la mer, cocktail de fruits de mer | مأكولات بحرية, ثمار البحر, سي فود | has:shellfish any:fish,shellfish
fish, machli, machhi | pescado | poisson | سمك, أسماك, حوت | is:seafood has:fish not:shellfish
white fish, whitefish, escolar, opah, cusk, dory, rockling, mulloway, kahawai, tarakihi, tautog, pouting, dab fillet | pescado blanco | poisson blanc | سمك أبيض | is:fish
cod, codfish, scrod, ling, lingcod, skrei, Pacific cod | bacalao | cabillaud, lingue, morue fraîche | قد, سمك القد | is:white-fish
salt cod, saltfish, bacalhau, baccalà, stockfish | bacalao salado, bacalao desalado | morue, brandade | قد مملح | is:cod
haddock, finnan haddie | eglefino | églefin, haddock, aiglefin | حدوق | is:white-fish
hake | merluza, pescadilla | merlu, colin | نازلي | is:white-fish
pollock, pollack, coley, saithe | abadejo | lieu noir, lieu jaune, colin d'Alaska | بولوك | is:white-fish
whiting | merlán | merlan | ميرلان | is:white-fish
halibut | fletán | flétan | هلبوت | is:white-fish
sole, lemon sole, Dover sole | lenguado | sole | سمك موسى | is:white-fish
plaice, flounder, fluke, sand dab, megrim | platija, pez gallo | plie, carrelet, limande | سمك مفلطح | is:white-fish
turbot, brill | rodaballo | turbot, barbue | سمك الترس | is:white-fish
monkfish, anglerfish, angler fish, monk fish | rape, pixín | lotte, baudroie | سمك الراهب | is:white-fish
sea bass, bass, seabass, branzino, striped bass, loup de mer, rockfish, Chilean sea bass, toothfish, barramundi, branzini | lubina, róbalo, corvina | bar, loup de mer | قاروص | is:white-fish
sea bream, bream, porgy, dorade, seabream, orata, sheepshead | dorada, besugo, pargo rosado, sargo | daurade, dorade, pagre, pageot | دنيس | is:white-fish
snapper | pargo, huachinango | vivaneau | نهاش | is:white-fish
grouper, hamour, hammour | mero | mérou | هامور, وقار | is:white-fish
tilapia | tilapia, mojarra | tilapia | بلطي | is:white-fish
catfish, basa, swai, pangasius | bagre, panga | poisson-chat, pangasius, silure | قرموط, سلور | is:white-fish
John Dory | pez de San Pedro | saint-pierre | جون دوري | is:white-fish
hoki, blue grenadier, orange roughy, flathead, tilefish, wolffish | merluza de cola, rosada del Cabo | hoki, grenadier | هوكي | is:white-fish
gurnard, sea robin | rubio de mar | grondin | غرنار | is:white-fish
scorpionfish, scorpion fish, redfish, ocean perch | cabracho, gallineta | rascasse, sébaste | عقرب البحر | is:white-fish
croaker, drum fish, red drum, weakfish | corvinata | ombrine | لوت | is:white-fish
skate | raya | raie | سمك الراي | is:fish
mullet | salmonete | rouget, mulet | بوري, سلطان إبراهيم | is:fish
carp, rohu, katla, catla | carpa | carpe | شبوط | is:fish
pike, perch, zander, walleye, pickerel, pikeperch | lucio, perca, lucioperca | brochet, perche, sandre, doré jaune | سمك الكراكي | is:fish
salmon, sockeye, coho, chinook, king salmon | salmón | saumon | سلمون, سالمون | is:fish
smoked salmon, lox, gravlax, gravadlax, gravad lax, nova lox | salmón ahumado | saumon fumé, gravlax | سلمون مدخن | is:salmon
trout, Arctic char, steelhead, char fillet | trucha | truite, omble, omble chevalier | تروتة, سلمون مرقط | is:fish
tuna, ahi, albacore, yellowfin, bluefin, skipjack, tunafish, maguro, sashimi tuna | atún, bonito, ventresca, bonito del norte, mojama, melva, solomillo de atún | thon, germon | تونة, تونا, تن | is:fish
swordfish | pez espada, emperador | espadon | أبو سيف | is:fish
mahi-mahi, mahi, dolphinfish, mahimahi, dorado fillet | lampuga | coryphène | ماهي ماهي | is:fish
kingfish, yellowtail, hamachi, amberjack, cobia, seer fish, surmai, king mackerel | pez limón, medregal | sériole | كنعد | is:fish
mackerel, bluefish, saba mackerel, bangda, scad | caballa, jurel, chicharro, verdel | maquereau, chinchard | ماكريل, إسقمري | is:fish
sardine, pilchard, brisling | sardina, parrocha | sardine | سردين | is:fish
herring, kipper, rollmop, bloater, shad, hilsa, kippered | arenque | hareng, rollmops | رنجة | is:fish
anchovy, anchovy paste, gentleman's relish, anchovie, ikan bilis, niboshi, boquerones | anchoa, boquerón | anchois | أنشوجة, أنشوفة | is:fish
whitebait, sprat, smelt | chanquete | éperlan | بسارية | is:fish
eel, unagi, conger, anago | anguila, angula, congrio | anguille, congre | أنقليس, ثعبان البحر | is:fish
bonito flakes, bonito, katsuobushi | katsuobushi | bonite | رقائق البونيتو | is:fish
roe, fish egg, tobiko, bottarga, masago, ikura, mentaiko, tarako, lumpfish | hueva | œuf de poisson, œuf de lump, œuf de saumon, œuf de truite, poutargue | بطارخ | is:fish
caviar, sevruga, osetra | caviar | caviar | كافيار | is:roe
surimi, crab stick, imitation crab, imitation crabmeat, kani, kanikama, krab, seafood stick | surimi, palito de cangrejo, gulas | surimi | سوريمي | is:fish may:wheat,egg,crab,soybean
fish cake, fishcake, fish ball, fish finger, fish stick, kamaboko, narutomaki, eomuk, fishball, gefilte fish | palito de pescado | poisson pané, quenelle de brochet, quenelle | أصابع السمك | is:fish may:wheat,egg,milk,soybean,shrimp
black cod, sablefish, butterfish | bacalao negro | morue charbonnière | قد أسود | is:fish
pomfret, pompano | palometa, japuta | castagnole | زبيدي | is:fish
trevally, jackfish | jurel gigante | carangue | بياض البحر | is:fish
emperor fish, rabbitfish, parrotfish | pez loro | poisson-perroquet | شعري, حريد | is:fish
milkfish, bangus | sabalote | chanos | سمك الحليب | is:fish
marlin, sailfish | marlín, pez vela | marlin | مارلين | is:fish
shark, dogfish, huss, rock salmon | cazón, tiburón | requin, roussette, saumonette | سمك القرش | is:fish
sturgeon | esturión | esturgeon | حفش | is:fish
barracuda | barracuda | barracuda | باراكودا | is:fish
saury, hairtail, beltfish, ribbonfish, garfish | pez sable, paparda | orphie, poisson sabre | سمك الحزام | is:fish
dried fish, Maldive fish, Bombay duck | pescado seco | poisson séché | سمك مجفف, فسيخ | is:fish
shellfish | marisco | fruits de mer | محاريات | is:seafood any:crustacean,mollusc
crustacean | crustáceo | crustacé | قشريات | is:shellfish has:crustaceans
mollusc, mollusk | molusco | mollusque, coquillage | رخويات | is:shellfish has:molluscs
jellyfish | medusa | méduse | قنديل البحر | is:seafood
shrimp, prawn, king prawn, tiger prawn, jhinga, shrimps, krill, ebi | gamba, camarón, langostino, gambón, quisquilla, carabinero, gambita | crevette, gambas | روبيان, جمبري, قريدس, ربيان, قمرون | is:crustacean
dried shrimp | camarón seco | crevette séchée | روبيان مجفف | is:shrimp
crab, crabmeat, Dungeness, king crab, snow crab, blue crab, soft-shell crab | cangrejo, jaiba, centollo, buey de mar, nécora, centolla, txangurro | crabe, tourteau, araignée de mer, étrille | سلطعون, كابوريا, سرطان البحر, قبقب | is:crustacean
lobster, Moreton Bay bug, Balmain bug | langosta, bogavante | homard, langouste | كركند, استاكوزا | is:crustacean
langoustine | cigala | langoustine | لانغوستين | is:crustacean
scampi | cigala rebozada | scampi | سكامبي | is:langoustine may:breadcrumbs
crayfish, crawfish, crawdad, yabby, yabbies, marron crayfish | cangrejo de río | écrevisse | جراد البحر | is:crustacean
barnacle, goose barnacle | percebe | pouce-pied | برنقيل | is:crustacean
mussel | mejillón, choro, chorito, clóchina | moule | بلح البحر | is:mollusc
clam, littleneck, quahog, cherrystone, vongole, pipi, geoduck, steamer clam | almeja, chirla, coquina | palourde, praire, telline, clovisse | بطلينوس, جندوفلي | is:mollusc
razor clam | navaja | couteau de mer | محار السكين | is:clam
cockle | berberecho | coques | أم الخلول | is:mollusc
oyster | ostra, ostión | huître | محار | is:mollusc
scallop, sea scallop, bay scallop | vieira, zamburiña | Saint-Jacques, noix de Saint-Jacques, noix de St-Jacques, coquille Saint-Jacques, coquille St-Jacques, pétoncle, St-Jacques | إسكالوب بحري, سكالوب | is:mollusc
squid, calamari | calamar, chipirón, pota, puntillita, raba, chopito | calamar, calmar, encornet, supion, chipiron | حبار, كاليماري | is:mollusc
squid ink | tinta de calamar | encre de seiche | حبر الحبار | is:mollusc of:squid
cuttlefish | sepia, jibia, choco | seiche | سبيط | is:mollusc
octopus | pulpo, pulpito | poulpe, pieuvre | أخطبوط | is:mollusc
snail, escargot | caracol | escargot | حلزون | is:mollusc
whelk, conch, winkle, periwinkle, limpet, scungilli | bígaro, lapa, cañaílla | bulot, bigorneau, lambi | حلزون البحر | is:mollusc
abalone | abulón | ormeau | أذن البحر | is:mollusc
sea urchin, uni | erizo de mar | oursin | قنفذ البحر | is:shellfish
sea cucumber | pepino de mar, espardeña | concombre de mer | خيار البحر | is:shellfish
fish oil, cod liver oil | aceite de pescado | huile de poisson | زيت السمك | of:fish
crab cake | pastel de cangrejo | croquette de crabe | كعكة السلطعون | of:crab may:breadcrumbs,mayonnaise,fish,milk
`;

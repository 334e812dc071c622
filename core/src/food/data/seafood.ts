export const SEAFOOD = `
seafood | productos del mar, frutos del mar | produits de la mer | مأكولات بحرية, ثمار البحر, سي فود | has:shellfish any:fish,shellfish
fish | pescado | poisson | سمك, أسماك, حوت | is:seafood has:fish not:shellfish
white fish, whitefish | pescado blanco | poisson blanc | سمك أبيض | is:fish
cod, codfish, scrod | bacalao | cabillaud | قد, سمك القد | is:white-fish
salt cod, saltfish, bacalhau | bacalao salado, bacalao desalado | morue | قد مملح | is:cod
haddock | eglefino | églefin, haddock | حدوق | is:white-fish
hake | merluza, pescadilla | merlu, colin | نازلي | is:white-fish
pollock, pollack, coley | abadejo | lieu noir, lieu jaune | بولوك | is:white-fish
whiting | merlán | merlan | ميرلان | is:white-fish
halibut | fletán | flétan | هلبوت | is:white-fish
sole, lemon sole, Dover sole | lenguado | sole | سمك موسى | is:white-fish
plaice, flounder, fluke | platija | plie, carrelet, limande | سمك مفلطح | is:white-fish
turbot, brill | rodaballo | turbot | سمك الترس | is:white-fish
monkfish | rape | lotte | سمك الراهب | is:white-fish
sea bass, bass, seabass, branzino, striped bass | lubina, róbalo, corvina | bar, loup de mer | قاروص | is:white-fish
sea bream, bream, porgy | dorada, besugo | daurade, dorade | دنيس | is:white-fish
snapper | pargo, huachinango | vivaneau | نهاش | is:white-fish
grouper | mero | mérou | هامور, وقار | is:white-fish
tilapia | tilapia, mojarra | tilapia | بلطي | is:white-fish
catfish, basa | bagre, panga | poisson-chat | قرموط, سلور | is:white-fish
John Dory | pez de San Pedro | saint-pierre | جون دوري | is:white-fish
skate | raya | raie | سمك الراي | is:fish
mullet | salmonete | rouget, mulet | بوري, سلطان إبراهيم | is:fish
carp | carpa | carpe | شبوط | is:fish
pike, perch, zander | lucio, perca | brochet, perche, sandre | سمك الكراكي | is:fish
salmon | salmón | saumon | سلمون, سالمون | is:fish
smoked salmon, lox, gravlax | salmón ahumado | saumon fumé | سلمون مدخن | is:salmon
trout, Arctic char | trucha | truite, omble | تروتة, سلمون مرقط | is:fish
tuna, ahi, albacore | atún, bonito, ventresca | thon | تونة, تونا, تن | is:fish
swordfish | pez espada, emperador | espadon | أبو سيف | is:fish
mahi-mahi | lampuga | coryphène | ماهي ماهي | is:fish
kingfish, yellowtail, hamachi | pez limón | sériole | كنعد | is:fish
mackerel, bluefish | caballa, jurel | maquereau | ماكريل, إسقمري | is:fish
sardine, pilchard | sardina | sardine | سردين | is:fish
herring, kipper | arenque | hareng | رنجة | is:fish
anchovy, anchovy paste, gentleman's relish | anchoa, boquerón | anchois | أنشوجة, أنشوفة | is:fish
whitebait, sprat, smelt | chanquete | éperlan | بسارية | is:fish
eel | anguila, angula | anguille | أنقليس, ثعبان البحر | is:fish
bonito flakes, bonito, katsuobushi | katsuobushi | bonite | رقائق البونيتو | is:fish
roe, fish egg, tobiko, bottarga | hueva | œuf de poisson, œuf de lump, œuf de saumon, œuf de truite, poutargue | بطارخ | is:fish
caviar | caviar | caviar | كافيار | is:roe
surimi, crab stick, imitation crab, imitation crabmeat | surimi, palito de cangrejo | surimi | سوريمي | is:fish may:wheat,egg,crab,soybean
fish cake, fishcake, fish ball, fish finger, fish stick | palito de pescado | poisson pané | أصابع السمك | is:fish may:wheat,egg,milk,soybean,shrimp
shellfish | marisco | fruits de mer | محاريات | is:seafood any:crustacean,mollusc
crustacean | crustáceo | crustacé | قشريات | is:shellfish has:crustaceans
mollusc, mollusk | molusco | mollusque, coquillage | رخويات | is:shellfish has:molluscs
shrimp, prawn, king prawn, tiger prawn | gamba, camarón, langostino, gambón | crevette, gambas | روبيان, جمبري, قريدس, ربيان, قمرون | is:crustacean
dried shrimp | camarón seco | crevette séchée | روبيان مجفف | is:shrimp
crab, crabmeat, Dungeness | cangrejo, jaiba, centollo, buey de mar | crabe, tourteau | سلطعون, كابوريا, سرطان البحر, قبقب | is:crustacean
lobster | langosta, bogavante | homard, langouste | كركند, استاكوزا | is:crustacean
langoustine | cigala | langoustine | لانغوستين | is:crustacean
scampi | cigala rebozada | scampi | سكامبي | is:langoustine may:breadcrumbs
crayfish, crawfish | cangrejo de río | écrevisse | جراد البحر | is:crustacean
mussel | mejillón | moule | بلح البحر | is:mollusc
clam, littleneck, quahog | almeja, chirla | palourde, praire | بطلينوس, جندوفلي | is:mollusc
razor clam | navaja | couteau de mer | محار السكين | is:clam
cockle | berberecho | coques | أم الخلول | is:mollusc
oyster | ostra, ostión | huître | محار | is:mollusc
scallop, sea scallop, bay scallop | vieira, zamburiña | Saint-Jacques, noix de Saint-Jacques, noix de St-Jacques, coquille Saint-Jacques, coquille St-Jacques, pétoncle | إسكالوب بحري, سكالوب | is:mollusc
squid, calamari | calamar, chipirón | calamar, calmar, encornet | حبار, كاليماري | is:mollusc
squid ink | tinta de calamar | encre de seiche | حبر الحبار | is:mollusc of:squid
cuttlefish | sepia, jibia | seiche | سبيط | is:mollusc
octopus | pulpo | poulpe, pieuvre | أخطبوط | is:mollusc
snail, escargot | caracol | escargot | حلزون | is:mollusc
whelk, conch, winkle | bígaro | bulot, bigorneau | حلزون البحر | is:mollusc
abalone | abulón | ormeau | أذن البحر | is:mollusc
sea urchin, uni | erizo de mar | oursin | قنفذ البحر | is:shellfish
`;

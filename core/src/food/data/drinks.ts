export const DRINKS = `
water, ice water, iced water, ice-cold water, pani, cooking water, pasta water, pasta cooking water | agua, agua helada, agua de cocción | eau, eau glacée, eau de cuisson | ماء, مياه, ماي, مية | staple
ice, ice cube | hielo | glaçon, glace pilée | ثلج | staple
sparkling water, soda water, carbonated water, seltzer water, club soda, seltzer, sparkling mineral water, Perrier, Pellegrino, San Pellegrino, Topo Chico, LaCroix, fizzy water | agua con gas, soda, sifón | eau gazeuse, eau pétillante | مياه غازية, ماء غازية, ماء فوار, صودا
tonic water, tonic | tónica | tonic | ماء التونيك
coconut water | agua de coco | eau de coco | ماء جوز الهند | of:coconut
soft drink, soda, Sprite, lemon-lime soda, Fanta, Mountain Dew, cream soda, orange soda, soda pop, Irn-Bru, Zevia, Seven Up | refresco, gaseosa, Fanta | soda, Orangina, boisson gazeuse | مشروب غازي, سفن أب
cola, Coca-Cola, Coke, Pepsi, Dr Pepper, root beer | Coca-Cola, refresco de cola | cola, Coca-Cola | كولا, بيبسي | is:soft-drink
ginger ale, ginger beer | ginger ale, cerveza de jengibre | ginger ale, bière de gingembre | جنجر إيل | is:soft-drink of:ginger
energy drink, Red Bull, sports drink, Gatorade | bebida energética | boisson énergisante | مشروب طاقة | is:soft-drink
lemonade, lemonade concentrate | limonada | limonade, citronnade | ليموناضة | of:lemon
cordial | concentrado de fruta | sirop de fruit | شراب مركز | may:fruit,sulphite
apple juice, apple cider, apple juice concentrate, cider mix | zumo de manzana, jugo de manzana | jus de pomme | عصير تفاح | of:apple
pineapple juice | zumo de piña, jugo de piña | jus d'ananas | عصير أناناس | of:pineapple
cranberry juice | zumo de arándano, jugo de arándano | jus de canneberge | عصير توت بري | of:cranberry
grape juice | mosto, zumo de uva, jugo de uva | jus de raisin | عصير عنب | of:grape may:sulphite
pomegranate juice | zumo de granada, jugo de granada | jus de grenade | عصير رمان | of:pomegranate
tomato juice | zumo de tomate, jugo de tomate | jus de tomate | عصير طماطم, عصير بندورة | of:tomato
coffee, coffee bean, cold brew, decaf, coffee grounds, coffee concentrate, cold brew concentrate | café | café | قهوة, بن
espresso, espresso bean, expresso, ristretto | espresso, café expreso | expresso | إسبريسو | is:coffee
instant coffee, espresso powder, Nescafé | café soluble, café instantáneo | café soluble, café instantané | نسكافيه, قهوة سريعة الذوبان | is:coffee
hot chocolate, hot cocoa, hot cocoa powder, drinking chocolate, hot cocoa mix, hot chocolate mix, cocoa mix, Nesquik | chocolate caliente, chocolate a la taza, Cola Cao, ColaCao | chocolat chaud, Banania | شوكولاتة ساخنة, نسكويك | of:cocoa may:milk,soybean,wheat
tea, teabag | té | thé | شاي
black tea, Earl Grey, Assam, Darjeeling, lapsang souchong, English breakfast tea, Ceylon tea, orange pekoe | té negro | thé noir | شاي أسود, شاي أحمر | is:tea
green tea, jasmine tea, sencha, hojicha, genmaicha | té verde | thé vert | شاي أخضر | is:tea
matcha | matcha | matcha | ماتشا | is:green-tea
rooibos | rooibos | rooibos | رويبوس | is:tea
chai, masala chai, chai tea, chai concentrate | té chai | thé chaï | شاي كرك | is:tea may:milk,cardamom
oolong, pu-erh, white tea | té oolong, té blanco | thé oolong, thé blanc | شاي أولونغ | is:tea
herbal tea, tisane | infusión, tisana | tisane | شاي أعشاب | is:tea
yerba mate | yerba mate | maté | متة
kombucha, water kefir | kombucha | kombucha | كومبوتشا | of:tea may:alcohol
alcohol, liquor, spirit, booze, Everclear, moonshine, grain alcohol | alcohol, aguardiente | alcool, eau-de-vie | كحول | has:alcohol
wine | vino | vin | نبيذ, خمر | is:alcohol of:grape has:sulphites
red wine, Merlot, Cabernet, Cabernet Sauvignon, Pinot Noir, Chianti, Burgundy, Rioja, Zinfandel, Shiraz, Syrah, Malbec, Beaujolais, Bordeaux, Barolo, Tempranillo, Sangiovese, Primitivo, Côtes du Rhône, claret, Lambrusco | vino tinto | vin rouge, bourgogne rouge | نبيذ أحمر | is:wine
white wine, Chardonnay, Sauvignon Blanc, Riesling, Pinot Grigio, Pinot Gris, Chablis, Chenin Blanc, Albariño, Muscadet, Sancerre, Gewürztraminer, Viognier, Soave, Vinho Verde | vino blanco, txakoli, verdejo | vin blanc, muscadet, vin jaune | نبيذ أبيض | is:wine
rosé wine | vino rosado | vin rosé | نبيذ وردي | is:wine
sparkling wine, champagne, prosecco, cava | cava, champán | champagne, crémant | شمبانيا | is:wine
dessert wine, Sauternes, Muscat, vin santo, Moscato, ice wine, Tokaji, Banyuls | moscatel, Pedro Ximénez, mistela | sauternes, muscat, monbazillac, pineau | نبيذ حلو | is:wine
sherry, amontillado, oloroso, fino sherry, cream sherry, Pedro Ximénez, manzanilla sherry | jerez, vino de Jerez, vino fino | xérès | نبيذ شيري | is:wine
port, ruby port, tawny port | oporto | porto | نبيذ بورت | is:wine
Marsala | marsala | marsala | مارسالا | is:wine
Madeira | madeira | madère | ماديرا | is:wine
vermouth, Lillet, Noilly Prat, Dubonnet, Cinzano, Punt e Mes | vermut, vermú | vermouth | فيرموث | is:wine
rice wine, Shaoxing, Shaoxing wine, Chinese cooking wine, Shaohsing, Shao Hsing, huangjiu, michiu | vino de arroz | vin de riz, alcool de riz | نبيذ الأرز | is:alcohol of:rice may:wheat
sake, sake kasu, sake lees | sake | saké | ساكي | is:alcohol of:rice
mirin | mirin | mirin | ميرين | is:alcohol of:rice
beer, lager, ale, pilsner, IPA, pale ale, hefeweizen, witbier, Budweiser, Heineken, weissbier | cerveza | bière | بيرة, جعة | is:alcohol of:barley
stout, Guinness, porter | cerveza negra | bière brune | بيرة سوداء | is:beer
cider, hard cider | sidra | cidre | سيدر | is:alcohol of:apple may:sulphite
brandy, cognac, Armagnac, grappa, pisco, Courvoisier, Hennessy, Metaxa, eau de vie | brandy, coñac, pisco, orujo | cognac, armagnac | براندي, كونياك | is:alcohol
Calvados, apple brandy, applejack | calvados | calvados | كالفادوس | is:brandy of:apple
kirsch, maraschino | kirsch | kirsch | كيرش | is:alcohol of:cherry
rum, cachaça, Bacardi, Captain Morgan, rhum | ron | rhum | مشروب الرم | is:alcohol
coconut rum, Malibu | ron de coco, Malibú | Malibu | رم جوز الهند | is:rum of:coconut
whisky, whiskey, bourbon, Scotch, rye whiskey, Jack Daniel's, Jack Daniels, Jameson, Jim Beam, Maker's Mark, Fireball, Southern Comfort, single malt | whisky, güisqui | whisky | ويسكي | is:alcohol
vodka | vodka | vodka | فودكا | is:alcohol
gin, Tanqueray, Beefeater, Hendrick's, genever | ginebra | gin | مشروب الجن | is:alcohol
tequila, mezcal, añejo tequila, mescal | tequila, mezcal | tequila | تيكيلا | is:alcohol
bitters, Angostura, Peychaud's | amargo de Angostura | angostura | بيترز | is:alcohol
liqueur, schnapps | licor | liqueur | ليكير | is:alcohol any:cream,egg,nut,honey,wheat
orange liqueur, Cointreau, Grand Marnier, triple sec, curaçao | licor de naranja, Cointreau | liqueur d'orange, Cointreau, Grand Marnier | ليكير البرتقال | is:liqueur of:orange
coffee liqueur, Kahlúa, Tia Maria | licor de café | liqueur de café | ليكير القهوة | is:liqueur of:coffee
amaretto, Frangelico, Disaronno | amaretto | amaretto | أماريتو | is:liqueur may:almond,hazelnut
Irish cream, Baileys, Bailey's | crema de whisky | crème de whisky | بيليز | is:liqueur of:cream,whisky
crème de cassis, cassis | licor de grosella | crème de cassis | ليكير الكشمش | is:liqueur of:blackcurrant
crème de menthe | licor de menta | crème de menthe | ليكير النعناع | is:liqueur of:mint
pastis, Pernod, Ricard, ouzo, sambuca, absinthe, arak, anisette, raki, mistrà | licor de anís, anisete | pastis, anisette | مشروب العرق | is:liqueur of:anise
limoncello | limoncello | limoncello | ليمونشيلو | is:liqueur of:lemon
amaro, Campari, Aperol, Fernet, Fernet-Branca, Cynar, Averna, Suze | Campari, fernet | Campari | كامباري | is:liqueur may:carmine
herbal liqueur, Chartreuse, Bénédictine, Drambuie, Jägermeister, Galliano, Strega | licor de hierbas | chartreuse, génépi | ليكير الأعشاب | is:liqueur may:honey
fruit liqueur, Chambord, Midori, peach schnapps, sloe gin, Pimm's, crème de mûre, Cherry Heering | licor de frutas, pacharán | crème de mûre, crème de pêche, crème de framboise | ليكير الفواكه | is:liqueur may:fruit
elderflower liqueur, St-Germain, crème de violette | licor de saúco | liqueur de sureau | ليكير البيلسان | is:liqueur
chocolate liqueur, crème de cacao, Godiva liqueur | licor de chocolate | crème de cacao | ليكير الشوكولاتة | is:liqueur of:cocoa may:cream,chocolate
nut liqueur, hazelnut liqueur, almond liqueur, nocino, crème de noyaux, falernum | licor de avellana, licor de almendra | liqueur de noix, vin de noix | ليكير المكسرات | is:liqueur of:nut
cream liqueur, RumChata, Amarula | licor de crema | liqueur à la crème | ليكير الكريمة | is:liqueur of:cream
mead | hidromiel | hydromel | نبيذ العسل | is:alcohol of:honey
plum wine, umeshu | licor de ciruela | umeshu | نبيذ البرقوق | is:alcohol of:plum
soju, shochu, baijiu, makgeolli | soju | soju | سوجو | is:alcohol may:rice,barley
aquavit, akvavit, slivovitz, rakia, palinka | aquavit | aquavit | أكوافيت | is:alcohol
drink mix, Kool-Aid, Crystal Light, Tang powder | refresco en polvo | boisson en poudre | عصير بودرة | of:sugar
sour mix, sweet and sour mix, margarita mix | mezcla para margarita | mélange à margarita | خليط حامض | of:sugar,citrus may:egg
Bloody Mary mix, Clamato | Clamato | Clamato | كلاماتو | of:tomato may:clam,worcestershire-sauce,celery
limeade | agua de limón | limonade au citron vert | عصير ليمون أخضر محلى | of:lime
fruit juice, fruit nectar, fruit punch, juice concentrate, juice cocktail | zumo de fruta, jugo de fruta | jus de fruit | عصير فواكه | any:fruit
vegetable juice | zumo de verduras | jus de légumes | عصير خضار | of:vegetable may:tomato,celery
horchata | horchata | horchata | هورتشاتا | may:tiger-nut,rice,almond,milk
malt drink, malta, kvass | bebida de malta | kvas | شراب الشعير | of:barley
chocolate milk | batido de chocolate | lait chocolaté | حليب بالشوكولاتة | of:milk,chocolate
latte, cappuccino, flat white, café au lait | café con leche, capuchino | café au lait, cappuccino | لاتيه, كابتشينو | of:coffee may:milk
sangria, mulled wine, glühwein | sangría | sangria, vin chaud | سانغريا | of:wine
`;

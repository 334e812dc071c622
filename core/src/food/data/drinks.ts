export const DRINKS = `
water, ice water, iced water, ice-cold water | agua, agua helada | eau, eau glacée | ماء, مياه, ماي, مية | staple
ice, ice cube | hielo | glaçon, glace pilée | ثلج | staple
sparkling water, soda water, carbonated water, seltzer water, club soda, seltzer, sparkling mineral water | agua con gas, soda | eau gazeuse, eau pétillante | مياه غازية, ماء غازية, ماء فوار, صودا
tonic water, tonic | tónica | tonic | ماء التونيك
coconut water | agua de coco | eau de coco | ماء جوز الهند | of:coconut
soft drink, soda, Sprite, lemon-lime soda | refresco, gaseosa | soda | مشروب غازي, سفن أب
cola, Coca-Cola, Coke, Pepsi, Dr Pepper, root beer | Coca-Cola, refresco de cola | cola, Coca-Cola | كولا, بيبسي | is:soft-drink
ginger ale, ginger beer | ginger ale, cerveza de jengibre | ginger ale, bière de gingembre | جنجر إيل | is:soft-drink of:ginger
lemonade | limonada | limonade, citronnade | ليموناضة | of:lemon
cordial | concentrado de fruta | sirop de fruit | شراب مركز | may:fruit,sulphite
apple juice, apple cider | zumo de manzana, jugo de manzana | jus de pomme | عصير تفاح | of:apple
pineapple juice | zumo de piña, jugo de piña | jus d'ananas | عصير أناناس | of:pineapple
cranberry juice | zumo de arándano, jugo de arándano | jus de canneberge | عصير توت بري | of:cranberry
grape juice | mosto, zumo de uva, jugo de uva | jus de raisin | عصير عنب | of:grape may:sulphite
pomegranate juice | zumo de granada, jugo de granada | jus de grenade | عصير رمان | of:pomegranate
tomato juice | zumo de tomate, jugo de tomate | jus de tomate | عصير طماطم, عصير بندورة | of:tomato
coffee, coffee bean | café | café | قهوة, بن
espresso, espresso bean | espresso, café expreso | expresso | إسبريسو | is:coffee
instant coffee, espresso powder, Nescafé | café soluble, café instantáneo | café soluble, café instantané | نسكافيه, قهوة سريعة الذوبان | is:coffee
hot chocolate, hot cocoa, hot cocoa powder, drinking chocolate | chocolate caliente, chocolate a la taza | chocolat chaud | شوكولاتة ساخنة | of:cocoa may:milk,soybean,wheat
tea, teabag | té | thé | شاي
black tea, Earl Grey, Assam, Darjeeling, lapsang souchong | té negro | thé noir | شاي أسود, شاي أحمر | is:tea
green tea, jasmine tea | té verde | thé vert | شاي أخضر | is:tea
matcha | matcha | matcha | ماتشا | is:green-tea
rooibos | rooibos | rooibos | رويبوس | is:tea
yerba mate | yerba mate | maté | متة
kombucha | kombucha | kombucha | كومبوتشا | of:tea may:alcohol
alcohol, liquor, spirit | alcohol, aguardiente | alcool, eau-de-vie | كحول | has:alcohol
wine | vino | vin | نبيذ, خمر | is:alcohol of:grape has:sulphites
red wine, Merlot, Cabernet, Cabernet Sauvignon, Pinot Noir, Chianti, Burgundy, Rioja, Zinfandel | vino tinto | vin rouge | نبيذ أحمر | is:wine
white wine, Chardonnay, Sauvignon Blanc, Riesling, Pinot Grigio | vino blanco | vin blanc, muscadet | نبيذ أبيض | is:wine
rosé wine | vino rosado | vin rosé | نبيذ وردي | is:wine
sparkling wine, champagne, prosecco, cava | cava, champán | champagne, crémant | شمبانيا | is:wine
dessert wine, Sauternes, Muscat, vin santo | moscatel, Pedro Ximénez | sauternes, muscat | نبيذ حلو | is:wine
sherry, amontillado, oloroso | jerez | xérès | نبيذ شيري | is:wine
port, ruby port, tawny port | oporto | porto | نبيذ بورت | is:wine
Marsala | marsala | marsala | مارسالا | is:wine
Madeira | madeira | madère | ماديرا | is:wine
vermouth, Lillet, Noilly Prat | vermut | vermouth | فيرموث | is:wine
rice wine, Shaoxing, Shaoxing wine, Chinese cooking wine | vino de arroz | vin de riz, alcool de riz | نبيذ الأرز | is:alcohol of:rice may:wheat
sake | sake | saké | ساكي | is:alcohol of:rice
mirin | mirin | mirin | ميرين | is:alcohol of:rice
beer, lager, ale, pilsner | cerveza | bière | بيرة, جعة | is:alcohol of:barley
stout, Guinness, porter | cerveza negra | bière brune | بيرة سوداء | is:beer
cider, hard cider | sidra | cidre | سيدر | is:alcohol of:apple may:sulphite
brandy, cognac, Armagnac, grappa, pisco | brandy, coñac, pisco, orujo | cognac, armagnac | براندي, كونياك | is:alcohol
Calvados, apple brandy, applejack | calvados | calvados | كالفادوس | is:brandy of:apple
kirsch, maraschino | kirsch | kirsch | كيرش | is:alcohol of:cherry
rum, cachaça | ron | rhum | مشروب الرم | is:alcohol
whisky, whiskey, bourbon, Scotch, rye whiskey | whisky | whisky | ويسكي | is:alcohol
vodka | vodka | vodka | فودكا | is:alcohol
gin | ginebra | gin | مشروب الجن | is:alcohol
tequila, mezcal | tequila, mezcal | tequila | تيكيلا | is:alcohol
bitters, Angostura | amargo de Angostura | angostura | بيترز | is:alcohol
liqueur, schnapps | licor | liqueur | ليكير | is:alcohol any:cream,egg,nut,honey,wheat
orange liqueur, Cointreau, Grand Marnier, triple sec, curaçao | licor de naranja, Cointreau | liqueur d'orange, Cointreau, Grand Marnier | ليكير البرتقال | is:liqueur of:orange
coffee liqueur, Kahlúa, Tia Maria | licor de café | liqueur de café | ليكير القهوة | is:liqueur of:coffee
amaretto, Frangelico | amaretto | amaretto | أماريتو | is:liqueur may:almond,hazelnut
Irish cream, Baileys | crema de whisky | crème de whisky | بيليز | is:liqueur of:cream,whisky
crème de cassis, cassis | licor de grosella | crème de cassis | ليكير الكشمش | is:liqueur of:blackcurrant
crème de menthe | licor de menta | crème de menthe | ليكير النعناع | is:liqueur of:mint
pastis, Pernod, Ricard, ouzo, sambuca, absinthe, arak | licor de anís | pastis | مشروب العرق | is:liqueur of:anise
limoncello | limoncello | limoncello | ليمونشيلو | is:liqueur of:lemon
amaro, Campari, Aperol | Campari | Campari | كامباري | is:liqueur may:carmine
herbal liqueur, Chartreuse, Bénédictine, Drambuie | licor de hierbas | chartreuse | ليكير الأعشاب | is:liqueur may:honey
`;

export const SWEETS = `
honey, honeycomb, clover honey, wildflower honey, acacia honey, orange blossom honey | miel, miel de abeja | miel | عسل, عسل نحل | has:honey
bee pollen, beeswax, royal jelly | polen, jalea real | pollen, gelée royale | حبوب اللقاح, شمع العسل | has:honey
biscuit, cookie | galleta | biscuit, cookie | بسكويت, بسكوت, كوكيز | of:flour may:soybean any:butter,egg,nut
digestive biscuit, digestive, graham cracker, Marie biscuit | galleta María, galleta digestive | petit-beurre | بسكويت دايجستف, بسكويت شاي, بسكويت ماري | is:biscuit may:milk,honey
shortbread | galleta de mantequilla | sablé, palet breton | غريبة | is:biscuit of:butter may:egg
ladyfinger, lady finger, sponge finger, savoiardi | bizcocho de soletilla, soletilla | boudoir, biscuit à la cuillère, biscuit cuillère | ليدي فنجر, أصابع الست | is:biscuit of:egg
gingersnap, ginger snap, ginger nut, ginger biscuit | galleta de jengibre | biscuit au gingembre | بسكويت الزنجبيل | is:biscuit of:ginger may:butter,egg
speculoos, Biscoff | speculoos, galleta Lotus | spéculoos | بسكويت لوتس, لوتس | is:biscuit of:cinnamon
sandwich cookie, Oreo | Oreo | Oreo | أوريو | is:biscuit of:cocoa may:milk
wafer, ice cream cone | barquillo | gaufrette | ويفر | is:biscuit may:milk,egg any:hazelnut
amaretti, macaron | amaretti, macaron | macaron, amaretti | ماكارون | of:almond,egg may:wheat,milk
macaroon | cocada | congolais | حلوى جوز الهند | of:egg may:coconut,almond,milk,wheat
meringue | merengue | meringue | مرنغ, ميرانغ | of:egg-white,sugar
cracker, saltine, Ritz, oyster cracker, water cracker, cream cracker, soda cracker | galleta salada | cracker | بسكويت مالح | of:flour any:milk,sesame,soybean
pretzel | pretzel | bretzel | بريتزل | of:flour may:milk,sesame
potato chips, potato chip, crisps, chips | patatas chips, papitas | chips | رقائق البطاطس, شيبس, شيبسي | of:potato any:milk,wheat
tortilla chip, corn chip, nacho, Fritos | totopo, nacho | nacho | ناتشوز | of:corn
prawn cracker | pan de gambas | chips de crevette | رقائق الروبيان | of:shrimp may:wheat
poppadom, papad, papadum | papadum | papadum | بابادام | of:lentil may:wheat
popcorn | palomitas, palomitas de maíz | pop-corn | فشار, بوشار | of:corn may:butter
cheese straw, cheese stick, mozzarella stick | palito de queso | bâtonnet au fromage | أصابع الجبن, أصابع الموزاريلا | of:cheese may:breadcrumbs
sesame stick | palito de sésamo | bâtonnet au sésame | أصابع السمسم | of:sesame may:flour,soybean
peanut butter cup, peanut butter chip | bombón de cacahuete | bouchée à la cacahuète | حلوى الفول السوداني | of:peanut may:milk-chocolate
candy, sweets | golosina, chuche | bonbon | حلوى, سكاكر | of:sugar any:gelatine,carmine,milk,nut,wheat,soybean,egg
marshmallow | malvavisco, nube | guimauve, chamallow | مارشميلو, مارشملو | of:sugar,gelatine may:egg
jelly, Jell-O, jello | jalea | gelée | جيلي, جلي | may:gelatine,carmine,fruit
liquorice, licorice | regaliz | réglisse | حلوى عرق السوس | may:wheat,gelatine
caramel, caramel sauce | caramelo | caramel | كراميل, صوص كراميل | of:sugar may:butter,cream
toffee, fudge | tofe | caramel au beurre | توفي | of:sugar,butter may:nut,soybean
dulce de leche | dulce de leche, cajeta, arequipe, manjar | confiture de lait | دولسي دي ليتشي | of:milk,sugar
chocolate spread, Nutella, hazelnut spread, chocolate hazelnut spread | crema de cacao, crema de avellanas, Nutella, Nocilla | pâte à tartiner, Nutella | نوتيلا | of:hazelnut,cocoa,milk may:soybean
chocolate sauce, chocolate syrup | sirope de chocolate, salsa de chocolate | sauce au chocolat, sauce chocolat | صوص شوكولاتة, صلصة شوكولاتة | of:chocolate
praline, gianduja | praliné | praliné, pralin | برالين | of:nut,sugar may:milk,soybean
nougat, turrón | turrón, turrón de Jijona | nougat | نوغا | of:almond may:egg,honey,wheat,milk,nut,gelatine
halva, halvah | halva | halva | حلاوة طحينية, حلاوة | of:tahini,sugar may:nut,egg,wheat
Turkish delight, lokum | delicia turca | loukoum | راحة الحلقوم, حلقوم, ملبن | of:sugar may:nut,gelatine,carmine
ice cream, gelato, icecream | helado | glace, crème glacée | آيس كريم, بوظة, مثلجات | of:milk may:egg
vanilla ice cream | helado de vainilla | glace vanille, glace à la vanille | آيس كريم فانيليا | is:ice-cream of:vanilla
sorbet | sorbete | sorbet | سوربيه | may:fruit,egg
pudding, flan | flan, pudin | flan | بودينغ, مهلبية | may:milk,egg any:wheat
Doritos, cheese puff, Cheetos, Wotsits, Twisties | Doritos, gusanitos | Doritos | دوريتوس | of:corn may:cheese,wheat,soybean
sherbet | sorbete de leche | sorbet au lait | شربات مثلج | may:milk,egg,fruit,gelatine
butterscotch, butterscotch chip, butterscotch sauce, butterscotch morsel | butterscotch | butterscotch | باترسكوتش | of:sugar,butter may:soybean,barley
`;

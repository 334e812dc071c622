export const HERBS = `
herb, fines herbes, mixed herbs, herb mix, herb blend, pizza seasoning, pizza herb | hierba, finas hierbas | herbe, aromate, fines herbes | أعشاب
parsley | perejil | persil | بقدونس, معدنوس | is:herb
cilantro, coriander, fresh coriander, coriander leaf, dhania, dhaniya, hara dhania, Chinese parsley, recao, chadon beni, shado beni | cilantro, culantro | coriandre | كزبرة, كسبرة, قزبر | is:herb
basil | albahaca | basilic | ريحان, حبق | is:herb
Thai basil, holy basil, tulsi, krapow | albahaca tailandesa | basilic thaï | ريحان تايلندي | is:basil
mint, spearmint, pudina | menta, hierbabuena, yerbabuena | menthe | نعناع, نعنع | is:herb
peppermint | menta piperita | menthe poivrée | نعناع فلفلي | is:mint
dill, dillweed, dill weed | eneldo | aneth | شبت, شبنت | is:herb
chives, chive | cebollino, ciboulette | ciboulette | ثوم معمر | is:herb
garlic chives, Chinese chives | cebollino chino | ciboule de Chine | ثوم معمر صيني | is:chives
thyme | tomillo | thym | زعتر أخضر, زعتر بري, زعتر طازج, زعتر مجفف, زعيترة | is:herb
lemon thyme | tomillo limonero | thym citron | زعتر ليموني | is:thyme
rosemary | romero | romarin | إكليل الجبل, روزماري | is:herb
sage | salvia | sauge | ميرمية, مريمية | is:herb
oregano | orégano | origan | أوريغانو, أوريجانو | is:herb
marjoram | mejorana | marjolaine | مردقوش, بردقوش | is:herb
tarragon | estragón | estragon | طرخون | is:herb
chervil | perifollo | cerfeuil | سرفيل | is:herb
bay leaf, bay, laurel, bayleaf, tej patta, tejpatta | laurel | laurier | ورق غار, غار, ورق لورا, ورق لوري, رند | is:herb
summer savory, winter savory | ajedrea | sarriette | ندغ | is:herb
lovage | levístico | livèche | كاشم | is:herb
lemongrass, lemon grass | hierba limón, limoncillo, citronela | citronnelle | عشبة الليمون | is:herb
lemon verbena, verbena | hierbaluisa, cedrón | verveine | لويزة | is:herb
lemon balm | melisa, toronjil | mélisse | مليسة | is:herb
lime leaf, makrut lime leaf, kaffir lime leaf, makrut, kaffir leaf | hoja de lima, hoja de lima kaffir | combava | ورق الليمون | is:herb
curry leaf, kadi patta, kari patta, karipatta | hoja de curry | feuille de curry | ورق الكاري, أوراق الكاري | is:herb
shiso, perilla, kkaennip, sesame leaf | shiso | shiso | شيسو | is:herb
epazote | epazote | épazote | إيبازوتي | is:herb
pandan, screwpine, rampe | pandan | pandan | باندان | is:herb
borage | borraja | bourrache | لسان الثور | is:herb
hyssop | hisopo | hysope | زوفا | is:herb
angelica | angélica | angélique | حشيشة الملاك | is:herb
lavender | lavanda | lavande | خزامى, لافندر | is:herb
chamomile, camomile | manzanilla | camomille | بابونج | is:herb
hibiscus | hibisco, flor de Jamaica | hibiscus, bissap | كركديه | is:herb
elderflower | flor de saúco | fleur de sureau | زهر البيلسان | is:herb
rose petal, rosebud, dried rose | pétalo de rosa | pétale de rose | بتلات الورد, ورد | is:herb
edible flower, nasturtium, viola, marigold, pansy, pansies, cornflower, calendula | flor comestible | fleur comestible, capucine | زهور صالحة للأكل | is:herb
bouquet garni | ramillete de hierbas | bouquet garni | باقة أعشاب | is:herb of:thyme,bay-leaf,parsley may:celery,leek
herbes de Provence, herbs de Provence | hierbas provenzales | herbes de Provence | أعشاب بروفانس | is:herb of:thyme,rosemary,oregano
Italian seasoning, Italian herb, Italian herb seasoning, Italian herb mix, Italian herb blend, pasta seasoning | hierbas italianas | herbes italiennes | أعشاب إيطالية | is:herb of:oregano,basil,thyme
Vietnamese mint, rau ram, laksa leaf, Vietnamese coriander | cilantro vietnamita | coriandre vietnamienne | كزبرة فيتنامية | is:herb
mitsuba | mitsuba | mitsuba | ميتسوبا | is:herb
hoja santa, huacatay, papalo | hoja santa, huacatay, pápalo | hoja santa | هوخا سانتا | is:herb
avocado leaf | hoja de aguacate | feuille d'avocatier | ورق الأفوكادو | is:herb
mugwort, wormwood | artemisa, ajenjo | armoise | شيح | is:herb
butterfly pea, butterfly pea flower | flor de guisante mariposa | pois papillon | زهرة البازلاء الزرقاء | is:herb
betel leaf, paan | hoja de betel | feuille de bétel | ورق التنبول | is:herb
`;

export const HARMLESS_FRENCH = `
gr kilo cm cuiller cuil cuill c cc s gousse lamelle dé tronçon carré tablette dose portion part
moitié quart tiers dizaine vingtaine grain flocon copeau éclat pépite quantité poids taille rase
bombée t

un une deux trois quatre cinq six sept huit neuf dix douze demi demie mi quelque qq peu plus moins
très bien assez tout toute chaque autre environ extra

du des le la les à au aux en et ou avec sans pour par sur dans si ne pas que qui vous votre vos ce
cette est selon type goût choix convenance volonté besoin facultatif facultative optionnel option
préférence éventuellement qualité bon bonne ex p etc comme spécial

servir service décorer décor décoration saupoudrer frire friture cuire cuisson dorer dorure graisser
plat poêle four moulin température ambiante veille personne maison

grand grande fin fine épais épaisse long longue entier entière fraîche sec sèche mûr tendre dur dure
molle ferme cru crue froid chaud chaude bouillant bouillante surgelé surgelée congelé congelée
décongelé décongelée nature naturel naturelle bio doux douce fort forte amer amère léger légère
allégé allégée liquide pur pure vierge neutre complet complète minérale fermier fermière maigre
instantané instantanée écrémé écrémée salé salée sucré sucrée fumé fumée rassis plate non traité
traitée rouge vert verte jaune blanc blanche noir noire brun brune blond blonde roux gris grise
aromatique mer Guérande canne

haché hachée coupé coupée émincée moulu moulue concassé concassée écrasé écrasée pilé pilée pelé
pelée épluché épluchée tranchée effilé effilée émietté émiettée dénoyauté dénoyautée épépiné
épépinée désossé désossée décortiqué décortiquée émondé émondée mondé mondée égoutté égouttée lavé
lavée rincé rincée trempé trempée battu battue ramolli ramollie refroidi refroidie tamisé tamisée
pressé pressée cuit cuite grillé grillée torréfié torréfiée séchée déshydraté déshydratée gratté
grattée fendu fendue mixé mixée finement fraîchement grossièrement légèrement pommade poudre purée

jus zeste peau écorce pulpe pépin noyau racine fleur pousse extrait arôme cerneau

couleur supplémentaire commerce beau belle lamelles tempéré tempérée égrené égrenée équeuté équeutée
`;

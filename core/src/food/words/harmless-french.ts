export const HARMLESS_FRENCH = `
gr kilo cm cuiller cuil cuill c cc s gousse lamelle dé tronçon carré tablette dose portion part
moitié quart tiers dizaine vingtaine grain flocon copeau éclat pépite quantité poids rase bombée t

un une deux trois quatre cinq six sept huit neuf dix douze demi demie mi quelque qq peu plus moins
très bien assez tout toute chaque autre environ extra

du des le la les à au aux en et ou avec sans pour par sur dans si ne pas que qui vous votre vos ce
cette est selon type goût choix convenance volonté besoin facultatif facultative optionnel option
préférence éventuellement qualité bon bonne ex p etc comme spécial

servir service décor décoration frire friture cuire cuisson dorer dorure plat four moulin
température ambiante veille personne maison

grand grande fin fine épais épaisse long longue entier entière fraîche sec mûr tendre dur dure molle
ferme cru crue froid chaud chaude bouillant bouillante surgelé surgelée nature naturel naturelle bio
doux douce fort forte amer amère léger légère allégé allégée liquide pur pure vierge neutre complet
complète minérale fermier fermière maigre instantané instantanée écrémé écrémée salé salée sucré
sucrée fumé fumée rassis plate non traité traitée rouge vert verte jaune blanc blanche noir noire
brun brune blond blonde roux gris grise aromatique mer Guérande canne

moulu moulue battu battue ramolli ramollie refroidi refroidie cuit cuite fendu fendue finement
fraîchement grossièrement légèrement pommade poudre purée

jus peau écorce pulpe pépin noyau racine fleur pousse extrait arôme

couleur supplémentaire commerce beau belle lamelles

afin ai ainsi alors après aucun aussi autant avant avez avoir beaucoup ça car ceci cela celle celui
ces cet ceux chez combien contre d défaut déjà depuis dessous dessus donc dont elle encore enfin
ensuite entre été être eux faire fait faite faut fois grâce ici idéalement il ils j jamais je jusqu
jusque juste leur lors lorsque lui m ma même mes mettre mieux moi mon n ni nos notre nous on ont
parfois pendant peut peuvent plupart plusieurs plutôt possible pouvez préalablement presque pris
puis qu quand quel quelle quoi sa sauf se seulement ses sinon soit sont sous souvent suffisamment
suivant surtout tant tel telle toujours tous trop tu va vers veut voici voir voire voulez vraiment y
exemple envie généreusement délicatement entièrement simplement totalement approximativement maximum
minimum

onze quinze vingt trente cent quinzaine trentaine paire soupçon larme nuage lichette bâtonnets
julienne brunoise sommité pluche rectangle triangle cercle disque anneau ruban bande pouce assiette
récipient flacon grappe reste total diamètre épaisseur hauteur longueur volume

acide acidulé ancien ancienne artisanal artisanale authentique bas basse biologique bleuté bombé
classique clair claire comestible concentré corsé court courte croquant croquante croustillant
croustillante dense délicieux doré dorée double excellent facile faible favori foncé foncée frit
généreux généreuse goûteux haut haute idéal intense jeune joli jolie juteux large lisse local
meilleur meilleure moelleux moelleuse nécessaire nouveau nouvelle onctueux ordinaire parfait plein
pleine précuit précuite prêt prête propre raffiné rapide riche rond ronde rose sauvage simple solide
souple standard tiédi traditionnel traditionnelle vieux vieille violet violette vrai vraie actif
active air élevé label AOP AOC IGP italien italienne français française espagnol grec grecque
chinois japonais thaï indien mexicain Bretagne breton Provence Madagascar

battre blanchir blanchi blanchie bouillir bouilli dissoudre dissous fondre garnir moudre réduire
réduit refroidir revenir rôtir râper saler sortir sorti mouliner

accompagnement astuce avance chef conseil consistance côté cuisine déco dressage épicerie étape
façon feu finition forme frigo réfrigérateur congélateur ingrédient intérieur magasin main marché
marque matin note nuit photo préparation présentation produit rayon recette repas saison saveur
sorte style supermarché surface temps texture variante variété version trognon pédoncule fane
`;

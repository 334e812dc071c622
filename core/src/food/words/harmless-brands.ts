/**
 * Makers and shops that sell many foods, so that the name says nothing of what is in the pack. A
 * brand that stands for one food is a name of that food.
 */
export const HARMLESS_BRANDS = `
Aldi Amazon Asda Auchan Carrefour Coles Costco Eataly Hacendado Kirkland Kroger Leclerc Lidl Meijer
Mercadona Monoprix Morrisons Ocado Picard Publix Safeway Sainsbury Sainsbury's Sam's Spencer Target
Tesco Thrive Trader Joe Joe's Waitrose Walmart Wegmans Woolies Woolworths

Aashirvaad Alpro Alsa Amoy Amul Amy's Anchor Ancel Annie's Anthony's Argo Arla Armour Arnott's
Arrowhead Arthur Ayam Badia Baker's Banza Barilla Ben's Bertolli Betty Bob Bob's Bonne Maman Borden
Bragg Bragg's Breakstone's Brummel Bulla Bush's Butterball Cabot Cadbury Cadbury's Califia Callebaut
Campbell's Carbonell Carnation Cecco Cento Chaokoh Cirio Clabber Coleman's Colman's Contadina Crocker
Daisy Danone Dole Domino Doves Dufour Duke's Duncan Eckrich Eden Eggland's Everest Fleischmann's
Francine Frank's Gallo Galbani Garofalo Ghirardelli Giffard Godiva Goya Guittard Haldiram's
Heinz Herdez Herta Hershey Hershey's Hillshire Hines Hodgson Hormel Hunt's Isigny Johnsonville Kadoya
Keebler Kellogg's Kerrygold Knorr Kraft Krusteaz Kee Kum Lee Lakes Libby's Lily's Lindt Lipton
Lundberg Lyle's Maille Marzetti Massel Massey MasterFoods Mayer McCormick McVitie's MDH Melissa's
Mission Monin Monte MTR Muir Glen Mutti Nabisco Nasoya Navitas Nestlé Newman's Nielsen Nutiva Oetker
Ortega Oscar Paso Patak's Penzeys Pepperidge Perdue Pillsbury Planters Plugra Pomi Président Progresso
Quaker Rao's Reynolds Ronzoni Rumford SAF Sargento Schär Schwartz Shan Siete Silk Smithfield
Smucker's Spectrum StarKist Swanson Tate Lyle Tilda Tillamook Toll Torani Tyson Uncle Vahiné Valrhona
Wholesome Wilton Zatarain's
Farms Hu Hughes Jovial Justin's Namaste Orgran Pamela's Pascha Pic's Walden
`;

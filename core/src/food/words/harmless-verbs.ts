import type { Translated } from '../../language';

// Regular verbs whose forms add no food. "Stuff", "fill", "glaze", "bread" and "marinate" must stay
// out, since a stuffed or glazed food holds more than its name says.

const ENGLISH = `
absorb accompany achieve activate adapt add adjust adore affect age agree aim allow alter apply
arrange ask assemble assume attach avoid bake balance bash baste beat believe blacken blanch blitz
bloom boil boost braise break brew brighten broil brown bruise brush bring bubble burn call caramelise caramelize
carve cause change char check chill chop clean clear click close clump combine compare complete
compress consider contain continue control convert cook cool core count cover crack create crimp
crisp crush cube curdle cure curl cut debone decide decorate decrease deflate defrost deglaze
degrease dehydrate depend describe deseed desire destem devein develop dice differ dilute direct
discard dissolve distribute divide double drain dredge drizzle drop dry dunk dust eat enhance
enjoy ensure equal evaporate exclude expect experiment explain expose extract eyeball ferment filter
finish flake flatten flip fluff fold follow forage form froth fry garnish gather grab grate grease
griddle grill grind guess halve handle hang happen harden harvest hate heap heat help hollow hope hull
hydrate import improve include incorporate increase indicate infuse insert instruct intend juice julienne keep
knead label ladle last layer learn level lift lighten like limit line link liquefy list loosen love
lower macerate mash massage match matter measure melt mention microwave mill mind miss moisten
muddle need note notice offer omit open order overcook pack package parboil pare pat peel pick pierce
pinch pipe pit place plan plate pluck poach poke portion post pound pour prefer preheat prep
prepare present press prevent prick process produce promise proof prove provide pull pulverize
purchase purge push quarter raise reach read realize recommend reconstitute reduce refer refresh
refrigerate reheat rehydrate release remain remember remove render repeat replace require reserve rest
result retain return reuse rinse rip ripen roast sauté save scald scale scatter score scoop
scorch scrape scrub seal sear section seem select sell separate serve set settle shape
share shave shop show shred shuck sieve sift simmer sit size sizzle skim skin skip slash slather
slice slit smash smear smell smoke smooth snap snip soak soften sort sound source spatchcock specify
spiralise spiralize splash split spoon spray spritz squeeze squirt stack stand start
stay steam steep stem sterilise sterilize stick stir stop store strain stretch strip style sub
substitute suggest suit swap sweat sweeten swirl switch taste tap tear temper tend tenderise tenderize
test thank thaw thicken thin thread tie toss touch transfer treat trim triple truss try turn tweak
twist undercook unroll unwrap update use vary wait want warm wash waste watch wedge weigh whip whirl
whisk whizz wilt wipe wish work worry wring write yield zest`;

// Verbs in -ar.
const SPANISH = `
ablandar acompañar adornar agregar ajustar amasar aplastar apartar asar aumentar blanquear calentar
cambiar caramelizar cascar chafar cocinar colar colocar combinar comprar congelar conservar cortar
cuajar decorar dejar desalar descartar descongelar desechar desgranar deshebrar deshidratar deshojar
deshuesar desmenuzar desmigar despepitar desvenar echar eliminar emplear encontrar enfriar engrasar
enjuagar enlatar ensartar envasar escaldar escalfar espesar espolvorear estirar evitar fermentar
filetear filtrar germinar guardar gustar hidratar hornear incorporar indicar laminar lavar licuar
limpiar llevar machacar macerar majar mezclar mojar montar necesitar pelar pesar picar pochar
precalentar prensar preparar probar procesar quebrar quitar rallar rebanar recomendar reemplazar
refrigerar remojar reposar reservar retirar rociar salpimentar saltear sancochar secar sellar separar
tamizar tapar tatemar templar terminar triturar trocear untar usar utilizar variar`;

// Verbs in -er.
const FRENCH = `
accompagner acheter ajouter ajuster arroser assaisonner badigeonner braiser broyer casser
chauffer ciseler concasser congeler conseiller conserver couper décongeler décorer décortiquer
découper dégeler déglacer dégraisser délayer dénoyauter déshydrater désirer désosser dessaler
détailler diluer diviser ébouillanter écailler écaler écosser écraser effeuiller effiler effilocher
égoutter égrener émietter émincer émonder enlever épépiner éplucher équeuter essorer étaler évider
éviter fermenter filtrer fouetter garder germer graisser gratter griller hacher incorporer infuser
laisser laver mélanger mesurer mijoter mixer monder monter nettoyer ôter parer parfumer parsemer
pasteuriser peler peser piler pocher poêler préchauffer préférer préparer presser recommander
réchauffer réfrigérer réhydrater remplacer reposer réserver retirer rincer saupoudrer sauter sécher
séparer souhaiter tailler tamiser tempérer torréfier trancher tremper trouver utiliser varier verser
vider zester`;

/** A last consonant may double, and the spelling that does not exist does no harm. */
function englishForms(verb: string): string[] {
  const stem = verb.replace(/e$/, '');
  const stems = /[^aeiou][aeiou][bglmnprt]$/.test(verb) ? [stem, stem + stem.slice(-1)] : [stem];
  return [
    verb,
    ...stems.flatMap((start) => [`${start.replace(/([^aeiou])y$/, '$1i')}ed`, `${start}ing`]),
  ];
}

const withEndings =
  (...endings: string[]) =>
  (verb: string): string[] => [verb, ...endings.map((ending) => verb.slice(0, -2) + ending)];

const conjugated = (verbs: string, forms: (verb: string) => string[]): string =>
  verbs.trim().split(/\s+/).flatMap(forms).join(' ');

/** Each verb with its participles. */
export const HARMLESS_VERBS: Translated = {
  en: conjugated(ENGLISH, englishForms),
  es: conjugated(SPANISH, withEndings('ado', 'ada', 'ando')),
  fr: conjugated(FRENCH, withEndings('é', 'ée', 'ez')),
  ar: '',
};

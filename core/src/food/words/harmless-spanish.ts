export const HARMLESS_SPANISH = `
g gr grs gramo kg kilo kilogramo mg ml cl dl l cc litro mililitro centilitro cm onza libra taza
tacita vaso vasito copa copita cucharada cucharadita cuchara cucharilla cucharón cda cdta cdita cdto
sopera postre rasa colmada pizca pellizco chorro chorrito gota puñado puñadito manojo ramo ramillete
rama ramita tallo hoja hojita diente cabeza trozo trocito pedazo rodaja rebanada loncha lonja lámina
tira dado cubo cubito taco taquito gajo aro pieza unidad ud u lata bote frasco tarro botella bolsa
paquete sobre caja tableta pastilla barra vaina hebra grano copo escama bola porción ración parte
mitad cuarto tercio docena par punta cantidad peso tamaño

un una uno dos tres cuatro cinco seis siete ocho nueve diez doce medio media poco poca poquito mucho
más menos muy bien algo todo toda cada otro otra aprox aproximadamente extra suficiente necesario
necesaria

de del el la lo los las al a en con sin para por y e o ni que si no se su tu mi es como puede puedes
ser usar tienes quieres también según tipo gusto opcional preferiblemente preferencia elección
calidad bueno buena buen c n

servir decorar adornar espolvorear freír cocinar cocer hornear engrasar untar pintar cubrir
acompañar rebozar remojo molde sartén horno bandeja temperatura ambiente minuto hora día noche
anterior

grande pequeño pequeña mediano mediana gordo gorda grueso gruesa fino fina largo larga entero entera
fresco fresca seco seca maduro madura tierno tierna duro dura blando blanda firme crudo cruda frío
fría tibio tibia templado templada caliente hirviendo congelado congelada descongelado descongelada
natural ecológico ecológica casero casera dulce picante amargo amarga suave ligero ligera espeso
espesa líquido líquida puro pura virgen neutro neutra integral común normal mineral marino marina
instantáneo instantánea granulado granulada desnatado desnatada descremado descremada semidesnatado
semidesnatada magro magra variado variada aromático aromática limpio limpia salado salada ahumado
ahumada curado curada rojo roja verde amarillo amarilla blanco blanca negro negra morado morada
moreno morena italiano italiana

picado picada picadito picadita cortado cortada troceado troceada rallado rallada molido molida
triturado triturada machacado machacada pelado pelada laminado laminada fileteado fileteada rebanado
desmenuzado desmenuzada deshuesado deshuesada escurrido escurrida lavado lavada remojado remojada
batido batida derretido derretida fundido fundida tamizado tamizada exprimido exprimida cocido
cocida hervido hervida asado asada tostado prensado prensada partido partida deshidratado
deshidratada enlatado enlatada finamente recién previamente ligeramente juliana pomada polvo
conserva puré

zumo jugo ralladura piel cáscara pulpa pepita raíz flor brote extracto esencia aroma

redondo redonda desalado desalada cuadradito bastón abundante cucharaditas
`;

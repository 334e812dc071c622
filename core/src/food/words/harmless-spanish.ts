export const HARMLESS_SPANISH = `
gr grs cm tacita copita cdto sopera postre rasa colmada ramo hojita diente dado taco taquito aro u
tableta vaina hebra grano copo escama porción ración parte mitad cuarto tercio par punta cantidad
peso tamaño

un una uno dos tres cuatro cinco seis siete ocho nueve diez doce medio media poco poca poquito mucho
más menos muy bien algo todo toda cada otro otra aprox aproximadamente extra suficiente necesario
necesaria

de del el la lo los las al a en con sin para por y e o ni que si no se su tu mi es como puede puedes
ser usar tienes quieres también según tipo gusto opcional preferiblemente preferencia elección
calidad bueno buena buen c n

servir decorar adornar espolvorear freír cocinar cocer hornear engrasar untar pintar cubrir
acompañar rebozar remojo molde sartén horno temperatura ambiente noche anterior

gordo gorda grueso gruesa fino fina largo larga entero entera seco seca maduro madura tierno tierna
duro dura blando blanda firme crudo cruda frío tibio templado templada caliente hirviendo congelado
congelada descongelado descongelada natural ecológico ecológica casero casera dulce picante amargo
amarga suave ligero ligera espeso espesa líquido líquida puro pura virgen neutro neutra integral
común normal mineral marino marina instantáneo instantánea granulado granulada desnatado desnatada
descremado descremada semidesnatado semidesnatada magro magra variado variada aromático aromática
limpio limpia salado salada ahumado ahumada curado curada rojo roja verde amarillo amarilla blanco
blanca negro negra morado morada moreno morena italiano italiana

picadito picadita cortado cortada troceado troceada molido molida triturado triturada machacado
machacada pelado pelada laminado laminada fileteado fileteada rebanado desmenuzado desmenuzada
deshuesado deshuesada escurrido escurrida lavado lavada remojado remojada batido batida derretido
fundido fundida tamizado tamizada exprimido exprimida cocido cocida hervido hervida asado asada
tostado prensado prensada partido partida deshidratado deshidratada enlatado enlatada finamente
recién previamente ligeramente juliana pomada polvo conserva puré

zumo jugo ralladura piel cáscara pulpa pepita raíz flor brote extracto esencia aroma

redondo redonda desalado desalada cuadradito bastón abundante cucharaditas
`;

export const HARMLESS_SPANISH = `
gr grs cm tacita copita cdto sopera postre rasa colmada ramo hojita diente dado taco taquito aro u
tableta vaina hebra grano copo escama porción ración parte mitad cuarto tercio par punta cantidad
peso tamaño

un una uno dos tres cuatro cinco seis siete ocho nueve diez doce medio media poco poca poquito mucho
más menos muy bien algo todo toda cada otro otra aprox aproximadamente extra suficiente necesario
necesaria

de del el la lo los las al a en con sin para por y e o ni que si no se su tu mi es como puede puedes
ser tienes quieres también según tipo gusto opcional preferiblemente preferencia elección calidad
bueno buena buen c n

servir freír cocer cubrir rebozar remojo molde sartén horno temperatura ambiente noche anterior

gordo gorda grueso gruesa fino fina largo larga entero entera seco seca maduro madura tierno tierna
duro dura blando blanda firme crudo cruda frío tibio caliente hirviendo natural ecológico ecológica
casero casera dulce picante amargo amarga suave ligero ligera espeso espesa líquido líquida puro
pura virgen neutro neutra integral común normal mineral marino marina instantáneo instantánea
granulado granulada desnatado desnatada descremado descremada semidesnatado semidesnatada magro
magra aromático aromática limpio limpia salado salada ahumado ahumada curado curada rojo roja verde
amarillo amarilla blanco blanca negro negra morado morada moreno morena italiano italiana

picadito picadita molido molida escurrido escurrida batido batida derretido fundido fundida
exprimido exprimida cocido cocida hervido hervida tostado partido partida finamente recién
previamente ligeramente juliana pomada polvo conserva puré

zumo jugo ralladura piel cáscara pulpa pepita raíz flor brote extracto esencia aroma

redondo redonda cuadradito bastón abundante cucharaditas

ahora ahí además adicional alguno alguna algún allí ambos antes aparte apenas aquí así aun aunque
bastante cerca casi cual cualquier cualquiera cuando cuanto demasiado dentro depende dependiendo
desde después donde durante ella ello ellos encima entonces entre ese esa eso este esta esto están
estar falta fuera gran ha hace hacer hacia haga han hasta hay he hecho hecha igual incluso junto le
les luego mayor me mejor menor mientras mismo misma mucha nada ninguno nos nosotros nuestro nuestra
nunca pero poder podéis podemos podría pon poner porque prefieras prefieres prefiera prefiero
primero pueden pues queda quede quieras quiera sea sean siempre sino sirve solo solamente son tal
tan tanto te tendrá tener tenga tengas tengáis tiene tras uso usé va vale valer vamos varios varias
ve ver vez veces ya yo guste desees deseas deseado admita etc ej ejemplo opcionalmente idealmente
normalmente preferentemente completamente totalmente especialmente aproximado

once quince veinte treinta cien cuarta tercera pulgada dedo chorreón chorretón cucharadas generoso
generosa copete ras cuenco bol plato jarra recipiente tetrabrik cartón pomo mazo racimo arbolito
florete cuña bastoncito rueda cuadrito cuadro cuadrado luna pluma brunoise mitades trozos rodajita
tirita dadito hilo resto total grosor diámetro altura volumen

abierto abierta ácido ácida agrio agria alto alta artesanal artesano auténtico bajo baja barato
básico bonita brillante caducado chico chica clásico clásica claro comercial comestible compacto
concentrado corriente corto corta crujiente delgado delgada delicioso dorado dorar doble espumoso
estándar excelente fácil favorito favorita flojo fuerte fresquito frito frita granel hermoso hermosa
ideal intenso jugoso jugosa libre light liso lisa listo lista lleno llena local menudo nuevo nueva
orgánico orgánica oscuro oscura pálido pasteurizado plano plana precocido precocida preferido
preferida rápido rápida real reducido refinado refinada regular rico rica rosa rosado rosada roto
rota sabroso salvaje sano sencillo silvestre simple sólido suelto suelta tradicional vacío viejo
azul campero campera corral español española mexicano mexicana francés francesa griego chino china
japonés americano americana

añadir añadido añadida batir cernir cernido cernida derretir disolver disuelto disuelta dividido
dividida escurrir exprimir fundir hervir moler omitir partir reducir sofreír sustituir sustituto
tostar

acompañamiento alternativa casa cena cocción cocina comida consejo consistencia color decoración
desayuno estilo forma foto fuego frigorífico nevera refrigerador congelador ingrediente mano marca
mercado mesa momento nota opción paso preparación presentación receta sabor supermercado temporada
textura tiempo tienda truco variedad versión víspera fritura superficie interior centro rabito
nervio vena semillita pintar equivalente
pocillo
`;

import { vocabulary } from './vocabulary.js';

export const YES = vocabulary(
    'x y t yes true 1 si sim oui ja j tak ano igen da evet kylla ναι да так wahr verdadero vrai',
);

export const NO = vocabulary(
    'n f no false 0 nao non nein nee nej nei nie ne nem nu hayir ei όχι нет ні falsch falso faux',
);

export const NONE = vocabulary(`
    none no_allergens ninguno ninguna sin_alergenos cap nenhum aucun nessuno keine geen ingen inga brak zadne нет`);

export const COMMON_SECTIONS = vocabulary(`
    starters appetizers appetisers mains main_courses main_dishes sides desserts drinks beverages salads soups pizzas
    burgers sandwiches specials breakfast wines beers cocktails spirits soft_drinks hot_drinks snacks extras
    entrantes entradas primeros segundos principales platos_principales postres bebidas ensaladas sopas carnes
    pescados tapas raciones bocadillos vinos cervezas cafes entrants begudes pratos_principais sobremesas petiscos
    lanches porcoes vinhos entrees plats boissons salades viandes poissons fromages vins antipasti primi secondi
    primi_piatti secondi_piatti contorni dolci bevande pizze insalate vini vorspeisen hauptgerichte hauptspeisen
    nachspeisen beilagen getranke suppen salate weine biere voorgerechten hoofdgerechten nagerechten dranken
    forretter hovedretter desserter drikkevarer varmratter efterratter drycker przystawki zupy dania_glowne desery
    napoje salatki predkrmy polevky hlavni_jidla dezerty закуски супы салаты десерты напитки`);

export const TOTALS = vocabulary('total totals subtotal grand_total sum summe gesamt totale totaal suma razem итого');

/** Words of the small print that menus end with. */
export const SMALL_PRINT = vocabulary(`
    prices vat tax taxes service_charge gratuity allergies allergens updated generated exported printed source
    precios iva impuestos alergenos preus precos prix tva prezzi preise mwst prijzen btw priser moms ceny цены`);

export const MARKET_PRICE = vocabulary(`
    mp m_p market market_price poa p_o_a ask on_request seasonal varies s_m psm p_s_m segun_mercado consultar
    sob_consulta selon_arrivage prix_du_marche sur_demande s_q tagespreis auf_anfrage dagprijs dagspris`);

export const FREE = vocabulary('free complimentary gratis gratuit gratuito offert kostenlos zdarma бесплатно');

/** Words that may stand beside an amount without changing it. */
export const PRICE_QUALIFIERS = vocabulary(`
    from each ea pp person piece pc pcs kg unit extra supplement desde persona unidad ud u pers c cada pessoa
    unidade un partir des piece personne da cad etto ab stuck stk vanaf stuk fra fran st od szt os porcja ks от
    a de la le el al`);

export const PER = vocabulary('per por par pro pour for para za за');

export const DIET_WORDS = {
    vegetarian: vocabulary(`
        v veg veggie vegetarian vegetariano vegetariana vegetaria vegetarien vegetarienne vegetarisch vegetarisk
        vegetar wegetarianskie wegetarianski vegetarianske вегетарианское`),
    vegan: vocabulary('vg ve vgn vegan vegano vegana vega vegane vegetalien vegansk veganistisch weganskie веганское'),
    gluten_free: vocabulary(`
        gf gluten_free glutenfree sin_gluten sense_gluten sem_gluten sans_gluten senza_glutine glutenfrei glutenvrij
        glutenfri bez_glutenu bezglutenowe bez_lepku`),
    halal: vocabulary('halal helal'),
    kosher: vocabulary('kosher koscher casher'),
};

const SHELLFISH = 'shellfish seafood marisco mariscos marisc fruits_de_mer frutti_di_mare meeresfruchte skaldyr';

export const ALLERGEN_WORDS = {
    gluten: vocabulary('gluten wheat barley rye oats trigo cereales ble glutine weizen tarwe lepek глютен'),
    crustaceans: vocabulary(`
        crustaceans crustacean prawns shrimp crustaceos crustacis crustaces crostacei krebstiere schaaldieren
        krebsdyr kraftdjur skorupiaki korysi ${SHELLFISH}`),
    eggs: vocabulary(
        'egg eggs huevo huevos ou ous ovo ovos oeuf oeufs uovo uova ei eier eieren æg agg jaja jajka vejce яйца',
    ),
    fish: vocabulary('fish pescado peix peixe poisson poissons pesce fisch vis fisk ryba ryby рыба'),
    peanuts: vocabulary(`
        peanut peanuts cacahuete cacahuetes cacauets mani amendoim arachide arachides arachidi erdnuss erdnusse pinda
        jordnødder jordnotter orzeszki_ziemne orzechy_ziemne arasidy арахис`),
    soy: vocabulary('soy soya soybeans soja soia соя'),
    milk: vocabulary(`
        milk dairy lactose leche lacteos lactosa llet lactics leite laticinios lait laitiers latte latticini lattosio
        milch laktose melk mælk mjolk mleko laktoza молоко`),
    nuts: vocabulary(`
        nut nuts tree_nuts almonds walnuts hazelnuts cashews pistachios frutos_secos frutos_de_cascara fruits_secs
        nueces almendras nozes frutos_de_casca_rija fruits_a_coque noix frutta_a_guscio noci nusse schalenfruchte
        noten nødder notter orzechy orechy орехи`),
    celery: vocabulary('celery apio api aipo celeri sedano sellerie selderij selleri seler celer сельдерей'),
    mustard: vocabulary('mustard mostaza mostassa mostarda moutarde senape senf mosterd sennep senap gorczyca horcice'),
    sesame: vocabulary('sesame sesame_seeds sesamo sesam gergelim sesamzaad sezam кунжут'),
    sulphites: vocabulary(`
        sulphites sulfites sulphur_dioxide sulfitos sulfits solfiti sulfite schwefeldioxid sulfiet sulfitter
        siarczyny`),
    lupin: vocabulary('lupin lupins altramuz altramuces tramussos tremoco lupini lupine lupinen lubin'),
    molluscs: vocabulary(`
        molluscs mollusks mollusc moluscos mollusques molluschi weichtiere weekdieren bløddyr blotdjur
        mieczaki mekkysi ${SHELLFISH}`),
};

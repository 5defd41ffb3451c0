import { vocabulary } from './vocabulary.js';

// English, Spanish, Catalan, Portuguese, French, Italian, German, Dutch, the Nordic languages, Polish, Czech,
// Slovak, Hungarian, Romanian, Croatian, Turkish, Greek, Russian, Ukrainian, and the commonest East Asian words.

export const NAME = vocabulary(`
    name names title nombre titulo nom titre intitule libelle designation nome titolo denominazione denominacion
    designacao titel bezeichnung naam navn namn nafn nimi nazwa nazev nazov nev neve megnevezes nume denumire naziv
    ime adi isim όνομα ονομασία τίτλος название наименование назва найменування 名称 名稱 名前 品名 菜名 商品名 料理名`);

export const DISH = vocabulary(`
    item items dish dishes product products food drink meal beverage wine beer cocktail pizza article plato platos
    platillo producto productos articulo bebida comida vino plat plats producte prato pratos produto produtos artigo
    produit produits mets boisson vin piatto piatti prodotto prodotti pietanza articolo bevanda gericht gerichte
    speise speisen produkt artikel getrank wein gerecht gerechten drank ret retter rett ratt matratt vare vara ruoka
    annos tuote danie potrawa pozycja jidlo pokrm polozka jedlo etel termek produs preparat jelo proizvod artikl
    urun yemek πιάτο προϊόν είδος блюдо товар страва 菜品 メニュー 메뉴`);

export const DESCRIPTION = vocabulary(`
    description descriptions desc descr descripcion descripcio descricao descriptif descrizione beschreibung
    beschrijving omschrijving beskrivelse beskrivning lysing kuvaus opis popis leiras descriere aciklama περιγραφή
    описание опис 描述 説明`);

export const DETAILS = vocabulary(`
    ingredients ingredient details detail notes note info about contents toppings ingredientes detalle detalles
    notas detalhes observaciones composition ingredienti dettagli zutaten inhalt belag ingredienten ingredienser
    ainekset skladniki sklad slozeni zlozenie osszetevok hozzavalok ingrediente sastojci icindekiler malzemeler
    υλικά συστατικά состав склад`);

export const SECTION = vocabulary(`
    section sections category categories course heading seccion categoria categorias apartado seccio secao seccao
    categorie rubrique sezione portata kategorie kategorien rubrik abschnitt warengruppe sectie kategori sektion
    flokkur kategoria sekcja dzial sekce sectiune kategorija bolum κατηγορία категория раздел категорія розділ
    分类 分類 类别 カテゴリ カテゴリー`);

export const GROUPING = vocabulary(`
    type group kind class cat subcategory family tipo grupo familia subcategoria tipus grup groupe famille gruppo
    tipologia typ art gruppe gang bereich soort groep grupp ryhma tyyppi rodzaj grupa druh skupina csoport tip vrsta
    tur τύπος тип группа група`);

export const MENU = vocabulary('menu carta carte cardapio ementa speisekarte meny меню');

export const PRICE = vocabulary(`
    price prices pricing precio precios pvp preu preus preco precos prix tarif tarifa prezzo prezzi preis preise vk
    prijs prijzen pris priser verd hinta hind cena ceny cenas kaina ar ara arak pret pretul cijena fiyat fiyati
    τιμή τιμές цена цены ціна 价格 價格 価格 値段 가격`);

export const AMOUNT = vocabulary(`
    cost amount rate value mrp importe coste costo valor custo montant importo betrag kosten bedrag koszt tutar
    стоимость вартість`);

/** A price that guests do not pay, when the file has another. */
export const NOT_THE_PRICE = vocabulary(`
    old previous was compare cost purchase wholesale supplier net excl ex_vat without anterior antiguo compra coste
    costo sin_iva neto antigo custo sem_iva ancien achat ht vecchio acquisto alt alter ek netto einkaufspreis
    nettopreis oud inkoopprijs stara zakupu`);

/** A till's export may count in these. */
export const MINOR_UNITS = vocabulary('cents cent pence minor centimos centavos centimes centesimi');

export const SIZE = vocabulary(`
    size portion serving variant variation volume tamano formato mida tamanho porcao taille format contenance
    dimensione porzione grosse groesse menge maat formaat storrelse storlek koko rozmiar porcja velikost meret
    marime boyut μέγεθος размер объем`);

export const SIZE_NAMES = vocabulary(`
    xs s m l xl xxl p g sm md med lg reg small medium large regular mini maxi big half full whole single double
    family glass bottle carafe jug pitcher pint cup bowl slice shot can lunch dinner takeaway eat_in hot iced
    pequeno pequena chica chico mediano mediana grande familiar individual media entera entero racion tapa pincho
    copa botella cana jarra vaso doble barra mesa terraza petit petite mitja gran ampolla medio meia dose inteira
    broto copo taca garrafa moyen moyenne grand demi verre bouteille pichet pinte piccola piccolo normale calice
    bicchiere bottiglia klein kleine mittel gross grosse normal glas flasche karaffe middel groot fles lille liten
    mellem mellan stor familie flaske flaska pieni iso maly mala sredni srednia duzy duza kieliszek butelka velka
    velky kicsi nagy mica mare kucuk orta buyuk μικρή μεγάλη маленькая средняя большая бокал бутылка`);

export const CURRENCY = vocabulary('currency moneda divisa moeda devise valuta wahrung waehrung waluta mena валюта');

export const DIET = vocabulary(`
    diet diets dietary tags labels suitable dieta dietas etiquetas regime regimes diete diat ernahrung dieet kost
    ruokavalio диета`);

export const ALLERGEN = vocabulary(`
    allergen allergens allergy allergies alergeno alergenos alergias alergenios alergenicos allergene
    allergenes allergeni allergie allergien allergenen allergener allergeenit alergeny allergenek alergeni
    alerjenler alerjen αλλεργιογόνα аллергены алергени`);

export const SOLD_OUT = vocabulary(`
    sold_out soldout unavailable out_of_stock agotado esgotado esgotat epuise esaurito ausverkauft uitverkocht
    udsolgt utsolgt slutsald wyprzedane vyprodano`);

export const AVAILABLE = vocabulary(`
    available availability in_stock disponible disponibilidad disponivel disponibile verfugbar beschikbaar dostepny`);

/** "Item code" is a code and "Product photo" a photo, whatever else the header says. */
export const BOOKKEEPING = vocabulary(`
    id ids no nr num number code sku plu ean barcode ref slug url link image img images photo picture icon order sort
    qty quantity stock count calories kcal rating date discount margin codigo cod numero imagen imagem foto cantidad
    quantidade descuento desconto quantite remise codice immagine sconto nummer artikelnummer bild anzahl rabatt
    afbeelding lp kod zdjecie ilosc`);

export const ENGLISH = vocabulary('en eng english ingles anglais inglese englisch');

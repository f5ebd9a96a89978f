# Each route maps a city id to its nights, in travel order.

- id: london-paris
  stops: {london: 4, paris: 4}

- id: western-highlights
  stops: {london: 3, paris: 3, interlaken: 2, venice: 1, florence: 2, rome: 3}

- id: paris-switzerland
  stops: {paris: 4, interlaken: 3, lucerne: 1, zurich: 1}

- id: paris-switzerland-italy
  stops: {paris: 3, interlaken: 3, milan: 1, florence: 2, rome: 3}

- id: paris-alps-rome
  stops: {paris: 3, interlaken: 2, rome: 3}

- id: paris-alsace-alps
  stops: {paris: 4, strasbourg: 1, colmar: 1, basel: 0, grindelwald: 3, zurich: 1}

- id: paris-barcelona
  stops: {paris: 4, barcelona: 4}

- id: london-paris-barcelona
  stops: {london: 3, paris: 4, barcelona: 3, madrid: 2}

- id: london-benelux-paris
  stops: {london: 4, amsterdam: 2, brussels: 2, paris: 4}

- id: paris-riviera
  stops: {paris: 4, nice: 3, monaco: 0}

- id: paris-provence-riviera
  stops: {paris: 3, avignon: 2, aix-en-provence: 1, marseille: 1, nice: 3}

- id: paris-mont-saint-michel
  stops: {london: 3, paris: 4, mont-saint-michel: 1}

- id: french-alps
  stops: {paris: 3, lyon: 2, annecy: 2, chamonix: 2, geneva: 1}

- id: loire-bordeaux
  stops: {paris: 3, tours: 2, bordeaux: 2}

- id: grand-tour
  stops:
    london: 4
    paris: 4
    interlaken: 3
    munich: 2
    prague: 3
    vienna: 2
    budapest: 2
    venice: 2
    florence: 2
    rome: 4

- id: backpackers-month
  stops:
    london: 4
    brussels: 1
    amsterdam: 2
    berlin: 3
    prague: 3
    munich: 2
    interlaken: 3
    paris: 4
    barcelona: 4

- id: italy-classic
  stops: {rome: 3, florence: 2, venice: 2, milan: 1}

- id: italy-north-to-south
  stops: {milan: 1, venice: 2, florence: 3, rome: 3, naples: 1, positano: 2}

- id: italy-switzerland
  stops: {rome: 3, florence: 2, venice: 2, milan: 1, interlaken: 3, zurich: 1}

- id: italy-matterhorn
  stops: {rome: 3, florence: 2, milan: 1, zermatt: 2, grindelwald: 3, lucerne: 1}

- id: amalfi-coast
  stops: {rome: 3, naples: 1, sorrento: 2, capri: 1, positano: 2, amalfi: 1}

- id: tuscany-umbria
  stops: {rome: 3, assisi: 1, florence: 3, siena: 1}

- id: ligurian-coast
  stops: {milan: 2, cinque-terre: 2, pisa: 0, florence: 3, rome: 3}

- id: northern-italy
  stops: {milan: 2, como: 1, verona: 1, venice: 2, bologna: 1, florence: 2}

- id: dolomites
  stops: {venice: 2, cortina-d-ampezzo: 3, bolzano: 2, verona: 1, milan: 1}

- id: rome-sicily
  stops: {rome: 3, palermo: 3, taormina: 2}

- id: mediterranean-cities
  stops: {barcelona: 4, nice: 3, milan: 1, venice: 2, rome: 3}

- id: swiss-classic
  stops: {zurich: 1, lucerne: 1, interlaken: 3, zermatt: 2, bern: 1}

- id: jungfrau-villages
  stops: {zurich: 1, bern: 1, interlaken: 1, lauterbrunnen: 1, grindelwald: 3, lucerne: 1}

- id: swiss-panoramic-trains
  stops: {zurich: 1, lucerne: 1, interlaken: 2, montreux: 1, zermatt: 2, st-moritz: 2}

- id: lake-geneva
  stops: {geneva: 1, lausanne: 1, montreux: 2, zermatt: 2, interlaken: 3}

- id: three-capitals
  stops: {prague: 3, vienna: 3, budapest: 2}

- id: central-europe-classic
  stops: {prague: 3, cesky-krumlov: 1, salzburg: 2, hallstatt: 1, vienna: 3, budapest: 2}

- id: czechia-austria
  stops: {prague: 3, cesky-krumlov: 1, hallstatt: 1, salzburg: 2, vienna: 2}

- id: danube-capitals
  stops: {vienna: 3, bratislava: 1, budapest: 3}

- id: berlin-budapest
  stops: {berlin: 3, dresden: 1, prague: 3, vienna: 2, budapest: 2}

- id: munich-austria
  stops: {munich: 3, salzburg: 2, hallstatt: 1, vienna: 3}

- id: austria-switzerland
  stops: {vienna: 3, salzburg: 2, innsbruck: 1, zurich: 1, lucerne: 1, interlaken: 3}

- id: romantic-road
  stops: {frankfurt: 1, heidelberg: 1, rothenburg-ob-der-tauber: 1, munich: 3, fussen: 1}

- id: germany-czechia
  stops: {frankfurt: 1, nuremberg: 2, prague: 3, dresden: 1, berlin: 3}

- id: german-cities
  stops: {frankfurt: 1, cologne: 2, hamburg: 2, berlin: 3, munich: 3}

- id: christmas-markets
  stops: {frankfurt: 1, strasbourg: 2, colmar: 1, stuttgart: 1, nuremberg: 2, munich: 2}

- id: brenner-line
  stops: {munich: 3, innsbruck: 1, bolzano: 2, verona: 1, venice: 2}

- id: low-countries
  stops: {amsterdam: 3, rotterdam: 1, antwerp: 1, ghent: 1, bruges: 1, brussels: 2}

- id: benelux
  stops: {amsterdam: 3, brussels: 2, luxembourg: 1, paris: 3}

- id: spain-classic
  stops: {barcelona: 3, granada: 2, seville: 2, madrid: 2}

- id: spain-two-cities
  stops: {madrid: 3, barcelona: 4}

- id: spain-grand-tour
  stops:
    madrid: 2
    toledo: 1
    cordoba: 1
    seville: 2
    ronda: 1
    malaga: 1
    granada: 2
    barcelona: 4

- id: spain-portugal
  stops: {barcelona: 3, granada: 1, seville: 2, lisbon: 3, porto: 3}

- id: iberian-capitals
  stops: {barcelona: 3, madrid: 2, porto: 3, lisbon: 3}

- id: barcelona-mallorca
  stops: {barcelona: 4, palma: 4}

- id: spanish-mediterranean
  stops: {barcelona: 3, valencia: 2, madrid: 3, segovia: 0}

- id: portugal-classic
  stops: {porto: 3, lisbon: 3, sintra: 1}

- id: croatia-classic
  stops: {zagreb: 1, plitvice-lakes: 1, split: 2, dubrovnik: 3}

- id: slovenia-croatia
  stops: {vienna: 2, bled: 1, ljubljana: 1, zagreb: 1, plitvice-lakes: 1, split: 2, dubrovnik: 3}

- id: budapest-adriatic
  stops: {budapest: 3, zagreb: 1, split: 2, dubrovnik: 3}

- id: greek-islands
  stops: {athens: 2, mykonos: 2, santorini: 3}

- id: turkiye-greece
  stops: {cappadocia: 3, istanbul: 3, athens: 2, santorini: 3}

- id: istanbul-cappadocia
  stops: {istanbul: 4, cappadocia: 3}

- id: poland-cities
  stops: {warsaw: 2, krakow: 3, wroclaw: 2, prague: 3}

- id: england-scotland
  stops: {london: 4, manchester: 1, liverpool: 1, edinburgh: 3}

- id: london-west-country
  stops: {london: 4, oxford: 1, bath: 2}

- id: three-isles-capitals
  stops: {london: 4, edinburgh: 3, dublin: 3}

- id: nordic-capitals
  stops: {copenhagen: 3, oslo: 2, stockholm: 3, helsinki: 2}

- id: gulf-of-finland
  stops: {stockholm: 3, helsinki: 2, tallinn: 2, riga: 2}

- id: finnish-lapland
  stops: {helsinki: 2, rovaniemi: 4}

- id: northern-lights
  stops: {oslo: 2, tromso: 4}

- id: london-iceland
  stops: {london: 3, reykjavik: 5}

- id: rome-malta
  stops: {rome: 3, valletta: 4}

- id: normandy
  stops: {paris: 3, rouen: 1, etretat: 1, honfleur: 1, bayeux: 1, mont-saint-michel: 1}

- id: brittany
  stops: {paris: 3, rennes: 1, mont-saint-michel: 1, saint-malo: 2, dinan: 1}

- id: loire-chateaux
  stops: {paris: 3, blois: 1, amboise: 2, tours: 1}

- id: burgundy
  stops: {paris: 3, dijon: 1, beaune: 2, lyon: 2}

- id: champagne-alsace
  stops: {paris: 3, reims: 1, strasbourg: 2, colmar: 2}

- id: alsace-wine-road
  stops: {strasbourg: 2, riquewihr: 1, colmar: 2, eguisheim: 0, basel: 1}

- id: roman-provence
  stops: {lyon: 2, avignon: 2, nimes: 1, arles: 2, marseille: 2}

- id: riviera-towns
  stops: {marseille: 2, cassis: 1, cannes: 1, antibes: 1, nice: 3, eze: 0, menton: 1}

- id: occitanie
  stops: {toulouse: 2, carcassonne: 1, montpellier: 2, avignon: 2}

- id: basque-coast
  stops: {bordeaux: 2, biarritz: 2, san-sebastian: 2, bilbao: 2}

- id: bordeaux-wine
  stops: {paris: 3, bordeaux: 3, saint-emilion: 1}

- id: east-coast-main-line
  stops: {london: 4, cambridge: 1, york: 2, durham: 0, edinburgh: 3}

- id: scottish-highlands
  stops: {edinburgh: 3, inverness: 2, portree: 3, fort-william: 1, glasgow: 1}

- id: english-countryside
  stops: {london: 3, oxford: 1, bourton-on-the-water: 2, bath: 2, salisbury: 1}

- id: english-lakes
  stops: {london: 3, liverpool: 2, windermere: 2, edinburgh: 3}

- id: ireland-loop
  stops: {dublin: 2, galway: 2, killarney: 2, cork: 1}

- id: dublin-belfast
  stops: {dublin: 3, belfast: 2, edinburgh: 3}

- id: holland-towns
  stops: {amsterdam: 3, haarlem: 1, the-hague: 1, delft: 1, rotterdam: 1, utrecht: 1}

- id: rhine-valley
  stops: {amsterdam: 3, cologne: 1, koblenz: 1, rudesheim: 1, frankfurt: 1}

- id: moselle-valley
  stops: {frankfurt: 1, koblenz: 1, cochem: 1, trier: 1, luxembourg: 1}

- id: black-forest
  stops: {frankfurt: 1, heidelberg: 1, baden-baden: 1, freiburg: 2, basel: 1, lucerne: 2}

- id: franconia
  stops: {frankfurt: 1, wurzburg: 1, bamberg: 1, nuremberg: 2, regensburg: 1, munich: 2}

- id: bavarian-alps
  stops: {munich: 2, fussen: 1, garmisch-partenkirchen: 2, innsbruck: 2}

- id: berchtesgaden-lakes
  stops: {munich: 2, berchtesgaden: 2, salzburg: 2, st-wolfgang: 1, hallstatt: 1}

- id: bach-and-goethe
  stops: {frankfurt: 1, eisenach: 1, weimar: 1, leipzig: 2, dresden: 2, berlin: 3}

- id: hanseatic-north
  stops: {berlin: 3, schwerin: 1, lubeck: 1, hamburg: 2, bremen: 1}

- id: hamburg-scandinavia
  stops: {berlin: 3, hamburg: 2, copenhagen: 3, stockholm: 3}

- id: austrian-lakes
  stops: {vienna: 3, hallstatt: 1, st-gilgen: 1, salzburg: 2, zell-am-see: 2, innsbruck: 2}

- id: danube-valley
  stops: {vienna: 3, melk: 1, linz: 1, passau: 1, regensburg: 1, munich: 2}

- id: vienna-slovenia-venice
  stops: {vienna: 3, graz: 1, ljubljana: 2, trieste: 1, venice: 2}

- id: bohemian-spas
  stops: {prague: 4, karlovy-vary: 1, plzen: 1, cesky-krumlov: 2}

- id: moravia
  stops: {prague: 3, olomouc: 1, brno: 1, vienna: 3}

- id: poland-north-to-south
  stops: {gdansk: 2, torun: 1, warsaw: 2, krakow: 3, zakopane: 2}

- id: krakow-budapest
  stops: {warsaw: 2, krakow: 3, budapest: 3, vienna: 2}

- id: bernina-line
  stops: {zurich: 1, chur: 1, st-moritz: 2, tirano: 0, milan: 2}

- id: gotthard-line
  stops: {zurich: 1, lucerne: 2, lugano: 2, como: 1, milan: 2}

- id: bernese-oberland
  stops: {bern: 1, thun: 1, spiez: 1, wengen: 2, murren: 1, brienz: 1, lucerne: 2}

- id: eastern-switzerland
  stops: {munich: 2, st-gallen: 1, appenzell: 2, zurich: 2}

- id: italian-lakes
  stops: {milan: 2, stresa: 1, como: 1, bellagio: 2, bergamo: 1, sirmione: 1, verona: 1}

- id: val-gardena
  stops: {milan: 1, bolzano: 1, ortisei: 3, cortina-d-ampezzo: 2, venice: 2}

- id: tuscan-hill-towns
  stops: {florence: 3, san-gimignano: 1, siena: 1, pienza: 1, montepulciano: 1, rome: 3}

- id: tuscan-coast
  stops: {florence: 3, lucca: 1, pisa: 1, cinque-terre: 2, genoa: 1, nice: 3}

- id: emilia-romagna
  stops: {milan: 1, parma: 1, modena: 1, bologna: 2, ravenna: 1, venice: 2}

- id: umbria
  stops: {rome: 3, orvieto: 1, perugia: 1, assisi: 1, florence: 3}

- id: puglia
  stops: {rome: 2, bari: 1, matera: 2, alberobello: 1, polignano-a-mare: 1, lecce: 2}

- id: bay-of-naples
  stops: {rome: 3, naples: 2, pompeii: 0, sorrento: 2, amalfi: 2, salerno: 1}

- id: sicily-loop
  stops: {palermo: 3, cefalu: 1, taormina: 2, catania: 1, syracuse: 2, agrigento: 1}

- id: sardinia
  stops: {rome: 3, cagliari: 2, alghero: 3}

- id: catalonia
  stops: {barcelona: 4, montserrat: 0, girona: 1, figueres: 0, cadaques: 1}

- id: costa-del-sol
  stops: {seville: 2, ronda: 1, malaga: 2, nerja: 1, granada: 2}

- id: castile
  stops: {madrid: 3, segovia: 1, avila: 1, salamanca: 2, porto: 3}

- id: northern-spain
  stops:
    madrid: 2
    san-sebastian: 2
    bilbao: 2
    santander: 1
    oviedo: 1
    santiago-de-compostela: 2

- id: camino-cities
  stops: {pamplona: 1, burgos: 1, leon: 1, santiago-de-compostela: 2, porto: 3}

- id: algarve
  stops: {porto: 2, lisbon: 3, lagos: 2, faro: 1, seville: 2}

- id: central-portugal
  stops: {lisbon: 3, obidos: 1, nazare: 1, coimbra: 1, aveiro: 1, porto: 3}

- id: minho
  stops: {lisbon: 3, porto: 3, guimaraes: 1, braga: 1}

- id: lisbon-madeira
  stops: {lisbon: 3, madeira: 4}

- id: dalmatian-islands
  stops: {zagreb: 1, plitvice-lakes: 1, zadar: 1, split: 2, hvar: 2, korcula: 1, dubrovnik: 3}

- id: istria
  stops: {venice: 2, piran: 1, rovinj: 2, pula: 1, zagreb: 2}

- id: western-balkans
  stops: {sarajevo: 2, mostar: 1, dubrovnik: 3, kotor: 2, budva: 1}

- id: southern-balkans
  stops: {sofia: 2, skopje: 1, ohrid: 2, tirana: 2}

- id: transylvania
  stops: {bucharest: 2, sinaia: 1, brasov: 2, sighisoara: 1, sibiu: 1}

- id: bulgaria-istanbul
  stops: {sofia: 2, plovdiv: 2, istanbul: 4}

- id: mainland-greece
  stops: {athens: 3, delphi: 1, meteora: 2, thessaloniki: 2}

- id: cyclades
  stops: {athens: 2, paros: 2, naxos: 2, santorini: 3}

- id: santorini-crete
  stops: {athens: 2, santorini: 3, heraklion: 1, chania: 3}

- id: turkiye-classic
  stops: {istanbul: 3, cappadocia: 2, antalya: 2, pamukkale: 1, selcuk: 1, izmir: 1}

- id: turquoise-coast
  stops: {istanbul: 3, pamukkale: 1, fethiye: 2, antalya: 2}

- id: baltic-capitals
  stops: {helsinki: 2, tallinn: 2, riga: 2, vilnius: 2, warsaw: 2}

- id: norway-by-rail-and-fjord
  stops: {oslo: 2, flam: 2, bergen: 2, stavanger: 2}

- id: western-fjords
  stops: {oslo: 2, bergen: 2, alesund: 1, geiranger: 2}

- id: scandinavian-coast
  stops: {copenhagen: 3, malmo: 1, gothenburg: 2, oslo: 2, bergen: 2}

- id: denmark
  stops: {copenhagen: 3, odense: 1, aarhus: 2}

- id: iceland-south-coast
  stops: {reykjavik: 3, vik: 2, hofn: 2}

- id: lofoten
  stops: {tromso: 2, narvik: 1, svolvaer: 2, reine: 2, bodo: 1}

- id: swedish-lapland
  stops: {stockholm: 3, kiruna: 1, abisko: 3}

- id: finnish-far-north
  stops: {helsinki: 2, rovaniemi: 2, saariselka: 3}

- id: iceland-ring-road
  stops: {reykjavik: 2, vik: 1, hofn: 1, myvatn: 2, akureyri: 1}

- id: malta-and-gozo
  stops: {valletta: 3, mdina: 1, gozo: 2}

- id: impressionist-normandy
  stops: {paris: 4, giverny: 0, rouen: 1, honfleur: 1, deauville: 1}

- id: julian-alps
  stops: {ljubljana: 2, bled: 2, bohinj: 1, postojna: 0, piran: 2}

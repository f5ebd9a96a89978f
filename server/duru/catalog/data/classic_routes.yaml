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

- id: hamburg-scandinavia
  stops: {berlin: 3, hamburg: 2, copenhagen: 3, stockholm: 3}

- id: krakow-budapest
  stops: {warsaw: 2, krakow: 3, budapest: 3, vienna: 2}

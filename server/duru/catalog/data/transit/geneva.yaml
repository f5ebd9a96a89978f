cityId: geneva
ticket: {price: 3.00, currency: CHF, year: 2025}
mainStation: {name: Genève Cornavin, lat: 46.2100, lng: 6.1424}
airports:
  Geneva: Genève-Aéroport
lines:
  - name: "12"
    mode: tram
    colour: "#f5a300"
    headwayMinutes: 5
    termini: [Lancy-Bachet-Gare, Moillesulaz]
    stops: [
      Carouge-Rondeau, Ancienne, Carouge-Marché, Armes, Blanche, Augustins, Pont-d'Arve,
      Plainpalais, Place de Neuve, Bel-Air, Molard, Rive, Terrassière, Villereuse,
    ]
  - name: "14"
    mode: tram
    colour: "#5a1e82"
    headwayMinutes: 5
    termini: [Meyrin-Gravière, "Bernex, Vailly"]
    stops: [Lyon, Gare Cornavin, Coutance, Bel-Air, Stand]
  - name: "15"
    mode: tram
    colour: "#84471c"
    headwayMinutes: 5
    termini: [Nations, ZIPLO]
    stops: [
      Nations, Maison de la Paix, Butini, Môle, Gare Cornavin, Mercier, Stand, Cirque, Plainpalais,
      Uni-Mail,
    ]
  - name: "18"
    mode: tram
    colour: "#b82f89"
    headwayMinutes: 8
    termini: [Palettes, CERN]
    stops: [
      Carouge-Rondeau, Ancienne, Carouge-Marché, Armes, Blanche, Augustins, Pont-d'Arve,
      Plainpalais, Place de Neuve, Bel-Air, Coutance, Gare Cornavin, Lyon, Poterie, Servette,
      Vieusseux, Bouchet, Balexert, Avanchets-Étang, Blandonnet, Jardin-Alpin-Vivarium,
      Bois-du-Lan, Meyrin-Village, Hôpital de La Tour, Maisonnex, CERN,
    ]
  - name: CFF
    mode: train
    colour: "#e2001a"
    headwayMinutes: 12
    rideMinutes: 7
    stops: [Gare Cornavin, Genève-Aéroport]
  - name: "8"
    mode: bus
    colour: "#82368c"
    headwayMinutes: 10
    termini: [OMS, Veyrier]
    rideMinutes: 40
    isApproximate: true
    stops: [Appia, Nations, Gare Cornavin, Mont-Blanc, Rive, Florissant, "Veyrier, douane"]
stations:
  Ancienne: [46.1813, 6.1409]
  Appia: [46.2266, 6.1373]
  Armes: [46.1868, 6.1403]
  Augustins: [46.1919, 6.1439]
  Avanchets-Étang: [46.2197, 6.1057]
  Balexert: [46.2184, 6.1106]
  Bel-Air: [46.2042, 6.1439]
  Blanche: [46.1890, 6.1430]
  Blandonnet: [46.2220, 6.0972]
  Bois-du-Lan: [46.2272, 6.0783]
  Bouchet: [46.2164, 6.1180]
  Butini: [46.2168, 6.1478]
  Carouge-Marché: [46.1841, 6.1407]
  Carouge-Rondeau: [46.1796, 6.1385]
  CERN: [46.2335, 6.0556]
  Cirque: [46.2006, 6.1407]
  Coutance: [46.2075, 6.1422]
  Florissant: [46.1970, 6.1537]
  Gare Cornavin: [46.2100, 6.1424]
  Genève-Aéroport: [46.2325, 6.1120]
  Hôpital de La Tour: [46.2302, 6.0672]
  Jardin-Alpin-Vivarium: [46.2257, 6.0836]
  Lyon: [46.2098, 6.1382]
  Maison de la Paix: [46.2200, 6.1456]
  Maisonnex: [46.2321, 6.0602]
  Mercier: [46.2073, 6.1397]
  Meyrin-Village: [46.2288, 6.0720]
  Molard: [46.2032, 6.1468]
  Môle: [46.2133, 6.1455]
  Mont-Blanc: [46.2075, 6.1470]
  Nations: [46.2210, 6.1414]
  Place de Neuve: [46.2009, 6.1436]
  Plainpalais: [46.1981, 6.1426]
  Pont-d'Arve: [46.1949, 6.1434]
  Poterie: [46.2118, 6.1336]
  Rive: [46.2018, 6.1526]
  Servette: [46.2134, 6.1302]
  Stand: [46.2038, 6.1402]
  Terrassière: [46.2011, 6.1561]
  Uni-Mail: [46.1947, 6.1411]
  "Veyrier, douane": [46.1663, 6.1889]
  Vieusseux: [46.2150, 6.1252]
  Villereuse: [46.2006, 6.1585]

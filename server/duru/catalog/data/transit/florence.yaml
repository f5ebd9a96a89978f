cityId: florence
ticket: {price: 1.70, currency: EUR, year: 2025}
mainStation: {name: Firenze Santa Maria Novella, lat: 43.7768, lng: 11.2478}
airports:
  Peretola: Peretola Aeroporto
lines:
  - name: T1
    mode: tram
    colour: "#254395"
    headwayMinutes: 5
    termini: [Careggi - Ospedale, Villa Costanza]
    stops: [
      Leopoldo, Muratori - Stazione Statuto, Statuto, Strozzi - Fallaci, Fortezza,
      Valfonda - Stazione Santa Maria Novella, Alamanni - Stazione Santa Maria Novella,
      Porta al Prato - Leopolda, Cascine,
    ]
  - name: T2
    mode: tram
    colour: "#5d3988"
    headwayMinutes: 5
    stops: [
      San Marco Università, La Marmora Orto Botanico, Libertà Parterre, Lavagnini Poliziano,
      Lavagnini Fortezza, Fortezza, Valfonda - Stazione Santa Maria Novella,
      Alamanni - Stazione Santa Maria Novella, Rosselli, Belfiore, Redi, Ponte all'Asse,
      Buonsignori - Liceo Da Vinci, San Donato - Università, Novoli - Regione Toscana,
      Novoli - Torre degli Agli, Novoli - Palazzi Rossi, Guidoni, Peretola Aeroporto,
    ]
  - name: "7"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 20
    termini: [Firenze, Fiesole]
    rideMinutes: 20
    isApproximate: true
    stops: [Libertà Parterre, San Domenico, Fiesole Piazza Mino]
  - name: "12 / 13"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 15
    rideMinutes: 15
    isApproximate: true
    stops: [Porta Romana, San Miniato al Monte, Piazzale Michelangelo, Piazza Ferrucci]
stations:
  Alamanni - Stazione Santa Maria Novella: [43.7761, 11.2470]
  Belfiore: [43.7820, 11.2430]
  Buonsignori - Liceo Da Vinci: [43.7886, 11.2346]
  Cascine: [43.7770, 11.2327]
  Fiesole Piazza Mino: [43.8068, 11.2930]
  Fortezza: [43.7804, 11.2496]
  Guidoni: [43.7996, 11.2084]
  La Marmora Orto Botanico: [43.7811, 11.2619]
  Lavagnini Fortezza: [43.7820, 11.2533]
  Lavagnini Poliziano: [43.7830, 11.2576]
  Leopoldo: [43.7913, 11.2472]
  Libertà Parterre: [43.7843, 11.2621]
  Muratori - Stazione Statuto: [43.7882, 11.2494]
  Novoli - Palazzi Rossi: [43.7963, 11.2139]
  Novoli - Regione Toscana: [43.7921, 11.2233]
  Novoli - Torre degli Agli: [43.7943, 11.2180]
  Peretola Aeroporto: [43.8030, 11.2025]
  Piazza Ferrucci: [43.7640, 11.2725]
  Piazzale Michelangelo: [43.7625, 11.2655]
  Ponte all'Asse: [43.7867, 11.2397]
  Porta al Prato - Leopolda: [43.7773, 11.2387]
  Porta Romana: [43.7605, 11.2420]
  Redi: [43.7853, 11.2423]
  Rosselli: [43.7789, 11.2451]
  San Domenico: [43.7995, 11.2820]
  San Donato - Università: [43.7906, 11.2266]
  San Marco Università: [43.7777, 11.2586]
  San Miniato al Monte: [43.7600, 11.2635]
  Statuto: [43.7857, 11.2508]
  Strozzi - Fallaci: [43.7834, 11.2519]
  Valfonda - Stazione Santa Maria Novella: [43.7766, 11.2494]

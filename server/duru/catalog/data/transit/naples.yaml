cityId: naples
ticket: {price: 1.50, currency: EUR, year: 2025}
mainStation: {name: Napoli Centrale, lat: 40.8521, lng: 14.2702}
airports:
  Capodichino: Aeroporto di Capodichino
lines:
  - name: "1"
    mode: metro
    colour: "#feca1b"
    headwayMinutes: 9
    termini: [Piscinola-Scampia, Centro Direzionale]
    stops: [
      Medaglie d'Oro, Vanvitelli, Quattro Giornate, Salvator Rosa, Materdei, Museo / Piazza Cavour,
      Dante, Toledo, Municipio, Università, Duomo, Garibaldi,
    ]
  - name: "2"
    mode: train
    colour: "#025257"
    headwayMinutes: 10
    termini: [Pozzuoli Solfatara, San Giovanni-Barra]
    stops: [
      Campi Flegrei, Piazza Leopardi, Mergellina, Piazza Amedeo, Montesanto, Museo / Piazza Cavour,
      Garibaldi,
    ]
  - name: "6"
    mode: metro
    colour: "#0099cc"
    headwayMinutes: 14
    stops: [
      Mostra, Augusto, Lala, Mergellina, Arco Mirelli, San Pasquale, Chiaia - Monte di Dio,
      Municipio,
    ]
  - name: Funicolare Centrale
    mode: funicular
    colour: "#0072bc"
    headwayMinutes: 10
    rideMinutes: 6
    isApproximate: true
    stops: [Augusteo, Corso Vittorio Emanuele, Petraio, Piazza Fuga]
  - name: Circumvesuviana
    mode: train
    colour: "#c8102e"
    headwayMinutes: 30
    termini: [Napoli Porta Nolana, Sorrento / Poggiomarino]
    rideMinutes: 18
    hasSeparateFare: true
    isApproximate: true
    stops: [Garibaldi, San Giorgio a Cremano, Ercolano Scavi]
  - name: Regionale
    mode: train
    colour: "#007a33"
    headwayMinutes: 30
    termini: [Napoli Centrale, Caserta]
    rideMinutes: 45
    hasSeparateFare: true
    isApproximate: true
    stops: [Garibaldi, Caserta]
  - name: Alibus
    mode: bus
    colour: "#f58220"
    headwayMinutes: 15
    rideMinutes: 35
    hasSeparateFare: true
    isApproximate: true
    stops: [Aeroporto di Capodichino, Garibaldi, Molo Beverello]
  - name: "168 / 178"
    mode: bus
    colour: "#f58220"
    headwayMinutes: 15
    rideMinutes: 14
    isApproximate: true
    stops: [Museo / Piazza Cavour, Catacombe di San Gennaro, Capodimonte]
stations:
  Aeroporto di Capodichino: [40.8780, 14.2830]
  Arco Mirelli: [40.8325, 14.2267]
  Augusteo: [40.8388, 14.2480]
  Augusto: [40.8261, 14.1983]
  Campi Flegrei: [40.8223, 14.1946]
  Capodimonte: [40.8680, 14.2480]
  Caserta: [41.0685, 14.3282]
  Catacombe di San Gennaro: [40.8645, 14.2465]
  Chiaia - Monte di Dio: [40.8355, 14.2450]
  Corso Vittorio Emanuele: [40.8401, 14.2432]
  Dante: [40.8489, 14.2501]
  Duomo: [40.8476, 14.2616]
  Ercolano Scavi: [40.8085, 14.3555]
  Garibaldi: [40.8521, 14.2702]
  Lala: [40.8268, 14.2046]
  Materdei: [40.8551, 14.2423]
  Medaglie d'Oro: [40.8506, 14.2308]
  Mergellina: [40.8310, 14.2179]
  Molo Beverello: [40.8375, 14.2544]
  Montesanto: [40.8476, 14.2439]
  Mostra: [40.8243, 14.1937]
  Municipio: [40.8395, 14.2526]
  Museo / Piazza Cavour: [40.8541, 14.2528]
  Petraio: [40.8415, 14.2370]
  Piazza Amedeo: [40.8385, 14.2331]
  Piazza Fuga: [40.8428, 14.2335]
  Piazza Leopardi: [40.8240, 14.1997]
  Quattro Giornate: [40.8463, 14.2251]
  Salvator Rosa: [40.8514, 14.2369]
  San Giorgio a Cremano: [40.8324, 14.3374]
  San Pasquale: [40.8336, 14.2347]
  Toledo: [40.8424, 14.2489]
  Università: [40.8436, 14.2555]
  Vanvitelli: [40.8439, 14.2317]

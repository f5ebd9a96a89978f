cityId: athens
ticket: {price: 1.20, currency: EUR, year: 2025}
mainStation: {name: Larissa Station, lat: 37.9923, lng: 23.7207}
airports:
  Eleftherios Venizelos: Airport
lines:
  - name: M1
    mode: metro
    colour: "#007a33"
    headwayMinutes: 7
    termini: [Piraeus, Kifissia]
    stops: [
      Piraeus, Faliro, Moschato, Kallithea, Tavros, Petralona, Thissio, Monastiraki, Omonia,
      Victoria, Attiki,
    ]
  - name: M2
    mode: metro
    colour: "#da291c"
    headwayMinutes: 5
    termini: [Elliniko, Anthoupoli]
    stops: [
      Syngrou-Fix, Akropoli, Syntagma, Panepistimio, Omonia, Metaxourghio, Larissa Station, Attiki,
    ]
  - name: M3
    mode: metro
    colour: "#10069f"
    headwayMinutes: 5
    termini: [Dimotiko Theatro, Doukissis Plakentias / Airport]
    stops: [Kerameikos, Monastiraki, Syntagma, Evangelismos, Megaro Moussikis, Ambelokipi]
  - name: M3
    mode: metro
    colour: "#10069f"
    headwayMinutes: 36
    termini: [Dimotiko Theatro, Airport]
    rideMinutes: 42
    hasSeparateFare: true
    stops: [
      Monastiraki, Syntagma, Evangelismos, Megaro Moussikis, Ambelokipi, Panormou, Katehaki,
      Ethniki Amyna, Holargos, Nomismatokopio, Aghia Paraskevi, Halandri, Doukissis Plakentias,
      Pallini, Peania-Kantza, Koropi, Airport,
    ]
  - name: "550"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 15
    termini: [Kifissia, Palaio Faliro]
    rideMinutes: 14
    isApproximate: true
    stops: [Syngrou-Fix, Onassio]
stations:
  Aghia Paraskevi: [38.0171, 23.8125]
  Airport: [37.9369, 23.9448]
  Akropoli: [37.9689, 23.7296]
  Ambelokipi: [37.9872, 23.7577]
  Attiki: [37.9995, 23.7228]
  Doukissis Plakentias: [38.0240, 23.8325]
  Ethniki Amyna: [37.9992, 23.7845]
  Evangelismos: [37.9761, 23.7471]
  Faliro: [37.9451, 23.6652]
  Halandri: [38.0217, 23.8208]
  Holargos: [38.0049, 23.7947]
  Kallithea: [37.9604, 23.6970]
  Katehaki: [37.9938, 23.7768]
  Kerameikos: [37.9787, 23.7110]
  Koropi: [37.9127, 23.8960]
  Larissa Station: [37.9923, 23.7207]
  Megaro Moussikis: [37.9790, 23.7530]
  Metaxourghio: [37.9859, 23.7214]
  Monastiraki: [37.9764, 23.7256]
  Moschato: [37.9553, 23.6804]
  Nomismatokopio: [38.0091, 23.8058]
  Omonia: [37.9839, 23.7279]
  Onassio: [37.9410, 23.6965]
  Pallini: [38.0050, 23.8699]
  Panepistimio: [37.9804, 23.7330]
  Panormou: [37.9932, 23.7636]
  Peania-Kantza: [37.9847, 23.8701]
  Petralona: [37.9684, 23.7091]
  Piraeus: [37.9481, 23.6428]
  Syngrou-Fix: [37.9646, 23.7268]
  Syntagma: [37.9752, 23.7357]
  Tavros: [37.9624, 23.7034]
  Thissio: [37.9768, 23.7202]
  Victoria: [37.9931, 23.7303]

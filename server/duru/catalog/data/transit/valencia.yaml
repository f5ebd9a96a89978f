cityId: valencia
ticket: {price: 1.50, currency: EUR, year: 2025}
mainStation: {name: València Nord, lat: 39.4676, lng: -0.3774}
otherStations:
  - name: València Joaquín Sorolla
    lat: 39.4594
    lng: -0.3813
    dayTrainCityIds: [madrid, cuenca, cordoba, seville, barcelona, tarragona]
airports:
  Manises: Aeroport
separateFareStations: [Aeroport]
lines:
  - name: "3"
    mode: metro
    colour: "#dd052b"
    headwayMinutes: 15
    termini: [Aeroport, Rafelbunyol]
    stops: [
      Aeroport, Roses, Manises, Salt de l'Aigua, Quart de Poblet, Faitanar, Mislata Almassil,
      Mislata, Nou d'Octubre, Avinguda del Cid, Àngel Guimerà, Xàtiva, Colón, Alameda,
      Facultats Manuel Broseta, Benimaclet,
    ]
  - name: "5"
    mode: metro
    colour: "#009870"
    headwayMinutes: 8
    termini: [Aeroport, Marítim]
    stops: [
      Nou d'Octubre, Avinguda del Cid, Àngel Guimerà, Xàtiva, Colón, Alameda, Aragó, Amistat,
      Ayora, Marítim,
    ]
  - name: "1"
    mode: metro
    colour: "#fdc600"
    headwayMinutes: 8
    termini: [Castelló, Bétera]
    stops: [Jesús, Plaça Espanya, Àngel Guimerà, Túria, Campanar]
  - name: "10"
    mode: tram
    colour: "#b7dd79"
    headwayMinutes: 10
    termini: [Alacant, Natzaret]
    rideMinutes: 10
    isApproximate: true
    stops: [
      Alacant, Russafa, Amado Granell - Montolivet, Quatre Carreres, Ciutat Arts i Ciències,
      Oceanogràfic,
    ]
  - name: "95"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 10
    termini: [Jardí del Túria, Marina]
    rideMinutes: 22
    isApproximate: true
    stops: [Torres de Serranos, Porta de la Mar, Gulliver, Ciutat de les Arts, Oceanogràfic]
  - name: "32"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 12
    rideMinutes: 32
    isApproximate: true
    stops: [Ajuntament, Porta de la Mar, Passeig Marítim, La Malva-rosa]
  - name: "24 / 25"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 25
    termini: [València, El Palmar / El Perelló]
    rideMinutes: 38
    isApproximate: true
    stops: [Porta de la Mar, El Saler, Embarcador de l'Albufera]
stations:
  Aeroport: [39.4926, -0.4743]
  Ajuntament: [39.4698, -0.3762]
  Alacant: [39.4640, -0.3775]
  Alameda: [39.4731, -0.3660]
  Amado Granell - Montolivet: [39.4585, -0.3635]
  Amistat: [39.4704, -0.3506]
  Àngel Guimerà: [39.4701, -0.3856]
  Aragó: [39.4724, -0.3575]
  Avinguda del Cid: [39.4685, -0.3978]
  Ayora: [39.4674, -0.3431]
  Benimaclet: [39.4848, -0.3624]
  Campanar: [39.4836, -0.3941]
  Ciutat Arts i Ciències: [39.4525, -0.3530]
  Ciutat de les Arts: [39.4560, -0.3545]
  Colón: [39.4701, -0.3707]
  El Saler: [39.3830, -0.3320]
  Embarcador de l'Albufera: [39.3475, -0.3235]
  Facultats Manuel Broseta: [39.4781, -0.3619]
  Faitanar: [39.4776, -0.4333]
  Gulliver: [39.4615, -0.3605]
  Jesús: [39.4594, -0.3846]
  La Malva-rosa: [39.4790, -0.3255]
  Manises: [39.4896, -0.4594]
  Marítim: [39.4649, -0.3388]
  Mislata: [39.4738, -0.4174]
  Mislata Almassil: [39.4755, -0.4229]
  Nou d'Octubre: [39.4709, -0.4074]
  Oceanogràfic: [39.4515, -0.3475]
  Passeig Marítim: [39.4700, -0.3250]
  Plaça Espanya: [39.4663, -0.3821]
  Porta de la Mar: [39.4725, -0.3675]
  Quart de Poblet: [39.4809, -0.4419]
  Quatre Carreres: [39.4525, -0.3595]
  Roses: [39.4927, -0.4672]
  Russafa: [39.4628, -0.3700]
  Salt de l'Aigua: [39.4853, -0.4504]
  Torres de Serranos: [39.4797, -0.3757]
  Túria: [39.4787, -0.3904]
  Xàtiva: [39.4676, -0.3774]

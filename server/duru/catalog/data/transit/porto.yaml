cityId: porto
ticket: {price: 1.40, currency: EUR, year: 2026}
mainStation: {name: Porto Campanhã, lat: 41.1507, lng: -8.5856}
airports:
  Francisco Sá Carneiro: Aeroporto
separateFareStations: [Aeroporto]
lines:
  - name: A
    mode: metro
    colour: "#199fda"
    headwayMinutes: 12
    termini: [Senhor de Matosinhos, Estádio do Dragão]
    stops: [
      Mercado, Brito Capelo, Matosinhos Sul, Câmara de Matosinhos, Parque Real, Pedro Hispano,
      Estádio do Mar, Vasco da Gama, Senhora da Hora, Sete Bicas, Viso, Ramalde, Francos,
      Casa da Música, Carolina Michaelis, Lapa, Trindade, Bolhão, Campo 24 de Agosto, Heroísmo,
      Campanhã, Estádio do Dragão,
    ]
  - name: B / C / F
    mode: metro
    colour: "#c63920"
    headwayMinutes: 5
    termini: [Senhora da Hora, Campanhã / Estádio do Dragão]
    stops: [
      Senhora da Hora, Sete Bicas, Viso, Ramalde, Francos, Casa da Música, Carolina Michaelis,
      Lapa, Trindade, Bolhão, Campo 24 de Agosto, Heroísmo, Campanhã, Estádio do Dragão,
    ]
  - name: D
    mode: metro
    colour: "#ebbc14"
    headwayMinutes: 6
    termini: [Vila D'Este, Hospital São João]
    stops: [
      Santo Ovídio, Dom João II, João de Deus, Câmara Gaia, General Torres, Jardim do Morro,
      São Bento, Aliados, Trindade, Faria Guimarães, Marquês,
    ]
  - name: E
    mode: metro
    colour: "#736eb0"
    headwayMinutes: 15
    stops: [
      Estádio do Dragão, Campanhã, Heroísmo, Campo 24 de Agosto, Bolhão, Trindade, Lapa,
      Carolina Michaelis, Casa da Música, Francos, Ramalde, Viso, Sete Bicas, Senhora da Hora,
      Fonte do Cuco, Custóias, Esposade, Crestins, Verdes, Botica, Aeroporto,
    ]
  - name: "1"
    mode: tram
    colour: "#8b5a2b"
    headwayMinutes: 20
    rideMinutes: 23
    hasSeparateFare: true
    isApproximate: true
    stops: [Infante, Alfândega, Museu do Carro Eléctrico, Fluvial, Passeio Alegre]
  - name: "500"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 15
    termini: [São Bento, Matosinhos (Mercado)]
    rideMinutes: 40
    isApproximate: true
    stops: [
      São Bento, Infante, Alfândega, Museu do Carro Eléctrico, Fluvial, Passeio Alegre, Molhe,
      Castelo do Queijo, Mercado,
    ]
  - name: "203"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 20
    termini: [Marquês, Castelo do Queijo]
    rideMinutes: 14
    isApproximate: true
    stops: [Casa da Música, Serralves]
stations:
  Aeroporto: [41.2372, -8.6696]
  Alfândega: [41.1432, -8.6215]
  Aliados: [41.1484, -8.6109]
  Bolhão: [41.1498, -8.6058]
  Botica: [41.2375, -8.6652]
  Brito Capelo: [41.1838, -8.6915]
  Câmara de Matosinhos: [41.1806, -8.6813]
  Câmara Gaia: [41.1297, -8.6062]
  Campanhã: [41.1507, -8.5856]
  Campo 24 de Agosto: [41.1487, -8.5987]
  Carolina Michaelis: [41.1586, -8.6219]
  Casa da Música: [41.1605, -8.6288]
  Castelo do Queijo: [41.1682, -8.6882]
  Crestins: [41.2330, -8.6566]
  Custóias: [41.2003, -8.6556]
  Dom João II: [41.1197, -8.6062]
  Esposade: [41.2160, -8.6546]
  Estádio do Dragão: [41.1607, -8.5820]
  Estádio do Mar: [41.1857, -8.6612]
  Faria Guimarães: [41.1572, -8.6093]
  Fluvial: [41.1482, -8.6540]
  Fonte do Cuco: [41.1942, -8.6558]
  Francos: [41.1655, -8.6364]
  General Torres: [41.1339, -8.6075]
  Heroísmo: [41.1465, -8.5930]
  Infante: [41.1405, -8.6158]
  Jardim do Morro: [41.1376, -8.6087]
  João de Deus: [41.1261, -8.6057]
  Lapa: [41.1571, -8.6168]
  Marquês: [41.1612, -8.6043]
  Matosinhos Sul: [41.1801, -8.6886]
  Mercado: [41.1875, -8.6934]
  Molhe: [41.1595, -8.6835]
  Museu do Carro Eléctrico: [41.1475, -8.6330]
  Parque Real: [41.1791, -8.6736]
  Passeio Alegre: [41.1478, -8.6675]
  Pedro Hispano: [41.1803, -8.6662]
  Ramalde: [41.1730, -8.6418]
  Santo Ovídio: [41.1155, -8.6066]
  São Bento: [41.1447, -8.6108]
  Senhora da Hora: [41.1881, -8.6545]
  Serralves: [41.1600, -8.6585]
  Sete Bicas: [41.1824, -8.6522]
  Trindade: [41.1523, -8.6094]
  Vasco da Gama: [41.1903, -8.6610]
  Verdes: [41.2382, -8.6583]
  Viso: [41.1772, -8.6465]

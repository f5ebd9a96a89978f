cityId: lisbon
ticket: {price: 1.85, currency: EUR, year: 2025}
mainStation: {name: Lisboa Santa Apolónia, lat: 38.7137, lng: -9.1225}
otherStations:
  - name: Rossio
    lat: 38.714
    lng: -9.1408
    dayTrainCityIds: [sintra]
  - name: Cais do Sodré
    lat: 38.7062
    lng: -9.1459
    dayTrainCityIds: [cascais]
  - name: Lisboa Oriente
    lat: 38.7679
    lng: -9.0997
    dayTrainCityIds: [evora, albufeira, faro, lagos]
airports:
  Humberto Delgado: Aeroporto
islands:
  Almada: [
    [38.6830, -9.2400], [38.6920, -9.1300], [38.6500, -9.1300], [38.6500, -9.2400],
  ]
lines:
  - name: Amarela
    mode: metro
    colour: "#f4bc18"
    headwayMinutes: 5
    termini: [Rato, Odivelas]
    stops: [
      Rato, Marquês de Pombal, Picoas, Saldanha, Campo Pequeno, Entrecampos, Cidade Universitária,
      Campo Grande,
    ]
  - name: Azul
    mode: metro
    colour: "#4e84c4"
    headwayMinutes: 5
    termini: [Santa Apolónia, Reboleira]
    stops: [
      Santa Apolónia, Terreiro do Paço, Baixa-Chiado, Restauradores, Avenida, Marquês de Pombal,
      Parque, São Sebastião, Praça de Espanha, Jardim Zoológico, Laranjeiras, Alto dos Moinhos,
      Colégio Militar/Luz,
    ]
  - name: Verde
    mode: metro
    colour: "#00aaa6"
    headwayMinutes: 5
    termini: [Cais do Sodré, Telheiras]
    stops: [
      Cais do Sodré, Baixa-Chiado, Rossio, Martim Moniz, Intendente, Anjos, Arroios, Alameda,
      Areeiro, Roma, Alvalade, Campo Grande,
    ]
  - name: Vermelha
    mode: metro
    colour: "#df096f"
    headwayMinutes: 6
    stops: [
      São Sebastião, Saldanha, Alameda, Olaias, Bela Vista, Chelas, Olivais, Cabo Ruivo, Oriente,
      Moscavide, Encarnação, Aeroporto,
    ]
  - name: "28E"
    mode: tram
    colour: "#f9b000"
    headwayMinutes: 10
    rideMinutes: 48
    isApproximate: true
    stops: [
      Martim Moniz, Graça, Largo das Portas do Sol, Sé, Rua da Conceição, Praça Luís de Camões,
      Calhariz (Bica), São Bento, Estrela, Campo de Ourique (Prazeres),
    ]
  - name: "15E"
    mode: tram
    colour: "#f9b000"
    headwayMinutes: 10
    termini: [Praça da Figueira, Algés]
    rideMinutes: 36
    isApproximate: true
    stops: [
      Praça da Figueira, Praça do Comércio, Cais do Sodré, Santos, Cais da Rocha, Calvário,
      Hospital Egas Moniz, Belém, Mosteiro dos Jerónimos, Largo da Princesa,
    ]
  - name: Linha de Cascais
    mode: train
    colour: "#fdb913"
    headwayMinutes: 20
    termini: [Cais do Sodré, Cascais]
    rideMinutes: 8
    isApproximate: true
    stops: [Cais do Sodré, Santos, Alcântara-Mar, Estação de Belém]
  - name: Linha de Sintra
    mode: train
    colour: "#6cb33f"
    headwayMinutes: 20
    termini: [Rossio, Sintra]
    rideMinutes: 18
    isApproximate: true
    stops: [Restauradores, Campolide, Benfica, Amadora, Queluz-Belas]
  - name: "759"
    mode: bus
    colour: "#f9b000"
    headwayMinutes: 15
    termini: [Restauradores, Oriente]
    rideMinutes: 14
    isApproximate: true
    stops: [Praça do Comércio, Santa Apolónia, Igreja Madre de Deus]
  - name: Cacilhas ferry
    mode: ferry
    colour: "#0077c8"
    headwayMinutes: 15
    rideMinutes: 10
    isApproximate: true
    stops: [Cais do Sodré, Cacilhas]
  - name: "3001"
    mode: bus
    colour: "#ffdd00"
    headwayMinutes: 30
    rideMinutes: 18
    hasSeparateFare: true
    isApproximate: true
    stops: [Cacilhas, Cristo Rei]
  - name: "18E"
    mode: tram
    colour: "#f9b000"
    headwayMinutes: 20
    termini: [Cais do Sodré, Cemitério da Ajuda]
    rideMinutes: 25
    isApproximate: true
    stops: [Cais do Sodré, Santos, Calvário, Palácio da Ajuda]
stations:
  Aeroporto: [38.7685, -9.1283]
  Alameda: [38.7370, -9.1331]
  Alcântara-Mar: [38.7020, -9.1742]
  Alto dos Moinhos: [38.7499, -9.1798]
  Alvalade: [38.7531, -9.1440]
  Amadora: [38.7597, -9.2360]
  Anjos: [38.7270, -9.1349]
  Areeiro: [38.7423, -9.1335]
  Arroios: [38.7327, -9.1343]
  Avenida: [38.7190, -9.1448]
  Baixa-Chiado: [38.7104, -9.1402]
  Bela Vista: [38.7475, -9.1177]
  Belém: [38.6972, -9.1995]
  Benfica: [38.7443, -9.1995]
  Cabo Ruivo: [38.7630, -9.1041]
  Cacilhas: [38.6880, -9.1480]
  Cais da Rocha: [38.7038, -9.1620]
  Cais do Sodré: [38.7062, -9.1459]
  Calhariz (Bica): [38.7108, -9.1462]
  Calvário: [38.7048, -9.1775]
  Campo de Ourique (Prazeres): [38.7143, -9.1693]
  Campo Grande: [38.7602, -9.1579]
  Campolide: [38.7320, -9.1680]
  Campo Pequeno: [38.7411, -9.1468]
  Chelas: [38.7548, -9.1139]
  Cidade Universitária: [38.7515, -9.1591]
  Colégio Militar/Luz: [38.7534, -9.1893]
  Cristo Rei: [38.6780, -9.1705]
  Encarnação: [38.7751, -9.1155]
  Entrecampos: [38.7470, -9.1482]
  Estação de Belém: [38.6960, -9.1983]
  Estrela: [38.7135, -9.1600]
  Graça: [38.7170, -9.1300]
  Hospital Egas Moniz: [38.6988, -9.1880]
  Igreja Madre de Deus: [38.7243, -9.1135]
  Intendente: [38.7231, -9.1352]
  Jardim Zoológico: [38.7421, -9.1689]
  Laranjeiras: [38.7482, -9.1730]
  Largo da Princesa: [38.6955, -9.2160]
  Largo das Portas do Sol: [38.7124, -9.1303]
  Marquês de Pombal: [38.7244, -9.1497]
  Martim Moniz: [38.7159, -9.1361]
  Moscavide: [38.7749, -9.1030]
  Mosteiro dos Jerónimos: [38.6970, -9.2050]
  Olaias: [38.7395, -9.1239]
  Olivais: [38.7607, -9.1119]
  Oriente: [38.7679, -9.0997]
  Palácio da Ajuda: [38.7065, -9.1975]
  Parque: [38.7287, -9.1502]
  Picoas: [38.7304, -9.1469]
  Praça da Figueira: [38.7137, -9.1378]
  Praça de Espanha: [38.7377, -9.1592]
  Praça do Comércio: [38.7082, -9.1368]
  Praça Luís de Camões: [38.7105, -9.1435]
  Queluz-Belas: [38.7587, -9.2565]
  Rato: [38.7201, -9.1548]
  Restauradores: [38.7158, -9.1420]
  Roma: [38.7480, -9.1412]
  Rossio: [38.7140, -9.1380]
  Rua da Conceição: [38.7093, -9.1372]
  Saldanha: [38.7349, -9.1446]
  Santa Apolónia: [38.7137, -9.1225]
  Santos: [38.7063, -9.1555]
  São Bento: [38.7112, -9.1535]
  São Sebastião: [38.7342, -9.1532]
  Sé: [38.7098, -9.1338]
  Terreiro do Paço: [38.7070, -9.1344]

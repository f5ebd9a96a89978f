cityId: riga
ticket: {price: 1.50, currency: EUR, year: 2025}
mainStation: {name: Rīga Central, lat: 56.9467, lng: 24.1208}
airports:
  Riga: Lidosta
lines:
  - name: "1"
    mode: tram
    colour: "#ff000c"
    headwayMinutes: 6
    termini: [Jugla, Imanta]
    stops: [
      "\"Bērnu pasaule\"", Ģertrūdes iela, Dzirnavu iela, Merķeļa iela, Stacijas laukums,
      Grēcinieku iela, Nacionālā bibliotēka, Uzvaras parks,
    ]
  - name: "5"
    mode: tram
    colour: "#ff000c"
    headwayMinutes: 12
    termini: [Mīlgrāvis, Iļģuciems]
    stops: [
      Vašingtona laukums, Ausekļa iela, Nacionālais teātris, Nacionālā opera, "13. janvāra iela",
      Grēcinieku iela, Nacionālā bibliotēka, Uzvaras parks,
    ]
  - name: "7"
    mode: tram
    colour: "#ff000c"
    headwayMinutes: 8
    termini: [Mobilitātes punkts Ķengarags, Ausekļa iela]
    stops: [Jēzusbaznīcas iela, Autoosta, Nacionālā opera, Nacionālais teātris, Ausekļa iela]
  - name: "11"
    mode: tram
    colour: "#ff000c"
    headwayMinutes: 8
    termini: [Ezermalas iela, Ausekļa iela]
    stops: [
      Laima, Brīvības iela, "\"Bērnu pasaule\"", Ģertrūdes iela, Dzirnavu iela, Merķeļa iela,
      Aspazijas bulvāris, Nacionālā opera, Nacionālais teātris, Ausekļa iela,
    ]
  - name: "22"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 15
    termini: [Lidosta, Abrenes iela]
    rideMinutes: 28
    isApproximate: true
    stops: [Lidosta, Nacionālā bibliotēka, Autoosta]
stations:
  "13. janvāra iela": [56.9459, 24.1136]
  Aspazijas bulvāris: [56.9482, 24.1149]
  Ausekļa iela: [56.9580, 24.1004]
  Autoosta: [56.9444, 24.1151]
  "\"Bērnu pasaule\"": [56.9571, 24.1329]
  Brīvības iela: [56.9598, 24.1291]
  Dzirnavu iela: [56.9523, 24.1235]
  Ģertrūdes iela: [56.9545, 24.1279]
  Grēcinieku iela: [56.9459, 24.1058]
  Jēzusbaznīcas iela: [56.9408, 24.1213]
  Laima: [56.9635, 24.1318]
  Lidosta: [56.9225, 23.9795]
  Merķeļa iela: [56.9501, 24.1190]
  Nacionālā bibliotēka: [56.9414, 24.0947]
  Nacionālais teātris: [56.9535, 24.1044]
  Nacionālā opera: [56.9486, 24.1139]
  Stacijas laukums: [56.9480, 24.1162]
  Uzvaras parks: [56.9396, 24.0906]
  Vašingtona laukums: [56.9623, 24.0984]

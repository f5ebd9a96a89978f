cityId: helsinki
ticket: {price: 3.20, currency: EUR, year: 2025}
mainStation: {name: Helsinki Central, lat: 60.1704, lng: 24.9397}
airports:
  Helsinki-Vantaa: Lentoasema
islands:
  Suomenlinna: [
    [60.1510, 24.9700], [60.1510, 24.9990], [60.1370, 24.9990], [60.1370, 24.9700],
  ]
separateFareStations: [Lentoasema]
lines:
  - name: M1
    mode: metro
    colour: "#ff6319"
    headwayMinutes: 4
    termini: [Kivenlahti, Vuosaari]
    stops: [
      Ruoholahti, Kamppi, Rautatientori, Helsingin yliopisto, Hakaniemi, Sörnäinen, Kalasatama,
    ]
  - name: "4"
    mode: tram
    colour: "#00985f"
    headwayMinutes: 8
    termini: [Munkkiniemi, Katajanokka]
    rideMinutes: 24
    isApproximate: true
    stops: [
      "Munkkiniemi, Laajalahden aukio", Meilahti, Töölön halli, Ooppera, Kansallismuseo,
      Lasipalatsi, Senaatintori, Katajanokan puisto,
    ]
  - name: "2"
    mode: tram
    colour: "#00985f"
    headwayMinutes: 10
    termini: [Olympiaterminaali, Messukeskus]
    rideMinutes: 20
    isApproximate: true
    stops: [
      Olympiaterminaali, Kauppatori, Senaatintori, Lasipalatsi, Sammonkatu, Töölöntori, Ooppera,
    ]
  - name: "6"
    mode: tram
    colour: "#00985f"
    headwayMinutes: 10
    termini: [Arabia, Eiranranta]
    rideMinutes: 13
    isApproximate: true
    stops: [Rautatientori, Erottaja, Hietalahdentori, Eiranranta]
  - name: "24"
    mode: bus
    colour: "#007ac9"
    headwayMinutes: 20
    termini: [Centre, Seurasaari]
    rideMinutes: 18
    isApproximate: true
    stops: [Lasipalatsi, Sibeliuksen puisto, Seurasaari]
  - name: "19"
    mode: ferry
    colour: "#00b9e4"
    headwayMinutes: 20
    rideMinutes: 15
    isApproximate: true
    stops: [Kauppatori, Suomenlinna]
  - name: I / P
    mode: train
    colour: "#8c4799"
    headwayMinutes: 10
    termini: [Helsinki, Lentoasema]
    rideMinutes: 29
    isApproximate: true
    stops: [Rautatientori, Pasila, Tikkurila, Lentoasema]
stations:
  Eiranranta: [60.1555, 24.9335]
  Erottaja: [60.1665, 24.9420]
  Hakaniemi: [60.1806, 24.9502]
  Helsingin yliopisto: [60.1727, 24.9486]
  Hietalahdentori: [60.1622, 24.9310]
  Kalasatama: [60.1875, 24.9770]
  Kamppi: [60.1690, 24.9319]
  Kansallismuseo: [60.1750, 24.9330]
  Katajanokan puisto: [60.1675, 24.9630]
  Kauppatori: [60.1675, 24.9520]
  Lasipalatsi: [60.1705, 24.9378]
  Lentoasema: [60.3160, 24.9690]
  Meilahti: [60.1915, 24.8990]
  "Munkkiniemi, Laajalahden aukio": [60.1975, 24.8765]
  Olympiaterminaali: [60.1610, 24.9570]
  Ooppera: [60.1815, 24.9272]
  Pasila: [60.1990, 24.9338]
  Rautatientori: [60.1704, 24.9397]
  Ruoholahti: [60.1632, 24.9157]
  Sammonkatu: [60.1730, 24.9225]
  Senaatintori: [60.1690, 24.9505]
  Seurasaari: [60.1885, 24.8850]
  Sibeliuksen puisto: [60.1815, 24.9150]
  Sörnäinen: [60.1866, 24.9592]
  Suomenlinna: [60.1490, 24.9830]
  Tikkurila: [60.2925, 25.0447]
  Töölön halli: [60.1845, 24.9215]
  Töölöntori: [60.1790, 24.9230]

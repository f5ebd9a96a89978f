cityId: krakow
ticket: {price: 6, currency: PLN, year: 2025}
mainStation: {name: Kraków Główny, lat: 50.0672, lng: 19.9474}
airports:
  John Paul II: Kraków Lotnisko
lines:
  - name: "1"
    mode: tram
    colour: "#26ac9f"
    headwayMinutes: 8
    termini: [Wzgórza Krzesławickie, Salwator]
    stops: [
      Lubicz, Teatr Słowackiego, Poczta Główna, Plac Wszystkich Świętych, Filharmonia, Jubilat,
      Komorowskiego,
    ]
  - name: "3"
    mode: tram
    colour: "#009abd"
    headwayMinutes: 8
    termini: [Krowodrza Górka P+R, Nowy Bieżanów P+R]
    stops: [
      Politechnika, Dworzec Główny Zachód, Teatr Słowackiego, Poczta Główna, Starowiślna, Miodowa,
      św. Wawrzyńca, Plac Bohaterów Getta, Podgórze SKA,
    ]
  - name: "8"
    mode: tram
    colour: "#a8d4af"
    headwayMinutes: 8
    termini: [Cichy Kącik, Borek Fałęcki]
    stops: [
      Muzeum Narodowe, UJ / AST, Filharmonia, Plac Wszystkich Świętych, św. Gertrudy, Wawel,
      Stradom, Plac Wolnica,
    ]
  - name: "13"
    mode: tram
    colour: "#d73c31"
    headwayMinutes: 8
    termini: [Nowy Bieżanów P+R, Salwator]
    stops: [
      Podgórze SKA, Limanowskiego, Korona, Plac Wolnica, Stradom, Wawel, św. Gertrudy,
      Plac Wszystkich Świętych, Filharmonia, Jubilat,
    ]
  - name: "18"
    mode: tram
    colour: "#962983"
    headwayMinutes: 8
    termini: [Górka Narodowa P+R, Czerwone Maki P+R]
    stops: [
      Pędzichów, Stary Kleparz, Teatr Słowackiego, Poczta Główna, św. Gertrudy, Wawel, Stradom,
      Orzeszkowej, Rondo Grunwaldzkie,
    ]
  - name: "52"
    mode: tram
    colour: "#19aacd"
    headwayMinutes: 6
    termini: [Os. Piastów, Czerwone Maki P+R]
    stops: [
      Lubicz, Teatr Słowackiego, Poczta Główna, Starowiślna, Stradom, Orzeszkowej,
      Rondo Grunwaldzkie,
    ]
  - name: SKA1
    mode: train
    colour: "#f9b000"
    headwayMinutes: 30
    rideMinutes: 43
    hasSeparateFare: true
    isApproximate: true
    stops: [
      Kraków Lotnisko, Kraków Łobzów, Kraków Główny, Kraków Zabłocie, Kraków Płaszów,
      Wieliczka Rynek-Kopalnia,
    ]
  - name: "100"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 60
    rideMinutes: 8
    isApproximate: true
    stops: [Salwator, Kopiec Kościuszki]
stations:
  Dworzec Główny Zachód: [50.0678, 19.9454]
  Filharmonia: [50.0590, 19.9333]
  Jubilat: [50.0553, 19.9277]
  Komorowskiego: [50.0535, 19.9221]
  Kopiec Kościuszki: [50.0550, 19.8960]
  Korona: [50.0439, 19.9469]
  Kraków Główny: [50.0672, 19.9474]
  Kraków Lotnisko: [50.0710, 19.8010]
  Kraków Płaszów: [50.0350, 19.9750]
  Kraków Zabłocie: [50.0485, 19.9570]
  Kraków Łobzów: [50.0820, 19.9160]
  Limanowskiego: [50.0451, 19.9554]
  Lubicz: [50.0653, 19.9517]
  Miodowa: [50.0536, 19.9485]
  Muzeum Narodowe: [50.0594, 19.9250]
  Orzeszkowej: [50.0506, 19.9385]
  Pędzichów: [50.0696, 19.9375]
  Plac Bohaterów Getta: [50.0467, 19.9550]
  Plac Wolnica: [50.0481, 19.9434]
  Plac Wszystkich Świętych: [50.0591, 19.9379]
  Poczta Główna: [50.0595, 19.9423]
  Podgórze SKA: [50.0421, 19.9611]
  Politechnika: [50.0709, 19.9450]
  Rondo Grunwaldzkie: [50.0485, 19.9309]
  Salwator: [50.0527, 19.9150]
  Starowiślna: [50.0572, 19.9455]
  Stary Kleparz: [50.0664, 19.9391]
  Stradom: [50.0517, 19.9417]
  św. Gertrudy: [50.0585, 19.9409]
  św. Wawrzyńca: [50.0513, 19.9509]
  Teatr Słowackiego: [50.0647, 19.9450]
  UJ / AST: [50.0603, 19.9311]
  Wawel: [50.0544, 19.9395]
  Wieliczka Rynek-Kopalnia: [49.9860, 20.0570]

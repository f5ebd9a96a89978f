cityId: ghent
ticket: {price: 3.00, currency: EUR, year: 2025}
mainStation: {name: Gent-Sint-Pieters, lat: 51.0365, lng: 3.7107}
lines:
  - name: T1
    mode: tram
    colour: "#ffcc00"
    headwayMinutes: 6
    termini: [Gentbrugge Moscou, Lange Steenstraat]
    stops: [
      Zuid, Lippensplein, Vogelmarkt, Zonnestraat, Oude Houtlei, Galgenberg, Rozemarijnbrug,
      Bernard Spaelaan, Bijlokehof, Koning Albertbrug, Meersstraat, Sint-Pietersstation,
    ]
  - name: T2
    mode: tram
    colour: "#15882e"
    headwayMinutes: 8
    termini: [Van Beverenplein, Melle Leeuw]
    stops: [
      Rabot, de Mirabellostraat, Sint- Elisabethplein, Gravensteen, Korenmarkt, Duivelsteen,
      Lippensplein, Zuid, Vijfwindgatenstraat, Keizerpoort,
    ]
  - name: T4
    mode: tram
    colour: "#e40521"
    headwayMinutes: 10
    termini: [Lange Steenstraat, UZ]
    stops: [
      Lange Steenstraat, Sluizeken, Coppinsstraat, Heilig-Kerst, Neuseplein, Muidebrug,
      Tolpoort (Neuseplein), Voortmanstraat, AZ Sint-Lucas (Blaisantvest), Opgeëistenlaan, Rabot,
      Brugsepoort, Theresianenstraat, Rozemarijnbrug, Bernard Spaelaan, Bijlokehof,
      Koning Albertbrug, Meersstraat, Sint-Pietersstation, Sint-Pietersaalststraat,
    ]
stations:
  AZ Sint-Lucas (Blaisantvest): [51.0648, 3.7186]
  Bernard Spaelaan: [51.0479, 3.7098]
  Bijlokehof: [51.0450, 3.7133]
  Brugsepoort: [51.0569, 3.7099]
  Coppinsstraat: [51.0621, 3.7274]
  de Mirabellostraat: [51.0583, 3.7140]
  Duivelsteen: [51.0519, 3.7282]
  Galgenberg: [51.0507, 3.7134]
  Gravensteen: [51.0570, 3.7213]
  Heilig-Kerst: [51.0641, 3.7291]
  Keizerpoort: [51.0426, 3.7382]
  Koning Albertbrug: [51.0428, 3.7111]
  Korenmarkt: [51.0536, 3.7230]
  Lange Steenstraat: [51.0587, 3.7213]
  Lippensplein: [51.0501, 3.7300]
  Meersstraat: [51.0385, 3.7106]
  Muidebrug: [51.0697, 3.7299]
  Neuseplein: [51.0672, 3.7293]
  Opgeëistenlaan: [51.0625, 3.7155]
  Oude Houtlei: [51.0502, 3.7172]
  Rabot: [51.0602, 3.7124]
  Rozemarijnbrug: [51.0501, 3.7098]
  Sint- Elisabethplein: [51.0563, 3.7148]
  Sint-Pietersaalststraat: [51.0311, 3.7140]
  Sint-Pietersstation: [51.0365, 3.7107]
  Sluizeken: [51.0601, 3.7248]
  Theresianenstraat: [51.0530, 3.7101]
  Tolpoort (Neuseplein): [51.0672, 3.7265]
  Vijfwindgatenstraat: [51.0446, 3.7336]
  Vogelmarkt: [51.0506, 3.7262]
  Voortmanstraat: [51.0659, 3.7215]
  Zonnestraat: [51.0504, 3.7224]
  Zuid: [51.0480, 3.7317]

cityId: antwerp
ticket: {price: 3.00, currency: EUR, year: 2025}
mainStation: {name: Antwerpen-Centraal, lat: 51.2190, lng: 4.4210}
lines:
  - name: "1"
    mode: tram
    colour: "#8c2b87"
    headwayMinutes: 8
    termini: [P+R Luchtbal, Zuid]
    stops: [Roosevelt, Opera, Stadspark, Nationale Bank, Kasteelplein, Bres, Montigny]
  - name: "4"
    mode: tram
    colour: "#00a6e2"
    headwayMinutes: 10
    termini: [Keerlus Groenenhoek, Zwaantjes]
    stops: [
      Mechelseplein, Oudaan, Groenplaats, Sint-Andries, Tropisch Instituut, Museum, Pacificatie,
    ]
  - name: "6"
    mode: tram
    colour: "#e6007e"
    headwayMinutes: 8
    termini: [P+R Luchtbal, Kruishof]
    stops: [
      Elisabeth, Astrid / Centraal Station, Diamant, Plantin, Lange Leemstraat / Belgiëlei,
      Harmonie, Provinciehuis,
    ]
  - name: "7"
    mode: tram
    colour: "#0056a4"
    headwayMinutes: 10
    termini: [MAS, Mortsel]
    stops: [
      MAS, Brouwersvliet, Sint-Paulusplaats, Klapdorp, Keizerstraat, Meirbrug, Oudaan,
      Mechelseplein, Nationale Bank, Van Bree, Gounod, Harmonie, De Merode, Driekoningen,
    ]
  - name: "10"
    mode: tram
    colour: "#c8d300"
    headwayMinutes: 10
    termini: [P+R Schoonselhof, Fortveld]
    isApproximate: true
    stops: [
      Bestorming, Bres, Kasteelplein, Nationale Bank, Stadspark, Opera, Astrid / Centraal Station,
      Zegel,
    ]
  - name: "11"
    mode: tram
    colour: "#ffffff"
    headwayMinutes: 10
    termini: [Melkmarkt, Berchem Station]
    stops: [
      Melkmarkt, Sint-Jacob, Roosevelt, Astrid / Centraal Station, Ommeganck, Ploeg, Lente,
      Plantin & Moretus,
    ]
  - name: "24"
    mode: tram
    colour: "#69c0ac"
    headwayMinutes: 10
    termini: [MAS, Ertbrugge]
    stops: [
      MAS, Amsterdam, Londen, Noorderplaats, Paardenmarkt, Roosevelt, Astrid / Centraal Station,
      Kerkstraat,
    ]
stations:
  Amsterdam: [51.2312, 4.4046]
  Astrid / Centraal Station: [51.2190, 4.4210]
  Bestorming: [51.2062, 4.3965]
  Bres: [51.2074, 4.3978]
  Brouwersvliet: [51.2272, 4.4011]
  De Merode: [51.1985, 4.4159]
  Diamant: [51.2161, 4.4205]
  Driekoningen: [51.1955, 4.4188]
  Elisabeth: [51.2228, 4.4241]
  Gounod: [51.2056, 4.4101]
  Groenplaats: [51.2186, 4.4016]
  Harmonie: [51.2013, 4.4130]
  Kasteelplein: [51.2089, 4.4026]
  Keizerstraat: [51.2216, 4.4051]
  Kerkstraat: [51.2176, 4.4278]
  Klapdorp: [51.2237, 4.4031]
  Lange Leemstraat / Belgiëlei: [51.2059, 4.4182]
  Lente: [51.2130, 4.4260]
  Londen: [51.2310, 4.4100]
  MAS: [51.2299, 4.4039]
  Mechelseplein: [51.2134, 4.4051]
  Meirbrug: [51.2188, 4.4051]
  Melkmarkt: [51.2202, 4.4045]
  Montigny: [51.2058, 4.3931]
  Museum: [51.2091, 4.3935]
  Nationale Bank: [51.2116, 4.4085]
  Noorderplaats: [51.2303, 4.4131]
  Ommeganck: [51.2180, 4.4244]
  Opera: [51.2182, 4.4155]
  Oudaan: [51.2159, 4.4049]
  Paardenmarkt: [51.2245, 4.4153]
  Pacificatie: [51.2061, 4.3899]
  Plantin: [51.2106, 4.4220]
  Plantin & Moretus: [51.2108, 4.4261]
  Ploeg: [51.2154, 4.4257]
  Provinciehuis: [51.1988, 4.4113]
  Roosevelt: [51.2201, 4.4169]
  Sint-Andries: [51.2158, 4.3990]
  Sint-Jacob: [51.2203, 4.4090]
  Sint-Paulusplaats: [51.2253, 4.4015]
  Stadspark: [51.2141, 4.4118]
  Tropisch Instituut: [51.2127, 4.3975]
  Van Bree: [51.2093, 4.4082]
  Zegel: [51.2144, 4.4427]

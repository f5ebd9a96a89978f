cityId: luxembourg
ticket: {price: 0, currency: EUR, year: 2025}
mainStation: {name: Luxembourg, lat: 49.5998, lng: 6.1334}
airports:
  Findel: Findel - Luxembourg Airport
lines:
  - name: T1
    mode: tram
    colour: "#64318f"
    headwayMinutes: 6
    termini: [Findel - Luxembourg Airport, Stadion]
    stops: [
      Findel - Luxembourg Airport, Héienhaff P+R, Luxexpo, Alphonse Weicker,
      Nationalbibliothéik / Bibliothèque nationale, Universitéit, Coque,
      Europaparlament / Parlement européen, Philharmonie - MUDAM, Rout Bréck-Pafendall, Theater,
      Faïencerie, Stäreplaz / Étoile, Hamilius, Place de Metz, Paräisser Plaz / Place de Paris,
      Gare Centrale,
    ]
  - name: Pfaffenthal-Kirchberg
    mode: funicular
    colour: "#c8102e"
    headwayMinutes: 5
    rideMinutes: 1
    isApproximate: true
    stops: [Rout Bréck-Pafendall, Pfaffenthal-Kirchberg]
stations:
  Alphonse Weicker: [49.6322, 6.1709]
  Coque: [49.6228, 6.1543]
  Europaparlament / Parlement européen: [49.6208, 6.1483]
  Faïencerie: [49.6160, 6.1213]
  Findel - Luxembourg Airport: [49.6354, 6.2174]
  Gare Centrale: [49.5998, 6.1334]
  Hamilius: [49.6111, 6.1262]
  Héienhaff P+R: [49.6416, 6.2183]
  Luxexpo: [49.6355, 6.1759]
  Nationalbibliothéik / Bibliothèque nationale: [49.6293, 6.1660]
  Paräisser Plaz / Place de Paris: [49.6041, 6.1307]
  Pfaffenthal-Kirchberg: [49.6186, 6.1328]
  Philharmonie - MUDAM: [49.6195, 6.1420]
  Place de Metz: [49.6069, 6.1284]
  Rout Bréck-Pafendall: [49.6187, 6.1368]
  Stäreplaz / Étoile: [49.6137, 6.1196]
  Theater: [49.6176, 6.1254]
  Universitéit: [49.6260, 6.1607]

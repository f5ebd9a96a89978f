cityId: strasbourg
ticket: {price: 1.90, currency: EUR, year: 2025}
mainStation: {name: Strasbourg, lat: 48.5854, lng: 7.7354}
airports:
  Entzheim: Entzheim-Aéroport
lines:
  - name: A
    mode: tram
    colour: "#e10d19"
    headwayMinutes: 6
    termini: [Parc des Sports Zénith, Graffenstaden]
    stops: [
      Rotonde, Gare Centrale, Ancienne Synagogue Les Halles, Homme de Fer, Langstross Grand'Rue,
      Porte de l'Hôpital, Étoile Bourse,
    ]
  - name: B
    mode: tram
    colour: "#009ee0"
    headwayMinutes: 6
    termini: [Hoenheim Gare, Lingolsheim Tiergaertel]
    stops: [
      Parc du Contades, République, Broglie, Homme de Fer, Alt Winmärik,
      Faubourg National Gare Centrale, Musée d'Art Moderne, Laiterie,
    ]
  - name: C
    mode: tram
    colour: "#f29400"
    headwayMinutes: 7
    termini: [Gare Centrale, Neuhof Rodolphe Reuss]
    stops: [
      Gare Centrale, Faubourg de Saverne Les Halles, Homme de Fer, Broglie, République, Gallia,
      Université,
    ]
  - name: D
    mode: tram
    colour: "#009933"
    headwayMinutes: 7
    termini: [Poteries, Kehl Rathaus]
    stops: [
      Rotonde, Gare Centrale, Ancienne Synagogue Les Halles, Homme de Fer, Langstross Grand'Rue,
      Porte de l'Hôpital, Étoile Bourse,
    ]
  - name: E
    mode: tram
    colour: "#9085ba"
    headwayMinutes: 7
    termini: [Robertsau L'Escale, Campus d'Illkirch]
    stops: [
      Bœcklin, Droits de l'Homme, Parlement Européen, Wacken, Lycée Kléber, Parc du Contades,
      République, Gallia, Université,
    ]
  - name: TER
    mode: train
    colour: "#0c5da5"
    headwayMinutes: 20
    termini: [Strasbourg, Molsheim]
    rideMinutes: 9
    hasSeparateFare: true
    isApproximate: true
    stops: [Gare Centrale, Entzheim-Aéroport]
stations:
  Alt Winmärik: [48.5834, 7.7402]
  Ancienne Synagogue Les Halles: [48.5853, 7.7423]
  Broglie: [48.5847, 7.7492]
  Bœcklin: [48.5980, 7.7780]
  Droits de l'Homme: [48.5962, 7.7740]
  Entzheim-Aéroport: [48.5470, 7.6279]
  Étoile Bourse: [48.5748, 7.7534]
  Faubourg de Saverne Les Halles: [48.5854, 7.7403]
  Faubourg National Gare Centrale: [48.5824, 7.7366]
  Gallia: [48.5844, 7.7583]
  Gare Centrale: [48.5854, 7.7354]
  Homme de Fer: [48.5842, 7.7447]
  Laiterie: [48.5759, 7.7315]
  Langstross Grand'Rue: [48.5815, 7.7463]
  Lycée Kléber: [48.5941, 7.7578]
  Musée d'Art Moderne: [48.5779, 7.7340]
  Parc du Contades: [48.5903, 7.7559]
  Parlement Européen: [48.5994, 7.7669]
  Porte de l'Hôpital: [48.5781, 7.7501]
  République: [48.5863, 7.7545]
  Rotonde: [48.5919, 7.7249]
  Université: [48.5828, 7.7639]
  Wacken: [48.5986, 7.7606]

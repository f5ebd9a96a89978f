cityId: brussels
ticket: {price: 2.40, currency: EUR, year: 2025}
mainStation: {name: Bruxelles-Midi, lat: 50.8365, lng: 4.3378}
airports:
  Brussels: Brussels Airport-Zaventem
lines:
  - name: "1"
    mode: metro
    colour: "#b5378c"
    headwayMinutes: 4
    termini: [Gare de l'Ouest - Weststation, Stockel - Stokkel]
    stops: [
      Gare de l'Ouest - Weststation, Beekkant, Étangs Noirs - Zwarte Vijvers,
      Comte de Flandre - Graaf van Vlaanderen, Sainte-Catherine - Sint-Katelijne, De Brouckère,
      Gare Centrale - Centraal Station, Parc - Park, Arts-Loi - Kunst-Wet, Maelbeek - Maalbeek,
      Schuman, Merode, Montgomery,
    ]
  - name: "6"
    mode: metro
    colour: "#0066a3"
    headwayMinutes: 5
    termini: [Roi Baudouin - Koning Boudewijn, Elisabeth]
    stops: [
      Roi Baudouin - Koning Boudewijn, Heysel - Heizel, Houba-Brugmann, Stuyvenbergh, Bockstael,
      Pannenhuis, Belgica, Simonis / Elisabeth, Osseghem - Ossegem, Beekkant,
      Gare de l'Ouest - Weststation, Delacroix, Clemenceau, Gare du Midi - Zuidstation,
      Porte de Hal - Hallepoort, Hôtel des Monnaies - Munthof, Louise - Louiza,
      Porte de Namur - Naamsepoort, Trône - Troon, Arts-Loi - Kunst-Wet, Madou,
      Botanique - Kruidtuin, Rogier, Yser - IJzer,
    ]
  - name: "10"
    mode: tram
    colour: "#8f4199"
    headwayMinutes: 6
    termini: [Churchill, Hôpital Militaire - Militair Hospitaal]
    stops: [
      Parvis de Saint-Gilles - Sint-Gillisvoorplein, Porte de Hal - Hallepoort,
      Gare du Midi - Zuidstation, Lemonnier, Anneessens, Bourse - Beurs, De Brouckère, Rogier,
      Gare du Nord - Noordstation,
    ]
  - name: "92"
    mode: tram
    colour: "#e43c2e"
    headwayMinutes: 8
    termini: [Schaerbeek Gare - Schaarbeek Station, Fort-Jaco]
    stops: [
      Botanique - Kruidtuin, Congrès - Congres, Parc - Park, Palais - Paleizen, Royale - Koning,
      Petit Sablon - Kleine Zavel, Poelaert, Louise - Louiza, Stéphanie - Stefania, Faider, Janson,
      Ma Campagne,
    ]
  - name: "93"
    mode: tram
    colour: "#ed7807"
    headwayMinutes: 8
    termini: [Legrand, Stade - Stadion]
    stops: [
      Louise - Louiza, Poelaert, Petit Sablon - Kleine Zavel, Royale - Koning, Palais - Paleizen,
      Parc - Park, Congrès - Congres, Botanique - Kruidtuin, Gillon, Sainte-Marie - Sint-Maria,
      Lefrancq, Liedts, Masui, Marie-Christine - Maria-Christina,
      Princesse Clémentine - Prinses Clementina, Moorslede, Bockstael, Jacobs Fontaine,
      Foyer Jettois - Jetse Haard, Cimetière de Jette - Kerkhof van Jette, Guillaume De Greef,
      Hôpital Brugmann - Brugmann-ziekenhuis, Polyclinique Brugmann - Polikliniek Brugmann,
      Stiénon, Stade - Stadion,
    ]
  - name: SNCB
    mode: train
    colour: "#006ab3"
    headwayMinutes: 12
    rideMinutes: 22
    hasSeparateFare: true
    stops: [
      Gare du Midi - Zuidstation, Gare Centrale - Centraal Station, Bruxelles-Nord,
      Brussels Airport-Zaventem,
    ]
stations:
  Anneessens: [50.8443, 4.3455]
  Arts-Loi - Kunst-Wet: [50.8455, 4.3688]
  Beekkant: [50.8534, 4.3230]
  Belgica: [50.8681, 4.3364]
  Bockstael: [50.8783, 4.3478]
  Botanique - Kruidtuin: [50.8538, 4.3658]
  Bourse - Beurs: [50.8479, 4.3492]
  Brussels Airport-Zaventem: [50.8978, 4.4835]
  Bruxelles-Nord: [50.8602, 4.3615]
  Cimetière de Jette - Kerkhof van Jette: [50.8799, 4.3347]
  Clemenceau: [50.8412, 4.3308]
  Comte de Flandre - Graaf van Vlaanderen: [50.8548, 4.3403]
  Congrès - Congres: [50.8506, 4.3643]
  De Brouckère: [50.8507, 4.3527]
  Delacroix: [50.8453, 4.3242]
  Étangs Noirs - Zwarte Vijvers: [50.8571, 4.3322]
  Faider: [50.8298, 4.3560]
  Foyer Jettois - Jetse Haard: [50.8790, 4.3382]
  Gare Centrale - Centraal Station: [50.8465, 4.3586]
  Gare de l'Ouest - Weststation: [50.8483, 4.3207]
  Gare du Midi - Zuidstation: [50.8365, 4.3378]
  Gare du Nord - Noordstation: [50.8604, 4.3601]
  Gillon: [50.8559, 4.3671]
  Guillaume De Greef: [50.8824, 4.3355]
  Heysel - Heizel: [50.8967, 4.3370]
  Hôpital Brugmann - Brugmann-ziekenhuis: [50.8861, 4.3338]
  Hôtel des Monnaies - Munthof: [50.8333, 4.3488]
  Houba-Brugmann: [50.8895, 4.3378]
  Jacobs Fontaine: [50.8789, 4.3427]
  Janson: [50.8260, 4.3547]
  Lefrancq: [50.8614, 4.3678]
  Lemonnier: [50.8402, 4.3410]
  Liedts: [50.8647, 4.3658]
  Louise - Louiza: [50.8355, 4.3548]
  Ma Campagne: [50.8224, 4.3535]
  Madou: [50.8500, 4.3691]
  Maelbeek - Maalbeek: [50.8438, 4.3770]
  Marie-Christine - Maria-Christina: [50.8739, 4.3594]
  Masui: [50.8700, 4.3620]
  Merode: [50.8395, 4.3979]
  Montgomery: [50.8376, 4.4074]
  Moorslede: [50.8775, 4.3507]
  Osseghem - Ossegem: [50.8569, 4.3252]
  Palais - Paleizen: [50.8439, 4.3608]
  Pannenhuis: [50.8735, 4.3430]
  Parc - Park: [50.8461, 4.3623]
  Parvis de Saint-Gilles - Sint-Gillisvoorplein: [50.8298, 4.3461]
  Petit Sablon - Kleine Zavel: [50.8398, 4.3561]
  Poelaert: [50.8371, 4.3533]
  Polyclinique Brugmann - Polikliniek Brugmann: [50.8891, 4.3344]
  Porte de Hal - Hallepoort: [50.8334, 4.3429]
  Porte de Namur - Naamsepoort: [50.8383, 4.3617]
  Princesse Clémentine - Prinses Clementina: [50.8771, 4.3542]
  Rogier: [50.8557, 4.3584]
  Roi Baudouin - Koning Boudewijn: [50.8962, 4.3286]
  Royale - Koning: [50.8415, 4.3584]
  Sainte-Catherine - Sint-Katelijne: [50.8521, 4.3478]
  Sainte-Marie - Sint-Maria: [50.8588, 4.3687]
  Schuman: [50.8428, 4.3818]
  Simonis / Elisabeth: [50.8633, 4.3302]
  Stade - Stadion: [50.8938, 4.3318]
  Stéphanie - Stefania: [50.8333, 4.3574]
  Stiénon: [50.8908, 4.3302]
  Stuyvenbergh: [50.8860, 4.3424]
  Trône - Troon: [50.8412, 4.3665]
  Yser - IJzer: [50.8574, 4.3503]

cityId: zagreb
ticket: {price: 0.53, currency: EUR, year: 2025}
mainStation: {name: Zagreb Glavni kolodvor, lat: 45.8052, lng: 15.9788}
airports:
  Franjo Tuđman: Zračna luka
lines:
  - name: "6"
    mode: tram
    colour: "#1264ab"
    headwayMinutes: 8
    termini: [Črnomerec, Sopot]
    stops: [
      Britanski trg, Frankopanska, Trg bana Josipa Jelačića, Zrinjevac, Glavni kolodvor,
      Branimir Centar, Branimirova tržnica, Autobusni kolodvor,
    ]
  - name: "2"
    mode: tram
    colour: "#1264ab"
    headwayMinutes: 9
    termini: [Črnomerec, Savišće]
    stops: [
      Slovenska, Trg dr. Franje Tuđmana, Talovčeva, HNK 2-Adžijina, Vodnikova, Botanički vrt,
      Glavni kolodvor, Branimir Centar, Branimirova tržnica,
    ]
  - name: "11"
    mode: tram
    colour: "#1264ab"
    headwayMinutes: 8
    termini: [Črnomerec, Dubec]
    stops: [
      Trg dr. Franje Tuđmana, Britanski trg, Frankopanska, Trg bana Josipa Jelačića, Draškovićeva,
      Vončinina, Petrova,
    ]
  - name: "12"
    mode: tram
    colour: "#1264ab"
    headwayMinutes: 8
    termini: [Ljubljanica, Dubrava]
    stops: [
      Badalićeva, Tehnički muzej / Studentski centar, Vodnikova, Trg Republike Hrvatske,
      Frankopanska, Trg bana Josipa Jelačića, Draškovićeva, Vončinina, Petrova, Kvaternikov trg,
      Mašićeva, Jordanovac, Park Maksimir,
    ]
  - name: "13"
    mode: tram
    colour: "#1264ab"
    headwayMinutes: 12
    termini: [Žitnjak, Kvaternikov trg]
    stops: [
      Zagrepčanka, Tehnički muzej / Studentski centar, Vodnikova, Trg Republike Hrvatske,
      Frankopanska, Trg bana Josipa Jelačića, Zrinjevac, Glavni kolodvor, Branimir Centar,
      Sheraton, Trg žrtava fašizma, Šubićeva,
    ]
  - name: "14"
    mode: tram
    colour: "#1264ab"
    headwayMinutes: 9
    termini: [Zapruđe, Mihaljevac]
    stops: [
      Sopot, Muzej suvremene umjetnosti, Velesajam, Trnsko, Savski gaj, Savski gaj - rotor,
      Studentski dom Stjepan Radić, Veslačka, Prisavlje, Vjesnik, Učiteljski fakultet, Zagrepčanka,
      Tehnički muzej / Studentski centar, Vodnikova, Trg Republike Hrvatske, Frankopanska,
      Trg bana Josipa Jelačića, Draškovićeva, Grškovićeva, Belostenčeva, Gupčeva zvijezda,
      Radićevo šetalište, Jandrićeva, Mihaljevac,
    ]
  - name: "106"
    mode: bus
    colour: "#1264ab"
    headwayMinutes: 20
    rideMinutes: 8
    isApproximate: true
    stops: [Kaptol, Mirogoj]
  - name: Airport shuttle
    mode: bus
    colour: "#6b7280"
    headwayMinutes: 30
    rideMinutes: 35
    hasSeparateFare: true
    isApproximate: true
    stops: [Autobusni kolodvor, Zračna luka]
stations:
  Autobusni kolodvor: [45.8040, 15.9938]
  Badalićeva: [45.8018, 15.9595]
  Belostenčeva: [45.8224, 15.9798]
  Botanički vrt: [45.8056, 15.9740]
  Branimir Centar: [45.8055, 15.9841]
  Branimirova tržnica: [45.8061, 15.9917]
  Britanski trg: [45.8125, 15.9634]
  Draškovićeva: [45.8131, 15.9834]
  Frankopanska: [45.8130, 15.9694]
  Glavni kolodvor: [45.8052, 15.9788]
  Grškovićeva: [45.8199, 15.9794]
  Gupčeva zvijezda: [45.8278, 15.9795]
  HNK 2-Adžijina: [45.8077, 15.9618]
  Jandrićeva: [45.8366, 15.9774]
  Jordanovac: [45.8176, 16.0078]
  Kaptol: [45.8150, 15.9785]
  Kvaternikov trg: [45.8151, 15.9973]
  Mašićeva: [45.8165, 16.0032]
  Mihaljevac: [45.8420, 15.9749]
  Mirogoj: [45.8355, 15.9840]
  Muzej suvremene umjetnosti: [45.7775, 15.9802]
  Park Maksimir: [45.8190, 16.0136]
  Petrova: [45.8139, 15.9913]
  Prisavlje: [45.7909, 15.9565]
  Radićevo šetalište: [45.8319, 15.9780]
  Savski gaj: [45.7771, 15.9565]
  Savski gaj - rotor: [45.7779, 15.9528]
  Sheraton: [45.8079, 15.9841]
  Slovenska: [45.8125, 15.9522]
  Sopot: [45.7777, 15.9857]
  Studentski dom Stjepan Radić: [45.7865, 15.9517]
  Šubićeva: [45.8104, 15.9933]
  Talovčeva: [45.8096, 15.9570]
  Tehnički muzej / Studentski centar: [45.8030, 15.9642]
  Trg bana Josipa Jelačića: [45.8129, 15.9769]
  Trg dr. Franje Tuđmana: [45.8130, 15.9574]
  Trg Republike Hrvatske: [45.8086, 15.9685]
  Trg žrtava fašizma: [45.8097, 15.9880]
  Trnsko: [45.7771, 15.9650]
  Učiteljski fakultet: [45.7969, 15.9605]
  Velesajam: [45.7773, 15.9711]
  Veslačka: [45.7887, 15.9550]
  Vjesnik: [45.7941, 15.9586]
  Vodnikova: [45.8057, 15.9671]
  Vončinina: [45.8137, 15.9865]
  Zagrepčanka: [45.7994, 15.9626]
  Zračna luka: [45.7405, 16.0665]
  Zrinjevac: [45.8091, 15.9778]

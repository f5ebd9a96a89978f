cityId: bergen
ticket: {price: 49, currency: NOK, year: 2025}
mainStation: {name: Bergen station, lat: 60.3903, lng: 5.3335}
airports:
  Flesland: Bergen lufthavn
lines:
  - name: "1"
    mode: tram
    colour: "#bf4525"
    headwayMinutes: 6
    rideMinutes: 44
    stops: [
      Byparken, Nonneseter, Bergen busstasjon, Nygård, Florida, Danmarks plass, Kronstad,
      Brann stadion, Wergeland, Sletten, Slettebakken, Fantoft, Paradis, Hop, Nesttun Terminal,
      Nesttun sentrum, Skjoldskiftet, Mårdalen, Skjold, Lagunen, Råstølen, Sandslivegen,
      Sandslimarka, Kokstad, Birkelandsskiftet, Kokstadflaten, Bergen lufthavn,
    ]
  - name: Fløibanen
    mode: funicular
    colour: "#c8102e"
    headwayMinutes: 15
    rideMinutes: 6
    hasSeparateFare: true
    isApproximate: true
    stops: [Vetrlidsallmenningen, Fløyen]
  - name: Ulriksbanen
    mode: cableCar
    colour: "#c8102e"
    headwayMinutes: 10
    rideMinutes: 5
    hasSeparateFare: true
    isApproximate: true
    stops: [Ulriken lower station, Ulriken]
  - name: "3 / 4"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 6
    termini: [Sentrum, Åsane]
    rideMinutes: 13
    isApproximate: true
    stops: [Byparken, Torget, Bryggen, Gamle Bergen]
  - name: "2"
    mode: tram
    colour: "#bf4525"
    headwayMinutes: 8
    termini: [Fyllingsdalen terminal, Kaigaten]
    stops: [Kronstad, Haukeland sjukehus, Fløen, Bergen busstasjon, Nonneseter, Kaigaten]
stations:
  Bergen busstasjon: [60.3880, 5.3347]
  Bergen lufthavn: [60.2881, 5.2323]
  Birkelandsskiftet: [60.2885, 5.2622]
  Brann stadion: [60.3658, 5.3517]
  Bryggen: [60.3975, 5.3225]
  Byparken: [60.3920, 5.3255]
  Danmarks plass: [60.3755, 5.3397]
  Fantoft: [60.3459, 5.3528]
  Florida: [60.3815, 5.3331]
  Fløen: [60.3810, 5.3530]
  Fløyen: [60.3947, 5.3425]
  Gamle Bergen: [60.4185, 5.3125]
  Haukeland sjukehus: [60.3768, 5.3606]
  Hop: [60.3263, 5.3467]
  Kaigaten: [60.3918, 5.3268]
  Kokstad: [60.2934, 5.2675]
  Kokstadflaten: [60.2919, 5.2445]
  Kronstad: [60.3709, 5.3483]
  Lagunen: [60.2982, 5.3290]
  Mårdalen: [60.3090, 5.3448]
  Nesttun sentrum: [60.3174, 5.3538]
  Nesttun Terminal: [60.3197, 5.3527]
  Nonneseter: [60.3901, 5.3326]
  Nygård: [60.3845, 5.3326]
  Paradis: [60.3361, 5.3469]
  Råstølen: [60.3004, 5.3100]
  Sandslimarka: [60.2977, 5.2750]
  Sandslivegen: [60.2963, 5.2869]
  Skjold: [60.3042, 5.3333]
  Skjoldskiftet: [60.3114, 5.3531]
  Slettebakken: [60.3504, 5.3599]
  Sletten: [60.3563, 5.3587]
  Torget: [60.3950, 5.3255]
  Ulriken: [60.3775, 5.3805]
  Ulriken lower station: [60.3740, 5.3635]
  Vetrlidsallmenningen: [60.3963, 5.3285]
  Wergeland: [60.3610, 5.3512]

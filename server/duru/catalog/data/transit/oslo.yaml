cityId: oslo
ticket: {price: 44, currency: NOK, year: 2025}
mainStation: {name: Oslo S, lat: 59.9122, lng: 10.7517}
airports:
  Gardermoen: Oslo lufthavn
lines:
  - name: "1"
    mode: metro
    colour: "#0073db"
    headwayMinutes: 15
    termini: [Bergkrystallen, Frognerseteren]
    stops: [
      Tøyen, Grønland, Jernbanetorget, Stortinget, Nationaltheatret, Majorstuen, Frøen, Steinerud,
      Vinderen, Gaustad, Ris, Slemdal, Gråkammen, Gulleråsen, Vettakollen, Skådalen, Midtstuen,
      Besserud, Holmenkollen, Voksenlia, Skogen, Lillevann, Voksenkollen, Frognerseteren,
    ]
  - name: "1–5"
    mode: metro
    colour: "#ec700c"
    headwayMinutes: 3
    stops: [Tøyen, Grønland, Jernbanetorget, Stortinget, Nationaltheatret, Majorstuen]
  - name: "5"
    mode: metro
    colour: "#32aa35"
    headwayMinutes: 15
    termini: [Vestli, Sognsvann]
    stops: [
      Jernbanetorget, Stortinget, Nationaltheatret, Majorstuen, Blindern, Forskningsparken,
      Ullevål stadion, Berg, Tåsen, Østhorn, Holstein, Kringsjå, Sognsvann,
    ]
  - name: "12"
    mode: tram
    colour: "#0b91ef"
    headwayMinutes: 8
    termini: [Majorstuen, Kjelsås]
    rideMinutes: 29
    isApproximate: true
    stops: [
      Majorstuen, Vigelandsparken, Solli, Aker brygge, Kontraskjæret, Jernbanetorget, Schous plass,
      Olaf Ryes plass, Birkelunden,
    ]
  - name: "13 / 19"
    mode: tram
    colour: "#0b91ef"
    headwayMinutes: 8
    termini: [Centre, Ljabru]
    rideMinutes: 8
    isApproximate: true
    stops: [Jernbanetorget, Bjørvika, Ekebergparken]
  - name: "30"
    mode: bus
    colour: "#e60000"
    headwayMinutes: 10
    termini: [Nydalen, Bygdøy]
    rideMinutes: 24
    isApproximate: true
    stops: [Jernbanetorget, Nationaltheatret, Solli, Olav Kyrres plass, Folkemuseet, Bygdøynes]
  - name: Vy
    mode: train
    colour: "#00685e"
    headwayMinutes: 10
    termini: [Oslo S, Oslo lufthavn]
    rideMinutes: 23
    hasSeparateFare: true
    isApproximate: true
    stops: [Jernbanetorget, Lillestrøm, Oslo lufthavn]
stations:
  Aker brygge: [59.9115, 10.7295]
  Berg: [59.9513, 10.7453]
  Besserud: [59.9578, 10.6738]
  Birkelunden: [59.9265, 10.7600]
  Bjørvika: [59.9080, 10.7560]
  Blindern: [59.9401, 10.7161]
  Bygdøynes: [59.9025, 10.6975]
  Ekebergparken: [59.8995, 10.7600]
  Folkemuseet: [59.9075, 10.6865]
  Forskningsparken: [59.9437, 10.7209]
  Frognerseteren: [59.9791, 10.6762]
  Frøen: [59.9345, 10.7091]
  Gaustad: [59.9459, 10.7101]
  Gråkammen: [59.9549, 10.7015]
  Grønland: [59.9128, 10.7601]
  Gulleråsen: [59.9557, 10.6970]
  Holmenkollen: [59.9603, 10.6628]
  Holstein: [59.9605, 10.7409]
  Jernbanetorget: [59.9122, 10.7517]
  Kontraskjæret: [59.9103, 10.7365]
  Kringsjå: [59.9638, 10.7349]
  Lillestrøm: [59.9532, 11.0447]
  Lillevann: [59.9805, 10.6529]
  Majorstuen: [59.9301, 10.7148]
  Midtstuen: [59.9613, 10.6830]
  Nationaltheatret: [59.9156, 10.7319]
  Olaf Ryes plass: [59.9230, 10.7592]
  Olav Kyrres plass: [59.9190, 10.6960]
  Oslo lufthavn: [60.1935, 11.0972]
  Ris: [59.9481, 10.7045]
  Schous plass: [59.9205, 10.7592]
  Skådalen: [59.9617, 10.6908]
  Skogen: [59.9752, 10.6475]
  Slemdal: [59.9510, 10.6943]
  Sognsvann: [59.9671, 10.7340]
  Solli: [59.9147, 10.7185]
  Steinerud: [59.9390, 10.7044]
  Stortinget: [59.9135, 10.7433]
  Tåsen: [59.9539, 10.7523]
  Tøyen: [59.9158, 10.7759]
  Ullevål stadion: [59.9468, 10.7321]
  Vettakollen: [59.9599, 10.6957]
  Vigelandsparken: [59.9245, 10.7085]
  Vinderen: [59.9424, 10.7047]
  Voksenkollen: [59.9801, 10.6653]
  Voksenlia: [59.9669, 10.6548]
  Østhorn: [59.9568, 10.7499]

cityId: tallinn
ticket: {price: 2.00, currency: EUR, year: 2025}
mainStation: {name: Balti jaam, lat: 59.4411, lng: 24.7382}
airports:
  Lennart Meri: Lennujaam
lines:
  - name: "1"
    mode: tram
    colour: "#ff601e"
    headwayMinutes: 8
    termini: [Kadriorg, Kopli]
    stops: [
      Kadriorg, J. Poska, Tallinna Ülikool, Hobujaama, Mere puiestee, Kanuti, Suur Rannavärav,
      Põhja puiestee, Balti jaam, Telliskivi, Salme, Volta,
    ]
  - name: "2"
    mode: tram
    colour: "#ff601e"
    headwayMinutes: 8
    termini: [Suur-Paala, Kopli]
    stops: [
      Paberi, A. Laikmaa, Laeva, Vanasadam, Linnahall, Suur Rannavärav, Põhja puiestee, Balti jaam,
      Telliskivi, Salme, Volta,
    ]
  - name: "3"
    mode: tram
    colour: "#ff601e"
    headwayMinutes: 8
    termini: [Tondi, Kadriorg]
    stops: [Kosmos, Vabaduse väljak, Viru, Hobujaama, Tallinna Ülikool, L. Koidula, Kadriorg]
  - name: "4"
    mode: tram
    colour: "#ff601e"
    headwayMinutes: 7
    termini: [Suur-Paala, Tondi]
    stops: [Paberi, Hobujaama, Viru, Vabaduse väljak, Kosmos]
  - name: "2"
    mode: bus
    colour: "#00b67a"
    headwayMinutes: 15
    termini: [Mõigu, Reisisadam]
    rideMinutes: 15
    isApproximate: true
    stops: [Lennujaam, Keskturg, A. Laikmaa]
  - name: "34A"
    mode: bus
    colour: "#00b67a"
    headwayMinutes: 15
    termini: [Viru keskus, Muuga aedlinn]
    rideMinutes: 28
    isApproximate: true
    stops: [Hobujaama, Lauluväljak, Pirita, Teletorn]
  - name: "21"
    mode: bus
    colour: "#00b67a"
    headwayMinutes: 20
    termini: [Balti jaam, Landi]
    rideMinutes: 22
    isApproximate: true
    stops: [Balti jaam, Zoo, Rocca al Mare]
stations:
  A. Laikmaa: [59.4364, 24.7574]
  Balti jaam: [59.4411, 24.7382]
  Hobujaama: [59.4372, 24.7583]
  J. Poska: [59.4401, 24.7856]
  Kadriorg: [59.4387, 24.7842]
  Kanuti: [59.4409, 24.7533]
  Keskturg: [59.4319, 24.7678]
  Kosmos: [59.4289, 24.7431]
  Laeva: [59.4403, 24.7584]
  Lauluväljak: [59.4465, 24.8030]
  Lennujaam: [59.4165, 24.7990]
  Linnahall: [59.4450, 24.7550]
  L. Koidula: [59.4388, 24.7773]
  Mere puiestee: [59.4377, 24.7535]
  Paberi: [59.4335, 24.7623]
  Pirita: [59.4670, 24.8345]
  Põhja puiestee: [59.4436, 24.7439]
  Rocca al Mare: [59.4315, 24.6385]
  Salme: [59.4420, 24.7289]
  Suur Rannavärav: [59.4434, 24.7500]
  Tallinna Ülikool: [59.4385, 24.7715]
  Teletorn: [59.4720, 24.8870]
  Telliskivi: [59.4416, 24.7325]
  Vabaduse väljak: [59.4330, 24.7459]
  Vanasadam: [59.4442, 24.7594]
  Viru: [59.4359, 24.7511]
  Volta: [59.4441, 24.7223]
  Zoo: [59.4265, 24.6585]

cityId: malaga
ticket: {price: 1.40, currency: EUR, year: 2025}
mainStation: {name: Málaga María Zambrano, lat: 36.7127, lng: -4.4324}
airports:
  Costa del Sol: Aeropuerto
lines:
  - name: L1
    mode: metro
    colour: "#e60000"
    headwayMinutes: 6
    termini: [Andalucía Tech, Atarazanas]
    stops: [Carranque, Barbarela, La Unión, El Perchel, Guadalmedina, Atarazanas]
  - name: L2
    mode: metro
    colour: "#173ba0"
    headwayMinutes: 6
    termini: [Palacio de los Deportes, Guadalmedina]
    stops: [Princesa - Huelin, La Isla, El Perchel, Guadalmedina]
  - name: C1
    mode: train
    colour: "#0098d8"
    headwayMinutes: 20
    termini: [Málaga Centro, Fuengirola]
    rideMinutes: 12
    hasSeparateFare: true
    isApproximate: true
    stops: [Málaga Centro Alameda, El Perchel, Victoria Kent, Aeropuerto]
  - name: "11"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 10
    termini: [Universidad, El Palo]
    rideMinutes: 24
    isApproximate: true
    stops: [Alameda Principal, Paseo del Parque, Plaza de Toros, Pedregalejo, El Palo]
  - name: "35"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 45
    rideMinutes: 20
    isApproximate: true
    stops: [Alameda Principal, Paseo del Parque, Castillo de Gibralfaro]
stations:
  Aeropuerto: [36.6756, -4.4870]
  Alameda Principal: [36.7175, -4.4230]
  Atarazanas: [36.7176, -4.4235]
  Barbarela: [36.7116, -4.4461]
  Carranque: [36.7186, -4.4491]
  Castillo de Gibralfaro: [36.7238, -4.4095]
  El Palo: [36.7205, -4.3600]
  El Perchel: [36.7127, -4.4324]
  Guadalmedina: [36.7160, -4.4297]
  La Isla: [36.7079, -4.4355]
  La Unión: [36.7107, -4.4401]
  Málaga Centro Alameda: [36.7157, -4.4287]
  Paseo del Parque: [36.7195, -4.4160]
  Pedregalejo: [36.7230, -4.3750]
  Plaza de Toros: [36.7208, -4.4105]
  Princesa - Huelin: [36.7041, -4.4403]
  Victoria Kent: [36.7011, -4.4544]

cityId: seville
ticket: {price: 1.40, currency: EUR, year: 2025}
mainStation: {name: Sevilla Santa Justa, lat: 37.3919, lng: -5.9753}
airports:
  San Pablo: Aeropuerto
lines:
  - name: L1
    mode: metro
    colour: "#3cb44b"
    headwayMinutes: 6
    termini: [Ciudad Expo, Olivar de Quintos]
    stops: [
      Blas Infante, Parque de los Príncipes, Plaza de Cuba, Puerta de Jerez, Prado San Sebastián,
      San Bernardo, Nervión, Gran Plaza,
    ]
  - name: T1
    mode: tram
    colour: "#c8102e"
    headwayMinutes: 8
    termini: [Plaza Nueva, Luis de Morales]
    rideMinutes: 11
    isApproximate: true
    stops: [Plaza Nueva, Archivo de Indias, Puerta de Jerez, Prado San Sebastián, San Bernardo]
  - name: EA
    mode: bus
    colour: "#c8102e"
    headwayMinutes: 20
    rideMinutes: 38
    hasSeparateFare: true
    isApproximate: true
    stops: [
      Aeropuerto, Sevilla Santa Justa, San Bernardo, Prado San Sebastián,
      Paseo Colón (Torre del Oro), Plaza de Armas,
    ]
  - name: C3 / C4
    mode: bus
    colour: "#c8102e"
    headwayMinutes: 8
    rideMinutes: 24
    isApproximate: true
    stops: [
      Prado San Sebastián, Puerta de Carmona, Puerta Osario, Macarena, Barqueta, Plaza de Armas,
    ]
  - name: M-170A
    mode: bus
    colour: "#007a33"
    headwayMinutes: 30
    termini: [Plaza de Armas, Santiponce]
    rideMinutes: 28
    hasSeparateFare: true
    isApproximate: true
    stops: [Plaza de Armas, Camas, Itálica]
stations:
  Aeropuerto: [37.4235, -5.9000]
  Archivo de Indias: [37.3848, -5.9938]
  Barqueta: [37.4035, -5.9965]
  Blas Infante: [37.3732, -6.0105]
  Camas: [37.4017, -6.0372]
  Gran Plaza: [37.3817, -5.9667]
  Itálica: [37.4440, -6.0430]
  Macarena: [37.4030, -5.9890]
  Nervión: [37.3830, -5.9740]
  Parque de los Príncipes: [37.3765, -6.0048]
  Paseo Colón (Torre del Oro): [37.3830, -5.9962]
  Plaza de Armas: [37.3918, -6.0035]
  Plaza de Cuba: [37.3793, -5.9994]
  Plaza Nueva: [37.3885, -5.9955]
  Prado San Sebastián: [37.3808, -5.9872]
  Puerta de Carmona: [37.3892, -5.9848]
  Puerta de Jerez: [37.3818, -5.9944]
  Puerta Osario: [37.3935, -5.9845]
  San Bernardo: [37.3782, -5.9791]
  Sevilla Santa Justa: [37.3919, -5.9753]

cityId: granada
ticket: {price: 1.60, currency: EUR, year: 2025}
mainStation: {name: Granada station, lat: 37.1840, lng: -3.6090}
airports:
  Federico García Lorca: Aeropuerto
lines:
  - name: L1
    mode: metro
    colour: "#c00b31"
    headwayMinutes: 9
    termini: [Albolote, Armilla]
    stops: [Caleta, Estación Ferrocarril, Universidad, Méndez Núñez, Recogidas, Alcázar Genil]
  - name: C30
    mode: bus
    colour: "#c8102e"
    headwayMinutes: 10
    rideMinutes: 12
    isApproximate: true
    stops: [Plaza Isabel la Católica, Realejo, Alhambra - Generalife]
  - name: C31
    mode: bus
    colour: "#c8102e"
    headwayMinutes: 10
    termini: [Plaza Nueva, Albaicín]
    rideMinutes: 12
    isOneWay: true
    isApproximate: true
    stops: [Plaza Nueva, Paseo de los Tristes, Plaza de San Nicolás]
  - name: C34
    mode: bus
    colour: "#c8102e"
    headwayMinutes: 20
    rideMinutes: 12
    isApproximate: true
    stops: [Plaza Nueva, Paseo de los Tristes, Sacromonte]
  - name: "8"
    mode: bus
    colour: "#c8102e"
    headwayMinutes: 12
    termini: [Palacio de Deportes, Cartuja]
    rideMinutes: 12
    isApproximate: true
    stops: [Gran Vía - Catedral, Triunfo, Cartuja]
  - name: "4"
    mode: bus
    colour: "#c8102e"
    headwayMinutes: 6
    termini: [Zaidín, Chana]
    rideMinutes: 8
    isApproximate: true
    stops: [Gran Vía - Catedral, Triunfo, Constitución - Estación]
  - name: "245"
    mode: bus
    colour: "#0072bc"
    headwayMinutes: 60
    termini: [Aeropuerto, Palacio de Congresos]
    rideMinutes: 40
    hasSeparateFare: true
    isApproximate: true
    stops: [Aeropuerto, Constitución - Estación, Gran Vía - Catedral]
stations:
  Aeropuerto: [37.1850, -3.7770]
  Alcázar Genil: [37.1645, -3.6024]
  Alhambra - Generalife: [37.1742, -3.5845]
  Caleta: [37.1864, -3.6090]
  Cartuja: [37.1915, -3.6005]
  Constitución - Estación: [37.1855, -3.6075]
  Estación Ferrocarril: [37.1832, -3.6083]
  Gran Vía - Catedral: [37.1770, -3.5982]
  Méndez Núñez: [37.1766, -3.6098]
  Paseo de los Tristes: [37.1790, -3.5895]
  Plaza de San Nicolás: [37.1816, -3.5928]
  Plaza Isabel la Católica: [37.1755, -3.5972]
  Plaza Nueva: [37.1770, -3.5955]
  Realejo: [37.1728, -3.5935]
  Recogidas: [37.1701, -3.6059]
  Sacromonte: [37.1815, -3.5845]
  Triunfo: [37.1835, -3.6020]
  Universidad: [37.1809, -3.6086]

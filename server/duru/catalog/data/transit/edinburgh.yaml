cityId: edinburgh
ticket: {price: 2.20, currency: GBP, year: 2025}
mainStation: {name: Edinburgh Waverley, lat: 55.9524, lng: -3.1882}
airports:
  Edinburgh: Edinburgh Airport
separateFareStations: [Edinburgh Airport]
lines:
  - name: Tram
    mode: tram
    colour: "#8d122b"
    headwayMinutes: 7
    termini: [Newhaven, Edinburgh Airport]
    rideMinutes: 52
    stops: [
      Ocean Terminal, Port of Leith, The Shore, Foot of the Walk, Balfour Street, McDonald Road,
      Picardy Place, St Andrew Square, Princes Street, West End, Haymarket, Murrayfield Stadium,
      Balgreen, Saughton, Bankhead, Edinburgh Park Station, Edinburgh Park Central, Gyle Centre,
      Gogarburn, Ingliston Park & Ride, Edinburgh Airport,
    ]
  - name: "35"
    mode: bus
    colour: "#8d122b"
    headwayMinutes: 15
    termini: [Heriot-Watt, Ocean Terminal]
    rideMinutes: 32
    isApproximate: true
    stops: [Chambers Street, Canongate, Scottish Parliament, Foot of the Walk, Ocean Terminal]
  - name: "23 / 27"
    mode: bus
    colour: "#8d122b"
    headwayMinutes: 8
    termini: [Greenbank / Hunter's Tryst, Trinity / Silverknowes]
    rideMinutes: 15
    isApproximate: true
    stops: [George IV Bridge, Hanover Street, Canonmills, Royal Botanic Garden]
stations:
  Balfour Street: [55.9654, -3.1762]
  Balgreen: [55.9381, -3.2522]
  Bankhead: [55.9288, -3.2938]
  Canongate: [55.9513, -3.1800]
  Canonmills: [55.9622, -3.1995]
  Chambers Street: [55.9478, -3.1885]
  Edinburgh Airport: [55.9475, -3.3603]
  Edinburgh Park Central: [55.9313, -3.3145]
  Edinburgh Park Station: [55.9273, -3.3070]
  Foot of the Walk: [55.9709, -3.1710]
  George IV Bridge: [55.9480, -3.1920]
  Gogarburn: [55.9380, -3.3323]
  Gyle Centre: [55.9381, -3.3184]
  Hanover Street: [55.9535, -3.1972]
  Haymarket: [55.9458, -3.2196]
  Ingliston Park & Ride: [55.9401, -3.3540]
  McDonald Road: [55.9607, -3.1815]
  Murrayfield Stadium: [55.9420, -3.2373]
  Ocean Terminal: [55.9802, -3.1777]
  Picardy Place: [55.9568, -3.1868]
  Port of Leith: [55.9781, -3.1663]
  Princes Street: [55.9518, -3.1978]
  Royal Botanic Garden: [55.9660, -3.2040]
  Saughton: [55.9323, -3.2756]
  Scottish Parliament: [55.9528, -3.1745]
  St Andrew Square: [55.9545, -3.1923]
  The Shore: [55.9750, -3.1669]
  West End: [55.9486, -3.2116]

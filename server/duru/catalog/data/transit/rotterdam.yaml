cityId: rotterdam
ticket: {price: 4.50, currency: EUR, year: 2025}
mainStation: {name: Rotterdam Centraal, lat: 51.9239, lng: 4.4703}
airports:
  Rotterdam The Hague: Rotterdam Airport
lines:
  - name: A / B / C
    mode: metro
    colour: "#ffd301"
    headwayMinutes: 4
    termini: [Binnenhof / Nesselande / De Terp, Schiedam / Hoek van Holland / De Akkers]
    stops: [Oostplein, Blaak, Beurs, Eendrachtsplein, Dijkzigt, Coolhaven, Delfshaven]
  - name: D
    mode: metro
    colour: "#1bc5e9"
    headwayMinutes: 4
    termini: [De Akkers, Rotterdam Centraal]
    stops: [Maashaven, Rijnhaven, Wilhelminaplein, Leuvehaven, Beurs, Stadhuis, Rotterdam Centraal]
  - name: "33"
    mode: bus
    colour: "#00a651"
    headwayMinutes: 15
    termini: [Rotterdam Centraal, Meijersplein]
    rideMinutes: 22
    isApproximate: true
    stops: [Rotterdam Centraal, Rotterdam Airport]
  - name: Waterbus
    mode: ferry
    colour: "#0077c8"
    headwayMinutes: 60
    rideMinutes: 35
    hasSeparateFare: true
    isApproximate: true
    stops: [Erasmusbrug, Kinderdijk Molenkade]
  - name: E
    mode: metro
    colour: "#1a389a"
    headwayMinutes: 8
    termini: [Den Haag Centraal, Slinge]
    stops: [Blijdorp, Rotterdam Centraal]
stations:
  Beurs: [51.9184, 4.4805]
  Blaak: [51.9199, 4.4891]
  Blijdorp: [51.9306, 4.4582]
  Coolhaven: [51.9095, 4.4583]
  Delfshaven: [51.9099, 4.4459]
  Dijkzigt: [51.9123, 4.4662]
  Eendrachtsplein: [51.9166, 4.4733]
  Erasmusbrug: [51.9110, 4.4835]
  Kinderdijk Molenkade: [51.8905, 4.6360]
  Leuvehaven: [51.9136, 4.4820]
  Maashaven: [51.8972, 4.4948]
  Oostplein: [51.9232, 4.4974]
  Rijnhaven: [51.9036, 4.4968]
  Rotterdam Airport: [51.9490, 4.4335]
  Rotterdam Centraal: [51.9239, 4.4703]
  Stadhuis: [51.9234, 4.4784]
  Wilhelminaplein: [51.9078, 4.4925]

cityId: manchester
ticket: {price: 2.80, currency: GBP, year: 2025}
mainStation: {name: Manchester Piccadilly, lat: 53.4770, lng: -2.2304}
airports:
  Manchester: Manchester Airport
lines:
  - name: Green
    mode: tram
    colour: "#008800"
    headwayMinutes: 6
    termini: [Bury, Altrincham]
    stops: [
      Heaton Park, Bowker Vale, Crumpsall, Abraham Moss, Queens Road, Victoria, Shudehill,
      Market Street, St. Peter's Square, Deansgate-Castlefield, Cornbrook, Trafford Bar,
      Old Trafford,
    ]
  - name: Blue
    mode: tram
    colour: "#00ccff"
    headwayMinutes: 12
    termini: [Eccles, Ashton-under-Lyne]
    stops: [
      MediaCityUK, Harbour City, Anchorage, Salford Quays, Exchange Quay, Pomona, Cornbrook,
      Deansgate-Castlefield, St. Peter's Square, Piccadilly Gardens, Piccadilly, New Islington,
      Holt Town, Etihad Campus,
    ]
  - name: Yellow
    mode: tram
    colour: "#ffbb00"
    headwayMinutes: 12
    termini: [Bury, Piccadilly]
    stops: [Victoria, Shudehill, Market Street, Piccadilly Gardens, Piccadilly]
  - name: Red
    mode: tram
    colour: "#ee0011"
    headwayMinutes: 12
    stops: [
      Cornbrook, Pomona, Wharfside, Imperial War Museum, Village, Parkway, Trafford Palazzo,
      The Trafford Centre,
    ]
  - name: Northern
    mode: train
    colour: "#262262"
    headwayMinutes: 10
    rideMinutes: 18
    hasSeparateFare: true
    isApproximate: true
    stops: [Piccadilly, Manchester Airport]
  - name: "42 / 43"
    mode: bus
    colour: "#ffd100"
    headwayMinutes: 5
    termini: [Piccadilly Gardens, Stockport / Airport]
    rideMinutes: 15
    isApproximate: true
    stops: [Piccadilly Gardens, Oxford Road Station, University, Whitworth Park]
stations:
  Abraham Moss: [53.5107, -2.2357]
  Anchorage: [53.4743, -2.2860]
  Bowker Vale: [53.5249, -2.2498]
  Cornbrook: [53.4701, -2.2674]
  Crumpsall: [53.5172, -2.2410]
  Deansgate-Castlefield: [53.4748, -2.2504]
  Etihad Campus: [53.4854, -2.2014]
  Exchange Quay: [53.4677, -2.2824]
  Harbour City: [53.4742, -2.2906]
  Heaton Park: [53.5305, -2.2673]
  Holt Town: [53.4833, -2.2120]
  Imperial War Museum: [53.4686, -2.2968]
  Manchester Airport: [53.3653, -2.2724]
  Market Street: [53.4819, -2.2388]
  MediaCityUK: [53.4722, -2.2972]
  New Islington: [53.4811, -2.2198]
  Old Trafford: [53.4560, -2.2851]
  Oxford Road Station: [53.4738, -2.2405]
  Parkway: [53.4682, -2.3240]
  Piccadilly: [53.4770, -2.2304]
  Piccadilly Gardens: [53.4803, -2.2370]
  Pomona: [53.4652, -2.2780]
  Queens Road: [53.5017, -2.2267]
  Salford Quays: [53.4703, -2.2840]
  Shudehill: [53.4853, -2.2391]
  St. Peter's Square: [53.4782, -2.2431]
  The Trafford Centre: [53.4680, -2.3479]
  Trafford Bar: [53.4616, -2.2775]
  Trafford Palazzo: [53.4658, -2.3421]
  University: [53.4660, -2.2330]
  Victoria: [53.4879, -2.2415]
  Village: [53.4674, -2.3091]
  Wharfside: [53.4663, -2.2879]
  Whitworth Park: [53.4600, -2.2275]

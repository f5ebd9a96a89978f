cityId: london
ticket: {price: 2.90, currency: GBP, year: 2025}
mainStation: {name: St Pancras International, lat: 51.5306, lng: -0.1235}
otherStations:
  - name: Euston
    lat: 51.5285
    lng: -0.1331
    dayTrainCityIds: [birmingham, manchester, liverpool, chester, windermere, keswick, glasgow]
    nightTrainCityIds: [edinburgh, glasgow, inverness, fort-william]
  - name: King's Cross
    lat: 51.532
    lng: -0.1233
    dayTrainCityIds: [cambridge, lincoln, leeds, york, durham, newcastle, edinburgh]
  - name: Paddington
    lat: 51.5168
    lng: -0.1767
    dayTrainCityIds: [
      windsor, oxford, bourton-on-the-water, bath, bristol, cardiff, plymouth, st-ives,
    ]
  - name: Victoria
    lat: 51.4952
    lng: -0.1441
    dayTrainCityIds: [brighton, eastbourne]
  - name: Waterloo
    lat: 51.5033
    lng: -0.1137
    dayTrainCityIds: [salisbury, winchester, bournemouth, portsmouth]
  - name: Marylebone
    lat: 51.5222
    lng: -0.1636
    dayTrainCityIds: [stratford-upon-avon]
airports:
  Heathrow: Heathrow Terminals 2 & 3
  Gatwick: Gatwick Airport
separateFareStations: [Heathrow Terminals 2 & 3, Heathrow Terminal 5]
lines:
  - name: Bakerloo
    mode: metro
    colour: "#ae6017"
    headwayMinutes: 4
    termini: [Harrow & Wealdstone, Elephant & Castle]
    stops: [
      Warwick Avenue, Paddington, Edgware Road, Marylebone, Baker Street, Regent's Park,
      Oxford Circus, Piccadilly Circus, Charing Cross, Embankment, Waterloo,
    ]
  - name: Central
    mode: metro
    colour: "#e42313"
    headwayMinutes: 3
    termini: [West Ruislip / Ealing Broadway, Epping / Hainault]
    stops: [
      Notting Hill Gate, Queensway, Lancaster Gate, Marble Arch, Bond Street, Oxford Circus,
      Tottenham Court Road, Holborn, Chancery Lane, St. Paul's, Bank / Monument, Liverpool Street,
      Bethnal Green, Mile End, Stratford,
    ]
  - name: Circle
    mode: metro
    colour: "#ffd300"
    headwayMinutes: 10
    termini: [Hammersmith, Edgware Road]
    stops: [
      Edgware Road, Baker Street, Great Portland Street, Euston Square, King's Cross St Pancras,
      Farringdon, Barbican, Moorgate, Liverpool Street, Aldgate, Tower Hill, Bank / Monument,
      Cannon Street, Mansion House, Blackfriars, Temple, Embankment, Westminster, St. James's Park,
      Victoria, Sloane Square, South Kensington, Gloucester Road, High Street Kensington,
      Notting Hill Gate, Bayswater, Paddington,
    ]
  - name: District
    mode: metro
    colour: "#00a166"
    headwayMinutes: 4
    termini: [Upminster, Richmond]
    stops: [
      Whitechapel, Aldgate East, Tower Hill, Bank / Monument, Cannon Street, Mansion House,
      Blackfriars, Temple, Embankment, Westminster, St. James's Park, Victoria, Sloane Square,
      South Kensington, Gloucester Road, Earl's Court, West Kensington, Barons Court, Hammersmith,
      Ravenscourt Park, Stamford Brook, Turnham Green, Gunnersbury, Kew Gardens, Richmond,
    ]
  - name: District
    mode: metro
    colour: "#00a166"
    headwayMinutes: 10
    termini: [Edgware Road, Wimbledon]
    stops: [
      Edgware Road, Paddington, Bayswater, Notting Hill Gate, High Street Kensington, Earl's Court,
      West Brompton, Fulham Broadway,
    ]
  - name: Hammersmith & City
    mode: metro
    colour: "#f4a9be"
    headwayMinutes: 5
    termini: [Hammersmith, Barking]
    stops: [
      Ladbroke Grove, Westbourne Park, Royal Oak, Paddington, Edgware Road, Baker Street,
      Great Portland Street, Euston Square, King's Cross St Pancras, Farringdon, Barbican,
      Moorgate, Liverpool Street, Aldgate East, Whitechapel,
    ]
  - name: Jubilee
    mode: metro
    colour: "#949699"
    headwayMinutes: 3
    termini: [Stratford, Stanmore]
    stops: [
      North Greenwich, Canary Wharf, Canada Water, Bermondsey, London Bridge, Southwark, Waterloo,
      Westminster, Green Park, Bond Street, Baker Street, St. John's Wood, Swiss Cottage,
      Finchley Road, West Hampstead, Kilburn, Willesden Green, Dollis Hill, Neasden, Wembley Park,
    ]
  - name: Northern
    mode: metro
    colour: "#000000"
    headwayMinutes: 3
    termini: [Morden, Edgware]
    stops: [
      Kennington, Elephant & Castle, Borough, London Bridge, Bank / Monument, Moorgate, Old Street,
      Angel, King's Cross St Pancras, Euston, Camden Town, Chalk Farm, Belsize Park, Hampstead,
    ]
  - name: Northern
    mode: metro
    colour: "#000000"
    headwayMinutes: 4
    termini: [Battersea Power Station, High Barnet]
    stops: [
      Battersea Power Station, Nine Elms, Kennington, Waterloo, Embankment, Charing Cross,
      Leicester Square, Tottenham Court Road, Goodge Street, Warren Street, Euston,
      Mornington Crescent, Camden Town,
    ]
  - name: Piccadilly
    mode: metro
    colour: "#094fa3"
    headwayMinutes: 4
    termini: [Heathrow Terminal 5, Cockfosters]
    rideMinutes: 62
    stops: [
      Heathrow Terminal 5, Heathrow Terminals 2 & 3, Hatton Cross, Hounslow West, Hounslow Central,
      Hounslow East, Osterley, Boston Manor, Northfields, South Ealing, Acton Town, Turnham Green,
      Hammersmith, Barons Court, Earl's Court, Gloucester Road, South Kensington, Knightsbridge,
      Hyde Park Corner, Green Park, Piccadilly Circus, Leicester Square, Covent Garden, Holborn,
      Russell Square, King's Cross St Pancras, Caledonian Road, Holloway Road, Arsenal,
    ]
  - name: Victoria
    mode: metro
    colour: "#0a9cda"
    headwayMinutes: 2
    termini: [Brixton, Walthamstow Central]
    stops: [
      Brixton, Stockwell, Vauxhall, Pimlico, Victoria, Green Park, Oxford Circus, Warren Street,
      Euston, King's Cross St Pancras, Highbury & Islington, Finsbury Park, Seven Sisters,
    ]
  - name: Elizabeth
    mode: train
    colour: "#6950a1"
    headwayMinutes: 10
    termini: [Heathrow, Abbey Wood / Shenfield]
    rideMinutes: 47
    isApproximate: true
    stops: [
      Heathrow Terminals 2 & 3, Hayes & Harlington, Southall, Ealing Broadway, Paddington,
      Bond Street, Tottenham Court Road, Farringdon, Liverpool Street, Whitechapel, Canary Wharf,
    ]
  - name: Elizabeth
    mode: train
    colour: "#6950a1"
    headwayMinutes: 3
    termini: [Paddington / Heathrow / Reading, Abbey Wood / Shenfield]
    rideMinutes: 13
    stops: [
      Paddington, Bond Street, Tottenham Court Road, Farringdon, Liverpool Street, Whitechapel,
    ]
  - name: DLR
    mode: metro
    colour: "#00afad"
    headwayMinutes: 5
    termini: [Bank, Lewisham]
    rideMinutes: 23
    isApproximate: true
    stops: [
      Bank / Monument, Shadwell, Limehouse, Westferry, Canary Wharf, Heron Quays, South Quay,
      Crossharbour, Mudchute, Island Gardens, Cutty Sark, Greenwich,
    ]
  - name: Thameslink
    mode: train
    colour: "#e9438d"
    headwayMinutes: 15
    termini: [Bedford / Cambridge, Brighton]
    rideMinutes: 46
    hasSeparateFare: true
    isApproximate: true
    stops: [
      King's Cross St Pancras, Farringdon, City Thameslink, Blackfriars, London Bridge,
      East Croydon, Gatwick Airport,
    ]
  - name: South Western Railway
    mode: train
    colour: "#24398c"
    headwayMinutes: 30
    rideMinutes: 36
    isApproximate: true
    stops: [Waterloo, Vauxhall, Clapham Junction, Wimbledon, Surbiton, Hampton Court]
  - name: Weaver
    mode: train
    colour: "#9b0058"
    headwayMinutes: 15
    termini: [Liverpool Street, Enfield Town / Cheshunt]
    rideMinutes: 22
    isApproximate: true
    stops: [Liverpool Street, Hackney Downs, Seven Sisters, White Hart Lane]
stations:
  Acton Town: [51.5027, -0.2799]
  Aldgate: [51.5142, -0.0757]
  Aldgate East: [51.5156, -0.0708]
  Angel: [51.5318, -0.1051]
  Arsenal: [51.5584, -0.1075]
  Baker Street: [51.5230, -0.1572]
  Bank / Monument: [51.5121, -0.0884]
  Barbican: [51.5202, -0.0987]
  Barons Court: [51.4903, -0.2145]
  Battersea Power Station: [51.4796, -0.1431]
  Bayswater: [51.5123, -0.1883]
  Belsize Park: [51.5503, -0.1646]
  Bermondsey: [51.4977, -0.0643]
  Bethnal Green: [51.5272, -0.0546]
  Blackfriars: [51.5116, -0.1038]
  Bond Street: [51.5147, -0.1495]
  Borough: [51.5011, -0.0934]
  Boston Manor: [51.4956, -0.3250]
  Brixton: [51.4626, -0.1147]
  Caledonian Road: [51.5485, -0.1183]
  Camden Town: [51.5395, -0.1427]
  Canada Water: [51.4979, -0.0495]
  Canary Wharf: [51.5045, -0.0197]
  Cannon Street: [51.5115, -0.0903]
  Chalk Farm: [51.5442, -0.1535]
  Chancery Lane: [51.5182, -0.1126]
  Charing Cross: [51.5081, -0.1268]
  City Thameslink: [51.5143, -0.1034]
  Clapham Junction: [51.4641, -0.1703]
  Covent Garden: [51.5131, -0.1243]
  Crossharbour: [51.4957, -0.0146]
  Cutty Sark: [51.4816, -0.0105]
  Dollis Hill: [51.5520, -0.2390]
  Ealing Broadway: [51.5151, -0.3010]
  Earl's Court: [51.4916, -0.1940]
  East Croydon: [51.3757, -0.0933]
  Edgware Road: [51.5203, -0.1681]
  Elephant & Castle: [51.4953, -0.1008]
  Embankment: [51.5071, -0.1224]
  Euston: [51.5285, -0.1331]
  Euston Square: [51.5258, -0.1353]
  Farringdon: [51.5205, -0.1050]
  Finchley Road: [51.5472, -0.1808]
  Finsbury Park: [51.5646, -0.1067]
  Fulham Broadway: [51.4809, -0.1944]
  Gatwick Airport: [51.1564, -0.1610]
  Gloucester Road: [51.4946, -0.1838]
  Goodge Street: [51.5206, -0.1343]
  Great Portland Street: [51.5238, -0.1438]
  Green Park: [51.5066, -0.1416]
  Greenwich: [51.4780, -0.0141]
  Gunnersbury: [51.4913, -0.2756]
  Hackney Downs: [51.5487, -0.0601]
  Hammersmith: [51.4929, -0.2240]
  Hampstead: [51.5566, -0.1784]
  Hampton Court: [51.4019, -0.3424]
  Hatton Cross: [51.4665, -0.4240]
  Hayes & Harlington: [51.5030, -0.4208]
  Heathrow Terminal 5: [51.4725, -0.4877]
  Heathrow Terminals 2 & 3: [51.4714, -0.4526]
  Heron Quays: [51.5031, -0.0215]
  Highbury & Islington: [51.5469, -0.1036]
  High Street Kensington: [51.5002, -0.1920]
  Holborn: [51.5174, -0.1199]
  Holloway Road: [51.5528, -0.1131]
  Hounslow Central: [51.4713, -0.3660]
  Hounslow East: [51.4733, -0.3562]
  Hounslow West: [51.4736, -0.3857]
  Hyde Park Corner: [51.5027, -0.1543]
  Island Gardens: [51.4878, -0.0102]
  Kennington: [51.4882, -0.1060]
  Kew Gardens: [51.4771, -0.2850]
  Kilburn: [51.5470, -0.2049]
  King's Cross St Pancras: [51.5306, -0.1235]
  Knightsbridge: [51.5014, -0.1613]
  Ladbroke Grove: [51.5173, -0.2111]
  Lancaster Gate: [51.5118, -0.1752]
  Leicester Square: [51.5117, -0.1281]
  Limehouse: [51.5124, -0.0401]
  Liverpool Street: [51.5178, -0.0824]
  London Bridge: [51.5055, -0.0883]
  Mansion House: [51.5119, -0.0952]
  Marble Arch: [51.5134, -0.1583]
  Marylebone: [51.5222, -0.1636]
  Mile End: [51.5253, -0.0334]
  Moorgate: [51.5185, -0.0890]
  Mornington Crescent: [51.5343, -0.1383]
  Mudchute: [51.4918, -0.0148]
  Neasden: [51.5544, -0.2509]
  Nine Elms: [51.4802, -0.1296]
  Northfields: [51.4996, -0.3131]
  North Greenwich: [51.5007, 0.0047]
  Notting Hill Gate: [51.5089, -0.1963]
  Old Street: [51.5254, -0.0876]
  Osterley: [51.4813, -0.3521]
  Oxford Circus: [51.5156, -0.1417]
  Paddington: [51.5168, -0.1767]
  Piccadilly Circus: [51.5099, -0.1344]
  Pimlico: [51.4892, -0.1353]
  Queensway: [51.5103, -0.1872]
  Ravenscourt Park: [51.4941, -0.2357]
  Regent's Park: [51.5236, -0.1466]
  Richmond: [51.4633, -0.3009]
  Royal Oak: [51.5190, -0.1875]
  Russell Square: [51.5231, -0.1243]
  Seven Sisters: [51.5828, -0.0740]
  Shadwell: [51.5109, -0.0574]
  Sloane Square: [51.4922, -0.1557]
  Southall: [51.5059, -0.3785]
  South Ealing: [51.5008, -0.3078]
  South Kensington: [51.4941, -0.1733]
  South Quay: [51.5000, -0.0162]
  Southwark: [51.5041, -0.1056]
  Stamford Brook: [51.4950, -0.2462]
  St. James's Park: [51.4993, -0.1346]
  St. John's Wood: [51.5354, -0.1742]
  Stockwell: [51.4718, -0.1230]
  St. Paul's: [51.5153, -0.0986]
  Stratford: [51.5410, -0.0036]
  Surbiton: [51.3924, -0.3039]
  Swiss Cottage: [51.5436, -0.1750]
  Temple: [51.5110, -0.1143]
  Tottenham Court Road: [51.5160, -0.1309]
  Tower Hill: [51.5098, -0.0766]
  Turnham Green: [51.4951, -0.2545]
  Vauxhall: [51.4860, -0.1249]
  Victoria: [51.4965, -0.1435]
  Warren Street: [51.5246, -0.1384]
  Warwick Avenue: [51.5230, -0.1833]
  Waterloo: [51.5033, -0.1137]
  Wembley Park: [51.5637, -0.2801]
  Westbourne Park: [51.5209, -0.2015]
  West Brompton: [51.4869, -0.1951]
  Westferry: [51.5094, -0.0268]
  West Hampstead: [51.5468, -0.1904]
  West Kensington: [51.4907, -0.2059]
  Westminster: [51.5012, -0.1252]
  Whitechapel: [51.5196, -0.0607]
  White Hart Lane: [51.6046, -0.0708]
  Willesden Green: [51.5493, -0.2222]
  Wimbledon: [51.4218, -0.2059]

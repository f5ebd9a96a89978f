# The model of a night in a double room, in euros. Every figure is an estimate.
validFrom: 2027-01-01
tierFactors: {budget: 0.62, midRange: 1, upscale: 1.9}
# By the number of guests in the room. The last entry is the largest room.
occupancyFactors: {1: 0.85, 2: 1, 3: 1.3, 4: 1.55}
# A dormitory bed over the budget double room.
dormBedFactor: 0.4
factors:
  months: [0.82, 0.82, 0.9, 0.98, 1.08, 1.18, 1.25, 1.25, 1.15, 1, 0.85, 0.92]
  weekdays: [0.97, 0.98, 0.98, 1, 1.08, 1.12, 0.9]
  leadDays: {45: 1, 14: 1.05, 0: 1.12}
# Month factors that replace the general ones, by the city's scene in the catalog.
sceneMonths:
  alpine-village: [1.15, 1.25, 1.1, 0.85, 0.85, 1.05, 1.25, 1.25, 1.05, 0.85, 0.75, 1.15]
  beach: &coast [0.65, 0.65, 0.72, 0.88, 1.05, 1.3, 1.5, 1.55, 1.25, 0.92, 0.7, 0.7]
  cliffs: *coast
  white-village: *coast
  arctic: [1.3, 1.3, 1.15, 0.85, 0.75, 0.9, 0.95, 0.9, 0.85, 0.9, 1.1, 1.55]
range: {low: 0.75, high: 1.35}
# A mid-range hotel. A city without its own figure takes its country's.
countryRates: {AD: 100, AL: 55, AT: 125, BA: 55, BE: 115, BG: 60, CH: 185, CY: 90, CZ: 80, DE: 110,
  DK: 145, EE: 80, ES: 95, FI: 120, FR: 110, GB: 130, GR: 90, HR: 100, HU: 75, IE: 150, IS: 190,
  IT: 115, LI: 170, LT: 70, LU: 145, LV: 65, MC: 280, ME: 75, MK: 50, MT: 105, NL: 130, NO: 150,
  PL: 70, PT: 95, RO: 65, RS: 65, SE: 125, SI: 100, SK: 75, SM: 100, TR: 70}
cityRates: {amsterdam: 205, edinburgh: 185, venice: 190, london: 200, copenhagen: 180, munich: 150,
  zurich: 220, dublin: 175, geneva: 200, florence: 160, rome: 160, paris: 185, palma: 150,
  bologna: 135, milan: 155, oslo: 155, madrid: 140, seville: 120, santorini: 170, stockholm: 145,
  barcelona: 155, lisbon: 130, brussels: 130, berlin: 120, porto: 115, vienna: 125, lyon: 115,
  prague: 105, naples: 105, athens: 105, budapest: 90, riga: 65, interlaken: 195, lucerne: 205,
  zermatt: 240, grindelwald: 230, st-moritz: 250, hallstatt: 200, salzburg: 145, nice: 140,
  dubrovnik: 150, positano: 270, capri: 250, amalfi: 210, sorrento: 160, cinque-terre: 165,
  taormina: 170, como: 165, cortina-d-ampezzo: 220, chamonix: 165, mont-saint-michel: 165,
  istanbul: 90, cappadocia: 105, bruges: 140, split: 120, bled: 130, malaga: 125, valencia: 115,
  annecy: 135, krakow: 80, warsaw: 85, helsinki: 130, hamburg: 125, mykonos: 220, ibiza: 190}

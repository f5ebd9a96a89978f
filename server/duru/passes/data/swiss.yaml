# 2nd class, in Swiss francs.
validFrom: 2026-01-01
url: https://www.sbb.ch/en
# A child pays half, or nothing with the Swiss Family Card that comes with a parent's pass.
minAges: {child: 6, youth: 16, adult: 25}
childFareShare: 0.5
halfFareCard: {price: 150, validity: {months: 1}, fareShare: 0.5}

travelPasses:
  - {validity: {days: 3}, adult: 254, youth: 179}
  - {validity: {days: 4}, adult: 309, youth: 218}
  - {validity: {days: 6}, adult: 399, youth: 282}
  - {validity: {days: 8}, adult: 439, youth: 311}
  - {validity: {days: 15}, adult: 499, youth: 356}
  - {validity: {months: 1, travelDays: 3}, adult: 289, youth: 204}
  - {validity: {months: 1, travelDays: 4}, adult: 349, youth: 246}
  - {validity: {months: 1, travelDays: 6}, adult: 424, youth: 300}
  - {validity: {months: 1, travelDays: 8}, adult: 459, youth: 325}
  - {validity: {months: 1, travelDays: 15}, adult: 519, youth: 370}

# Return fares from the valley station, 2025 and 2026. `cityId` is the nearest catalog city.
excursions:
  - id: jungfraujoch
    name: {en: Jungfraujoch, ko: 융프라우요흐}
    cityId: grindelwald
    fare: 201.20
    travelPassFare: 148.60
    peak: {months: [5, 6, 7, 8, 9, 10], fare: 239.20, travelPassFare: 179.40}
  - {id: first, name: {en: Grindelwald-First, ko: 피르스트}, cityId: grindelwald, fare: 72, travelPassFare: 36}
  - {id: harder-kulm, name: {en: Harder Kulm, ko: 하더 쿨름}, cityId: interlaken, fare: 38, travelPassFare: 19}
  - {id: gornergrat, name: {en: Gornergrat, ko: 고르너그라트}, cityId: zermatt, fare: 132, travelPassFare: 66}
  - {id: rigi, name: {en: Rigi, ko: 리기산}, cityId: lucerne, fare: 78, travelPassFare: 0}
  - {id: pilatus, name: {en: Pilatus, ko: 필라투스}, cityId: lucerne, fare: 80, travelPassFare: 40}
  - {id: titlis, name: {en: Titlis, ko: 티틀리스}, cityId: engelberg, fare: 102, travelPassFare: 51}
  - {id: stanserhorn, name: {en: Stanserhorn, ko: 슈탄저호른}, cityId: lucerne, fare: 82, travelPassFare: 0}

# A ride across the border is split at the border station that makes the smallest detour. Its fare
# is shared between the two parts by straight distance at these tariffs.
farePerStraightKm: 0.65
foreignFarePerStraightKm: 0.2
borderStations:
  - {name: Basel, lat: 47.547, lng: 7.590}
  - {name: Geneva, lat: 46.210, lng: 6.142}
  - {name: Vallorbe, lat: 46.712, lng: 6.371}
  - {name: Le Châtelard, lat: 46.061, lng: 6.958}
  - {name: Domodossola, lat: 46.115, lng: 8.296}
  - {name: Chiasso, lat: 45.832, lng: 9.031}
  - {name: Tirano, lat: 46.216, lng: 10.167}
  - {name: Buchs, lat: 47.168, lng: 9.479}
  - {name: St. Margrethen, lat: 47.453, lng: 9.638}
  - {name: Konstanz, lat: 47.659, lng: 9.177}
  - {name: Schaffhausen, lat: 47.698, lng: 8.633}

# Estimates.
car:
  minDriverAge: 21
  vehicles:
    - {kind: compact, seats: 4, dailyRent: 65, litresPer100Km: 6.5}
    - {kind: van, seats: 7, dailyRent: 100, litresPer100Km: 9}
  monthFactors: [0.85, 0.85, 0.9, 0.95, 1, 1.15, 1.25, 1.25, 1.1, 0.95, 0.85, 0.95]
  fuelPerLitre: 1.95
  # Road distance over straight distance.
  detourFactor: 1.5
  nightlyParking: 25
  excursionParking: 16
  # The adult return fare between the village and its car park.
  carFreeVillages:
    zermatt: {carPark: {en: Täsch, ko: 테슈}, fare: 17.20}
    wengen: {carPark: {en: Lauterbrunnen, ko: 라우터브루넨}, fare: 14.40}
    murren: {carPark: {en: Lauterbrunnen, ko: 라우터브루넨}, fare: 23.20}

# The model of an adult's economy round trip from Incheon. Every figure is an estimate.
validFrom: 2027-01-01
# A direct flight of `baseMinutes` each way, before the factors.
baseKrw: 1300000
baseMinutes: 780
# The share of the fare that grows with the flight time of the airport's fastest flight.
distanceShare: 0.5
oneStopFactor: 0.85
# Two airlines mean two one-way tickets.
mixedAirlinesFactor: 1.15
# What an hour of travel is worth when choosing the best balance.
hourValueKrw: 25000
factors:
  months: [0.9, 0.85, 0.95, 1.05, 1.15, 1.25, 1.4, 1.35, 1.2, 1.1, 0.9, 1.15]
  # Monday first.
  weekdays: [0.98, 0.96, 0.96, 1, 1.06, 1.06, 1.02]
  # From this many days before departure, in descending order.
  leadDays: {180: 0.97, 90: 1, 45: 1.06, 21: 1.15, 7: 1.28, 0: 1.4}
range: {low: 0.8, high: 1.3}
# The share of an adult fare, from this age, in descending order.
ageShares: {12: 1, 2: 0.8, 0: 0.1}
airlines:
  KE: {name: {en: Korean Air, ko: 대한항공}, factor: 1.1}
  OZ: {name: {en: Asiana Airlines, ko: 아시아나항공}, factor: 1.02}
  TW: {name: {en: "T'way Air", ko: 티웨이항공}, factor: 0.86}
  AF: {name: {en: Air France, ko: 에어프랑스}, factor: 1.04}
  KL: {name: {en: KLM, ko: KLM 네덜란드항공}, factor: 1.02}
  LH: {name: {en: Lufthansa, ko: 루프트한자}, factor: 1.04}
  LX: {name: {en: SWISS, ko: 스위스항공}, factor: 1.08}
  LO: {name: {en: LOT Polish Airlines, ko: LOT 폴란드항공}, factor: 0.94}
  AY: {name: {en: Finnair, ko: 핀에어}, factor: 1}
  SK: {name: {en: SAS, ko: 스칸디나비아항공}, factor: 0.96}
  VS: {name: {en: Virgin Atlantic, ko: 버진 애틀랜틱}, factor: 1}
  TK: {name: {en: Turkish Airlines, ko: 터키항공}, factor: 0.97}
  QR: {name: {en: Qatar Airways, ko: 카타르항공}, factor: 0.95}
  EK: {name: {en: Emirates, ko: 에미레이트항공}, factor: 0.98}
  EY: {name: {en: Etihad Airways, ko: 에티하드항공}, factor: 0.88}

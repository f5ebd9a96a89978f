# Deutsche Bahn's Interrail Global Pass list, as transcribed in nardi/btt. Eurail follows the same
# scale in the prices that could be compared. One Country passes are absent: no price is known.
validFrom: 2026-01-05
currency: EUR
url: https://www.eurail.com/en/eurail-passes/global-pass
# The 33 countries, then Monaco and Liechtenstein, whose stations SNCF and ÖBB serve.
countries: [AT, BE, BA, BG, HR, CZ, DK, EE, FI, FR, DE, GR, HU, IE, IT, LV, LT, LU, ME, NL, MK, NO,
  PL, PT, RO, RS, SK, SI, ES, SE, CH, TR, GB, MC, LI]
minAges: {child: 4, youth: 12, adult: 28, senior: 60}
minCompanionAge: 18
freeChildrenPerCompanion: 2
# Added to each reservation of each traveller.
bookingFeeEur: 2
passes:
  - id: flexi-4-days
    validity: {months: 1, travelDays: 4}
    prices:
      second: {youth: 212, adult: 283, senior: 255}
      first: {youth: 275, adult: 367, senior: 330}
  - id: flexi-5-days
    validity: {months: 1, travelDays: 5}
    prices:
      second: {youth: 239, adult: 318, senior: 286}
      first: {youth: 309, adult: 413, senior: 371}
  - id: flexi-7-days
    validity: {months: 1, travelDays: 7}
    prices:
      second: {youth: 286, adult: 381, senior: 343}
      first: {youth: 371, adult: 495, senior: 445}
  - id: flexi-10-days
    validity: {months: 2, travelDays: 10}
    prices:
      second: {youth: 335, adult: 447, senior: 402}
      first: {youth: 435, adult: 581, senior: 522}
  - id: flexi-15-days
    validity: {months: 2, travelDays: 15}
    prices:
      second: {youth: 415, adult: 553, senior: 498}
      first: {youth: 538, adult: 718, senior: 646}
  - id: continuous-15-days
    validity: {days: 15}
    prices:
      second: {youth: 357, adult: 476, senior: 428}
      first: {youth: 463, adult: 618, senior: 556}
  - id: continuous-22-days
    validity: {days: 22}
    prices:
      second: {youth: 440, adult: 586, senior: 527}
      first: {youth: 570, adult: 761, senior: 684}
  - id: continuous-1-month
    validity: {months: 1}
    prices:
      second: {youth: 522, adult: 696, senior: 626}
      first: {youth: 678, adult: 904, senior: 813}
  - id: continuous-2-months
    validity: {months: 2}
    prices:
      second: {youth: 620, adult: 826, senior: 743}
      first: {youth: 804, adult: 1073, senior: 965}
  - id: continuous-3-months
    validity: {months: 3}
    prices:
      second: {youth: 717, adult: 956, senior: 860}
      first: {youth: 931, adult: 1242, senior: 1117}

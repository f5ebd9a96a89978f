# Factors on the catalog's typical adult fare. Every figure is an estimate.
validFrom: 2027-01-01
# These countries' domestic trains and buses, and short services without a reservation, have fixed fares.
fixedFareCountries: [CH, NL, BE, LU]
maxFixedFareMinutes: 90
# Brings demand-priced day trains to the level of observed lowest fares.
levelFactor: 0.75
factors:
  months: [0.95, 0.95, 0.97, 1, 1, 1.05, 1.1, 1.1, 1.02, 1, 0.95, 1.03]
  weekdays: [1, 0.95, 0.95, 1, 1.1, 1, 1.1]
  leadDays: {60: 0.9, 21: 1, 7: 1.15, 0: 1.35}
firstClassFactor: 1.5
# Together the ranges span about seven in ten observed fares.
range: {low: 0.6, high: 1.9}
fixedFareRange: {low: 0.75, high: 1.3}
# Switzerland's own child fares are in the Swiss pass table.
ageShares:
  train: {12: 1, 4: 0.5, 0: 0}
  nightTrain: {12: 1, 4: 0.7, 0: 0}
  bus: {4: 1, 0: 0.5}
  ferry: {12: 1, 4: 0.5, 0: 0}
  flight: {2: 1, 0: 0.2}

- id: london-edinburgh-train
  mode: train
  operatorId: national-rail
  service: LNER
  calls: {london: 0, edinburgh: 262}
  fareEur: 85
  isPassCovered: true
  isApproximate: true

- id: london-manchester-train
  mode: train
  operatorId: national-rail
  service: Avanti West Coast
  calls: {london: 0, manchester: 128}
  fareEur: 70
  isPassCovered: true
  isApproximate: true

- id: london-liverpool-train
  mode: train
  operatorId: national-rail
  service: Avanti West Coast
  calls: {london: 0, liverpool: 135}
  fareEur: 65
  isPassCovered: true
  isApproximate: true

- id: london-oxford-train
  mode: train
  operatorId: national-rail
  service: Great Western Railway
  calls: {london: 0, oxford: 54}
  fareEur: 32
  isPassCovered: true
  isApproximate: true

- id: london-bath-train
  mode: train
  operatorId: national-rail
  service: Great Western Railway
  calls: {london: 0, bath: 79}
  fareEur: 42
  isPassCovered: true
  isApproximate: true

- id: oxford-bath-train
  mode: train
  operatorId: national-rail
  service: Great Western Railway
  calls: {oxford: 0, bath: 75}
  fareEur: 32
  isPassCovered: true
  changeAt: [Didcot Parkway]
  isApproximate: true

- id: oxford-manchester-train
  mode: train
  operatorId: national-rail
  service: CrossCountry
  calls: {oxford: 0, manchester: 168}
  fareEur: 65
  isPassCovered: true
  isApproximate: true

- id: oxford-liverpool-train
  mode: train
  operatorId: national-rail
  service: CrossCountry
  calls: {oxford: 0, liverpool: 185}
  fareEur: 60
  isPassCovered: true
  changeAt: [Birmingham New Street]
  isApproximate: true

- id: bath-manchester-train
  mode: train
  operatorId: national-rail
  service: CrossCountry
  calls: {bath: 0, manchester: 210}
  fareEur: 75
  isPassCovered: true
  changeAt: [Bristol Temple Meads]
  isApproximate: true

- id: bath-liverpool-train
  mode: train
  operatorId: national-rail
  service: CrossCountry
  calls: {bath: 0, liverpool: 222}
  fareEur: 75
  isPassCovered: true
  changeAt: [Bristol Temple Meads, Birmingham New Street]
  isApproximate: true

- id: liverpool-manchester-train
  mode: train
  operatorId: national-rail
  service: TransPennine Express
  calls: {liverpool: 0, manchester: 37}
  fareEur: 11
  isPassCovered: true
  isApproximate: true

- id: manchester-edinburgh-train
  mode: train
  operatorId: national-rail
  service: TransPennine Express
  calls: {manchester: 0, edinburgh: 195}
  fareEur: 55
  isPassCovered: true
  isApproximate: true

- id: liverpool-edinburgh-train
  mode: train
  operatorId: national-rail
  service: TransPennine Express
  calls: {liverpool: 0, edinburgh: 215}
  fareEur: 55
  isPassCovered: true
  changeAt: [Wigan North Western]
  isApproximate: true

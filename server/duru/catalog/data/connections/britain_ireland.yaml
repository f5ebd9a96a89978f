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

- id: oxford-bath-train
  mode: train
  operatorId: national-rail
  service: Great Western Railway
  calls: {oxford: 0, bath: 75}
  fareEur: 32
  isPassCovered: true
  changeAt: [Didcot Parkway]
  isApproximate: true

- id: salisbury-cardiff-train
  mode: train
  operatorId: national-rail
  service: Great Western Railway
  calls: {salisbury: 0, bath: 58, bristol: 75, cardiff: 130}
  fareEur: 40
  isPassCovered: true
  isApproximate: true

- id: oxford-manchester-train
  mode: train
  operatorId: national-rail
  service: CrossCountry
  calls: {oxford: 0, birmingham: 68, manchester: 168}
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

- id: bristol-edinburgh-train
  mode: train
  operatorId: national-rail
  service: CrossCountry
  calls:
    bristol: 0
    birmingham: 85
    leeds: 205
    york: 235
    durham: 283
    newcastle: 298
    edinburgh: 390
  fareEur: 110
  isPassCovered: true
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

- id: edinburgh-inverness-train
  mode: train
  operatorId: national-rail
  service: ScotRail
  calls: {edinburgh: 0, inverness: 210}
  fareEur: 45
  isPassCovered: true
  isApproximate: true

- id: birmingham-glasgow-train
  mode: train
  operatorId: national-rail
  service: Avanti West Coast
  calls: {birmingham: 0, glasgow: 245}
  fareEur: 75
  isPassCovered: true
  isApproximate: true

- id: liverpool-glasgow-train
  mode: train
  operatorId: national-rail
  service: TransPennine Express
  calls: {liverpool: 0, glasgow: 205}
  fareEur: 50
  isPassCovered: true
  isApproximate: true

- id: liverpool-windermere-train
  mode: train
  operatorId: national-rail
  service: Northern
  calls: {liverpool: 0, windermere: 120}
  fareEur: 35
  isPassCovered: true
  changeAt: [Preston]
  isApproximate: true
